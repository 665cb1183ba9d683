import { getErrorText } from '@shiftlark/api';
import {
  diffMinutes,
  toInstant,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@shiftlark/domain/time';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  Section,
  StatusPill,
  Text,
} from '@/components/common';
import { EVENT_LABELS } from '@/components/timesheet/entry-labels';
import type { DeviceClock } from '@/hooks/clock/useClockState';
import {
  useIsOnline,
  useTimestampFormat,
  useTimezone,
  useToday,
} from '@/hooks/common';
import {
  selectCorrectionTimes,
  selectVisibleEvents,
  type ListedClockEvent,
} from '@/services/clock/clock-selectors';
import { openScreen } from '@/services/common';
import { spacing } from '@/theme';
import { CLOCK_ACTIONS, SYNC_STATE_PILLS } from './clock-presentation';

/** A shorter delay is ordinary request latency across a minute boundary. */
const MIN_REPORTED_DELAY_MINUTES = 2;

interface ClockEventRowProps {
  event: ListedClockEvent;
  /** With `clockOutAt`, prefills the correction of a rejected event. */
  clockInAt?: Instant;
  clockOutAt?: Instant;
}

const ClockEventRow = memo(function ClockEventRow({
  event,
  ...correctionTimes
}: ClockEventRowProps) {
  const timezone = useTimezone();
  const { formatRecentTime } = useTimestampFormat();
  const { icon, tone } = CLOCK_ACTIONS[event.type];
  const isDelayed =
    event.syncState !== 'queued' &&
    diffMinutes(event.at, event.receivedAt) >= MIN_REPORTED_DELAY_MINUTES;
  return (
    <View testID="clock-event">
      <ListRow
        title={EVENT_LABELS[event.type]}
        description={`${formatRecentTime(event.at)}${isDelayed ? ` · arrived ${formatRecentTime(event.receivedAt)}` : ''}`}
        leading={
          <IconTile
            icon={icon}
            tone={event.syncState === 'rejected' ? 'neutral' : tone}
            size={36}
            isRound
          />
        }
        trailing={<StatusPill {...SYNC_STATE_PILLS[event.syncState]} />}
      />
      {event.syncState === 'rejected' && (
        <View style={styles.rejection}>
          <Notice
            tone="danger"
            message={getErrorText({
              code: event.rejectReason,
              details: event.rejectDetails,
            })}
            action={{
              label: 'Correct it',
              onPress: () =>
                openScreen('ProposeEntry', {
                  siteId: event.siteId,
                  date: toLocalDate(
                    correctionTimes.clockInAt ?? event.at,
                    timezone,
                  ),
                  ...correctionTimes,
                }),
            }}
          />
        </View>
      )}
    </View>
  );
});

const EventListHeading = memo(function EventListHeading({
  title,
  date,
}: {
  title: string;
  /** Selects the week that Timesheet opens on. */
  date: LocalDate;
}) {
  return (
    <Section
      title={title}
      action={{
        label: 'Timesheet',
        onPress: () => openScreen('Timesheet', { date }),
      }}
    />
  );
});

/** Today's events and those of a work period that began earlier, newest first. */
export function ClockEventList({
  clock: { data, workPeriod, queuedCount },
}: {
  clock: DeviceClock;
}) {
  const timezone = useTimezone();
  const today = useToday();
  const isOnline = useIsOnline();
  const midnight = useMemo(
    () => toInstant({ date: today, time: '00:00', timezone }),
    [today, timezone],
  );
  const events = selectVisibleEvents(
    data,
    workPeriod && workPeriod.clockInAt < midnight
      ? workPeriod.clockInAt
      : midnight,
  );
  const lastClockIn = events.findLast(({ type }) => type === 'in');
  return (
    <>
      <EventListHeading
        title={events.every(({ at }) => at >= midnight) ? 'Today' : 'Recent'}
        date={lastClockIn ? toLocalDate(lastClockIn.at, timezone) : today}
      />
      {events.length === 0 && (
        <Text variant="small" color="secondary">
          Nothing yet. You can clock in without signal.
        </Text>
      )}
      <ListGroup
        footnote={
          queuedCount > 0 && !isOnline
            ? 'Saved on this phone until you’re back online.'
            : undefined
        }
      >
        {events
          .map((event, index) => (
            <ClockEventRow
              key={event.id}
              event={event}
              {...(event.syncState === 'rejected' &&
                selectCorrectionTimes(events, index))}
            />
          ))
          .reverse()}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  rejection: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
