import { removeDuplicates } from '../common';
import type { EntryFlag, TimesheetEntry } from './types';

const MAX_SCHEDULE_DIFFERENCE_MIN = 15;

/** Returns the keys of `conditions` whose value is true. */
export function selectFlags<Flag extends EntryFlag>(
  conditions: Partial<Record<Flag, boolean>>,
): Flag[] {
  return (Object.keys(conditions) as Flag[]).filter((flag) => conditions[flag]);
}

/** Events from several devices can each be valid on arrival and still not form one sequence. */
function hasConflictingEvents({
  events,
  end,
  breaks,
}: TimesheetEntry): boolean {
  const types = events
    .filter(({ effect }) => effect === 'applied')
    .map(({ type }) => type);
  return (
    (end !== null && breaks.some((workBreak) => workBreak.end === null)) ||
    types
      .slice(0, -1)
      .some((type, index) => type === 'out' || type === types[index + 1])
  );
}

export function listEntryFlags(entry: TimesheetEntry): EntryFlag[] {
  if (entry.isVoid) return [];
  const { events, end, status, workedMin, breakMin } = entry;
  const schedule = end === null ? null : entry.schedule;
  return removeDuplicates([
    ...selectFlags({
      missing_clock_out: end === null && status !== 'running',
      self_reported: entry.isSelfReported,
      correction_proposed: entry.proposedTimes !== null,
      query_answered: entry.history.at(-1)?.action === 'replied',
      late_event: events.some(({ effect }) => effect === 'late'),
      conflicting_events: hasConflictingEvents(entry),
      unscheduled: end !== null && schedule === null,
      schedule_difference:
        schedule !== null &&
        Math.abs(workedMin - schedule.workedMin) > MAX_SCHEDULE_DIFFERENCE_MIN,
      short_break: schedule !== null && breakMin < schedule.breakMin,
    }),
    ...events.flatMap(({ flags }) => flags),
  ]);
}
