import { listEnabledReportKinds } from '@shiftlark/domain/reports';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { ActionCards, QueryList, Section } from '@/components/common';
import { useSession } from '@/hooks/common';
import { useMyReports } from '@/hooks/reports/useReports';
import { openScreen } from '@/services/common';
import { REPORT_KIND_ICONS } from './report-display';
import { ReportCard } from './ReportCard';

const ACTIONS_BY_KIND = {
  incident: {
    title: 'New incident',
    onPress: () => openScreen('NewIncident'),
  },
  refused_sale: {
    title: 'New refused sale',
    onPress: () => openScreen('NewRefusedSale'),
  },
};

export function MyReportList() {
  const kinds = listEnabledReportKinds(useSession().org.features);
  const query = useMyReports();
  return (
    <QueryList
      query={query}
      // Cached pages can predate a change of the feature flags.
      items={query.data?.filter(({ kind }) => kinds.includes(kind))}
      header={
        <>
          <ActionCards
            actions={kinds.map((kind) => ({
              ...ACTIONS_BY_KIND[kind],
              ...REPORT_KIND_ICONS[kind],
            }))}
          />
          <Section title="My reports" />
        </>
      }
      empty={{
        icon: ClipboardList,
        title: 'No reports sent',
        message: 'Reports you send appear here, with your manager’s response.',
      }}
      initialRowCount={4}
      renderItem={(report) => <ReportCard report={report} />}
    />
  );
}
