import type {
  ClockEventType,
  ClockState,
  ClockViolation,
  ClockViolationCode,
} from './types';

/** `null` marks a valid transition. */
const VIOLATION_CODES: Record<
  ClockState,
  Record<ClockEventType, ClockViolationCode | null>
> = {
  out: {
    in: null,
    break_start: 'not_clocked_in',
    break_end: 'not_clocked_in',
    out: 'not_clocked_in',
  },
  in: {
    in: 'already_clocked_in',
    break_start: null,
    break_end: 'not_on_break',
    out: null,
  },
  on_break: {
    in: 'already_clocked_in',
    break_start: 'already_on_break',
    break_end: null,
    out: 'break_in_progress',
  },
};

/** The event that a plate tap creates in each state. */
export const PLATE_EVENT_TYPES: Record<ClockState, ClockEventType> = {
  out: 'in',
  in: 'out',
  on_break: 'break_end',
};

export function findTransitionViolation(
  state: ClockState,
  type: ClockEventType,
): ClockViolation | null {
  const code = VIOLATION_CODES[state][type];
  return code && { code };
}
