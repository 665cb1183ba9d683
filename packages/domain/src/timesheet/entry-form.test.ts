import { describe, expect, it } from 'vitest';
import { fromLocalWorkTimes, toLocalWorkTimes } from './entry-form';
import { findTimesViolation } from './times-violation';
import { calculateMinutes } from './work-times';

const timezone = 'Europe/London';

function parseTimes(
  date,
  startTime,
  endTime,
  breaks = [],
  isOver24Hours = false,
) {
  return fromLocalWorkTimes(
    {
      date,
      startTime,
      endTime,
      isOver24Hours,
      breaks: breaks.map(([breakStart, breakEnd]) => ({
        startTime: breakStart,
        endTime: breakEnd,
      })),
    },
    timezone,
  );
}

describe('fromLocalWorkTimes', () => {
  it.each([
    [
      'a night shift',
      ['2027-01-11', '22:00', '06:10', [['02:00', '02:30']]],
      460,
    ],
    [
      'unsorted breaks around midnight',
      [
        '2027-01-11',
        '22:00',
        '06:00',
        [
          ['03:00', '03:15'],
          ['23:45', '00:15'],
        ],
      ],
      435,
    ],
    ['the start of summer time', ['2027-03-27', '22:00', '06:00'], 420],
    [
      'a sleep-in of over 24 hours',
      ['2027-01-11', '07:55', '08:00', [], true],
      1445,
    ],
  ])('resolves %s', (_name, fields, workedMin) => {
    const times = parseTimes(...fields);
    expect(findTimesViolation(times, '2028')).toBeNull();
    expect(calculateMinutes(times).workedMin).toBe(workedMin);
    expect(
      fromLocalWorkTimes(toLocalWorkTimes(times, timezone), timezone),
    ).toEqual(times);
  });

  it('keeps an unedited time in the second occurrence of a repeated hour', () => {
    const original = {
      start: '2027-10-30T17:00:20.000Z',
      end: '2027-10-31T01:30:40.000Z',
      breaks: [],
    };
    const times = fromLocalWorkTimes(
      { ...toLocalWorkTimes(original, timezone), startTime: '17:30' },
      timezone,
      original,
    );
    expect(times).toEqual({ ...original, start: '2027-10-30T16:30:00.000Z' });
  });
});

describe('findTimesViolation', () => {
  it.each([
    ['09:00', '09:00', [], 'entry_ends_before_start'],
    ['09:00', '17:00', [['17:00', '17:30']], 'entry_break_invalid'],
    ['09:00', '17:00', [['08:00', '08:30']], 'entry_break_invalid'],
    ['09:00', '17:00', [['12:30', '12:00']], 'entry_break_invalid'],
    ['09:00', '17:00', [['12:00', null]], 'entry_break_invalid'],
    [
      '09:00',
      '17:00',
      [
        ['12:00', '12:30'],
        ['12:15', '12:45'],
      ],
      'entry_break_invalid',
    ],
    ['09:00', '18:01', [], 'entry_in_future'],
    ['18:01', null, [], 'entry_in_future'],
    ['09:00', null, [['12:00', null]], undefined],
    ['09:00', '18:00', [], undefined],
  ])('checks %s to %s with breaks %j', (startTime, endTime, breaks, code) => {
    expect(
      findTimesViolation(
        parseTimes('2027-01-11', startTime, endTime, breaks),
        '2027-01-11T18:00:00.000Z',
      )?.code,
    ).toBe(code);
  });
});
