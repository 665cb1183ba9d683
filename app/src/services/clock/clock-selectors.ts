import {
  applyClockEvent,
  findShiftBlock,
  getUnexpiredWorkPeriod,
  getWorkPeriodExpiry,
  type ClockEventPayload,
  type ClockEventSummary,
  type OpenWorkPeriod,
  type ScheduledShift,
} from '@shiftlark/domain/clock';
import type { Site } from '@shiftlark/domain/org';
import { addMinutes, type Instant } from '@shiftlark/domain/time';
import type { ClockData } from './clock-data';

const REJECTION_DISPLAY_MINUTES = 3 * 24 * 60;

export type ListedClockEvent =
  ClockEventSummary | (ClockEventPayload & { syncState: 'queued' });

/** The server's first answer to a clock-in has the default expiry; the cached rota can give a later one. */
function extendExpiry(
  workPeriod: OpenWorkPeriod,
  shifts: readonly ScheduledShift[],
): OpenWorkPeriod {
  const expiresAt = getWorkPeriodExpiry(workPeriod.clockInAt, shifts);
  return expiresAt > workPeriod.expiresAt
    ? { ...workPeriod, expiresAt }
    : workPeriod;
}

/** Replays the queued events over the server's state. At most one result field is not `null`. */
export function selectWorkPeriods(
  data: ClockData,
  shifts: readonly ScheduledShift[],
  now: Instant,
) {
  const lastWorkPeriod = data.queuedEvents.reduce<OpenWorkPeriod | null>(
    (previous, event) => applyClockEvent(previous, event, shifts),
    data.serverWorkPeriod && extendExpiry(data.serverWorkPeriod, shifts),
  );
  const workPeriod = getUnexpiredWorkPeriod(lastWorkPeriod, now);
  return { workPeriod, expiredWorkPeriod: workPeriod ? null : lastWorkPeriod };
}

/** Returns every event that the device holds, oldest first. */
export function selectEvents({
  answeredEvents,
  queuedEvents,
}: ClockData): ListedClockEvent[] {
  return [
    ...answeredEvents,
    ...queuedEvents.map((event) => ({
      ...event,
      syncState: 'queued' as const,
    })),
  ];
}

/**
 * Returns the events from `dayStartAt` on, or from the clock-in of a work period that continued past it,
 * and earlier ones that are queued or were answered recently.
 */
export function selectVisibleEvents(
  data: ClockData,
  dayStartAt: Instant,
): ListedClockEvent[] {
  const events = selectEvents(data);
  const validEvents = events.filter(
    ({ syncState }) => syncState !== 'rejected',
  );
  const firstEvent = validEvents.find(({ at }) => at >= dayStartAt);
  const previousBoundary = validEvents.findLast(
    ({ type, at }) => at < dayStartAt && (type === 'in' || type === 'out'),
  );
  const startAt =
    firstEvent && firstEvent.type !== 'in' && previousBoundary?.type === 'in'
      ? previousBoundary.at
      : dayStartAt;
  const rejectionStartAt = addMinutes(dayStartAt, -REJECTION_DISPLAY_MINUTES);
  return events.filter(
    (event) =>
      event.syncState === 'queued' ||
      event.at >= startAt ||
      event.receivedAt >=
        (event.syncState === 'rejected' ? rejectionStartAt : startAt),
  );
}

/** Returns the site of the shift that is running or about to start, else the user's first site. */
export function selectDefaultSite(
  sites: readonly Site[],
  shifts: readonly ScheduledShift[],
  now: Instant,
): Site | undefined {
  const shift = findShiftBlock(shifts, now)?.shifts.find(
    ({ end }) => end > now,
  );
  return sites.find(({ id }) => id === shift?.siteId) ?? sites[0];
}

/** Returns the clock-in and clock-out times around `events[index]`, to prefill a correction. */
export function selectCorrectionTimes(
  events: readonly Pick<ListedClockEvent, 'type' | 'at'>[],
  index: number,
) {
  const boundaries = events.flatMap((event, eventIndex) =>
    event.type === 'in' || event.type === 'out'
      ? [{ ...event, eventIndex }]
      : [],
  );
  const splitIndex = events[index]?.type === 'in' ? index + 1 : index;
  const start = boundaries.findLast(
    ({ eventIndex }) => eventIndex < splitIndex,
  );
  const end = boundaries.find(({ eventIndex }) => eventIndex >= splitIndex);
  return {
    clockInAt: start?.type === 'in' ? start.at : undefined,
    clockOutAt: end?.type === 'out' ? end.at : undefined,
  };
}

/** Counts the rejections of the last 24 h that no accepted event has followed. */
export function countRecentRejections(
  { answeredEvents }: ClockData,
  now: Instant,
): number {
  const startAt = addMinutes(now, -24 * 60);
  return answeredEvents
    .slice(
      answeredEvents.findLastIndex(({ syncState }) => syncState === 'sent') + 1,
    )
    .filter(({ receivedAt }) => receivedAt >= startAt).length;
}

/** Returns whether the user is clocked in at `now`, or has an event from `startAt` on. */
export function hasClockActivitySince(
  data: ClockData,
  startAt: Instant,
  now: Instant,
): boolean {
  return (
    selectWorkPeriods(data, [], now).workPeriod !== null ||
    selectEvents(data).some(({ at }) => at >= startAt)
  );
}
