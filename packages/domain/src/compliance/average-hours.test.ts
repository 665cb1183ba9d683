import { expect, test } from 'vitest';
import { DEFAULT_USER_PROFILE } from '../org';
import { addDays } from '../time';
import { findExcessHours } from './average-hours';

const CURRENT_WEEK_START = '2027-01-11';

/** `weeklyHours[0]` is the last complete week. */
function findAverage(
  weeklyHours,
  { user = {}, absences = [], currentWeekHours = 0 } = {},
) {
  const workedMinByWeek = Object.fromEntries(
    [currentWeekHours, ...weeklyHours].map((hours, index) => [
      addDays(CURRENT_WEEK_START, -7 * index),
      hours * 60,
    ]),
  );
  const finding = findExcessHours(
    {
      user: { ...DEFAULT_USER_PROFILE, ...user },
      workedMinByWeek,
      today: '2027-01-14',
    },
    absences.map((fields) => ({
      type: 'holiday',
      halfStart: false,
      halfEnd: false,
      restoredDates: [],
      ...fields,
    })),
  );
  return (
    finding && {
      hours: finding.averageWeeklyMin / 60,
      weekCount: finding.weekCount,
    }
  );
}

function repeatHours(hours, weekCount) {
  return Array(weekCount).fill(hours);
}

test('an average of exactly 48 hours is within the limit', () => {
  expect(findAverage([60, 36, ...repeatHours(48, 15)])).toBeNull();
  expect(findAverage([65, ...repeatHours(48, 16)])).toEqual({
    hours: 49,
    weekCount: 17,
  });
});

test('the current week and weeks before the reference period are ignored', () => {
  expect(
    findAverage([...repeatHours(48, 17), 90], { currentWeekHours: 90 }),
  ).toBeNull();
});

test('a week with no work and no absence lowers the average', () => {
  expect(findAverage([0, ...repeatHours(50, 16)])).toBeNull();
});

test.each([
  ['holiday', { hours: 50, weekCount: 17 }],
  ['sickness', { hours: 50, weekCount: 17 }],
  ['unpaid', null],
])('a week of absence type %s gives %j', (type, expected) => {
  const absences = [{ type, startDate: '2027-01-04', endDate: '2027-01-08' }];
  expect(findAverage([0, ...repeatHours(50, 16)], { absences })).toEqual(
    expected,
  );
});

test('a half day of holiday excludes half a day', () => {
  const absences = [
    { startDate: '2027-01-08', endDate: '2027-01-08', halfStart: true },
  ];
  expect(findAverage([45, 50], { absences })).toEqual({
    hours: 50,
    weekCount: 2,
  });
});

test('a recent starter is averaged over the time since starting', () => {
  const user = { employmentStartDate: '2026-12-24' };
  expect(findAverage([55, 55, 22], { user })).toEqual({
    hours: 55,
    weekCount: 3,
  });
});

test('an opt-out applies from the 18th birthday', () => {
  const findWithOptOut = (dateOfBirth) =>
    findAverage([50], { user: { hasWeeklyHoursOptOut: true, dateOfBirth } });
  expect(findWithOptOut(null)).toBeNull();
  expect(findWithOptOut('2009-01-14')).toBeNull();
  expect(findWithOptOut('2009-01-15')).toEqual({ hours: 50, weekCount: 1 });
});
