import type {
  ClockEventPayload,
  ClockViolation,
} from '@shiftlark/domain/clock';
import {
  assignClockEvent,
  checkClockEvent,
  type EventDelivery,
} from '@shiftlark/domain/timesheet';
import type { ClockEventRecord } from '../db/collections/clock';
import type { Timeline } from '../timesheet/timeline';

/** `payload` is `null` if the event is malformed. */
export interface ReceivedEvent {
  id: string;
  payload: ClockEventPayload | null;
}

async function applyPayload(
  timeline: Timeline,
  payload: ClockEventPayload,
  delivery: EventDelivery,
): Promise<ClockViolation | null> {
  const check = checkClockEvent(payload, delivery);
  if ('violation' in check) return check.violation;
  const assignment = assignClockEvent(
    await timeline.findAdjacentEntries(check.event.at),
    check.event,
    {
      user: timeline.user,
      site: delivery.site ?? { id: payload.siteId, name: '' },
      timezone: delivery.org.timezone,
    },
  );
  if ('violation' in assignment) return assignment.violation;
  for (const entry of assignment.changedEntries) timeline.setEntry(entry);
  return null;
}

/** Applies one new event to `timeline` and returns the record to store. `index` counts the new events before it in the transaction. */
export async function recordClockEvent(
  timeline: Timeline,
  { id, payload }: ReceivedEvent,
  delivery: EventDelivery,
  index: number,
): Promise<ClockEventRecord> {
  const violation: ClockViolation | null = payload
    ? await applyPayload(timeline, payload, delivery)
    : { code: 'clock_event_malformed' };
  const { user, storedState } = timeline;
  return {
    ...(payload ?? { type: null, at: null }),
    id,
    userId: user.id,
    userName: user.name,
    userSiteIds: user.siteIds,
    receivedAt: delivery.receivedAt,
    sequenceNumber: (storedState?.eventCount ?? 0) + index,
    syncState: violation ? 'rejected' : 'sent',
    rejectReason: violation?.code ?? null,
    rejectDetails: violation?.details ?? null,
  };
}
