import {
  ABSENCE_TYPE_LABELS,
  formatDays,
  formatLeavePeriod,
  type LeaveRequest,
} from '@shiftlark/domain/leave';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { Card, IconText, Row, StatusPill, Text } from '@/components/common';
import { useToday } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { spacing } from '@/theme';
import { CancelLeaveButton } from './CancelLeaveButton';
import { LEAVE_STATUS_PILLS } from './leave-status';

interface LeaveRequestProps {
  request: LeaveRequest;
}

export function LeaveRequestHeading({ request }: LeaveRequestProps) {
  return (
    <>
      <Row justify="space-between" wrap>
        <Text variant="label" color="secondary">
          {ABSENCE_TYPE_LABELS[request.type]} · {formatDays(request.days)}
        </Text>
        <StatusPill {...LEAVE_STATUS_PILLS[request.status]} />
      </Row>
      <Text variant="heading">{formatLeavePeriod(request, useToday())}</Text>
    </>
  );
}

export function LeaveRequestCard({ request }: LeaveRequestProps) {
  const lastEvent = request.events.at(-1);
  return (
    <Card
      gap={spacing.xs}
      footer={
        request.status === 'pending' && <CancelLeaveButton request={request} />
      }
      tone={LEAVE_STATUS_PILLS[request.status].tone}
      onPress={() => openScreen('LeaveRequest', { requestId: request.id })}
    >
      <LeaveRequestHeading request={request} />
      {lastEvent?.note && lastEvent.actorId !== request.userId ? (
        <IconText icon={MessageSquare}>
          {lastEvent.actorName}: {lastEvent.note}
        </IconText>
      ) : null}
    </Card>
  );
}
