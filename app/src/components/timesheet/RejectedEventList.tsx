import { getErrorText } from '@shiftlark/api';
import { formatDateTime, toLocalDate } from '@shiftlark/domain/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Card, PersonHeading, QueryList, Text } from '@/components/common';
import { useRejectedClockEvents } from '@/hooks/approvals/useTimesheetApprovals';
import { useTimezone } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { EVENT_LABELS } from './entry-labels';

export function RejectedEventList() {
  const timezone = useTimezone();
  const query = useRejectedClockEvents();
  return (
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
            <PersonHeading
              name={userName}
              detail={`${type ? EVENT_LABELS[type] : 'Arrived'} ${formatDateTime(eventTime, timezone)}`}
            />
            <Text variant="small">
              Not counted. They were told: “
              {getErrorText({ code: rejectReason, details: rejectDetails })}”
            </Text>
          </Card>
        );
      }}
    />
  );
}
