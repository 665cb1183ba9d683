import {
  ABSENCE_TYPE_LABELS,
  formatDays,
  formatLeavePeriod,
  type LeaveApprovalRow,
  type LeaveRequestDetail,
} from '@shiftlark/domain/leave';
import type { ReactNode } from 'react';
import { NOTHING_TO_APPROVE_STATE } from '@/components/approvals/DecisionButtons';
import { Card, PersonHeading, QueryList, Text } from '@/components/common';
import { useToday } from '@/hooks/common';
import { useLeaveApprovals } from '@/hooks/leave/useLeaveRequests';
import { openScreen } from '@/services/common';
import {
  BalanceFacts,
  OtherAbsencesFact,
  ShiftsFact,
  ZeroDaysFact,
} from './LeaveFacts';
import { useLeaveDecision } from './useLeaveDecision';

interface LeaveApprovalCardProps {
  request: LeaveApprovalRow;
  renderFooter: (detail: LeaveRequestDetail) => ReactNode;
}

function LeaveApprovalCard({ request, renderFooter }: LeaveApprovalCardProps) {
  const today = useToday();
  const { facts } = request;
  return (
    <Card
      tone="warning"
      onPress={() => openScreen('LeaveRequest', { requestId: request.id })}
      footer={renderFooter({ ...facts, request })}
    >
      <PersonHeading
        name={request.userName}
        detail={`${ABSENCE_TYPE_LABELS[request.type]} · ${formatDays(request.days)}`}
      />
      <Text weight="medium">{formatLeavePeriod(request, today)}</Text>
      {request.note ? <Text variant="small">“{request.note}”</Text> : null}
      <ZeroDaysFact days={request.days} />
      <BalanceFacts request={request} balances={facts.balances} />
      <OtherAbsencesFact absences={facts.otherAbsences} />
      <ShiftsFact shifts={facts.shifts} />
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
        initialRowCount={3}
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
