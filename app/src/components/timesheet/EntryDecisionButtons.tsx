import {
  listAllowedDecisions,
  type TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import { DecisionButtons } from '@/components/approvals/DecisionButtons';
import type { useDecideEntry } from '@/hooks/approvals/useTimesheetApprovals';

interface EntryDecisionButtonsProps extends ReturnType<typeof useDecideEntry> {
  entry: TimesheetEntry;
}

export function EntryDecisionButtons({
  entry,
  decideEntry,
  getPendingDecision,
}: EntryDecisionButtonsProps) {
  const { userName, proposedTimes, status } = entry;
  const pendingDecision = getPendingDecision(entry);
  return (
    <DecisionButtons
      subject={`${userName}’s ${proposedTimes ? 'correction' : 'hours'}`}
      rejectionMessage={
        proposedTimes && status === 'approved'
          ? 'The hours that were already approved stay as they are.'
          : 'The hours will show as queried until they reply or send a correction.'
      }
      isRejectionNoteRequired
      canReject={listAllowedDecisions(entry).includes('reject')}
      pendingDecision={
        pendingDecision !== undefined &&
        (pendingDecision === 'approve' ? 'approved' : 'rejected')
      }
      onDecide={(decision, note) =>
        decideEntry({
          entry,
          decision: decision === 'approved' ? 'approve' : 'reject',
          note,
        })
      }
    />
  );
}
