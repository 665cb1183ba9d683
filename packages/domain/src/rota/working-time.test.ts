import { expect, test } from 'vitest';
import {
  createShiftInterval,
  describeWarning,
  findWorkingTimeViolations,
} from '.';

const timezone = 'Europe/London';
const UNDER_18 = { dateOfBirth: '2010-01-01' };
const OPTED_OUT = { hasWeeklyHoursOptOut: true };

/** Each element of `descriptions` is `MM-DD HH:mm HH:mm breakMin` in 2027. */
function findViolations(descriptions: string[], profile = {}) {
  const shifts = descriptions.map((description) => {
    const [monthDay, startTime = '', endTime = '', breakMin] =
      description.split(' ');
    return {
      ...createShiftInterval({
        date: `2027-${monthDay}`,
        startTime,
        endTime,
        timezone,
      }),
      id: description,
      breakMin: Number(breakMin),
    };
  });
  return findWorkingTimeViolations({
    shifts,
    timezone,
    hasWeeklyHoursOptOut: false,
    ...profile,
  });
}

function repeatFromMonday(dayCount: number, times: string) {
  return Array.from(
    { length: dayCount },
    (_, index) => `01-${11 + index} ${times}`,
  );
}

// prettier-ignore
test.each<[string, string[], object, string[]]>([
  ['360 minutes without a break', ['01-11 09:00 15:00 0'], {}, []],
  ['361 minutes without a break', ['01-11 09:00 15:01 0'], {}, ['rest_break']],
  ['360 minutes of work plus a 10-minute break', ['01-11 09:00 15:10 10'], {}, []],
  ['a 20-minute break', ['01-11 09:00 17:00 20'], {}, []],
  ['adjacent shifts with two 10-minute breaks', ['01-11 08:00 12:00 10', '01-11 12:00 16:00 10'], {}, ['rest_break']],
  ['a split shift', ['01-11 08:00 12:00 0', '01-11 12:20 16:00 0'], {}, []],
  ['11 h of rest', ['01-11 14:00 22:00 30', '01-12 09:00 17:00 30'], {}, []],
  ['unordered shifts with 9 h of rest', ['01-12 07:00 15:00 30', '01-11 14:00 22:00 30'], {}, ['daily_rest']],
  ['22:00 to 09:00 across the spring clock change', ['03-27 14:00 22:00 30', '03-28 09:00 17:00 30'], {}, ['daily_rest']],
  ['short rest across two weeks', ['01-17 14:00 22:00 30', '01-18 07:00 15:00 30'], {}, ['daily_rest']],
  ['six working days', repeatFromMonday(6, '09:00 13:00 0'), {}, []],
  ['seven working days', repeatFromMonday(7, '09:00 13:00 0'), {}, ['weekly_rest']],
  ['seven working days with a 24 h gap', [...repeatFromMonday(6, '09:00 13:00 0'), '01-17 13:00 17:00 0'], {}, []],
  ['a Sunday night that shortens Monday’s rest', ['01-10 23:00 10:00 30', ...repeatFromMonday(7, '09:00 13:00 0').slice(1)], {}, ['weekly_rest']],
  ['48 h excluding breaks', repeatFromMonday(4, '08:00 21:00 60'), {}, []],
  ['48 h 4 min', repeatFromMonday(4, '08:00 21:00 59'), {}, ['weekly_hours']],
  ['60 h with an opt-out', repeatFromMonday(5, '08:00 21:00 60'), OPTED_OUT, []],
  ['an adult night', ['01-11 20:00 08:00 60'], {}, []],
  ['under 18: 4.5 h without a break', ['01-11 09:00 13:30 0'], UNDER_18, []],
  ['under 18: a 29-minute break', ['01-11 09:00 14:00 29'], UNDER_18, ['rest_break']],
  ['under 18: 11 h of rest', ['01-11 18:00 22:00 0', '01-12 09:00 13:00 0'], UNDER_18, ['daily_rest']],
  ['under 18: five 8 h days', repeatFromMonday(5, '06:00 14:30 30'), UNDER_18, []],
  ['under 18: 42 h with an opt-out', repeatFromMonday(6, '09:00 16:30 30'), { ...UNDER_18, ...OPTED_OUT }, ['weekly_rest', 'weekly_hours']],
  ['under 18: two shifts over 8 h in a day', ['01-11 07:00 11:00 0', '01-11 14:00 18:01 0'], UNDER_18, ['daily_hours']],
  ['under 18: an end at 22:01', ['01-11 19:00 22:01 0'], UNDER_18, ['night_work']],
  ['under 18: a start at 05:59 in summer', ['06-07 05:59 09:00 0'], UNDER_18, ['night_work']],
  ['the day before the 18th birthday', ['01-11 20:00 23:00 0'], { dateOfBirth: '2009-01-12' }, ['night_work']],
  ['the 18th birthday', ['01-12 20:00 23:00 0'], { dateOfBirth: '2009-01-12' }, []],
])('%s', (_name, descriptions, profile, expectedRules) => {
  expect(findViolations(descriptions, profile).map(({ rule }) => rule)).toEqual(expectedRules);
});

test('describeWarning names the amount and the day', () => {
  expect(
    findViolations(['01-11 14:00 22:00 30', '01-12 07:00 15:00 0']).map(
      describeWarning,
    ),
  ).toEqual([
    'Tuesday’s hours need a break of at least 20 minutes',
    'Only 9h rest after Monday’s shift',
  ]);
});
