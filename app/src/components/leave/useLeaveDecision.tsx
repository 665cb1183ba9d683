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

  function renderDecisionButtons(detail: LeaveRequestDetail) {
    const { id: requestId, userName } = detail.request;
    const shifts = listManagedShifts(user, detail.shifts);
    return (
      <DecisionButtons
        subject={`${userName}’s leave`}
        pendingDecision={
          isPending && variables.requestId === requestId && variables.decision
        }
        onDecide={(decision, note) => {
          if (
            decision === 'approved' &&
            (shifts.length > 0 || detail.hasVariablePattern)
          )
            setApproval({ ...detail, note, shifts });
          else mutate({ requestId, decision, note });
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
