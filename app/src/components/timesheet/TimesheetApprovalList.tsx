import { isBulkApprovable } from '@shiftlark/domain/timesheet';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { NOTHING_TO_APPROVE_STATE } from '@/components/approvals/DecisionButtons';
import { Button, QueryList } from '@/components/common';
import {
  useApproveAllWithoutFlags,
  useDecideEntry,
  useTimesheetApprovals,
} from '@/hooks/approvals/useTimesheetApprovals';
import { EntryDecisionButtons } from './EntryDecisionButtons';
import { TeamEntryCard } from './TeamEntryCard';

export function TimesheetApprovalList() {
  const query = useTimesheetApprovals();
  const decisionProps = useDecideEntry();
  const approveAll = useApproveAllWithoutFlags();
  return (
    <QueryList
      query={query}
      items={query.data}
      empty={{
        ...NOTHING_TO_APPROVE_STATE,
        message: 'Hours appear here when your team clocks out.',
      }}
      header={
        (query.hasNextPage || query.data?.some(isBulkApprovable)) && (
          <Button
            icon={CheckCheck}
            variant="tonal"
            label="Approve all without flags"
            isLoading={approveAll.isPending}
            onPress={() => approveAll.mutate()}
          />
        )
      }
      initialRowCount={3}
      renderItem={(entry) => (
        <TeamEntryCard
          entry={entry}
          tone={entry.flags.length > 0 ? 'warning' : undefined}
          footer={<EntryDecisionButtons entry={entry} {...decisionProps} />}
        />
      )}
    />
  );
}
