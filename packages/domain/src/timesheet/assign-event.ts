import { findTransitionViolation, type ClockViolation } from '../clock';
import { diffMinutes, toLocalDate } from '../time';
import { createEntry, recalculateEntry, type EntryOwner } from './entry';
import type { EntryEvent, TimesheetEntry } from './types';
import { findClockedTimes, getStateAt, sortTransitions } from './work-times';

/** A late clock-in at most this long before an entry starts is a duplicate from another device. */
const DUPLICATE_CLOCK_IN_MIN = 15;
/** A late clock-in at most this long before a manual entry, or on its date, is the same work period. */
const MANUAL_ENTRY_MATCH_MIN = 4 * 60;
/** Keeps an entry within Firestore's document size limit. */
const MAX_ENTRY_EVENT_COUNT = 500;

/** The user's last entry that starts at or before an instant, and the first that starts after it. */
export interface AdjacentEntries {
  previous: TimesheetEntry | undefined;
  next: TimesheetEntry | undefined;
}

export type EventAssignment =
  { violation: ClockViolation } | { changedEntries: TimesheetEntry[] };

/** An event never changes the times of a locked entry. */
function isLocked({ status, manualTimes }: TimesheetEntry): boolean {
  return status === 'approved' || Boolean(manualTimes?.end);
}

function hasClockIn({ events }: TimesheetEntry): boolean {
  return events.some(({ type }) => type === 'in');
}

/** The id prefix keeps event ids from colliding with the client-generated ids of manual entries. */
function createClockedEntry(
  clockIn: EntryEvent,
  owner: EntryOwner,
): TimesheetEntry {
  return createEntry(`clock_${clockIn.id}`, clockIn.at, owner);
}

function setEvents(
  entry: TimesheetEntry,
  events: EntryEvent[],
): TimesheetEntry {
  return recalculateEntry({ ...entry, events: sortTransitions(events) });
}

function addEvent(
  entry: TimesheetEntry,
  event: EntryEvent,
  effect: EntryEvent['effect'],
): EventAssignment {
  if (entry.events.length >= MAX_ENTRY_EVENT_COUNT)
    return { violation: { code: 'clock_event_malformed' } };
  return {
    changedEntries: [setEvents(entry, [...entry.events, { ...event, effect }])],
  };
}

/** Moves `movedEvents` from `source` to `target`, which also receives `event`. */
function moveEvents(
  source: TimesheetEntry,
  movedEvents: EntryEvent[],
  target: TimesheetEntry,
  event: EntryEvent,
): EventAssignment {
  const targetEvents = [...movedEvents, event].map((movedEvent) => ({
    ...movedEvent,
    effect: 'applied' as const,
  }));
  const sourceEvents = source.events.filter(
    (sourceEvent) => !movedEvents.includes(sourceEvent),
  );
  return {
    changedEntries: [
      setEvents(source, sourceEvents),
      setEvents(target, targetEvents),
    ],
  };
}

function assignClockIn(
  { previous, next }: AdjacentEntries,
  event: EntryEvent,
  owner: EntryOwner,
): EventAssignment {
  if (previous && event.at < (previous.end ?? previous.expiresAt)) {
    return isLocked(previous) || !hasClockIn(previous)
      ? addEvent(previous, event, 'late')
      : { violation: { code: 'already_clocked_in' } };
  }
  if (next) {
    const gapMin = diffMinutes(event.at, next.start);
    const matchesManualEntry =
      !hasClockIn(next) &&
      (gapMin <= MANUAL_ENTRY_MATCH_MIN ||
        toLocalDate(event.at, owner.timezone) === next.date);
    if (matchesManualEntry || gapMin <= DUPLICATE_CLOCK_IN_MIN)
      return addEvent(next, event, 'late');
  }
  const entry = createClockedEntry(event, owner);
  // Another device's events were assigned to `previous` before its earlier clock-out arrived.
  const laterEvents =
    previous?.events.filter(
      ({ at, effect }) =>
        effect === 'applied' && at > event.at && at <= (next?.start ?? at),
    ) ?? [];
  return previous && laterEvents.length > 0
    ? moveEvents(previous, laterEvents, entry, event)
    : addEvent(entry, event, 'applied');
}

/** Handles an event that follows a clock-in which `next` holds although it precedes `next.start`. */
function assignBeforeStart(
  next: TimesheetEntry,
  event: EntryEvent,
  owner: EntryOwner,
): EventAssignment | null {
  const earlierEvents = next.events.filter(({ at }) => at <= event.at);
  const [clockIn] = earlierEvents;
  if (!clockIn || findClockedTimes(earlierEvents)?.end !== null) return null;
  // A clock-out before `next.start` shows that the late events are a separate work period.
  return event.type === 'out' && clockIn.effect === 'late'
    ? moveEvents(
        next,
        earlierEvents.filter(({ effect }) => effect === 'late'),
        createClockedEntry(clockIn, owner),
        event,
      )
    : addEvent(next, event, 'late');
}

function assignContinuation(
  { previous, next }: AdjacentEntries,
  event: EntryEvent,
  owner: EntryOwner,
): EventAssignment {
  // An edit can move `next` past other entries and leave its events before them.
  const isNextCloser = (next?.events[0]?.at ?? '') > (previous?.start ?? '');
  const assignment =
    next && isNextCloser && assignBeforeStart(next, event, owner);
  if (assignment) return assignment;

  if (previous) {
    const isInside =
      previous.end === null
        ? event.at <= previous.expiresAt
        : event.at < previous.end;
    const awaitsClockOut =
      previous.events.at(-1)?.type !== 'out' && event.at < previous.expiresAt;
    if (isLocked(previous) && (isInside || awaitsClockOut))
      return addEvent(previous, event, 'late');
    if (isInside) {
      const violation = findTransitionViolation(
        getStateAt(previous, event.at),
        event.type,
      );
      return violation ? { violation } : addEvent(previous, event, 'applied');
    }
  }
  return {
    violation: {
      code:
        next?.status === 'running'
          ? 'clock_event_out_of_order'
          : 'not_clocked_in',
    },
  };
}

/**
 * Assigns `event` to the entry that covers its time, whatever the order of arrival.
 * The caller applies the schedule to the changed entries and expires them.
 */
export function assignClockEvent(
  entries: AdjacentEntries,
  event: EntryEvent,
  owner: EntryOwner,
): EventAssignment {
  return (event.type === 'in' ? assignClockIn : assignContinuation)(
    entries,
    event,
    owner,
  );
}
