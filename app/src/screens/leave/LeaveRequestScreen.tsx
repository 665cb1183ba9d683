import {
  formatDateList,
  type LeaveRequestDetail,
} from '@shiftlark/domain/leave';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Thermometer from 'lucide-react-native/icons/thermometer';
import {
  Card,
  ExpandableSection,
  IconText,
  Notice,
  QueryView,
  Row,
  ScrollScreen,
} from '@/components/common';
import { toAbsenceRow } from '@/components/leave/absence-rows';
import { AffectedShiftList } from '@/components/leave/AffectedShiftList';
import { CancelLeaveButton } from '@/components/leave/CancelLeaveButton';
import { LEAVE_STATUS_PILLS } from '@/components/leave/leave-status';
import {
  BalanceFacts,
  ShiftsFact,
  ZeroDaysFact,
} from '@/components/leave/LeaveFacts';
import { LeaveRequestHeading } from '@/components/leave/LeaveRequestCard';
import { LeaveHistory } from '@/components/leave/LeaveHistory';
import { useLeaveDecision } from '@/components/leave/useLeaveDecision';
import { useSession, useToday } from '@/hooks/common';
import { useLeaveRequest } from '@/hooks/leave/useLeaveRequests';
import { openScreen, type ScreenProps } from '@/services/common';

function LeaveRequestDetails({
  request,
  balances,
  shifts,
  otherAbsences,
  canDecide,
}: LeaveRequestDetail) {
  const today = useToday();
  const isOwnRequest = useSession().user.id === request.userId;
  const { status, chargedDates, restoredDates } = request;
  const canCancel =
    status === 'pending' ? isOwnRequest : status === 'approved' && canDecide;
  return (
    <>
      <Card tone={LEAVE_STATUS_PILLS[status].tone}>
        <LeaveRequestHeading request={request} />
        {chargedDates.length > 0 && (
          <IconText icon={CalendarCheck}>
            Working days: {formatDateList(chargedDates)}
          </IconText>
        )}
        {restoredDates.length > 0 ? (
          <IconText icon={Thermometer}>
            Given back for sickness: {formatDateList(restoredDates)}
          </IconText>
        ) : (
          <ZeroDaysFact days={request.days} />
        )}
        {status === 'pending' && (
          <>
            <BalanceFacts request={request} balances={balances} />
            <ShiftsFact shifts={shifts} />
          </>
        )}
      </Card>
      <ExpandableSection
        title="Who else is off"
        rows={otherAbsences.map((absence) => toAbsenceRow(absence, today))}
      />
      {status === 'approved' && <AffectedShiftList shifts={shifts} />}
      <LeaveHistory request={request} />
      {canCancel && (
        <Row wrap>
          <CancelLeaveButton request={request} />
        </Row>
      )}
      {!canCancel &&
        isOwnRequest &&
        status === 'approved' &&
        request.endDate >= today && (
          <Notice
            tone="neutral"
            message="Plans changed? Ask your manager to cancel it."
            action={{
              label: 'Message',
              onPress: () => openScreen('NewThread'),
            }}
          />
        )}
    </>
  );
}

export function LeaveRequestScreen({ route }: ScreenProps<'LeaveRequest'>) {
  const { user } = useSession();
  const query = useLeaveRequest(route.params.requestId);
  const request = query.data?.request;
  const { renderDecisionButtons, approvalSheet } = useLeaveDecision();
  return (
    <ScrollScreen
      title="Leave request"
      subtitle={request?.userId === user.id ? undefined : request?.userName}
      onRefresh={query.refetch}
      footer={
        query.data?.canDecide &&
        query.data.request.status === 'pending' && (
          <Row wrap>{renderDecisionButtons(query.data)}</Row>
        )
      }
    >
      <QueryView query={query}>
        {(detail) => <LeaveRequestDetails {...detail} />}
      </QueryView>
      {approvalSheet}
    </ScrollScreen>
  );
}
