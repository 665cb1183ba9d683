import { describe, expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  BANK_HOLIDAY_RANGE,
  diffMinutes,
  formatDate,
  formatDuration,
  formatTimeRange,
  getMonthRange,
  getWeekRange,
  getWeekStart,
  hasOverlap,
  isValidDate,
  isValidTimezone,
  listBankHolidays,
  toInstant,
  toInterval,
  toLocalDate,
} from '.';

const timezone = 'Europe/London';

describe('time zones', () => {
  test.each([
    ['2027-01-11', '09:00', '2027-01-11T09:00:00.000Z'],
    ['2027-06-07', '09:00', '2027-06-07T08:00:00.000Z'],
    ['2027-06-07', '17:00', '2027-06-07T16:00:00.000Z'],
    ['2027-03-28', '01:30', '2027-03-28T01:30:00.000Z'],
    ['2027-10-31', '01:30', '2027-10-31T00:30:00.000Z'],
  ])('toInstant(%s %s) is %s', (date, time, expected) => {
    expect(toInstant({ date, time, timezone })).toBe(expected);
  });

  test('toLocalDate uses the offset at the instant', () => {
    expect(toLocalDate('2027-06-06T23:30:00Z', timezone)).toBe('2027-06-07');
    expect(toLocalDate('2027-01-06T23:30:00Z', timezone)).toBe('2027-01-06');
  });

  test('the day of the spring transition lasts 23 hours', () => {
    const { start, end } = toInterval(
      { startDate: '2027-03-28', endDate: '2027-03-28' },
      timezone,
    );
    expect(diffMinutes(start, end)).toBe(23 * 60);
  });

  test.each([
    [timezone, true],
    ['Europe/Leeds', false],
    ['+01:00', false],
  ])('isValidTimezone(%s) is %s', (value, expected) => {
    expect(isValidTimezone(value)).toBe(expected);
  });
});

describe('dates', () => {
  test('weeks start on Monday across a year boundary', () => {
    expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
    expect(getWeekRange(addDays('2027-01-04', -7))).toEqual({
      startDate: '2026-12-28',
      endDate: '2027-01-03',
    });
  });

  test('month arithmetic clamps the day', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
    expect(addMonths('2027-01-15', -2)).toBe('2026-11-15');
    expect(getMonthRange('2028-02-10').endDate).toBe('2028-02-29');
  });

  test.each(['2027-02-29', '2027-13-01', '2027-1-1', '0000-01-01', ''])(
    'isValidDate(%j) is false',
    (value) => {
      expect(isValidDate(value)).toBe(false);
    },
  );

  test('bank holidays depend on the region', () => {
    const range = getMonthRange('2027-08-01');
    expect(listBankHolidays('scotland', range).map(({ date }) => date)).toEqual(
      ['2027-08-02'],
    );
    expect(
      listBankHolidays('england-and-wales', range).map(({ date }) => date),
    ).toEqual(['2027-08-30']);
    expect(BANK_HOLIDAY_RANGE).toEqual({
      startDate: '2024-01-01',
      endDate: '2029-12-31',
    });
  });
});

describe('instants', () => {
  test('diffMinutes truncates both instants before subtracting', () => {
    expect(diffMinutes('2027-01-11T09:00:59Z', '2027-01-11T09:01:01Z')).toBe(1);
  });

  test('adjacent intervals do not overlap', () => {
    const morning = {
      start: '2027-01-11T08:00:00Z',
      end: '2027-01-11T12:00:00Z',
    };
    expect(
      hasOverlap(morning, {
        start: '2027-01-11T12:00:00.000Z',
        end: '2027-01-11T16:00:00Z',
      }),
    ).toBe(false);
    expect(
      hasOverlap(morning, {
        start: '2027-01-11T11:59:00Z',
        end: '2027-01-11T16:00:00Z',
      }),
    ).toBe(true);
  });
});

test('formats dates, times and durations in British style', () => {
  expect(formatDate('2027-01-11')).toBe('Mon 11 Jan');
  expect(
    formatTimeRange(
      { start: '2027-06-07T08:00:00Z', end: '2027-06-07T16:00:00Z' },
      timezone,
    ),
  ).toBe('09:00–17:00');
  expect([450, 480, 45, 0].map(formatDuration)).toEqual([
    '7h 30m',
    '8h',
    '45m',
    '0m',
  ]);
});
