import { expect, test } from 'vitest';
import { calculateWeekHours } from './week-hours';

const home = {
  timesheet: { weekStart: '2027-06-07', workedMin: 450 },
  rota: {
    shifts: [
      {
        start: '2027-06-06T21:00:00.000Z',
        end: '2027-06-06T23:15:00.000Z',
        breakMin: 0,
      },
      // Monday 00:30 in British Summer Time.
      {
        start: '2027-06-06T23:30:00.000Z',
        end: '2027-06-07T07:30:00.000Z',
        breakMin: 30,
      },
      {
        start: '2027-06-13T21:00:00.000Z',
        end: '2027-06-14T05:00:00.000Z',
        breakMin: 0,
      },
      {
        start: '2027-06-14T21:00:00.000Z',
        end: '2027-06-15T05:00:00.000Z',
        breakMin: 0,
      },
    ],
  },
};
const input = {
  home,
  runningPeriod: null,
  today: '2027-06-07',
  timezone: 'Europe/London',
};

test('counts the shifts that start in the local week, without their breaks', () => {
  expect(calculateWeekHours(input)).toEqual({
    workedMin: 450,
    scheduledMin: 930,
    shiftCount: 2,
  });
});

test.each([
  ['2027-06-06T23:00:00.000Z', 510],
  ['2027-06-06T22:59:00.000Z', 450],
])(
  'a work period running since %s gives workedMin %i',
  (clockInAt, expectedMinutes) => {
    expect(
      calculateWeekHours({
        ...input,
        runningPeriod: { clockInAt, workedMin: 60 },
      }).workedMin,
    ).toBe(expectedMinutes);
  },
);

test('returns null for a summary that was cached in an earlier week', () => {
  expect(calculateWeekHours({ ...input, today: '2027-06-14' })).toBeNull();
});
