import { getErrorText } from '@shiftlark/api';
import {
  ABSENCE_TYPE_LABELS,
  formatDays,
  formatLeavePeriod,
  type LeaveRequest,
  type LeaveRequestDetail,
} from '@shiftlark/domain/leave';
import type { ReactNode } from 'react';
import { NOTHING_TO_APPROVE_STATE } from '@/components/approvals/DecisionButtons';
import { Card, PersonHeading, QueryList, Text } from '@/components/common';
import { useToday } from '@/hooks/common';
import {
  useLeaveApprovals,
  useLeaveRequest,
} from '@/hooks/leave/useLeaveRequests';
import { openScreen } from '@/services/common';
import {
  BalanceFacts,
  OtherAbsencesFact,
  ShiftsFact,
  ZeroDaysFact,
} from './LeaveFacts';
import { useLeaveDecision } from './useLeaveDecision';

interface LeaveApprovalCardProps {
  request: LeaveRequest;
  renderFooter: (detail: LeaveRequestDetail) => ReactNode;
}

/** Each rendered card loads its own detail, so that a page of the queue reads only its rows. */
function LeaveApprovalCard({ request, renderFooter }: LeaveApprovalCardProps) {
  const today = useToday();
  const { data: detail, error } = useLeaveRequest(request.id);
  return (
    <Card
      tone="warning"
      onPress={() => openScreen('LeaveRequest', { requestId: request.id })}
      footer={detail && renderFooter(detail)}
    >
      <PersonHeading
        name={request.userName}
        detail={`${ABSENCE_TYPE_LABELS[request.type]} · ${formatDays(request.days)}`}
      />
      <Text weight="medium">{formatLeavePeriod(request, today)}</Text>
      {request.note ? <Text variant="small">“{request.note}”</Text> : null}
      <ZeroDaysFact days={request.days} />
      {detail && (
        <>
          <BalanceFacts request={request} balances={detail.balances} />
          <OtherAbsencesFact absences={detail.otherAbsences} />
          <ShiftsFact shifts={detail.shifts} />
        </>
      )}
      {!detail && (
        <Text variant="small" color={error ? 'danger' : 'secondary'}>
          {error ? getErrorText(error) : 'Checking the balance and the rota…'}
        </Text>
      )}
    </Card>
  );
}

export function LeaveApprovalList() {
  const query = useLeaveApprovals();
  const { renderDecisionButtons, approvalSheet } = useLeaveDecision();
  return (
    <>
      <QueryList
        query={query}
        items={query.data}
        renderItem={(request) => (
          <LeaveApprovalCard
            request={request}
            renderFooter={renderDecisionButtons}
          />
        )}
        empty={{
          ...NOTHING_TO_APPROVE_STATE,
          message: 'Your team’s leave requests will appear here.',
        }}
      />
      {approvalSheet}
    </>
  );
}
