import type { LeaveRequestDetail } from '@shiftlark/domain/leave';
import { useState } from 'react';
import { DecisionButtons } from '@/components/approvals/DecisionButtons';
import { useSession } from '@/hooks/common';
import { useDecideLeave } from '@/hooks/leave/useLeaveRequests';
import { listManagedShifts } from './AffectedShiftList';
import { LeaveApprovalSheet, type LeaveApproval } from './LeaveApprovalSheet';

/** An approval opens `approvalSheet` first if there are shifts to open or dates to confirm. */
export function useLeaveDecision() {
  const { user } = useSession();
  const { mutate, isPending, variables } = useDecideLeave();
  const [approval, setApproval] = useState<LeaveApproval | null>(null);
  const sentDecision =
    variables?.decision === 'approved' ? 'approve' : 'reject';

  function renderDecisionButtons(detail: LeaveRequestDetail) {
    const { id: requestId, userName } = detail.request;
    const shifts = listManagedShifts(user, detail.shifts);
    return (
      <DecisionButtons
        subject={`${userName}’s leave`}
        pendingDecision={
          isPending && variables.requestId === requestId
            ? sentDecision
            : undefined
        }
        onDecide={(decision, note) => {
          if (decision === 'reject')
            mutate({ requestId, decision: 'rejected', note });
          else if (shifts.length > 0 || detail.hasVariablePattern)
            setApproval({ ...detail, note, shifts });
          else mutate({ requestId, decision: 'approved', note });
        }}
      />
    );
  }

  return {
    renderDecisionButtons,
    approvalSheet: approval && (
      <LeaveApprovalSheet
        approval={approval}
        onClose={() => setApproval(null)}
      />
    ),
  };
}
