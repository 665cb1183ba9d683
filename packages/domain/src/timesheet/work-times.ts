import type { ClockEventType, ClockState } from '../clock';
import { sortBy, sumBy } from '../common';
import { diffMinutes, type Instant } from '../time';
import type { WorkBreak, WorkTimes } from './types';

export interface Transition {
  type: ClockEventType;
  at: Instant;
}

/** The sort is stable, so transitions with equal `at` keep their queue order. */
export function sortTransitions<Item extends Transition>(
  transitions: readonly Item[],
): Item[] {
  return sortBy(transitions, ({ at }) => Date.parse(at));
}

export function pickWorkTimes({ start, end, breaks }: WorkTimes): WorkTimes {
  return { start, end, breaks };
}

export function toTransitions({ start, end, breaks }: WorkTimes): Transition[] {
  const candidates: { type: ClockEventType; at: Instant | null }[] = [
    { type: 'in', at: start },
    ...breaks.flatMap((workBreak) => [
      { type: 'break_start' as const, at: workBreak.start },
      { type: 'break_end' as const, at: workBreak.end },
    ]),
    { type: 'out', at: end },
  ];
  return candidates.filter(
    (candidate): candidate is Transition => candidate.at !== null,
  );
}

/** Builds the work period that begins at `start`. The first `out` ends it; other invalid transitions are ignored. */
export function buildWorkTimes(
  start: Instant,
  transitions: readonly Transition[],
): WorkTimes {
  const breaks: WorkBreak[] = [];
  for (const { type, at } of sortTransitions(transitions)) {
    const runningBreak = breaks.find(({ end }) => end === null);
    if (type === 'out') return { start, end: at, breaks };
    if (type === 'break_start' && !runningBreak)
      breaks.push({ start: at, end: null });
    if (type === 'break_end' && runningBreak) runningBreak.end = at;
  }
  return { start, end: null, breaks };
}

/** Returns the work period that begins with the first `in`, or `null` if there is none. */
export function findClockedTimes(
  transitions: readonly Transition[],
): WorkTimes | null {
  const clockIn = transitions.find(({ type }) => type === 'in');
  return clockIn
    ? buildWorkTimes(
        clockIn.at,
        transitions.filter(({ at }) => at >= clockIn.at),
      )
    : null;
}

/** Returns the state after every transition of `times` up to and including `instant`. */
export function getStateAt(
  { start, end, breaks }: WorkTimes,
  instant: Instant,
): ClockState {
  const containsInstant = (span: WorkBreak) =>
    span.start <= instant && (span.end === null || instant < span.end);
  if (!containsInstant({ start, end })) return 'out';
  return breaks.some(containsInstant) ? 'on_break' : 'in';
}

/** Both figures are 0 without `end`. A break that has no end lasts until `end`. */
export function calculateMinutes({ start, end, breaks }: WorkTimes): {
  workedMin: number;
  breakMin: number;
} {
  if (end === null) return { workedMin: 0, breakMin: 0 };
  const breakMin = sumBy(breaks, (workBreak) =>
    diffMinutes(workBreak.start, workBreak.end ?? end),
  );
  return { workedMin: diffMinutes(start, end) - breakMin, breakMin };
}
