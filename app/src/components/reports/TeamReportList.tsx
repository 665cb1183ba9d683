import {
  listEnabledReportKinds,
  REPORT_KINDS,
  type ReportKind,
  type ReportStatus,
} from '@shiftlark/domain/reports';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { Column, FilterChips, QueryList } from '@/components/common';
import { useSession } from '@/hooks/common';
import { useTeamReports } from '@/hooks/reports/useReports';
import { spacing } from '@/theme';
import { ReportCard } from './ReportCard';

const STATUS_OPTIONS = [
  { value: 'submitted', label: 'To review' },
  { value: 'reviewed', label: 'Reviewed' },
  { value: 'closed', label: 'Closed' },
] as const;

const KIND_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'incident', label: 'Incidents' },
  { value: 'refused_sale', label: 'Refused sales' },
] as const;

export function TeamReportList() {
  const kinds = listEnabledReportKinds(useSession().org.features);
  const hasKindFilter = kinds.length === REPORT_KINDS.length;
  const [status, setStatus] = useState<ReportStatus>('submitted');
  const [selectedKind, setSelectedKind] = useState<ReportKind>();
  const query = useTeamReports(status, hasKindFilter ? selectedKind : kinds[0]);

  return (
    <QueryList
      query={query}
      items={query.data}
      header={
        <Column gap={spacing.sm}>
          <FilterChips
            label="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
          {hasKindFilter && (
            <FilterChips
              label="Type"
              options={KIND_OPTIONS}
              value={selectedKind}
              onChange={setSelectedKind}
            />
          )}
        </Column>
      }
      empty={{
        icon: ClipboardCheck,
        tone: 'success',
        title:
          status === 'submitted' ? 'Nothing to review' : `No ${status} reports`,
        message: 'You’re notified when someone at your sites sends a report.',
      }}
      renderItem={(report) => <ReportCard report={report} hasAuthor />}
    />
  );
}
