import { type ReportKind, type ReportStatus } from '@shiftlark/domain/reports';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { FilterChips, QueryList } from '@/components/common';
import { useTeamReports } from '@/hooks/reports/useReports';
import { ReportCard } from './ReportCard';

const STATUS_OPTIONS = [
  { value: 'submitted', label: 'To review' },
  { value: 'reviewed', label: 'Reviewed' },
  { value: 'closed', label: 'Closed' },
] as const;

export function TeamReportList({ kind }: { kind: ReportKind | undefined }) {
  const [status, setStatus] = useState<ReportStatus>('submitted');
  const query = useTeamReports(status, kind);

  return (
    <QueryList
      query={query}
      items={query.data}
      header={
        <FilterChips
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }
      empty={{
        icon: ClipboardCheck,
        tone: 'success',
        title:
          status === 'submitted' ? 'Nothing to review' : `No ${status} reports`,
        message: 'You’re notified when someone at your sites sends a report.',
      }}
      initialRowCount={5}
      renderItem={(report) => <ReportCard report={report} hasAuthor />}
    />
  );
}
