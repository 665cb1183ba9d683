import { getErrorText } from '@shiftlark/api';
import { formatDateTime, toLocalDate } from '@shiftlark/domain/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  Avatar,
  Card,
  Column,
  QueryList,
  Row,
  Screen,
  Text,
} from '@/components/common';
import { EVENT_LABELS } from '@/components/timesheet/entry-labels';
import { useRejectedClockEvents } from '@/hooks/approvals/useTimesheetApprovals';
import { useTimezone } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { spacing } from '@/theme';

export function RejectedClockEventsScreen() {
  const timezone = useTimezone();
  const query = useRejectedClockEvents();
  return (
    <Screen
      title="Rejected clock times"
      subtitle="These don’t count towards hours"
    >
      <QueryList
        query={query}
        items={query.data}
        empty={{
          icon: CircleCheck,
          tone: 'success',
          title: 'Nothing rejected',
          message:
            'If someone’s clock time can’t be accepted, you’ll see it here with the reason.',
        }}
        renderItem={({
          userId,
          userName,
          type,
          at,
          receivedAt,
          rejectReason,
          rejectDetails,
        }) => {
          const eventTime = at && at < receivedAt ? at : receivedAt;
          return (
            <Card
              tone="danger"
              onPress={() =>
                openScreen('Timesheet', {
                  userId,
                  date: toLocalDate(eventTime, timezone),
                })
              }
            >
              <Row gap={spacing.md}>
                <Avatar name={userName} size={40} />
                <Column gap={0} fill>
                  <Text variant="heading">{userName}</Text>
                  <Text variant="small" color="secondary">
                    {type ? EVENT_LABELS[type] : 'Arrived'}{' '}
                    {formatDateTime(eventTime, timezone)}
                  </Text>
                </Column>
              </Row>
              <Text variant="small">
                They were told: “
                {getErrorText({ code: rejectReason, details: rejectDetails })}”
              </Text>
            </Card>
          );
        }}
      />
    </Screen>
  );
}
