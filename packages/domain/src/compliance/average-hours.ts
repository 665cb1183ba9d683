import { sumBy } from '../common';
import { getAbsentDayPart, type Absence } from '../leave';
import { isUnder18, type User } from '../org';
import {
  addDays,
  diffDays,
  getWeekday,
  getWeekStart,
  isDateInRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '../time';
import type { ComplianceFinding } from './types';

const MAX_AVERAGE_WEEKLY_MIN = 48 * 60;
const REFERENCE_WEEK_COUNT = 17;

export interface WorkedHistory {
  user: Pick<
    User,
    | 'workingDays'
    | 'hasVariablePattern'
    | 'employmentStartDate'
    | 'dateOfBirth'
    | 'hasWeeklyHoursOptOut'
  >;
  workedMinByWeek: Record<LocalDate, number>;
  today: LocalDate;
}

/** Returns the last 17 complete weeks, or those since the first recorded week if there are fewer. */
export function getReferencePeriod({
  workedMinByWeek,
  today,
}: WorkedHistory): DateRange {
  const currentWeekStart = getWeekStart(today);
  const earliestStart = addDays(currentWeekStart, -7 * REFERENCE_WEEK_COUNT);
  const [firstWeekStart = earliestStart] = Object.keys(workedMinByWeek)
    .filter((weekStart) => workedMinByWeek[weekStart])
    .sort();
  return {
    startDate: firstWeekStart > earliestStart ? firstWeekStart : earliestStart,
    endDate: addDays(currentWeekStart, -1),
  };
}

function listWeeklyMinutes(history: WorkedHistory): number[] {
  const period = getReferencePeriod(history);
  return Object.entries(history.workedMinByWeek).flatMap(
    ([weekStart, workedMin]) =>
      isDateInRange(weekStart, period) ? workedMin : [],
  );
}

/** The precondition of `findExcessHours` that needs no absences: the limit applies, and one week exceeds it. */
export function hasExcessWeek(history: WorkedHistory): boolean {
  const { dateOfBirth, hasWeeklyHoursOptOut } = history.user;
  const isAdult =
    dateOfBirth === null || !isUnder18(dateOfBirth, history.today);
  return (
    !(hasWeeklyHoursOptOut && isAdult) &&
    listWeeklyMinutes(history).some(
      (workedMin) => workedMin > MAX_AVERAGE_WEEKLY_MIN,
    )
  );
}

function countPresentHalfDays(absences: Absence[], date: LocalDate): number {
  const absentParts = new Set(
    absences.flatMap((absence) => getAbsentDayPart(absence, date) ?? []),
  );
  return absentParts.has('full') ? 0 : 2 - absentParts.size;
}

/** Holiday, sickness and the days before employment are excluded from the divisor, so that they cannot lower the average. */
export function findExcessHours(
  history: WorkedHistory,
  absences: Absence[],
): ComplianceFinding | null {
  if (!hasExcessWeek(history)) return null;
  const { hasVariablePattern, workingDays, employmentStartDate } = history.user;
  const period = getReferencePeriod(history);
  const weekdays = hasVariablePattern ? [1, 2, 3, 4, 5, 6, 7] : workingDays;
  const excludedAbsences = absences.filter(
    ({ type }) => type === 'holiday' || type === 'sickness',
  );
  const presentHalfDayCount = sumBy(
    listDates(period).filter(
      (date) =>
        weekdays.includes(getWeekday(date)) &&
        date >= (employmentStartDate ?? date),
    ),
    (date) => countPresentHalfDays(excludedAbsences, date),
  );
  const halfDaysPerWeek = 2 * weekdays.length;
  const totalMin = sumBy(listWeeklyMinutes(history), (workedMin) => workedMin);
  const averageWeeklyMin = Math.ceil(
    (totalMin * halfDaysPerWeek) /
      Math.max(presentHalfDayCount, halfDaysPerWeek),
  );
  const weekCount = (diffDays(period.startDate, period.endDate) + 1) / 7;
  return averageWeeklyMin > MAX_AVERAGE_WEEKLY_MIN
    ? { type: 'excess_hours', averageWeeklyMin, weekCount }
    : null;
}
