import type { Shift } from '@shiftlark/domain/rota';
import {
  addMinutes,
  diffMinutes,
  toInterval,
  type Instant,
} from '@shiftlark/domain/time';
import { type WorkTimes } from '@shiftlark/domain/timesheet';
import type { SeededOrg } from './org';

const FINISHED_SCENARIOS = [
  'overtime',
  'correction',
  'short_break',
  'no_clock_out',
  'offline',
  'rejected_clock_in',
] as const;
const RUNNING_SCENARIOS = ['not_in', 'on_break'] as const;
export type Scenario =
  (typeof FINISHED_SCENARIOS | typeof RUNNING_SCENARIOS)[number] | 'queried';

/** Gives the most recent shifts one scenario each. The first login stays clocked out today and has a queried entry. */
export function assignScenarios(
  { context, staff }: SeededOrg,
  shifts: Shift[],
): Map<Shift | undefined, Scenario> {
  const { now, today, org } = context;
  const todayStart = toInterval(
    { startDate: today, endDate: today },
    org.timezone,
  ).start;
  const loginIds = staff
    .filter(({ isTestLogin }) => isTestLogin)
    .map(({ user }) => user.id);
  const firstLoginShifts = shifts.filter(
    ({ userId }) => userId === loginIds[0],
  );
  const otherShifts = shifts
    .filter(({ userId }) => !loginIds.includes(userId ?? ''))
    .reverse();
  const finishedShifts = otherShifts.filter(
    ({ end }) => diffMinutes(end, now) > 120,
  );
  const runningShifts = otherShifts
    .filter(({ end }) => diffMinutes(now, end) > 15)
    .slice(0, -1);
  const expiredShift = finishedShifts
    .slice(FINISHED_SCENARIOS.length)
    .find(({ start }) => diffMinutes(start, now) > 24 * 60);
  return new Map<Shift | undefined, Scenario>([
    ...FINISHED_SCENARIOS.map(
      (scenario, index) =>
        [
          scenario === 'no_clock_out' ? expiredShift : finishedShifts[index],
          scenario,
        ] as const,
    ),
    ...RUNNING_SCENARIOS.map(
      (scenario, index) => [runningShifts[index], scenario] as const,
    ),
    [firstLoginShifts.findLast(({ start }) => start < todayStart), 'queried'],
    [firstLoginShifts.find(({ start }) => start >= todayStart), 'not_in'],
  ]);
}

/** `variation` selects a few minutes' deviation from the schedule. */
export function buildClockedTimes(
  shift: Shift,
  scenario: Scenario | undefined,
  variation: number,
  now: Instant,
): WorkTimes {
  const start = addMinutes(shift.start, -(variation % 7));
  if (scenario === 'on_break') {
    return {
      start,
      end: null,
      breaks: [
        {
          start: addMinutes(now, -Math.min(9, diffMinutes(shift.start, now))),
          end: null,
        },
      ],
    };
  }
  const breakStart = addMinutes(shift.start, 210 + (variation % 25));
  const breakMin =
    scenario === 'short_break' ? 12 : shift.breakMin + (variation % 3);
  const overtimeMin =
    scenario === 'overtime' || scenario === 'queried' ? 48 : 0;
  return {
    start,
    end:
      scenario === 'no_clock_out'
        ? null
        : addMinutes(shift.end, overtimeMin + (variation % 8)),
    breaks:
      shift.breakMin > 0
        ? [{ start: breakStart, end: addMinutes(breakStart, breakMin) }]
        : [],
  };
}
