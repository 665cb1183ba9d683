import { getErrorText } from '@shiftlark/api';
import { formatReportRange, type SiteRange } from '@shiftlark/domain/analytics';
import { listEnabledReportKinds } from '@shiftlark/domain/reports';
import FileClock from 'lucide-react-native/icons/file-clock';
import PoundSterling from 'lucide-react-native/icons/pound-sterling';
import {
  BottomSheet,
  ListGroup,
  ListRow,
  Notice,
  type ListRowProps,
} from '@/components/common';
import { REPORT_KIND_ICONS } from '@/components/reports/report-display';
import { useTableExport, type TableExport } from '@/hooks/analytics/useExports';
import { useSession, useSiteName } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { LoadProgress } from './LoadProgress';
import { OutsideTeamNotice } from './OutsideTeamNotice';

const EXPORT_ROWS: Record<TableExport['kind'], ListRowProps> = {
  entries: {
    title: 'Timesheet entries',
    description: 'Every clock-in and clock-out',
    icon: FileClock,
    tone: 'primary',
  },
  incident: {
    title: 'Incident log',
    description: 'What happened, and where',
    ...REPORT_KIND_ICONS.incident,
  },
  refused_sale: {
    title: 'Refusal log',
    description: 'Refused sales and sign-offs',
    ...REPORT_KIND_ICONS.refused_sale,
  },
};

export interface ExportSheetProps {
  filter: SiteRange;
  outsideTeamMin: number;
  onClose: () => void;
}

export function ExportSheet({
  filter,
  outsideTeamMin,
  onClose,
}: ExportSheetProps) {
  const { features } = useSession().org;
  const siteName = useSiteName(filter.siteId);
  const { mutation, progress } = useTableExport(filter);

  return (
    <BottomSheet
      title="Export"
      subtitle={`${formatReportRange(filter)} · ${siteName}`}
      onClose={onClose}
    >
      {mutation.error && (
        <Notice tone="danger" message={getErrorText(mutation.error)} />
      )}
      <LoadProgress progress={progress} />
      <ListGroup footnote="Each one is a CSV file that opens in Excel.">
        <ListRow
          title="Payroll"
          description="Hours and days off per person"
          icon={PoundSterling}
          tone="success"
          onPress={() => {
            onClose();
            openScreen('PayrollExport', filter);
          }}
        />
        {(['entries', ...listEnabledReportKinds(features)] as const).map(
          (kind) => (
            <ListRow
              key={kind}
              {...EXPORT_ROWS[kind]}
              {...(mutation.isPending &&
                mutation.variables.kind === kind && {
                  description: 'Getting the file ready…',
                })}
              onPress={() =>
                mutation.isPending ||
                mutation.mutate({ kind, title: EXPORT_ROWS[kind].title })
              }
            />
          ),
        )}
      </ListGroup>
      <OutsideTeamNotice workedMin={outsideTeamMin} />
    </BottomSheet>
  );
}
