import {
  applyClockEvent,
  findShiftBlock,
  getUnexpiredWorkPeriod,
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

/** Replays the queued events over the server's state. At most one result field is not `null`. */
export function selectWorkPeriods(
  data: ClockData,
  shifts: readonly ScheduledShift[],
  now: Instant,
) {
  const lastWorkPeriod = data.queuedEvents.reduce<OpenWorkPeriod | null>(
    (previous, event) => applyClockEvent(previous, event, shifts),
    data.serverWorkPeriod,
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

/** Returns the events from `startAt` on, and earlier ones that are queued or were answered recently. */
export function selectVisibleEvents(
  data: ClockData,
  startAt: Instant,
): ListedClockEvent[] {
  const rejectionStartAt = addMinutes(startAt, -REJECTION_DISPLAY_MINUTES);
  return selectEvents(data).filter(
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
