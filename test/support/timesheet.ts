import { randomUUID } from 'node:crypto';
import { createShiftInterval } from '@shiftlark/domain/rota';
import { addMinutes } from '@shiftlark/domain/time';
import {
  approveEntry,
  rejectEntry,
  toTransitions,
} from '@shiftlark/domain/timesheet';
import { clockHandlers } from '@shiftlark/functions/clock/handlers';
import { findRecord } from '@shiftlark/functions/db/read';

export function buildClockEvent(user, type, at, fields = {}) {
  return {
    id: randomUUID(),
    userId: user.id,
    siteId: user.siteIds[0],
    type,
    at: new Date(at).toISOString(),
    method: 'tap',
    ...fields,
  };
}

/**
 * Stores each `[type, at, fields?]` as if a device had sent it at `at`, whatever the
 * server's current time, and returns the entry that the first event starts.
 */
export async function recordClockEvents(org, userId, eventRows) {
  const user = await findRecord(org.db.users.doc(userId));
  const events = eventRows.map((row) => buildClockEvent(user, ...row));
  for (const event of events) {
    const context = { ...org.createContext(user), now: event.at };
    const { results } = await clockHandlers.sendClockEvents(context, {
      deviceTime: event.at,
      events: [event],
    });
    if (results[0].rejectReason)
      throw new Error(
        `Event ${event.type} at ${event.at} was rejected: ${results[0].rejectReason}`,
      );
  }
  return findRecord(org.db.timesheetEntries.doc(`clock_${events[0].id}`));
}

/** Clocks a whole work period. `fields` has either `date`, with optional local times, or `start` and `end`. */
export async function createWorkedEntry(
  org,
  {
    userId,
    date,
    startTime = '09:00',
    endTime = '17:00',
    breakMin = 30,
    siteId = org.site.id,
    status = 'pending',
    ...interval
  },
) {
  const { start, end } = date
    ? createShiftInterval({ date, startTime, endTime, timezone: org.timezone })
    : interval;
  const breaks =
    breakMin > 0
      ? [
          {
            start: addMinutes(start, 60),
            end: addMinutes(start, 60 + breakMin),
          },
        ]
      : [];
  const entry = await recordClockEvents(
    org,
    userId,
    toTransitions({ start, end, breaks }).map(({ type, at }) => [
      type,
      at,
      { siteId },
    ]),
  );
  if (status === 'pending') return entry;
  const source = {
    id: randomUUID(),
    at: end,
    actor: { id: 'manager', name: 'Morgan Hale' },
    note: '',
  };
  const decidedEntry = (status === 'approved' ? approveEntry : rejectEntry)(
    entry,
    source,
    org.timezone,
  );
  await org.db.timesheetEntries.doc(entry.id).set(decidedEntry);
  return decidedEntry;
}
