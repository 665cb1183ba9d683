import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../time';
import {
  applyShiftChange,
  createDraftShift,
  createShiftInterval,
  findShiftTimesViolation,
  getScheduledMinutes,
  listChangesSincePublication,
  listRecentPatterns,
  moveShiftByDays,
  publishDraftShift,
  shiftFormSchema,
  toShiftPattern,
} from '.';

const timezone = 'Europe/London';
const now = '2027-01-04T09:00:00.000Z';

function buildDraft(
  date: string,
  startTime: string,
  endTime: string,
  breakMin = 0,
) {
  return createDraftShift(
    {
      ...createShiftInterval({ date, startTime, endTime, timezone }),
      id: date,
      siteId: 'site',
      userId: 'user',
      breakMin,
      note: '',
    },
    now,
  );
}

describe('shift times', () => {
  test.each([
    [
      '2027-06-07',
      '09:00',
      '17:00',
      '2027-06-07T08:00',
      '2027-06-07T16:00',
      480,
    ],
    [
      '2027-01-11',
      '22:00',
      '06:00',
      '2027-01-11T22:00',
      '2027-01-12T06:00',
      480,
    ],
    [
      '2027-01-11',
      '09:00',
      '09:00',
      '2027-01-11T09:00',
      '2027-01-12T09:00',
      1440,
    ],
    [
      '2027-03-27',
      '22:00',
      '06:00',
      '2027-03-27T22:00',
      '2027-03-28T05:00',
      420,
    ],
    [
      '2027-10-30',
      '22:00',
      '06:00',
      '2027-10-30T21:00',
      '2027-10-31T06:00',
      540,
    ],
    [
      '2027-10-31',
      '01:30',
      '03:00',
      '2027-10-31T00:30',
      '2027-10-31T03:00',
      150,
    ],
    [
      '2027-03-28',
      '01:30',
      '04:00',
      '2027-03-28T01:30',
      '2027-03-28T03:00',
      90,
    ],
  ])(
    '%s %s-%s is %sZ to %sZ',
    (date, startTime, endTime, start, end, expectedMin) => {
      const shift = buildDraft(date, startTime, endTime);
      expect(shift).toMatchObject({
        start: `${start}:00.000Z`,
        end: `${end}:00.000Z`,
      });
      expect(getScheduledMinutes(shift)).toBe(expectedMin);
      expect(findShiftTimesViolation(shift)).toBeNull();
    },
  );

  test.each([
    ['2027-10-30', '09:00', '09:00', 0, 'shift_too_long'],
    ['2027-03-28', '01:30', '02:15', 0, 'shift_times_skipped'],
    ['2027-01-11', '09:00', '10:00', 60, 'shift_break_too_long'],
  ])(
    '%s %s-%s with breakMin %i is %s',
    (date, startTime, endTime, breakMin, code) => {
      expect(
        findShiftTimesViolation(buildDraft(date, startTime, endTime, breakMin)),
      ).toEqual({ code });
    },
  );

  test('moveShiftByDays keeps local times that exist on the target date', () => {
    const timeArbitrary = fc
      .integer({ min: 2, max: 23 })
      .map((hour) => `${String(hour).padStart(2, '0')}:15`);
    fc.assert(
      fc.property(
        fc.nat(364),
        fc.nat(52),
        timeArbitrary,
        timeArbitrary,
        (dayIndex, weekCount, startTime, endTime) => {
          const moved = moveShiftByDays(
            buildDraft(addDays('2027-01-01', dayIndex), startTime, endTime),
            weekCount * 7,
            timezone,
          );
          expect(toShiftPattern(moved, timezone)).toMatchObject({
            startTime,
            endTime,
          });
        },
      ),
      { seed: 5 },
    );
  });
});

describe('applyShiftChange', () => {
  const published = publishDraftShift(
    buildDraft('2027-01-11', '09:00', '17:00', 30),
    now,
  );

  test('successive edits are compared with the published content', () => {
    const moved = applyShiftChange(
      published,
      { end: '2027-01-11T18:00:00.000Z' },
      now,
      timezone,
    );
    expect(
      listChangesSincePublication(
        applyShiftChange(moved, { breakMin: 0 }, now, timezone),
        timezone,
      ),
    ).toEqual([
      { label: 'Time', before: '09:00–17:00', after: '09:00–18:00' },
      { label: 'Break', before: '30m break', after: 'No break' },
    ]);
  });

  test("a new user does not see the previous user's content", () => {
    const reassigned = applyShiftChange(
      published,
      { userId: 'other', note: 'Bring keys' },
      now,
      timezone,
    );
    expect(listChangesSincePublication(reassigned, timezone)).toEqual([]);
  });
});

test('listRecentPatterns keeps the newest pattern and the five most frequent others', () => {
  const hours = [20, 10, 11, 11, 12, 12, 13, 13, 14, 14, 15, 15];
  const patterns = listRecentPatterns(
    hours.map((hour) => buildDraft('2027-01-11', `${hour}:00`, '23:00')),
    timezone,
  );
  expect(patterns.map(({ startTime }) => startTime)).toEqual([
    '11:00',
    '12:00',
    '13:00',
    '14:00',
    '15:00',
    '20:00',
  ]);
});

test.each([
  [{ dates: [] }, 'Choose at least one day'],
  [
    { dates: ['2027-01-17', '2027-01-18'] },
    'Choose different days in one week',
  ],
  [
    { dates: ['2027-01-11', '2027-01-11'] },
    'Choose different days in one week',
  ],
  [{ dates: ['2027-02-30'] }, 'Choose a valid date'],
  [{ breakMin: 7.5 }, 'Enter the break in whole minutes'],
  [{ note: 'x'.repeat(501) }, 'Use 500 characters or fewer'],
])('shiftFormSchema refuses invalid values %#', (fields, message) => {
  const values = {
    userId: null,
    dates: ['2027-01-11'],
    startTime: '09:00',
    endTime: '17:00',
    breakMin: 0,
    note: '',
  };
  expect(() => shiftFormSchema.validateSync({ ...values, ...fields })).toThrow(
    message,
  );
});
