import { toInstant, toLocalDate, type LocalDate } from '@shiftlark/domain/time';
import { memo, useMemo, useState } from 'react';
import { Button, ListGroup, Section, Text } from '@/components/common';
import type { DeviceClock } from '@/hooks/clock/useClockState';
import { useIsOnline, useTimezone, useToday } from '@/hooks/common';
import {
  selectCorrectionTimes,
  selectVisibleEvents,
} from '@/services/clock/clock-selectors';
import { openScreen } from '@/services/common';
import { ClockEventRow } from './ClockEventRow';

/** A shift with two breaks. Each tap moves every row, so their number bounds its response time. */
const COLLAPSED_EVENT_COUNT = 6;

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
  const [isExpanded, setIsExpanded] = useState(false);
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
  const rows = events.flatMap((event, index) => {
    const isRejected = event.syncState === 'rejected';
    const isRecent = index >= events.length - COLLAPSED_EVENT_COUNT;
    if (!isExpanded && !isRejected && !isRecent) return [];
    return (
      <ClockEventRow
        key={event.id}
        event={event}
        {...(isRejected && selectCorrectionTimes(events, index))}
      />
    );
  });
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
        {rows.reverse()}
      </ListGroup>
      {rows.length < events.length && (
        <Button
          variant="text"
          size="small"
          label={`Show ${events.length - rows.length} earlier`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
