import type { ClockEventPayload, ScheduledShift } from '../clock';
import { fromEpochMs, type Instant } from '../time';
import { assignClockEvent } from './assign-event';
import { applySchedule, expireEntry, isClosedEntry } from './entry';
import type { ClosedEntry, TimesheetEntry } from './types';
import { sortTransitions } from './work-times';

/**
 * Derives one user's entries from all their events, oldest first, with the rules that the
 * server applies per event. A work period that is still running at `now` has no entry.
 */
export function buildTimesheetEntries({
  events,
  shifts,
  timezone,
  now,
}: {
  events: readonly Pick<ClockEventPayload, 'id' | 'siteId' | 'type' | 'at'>[];
  shifts: readonly ScheduledShift[];
  timezone: string;
  now: Instant;
}): ClosedEntry[] {
  const entries: TimesheetEntry[] = [];
  const seenIds = new Set<string>();
  for (const { id, siteId, type, at: deviceAt } of sortTransitions(events)) {
    if (seenIds.has(id)) continue;
    seenIds.add(id);
    const at = fromEpochMs(Date.parse(deviceAt));
    const assignment = assignClockEvent(
      { previous: entries.at(-1), next: undefined },
      {
        id,
        type,
        at,
        deviceAt: at,
        receivedAt: at,
        method: 'tap',
        flags: [],
        effect: 'applied',
      },
      {
        user: { id: '', name: '', siteIds: [] },
        site: { id: siteId, name: '' },
        timezone,
      },
    );
    if ('violation' in assignment) continue;
    for (const entry of assignment.changedEntries) {
      if (entries.at(-1)?.id === entry.id) entries.pop();
      entries.push(applySchedule(entry, shifts));
    }
  }
  return entries
    .map((entry, index) => {
      const hasExpired =
        index < entries.length - 1 ||
        Date.parse(now) >= Date.parse(entry.expiresAt);
      return entry.status === 'running' && hasExpired
        ? expireEntry(entry)
        : entry;
    })
    .filter(isClosedEntry);
}
