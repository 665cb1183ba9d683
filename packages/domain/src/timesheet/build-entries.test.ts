import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CLOCK_EVENT_TYPES } from '../clock';
import { addMinutes, diffMinutes } from '../time';
import { buildTimesheetEntries } from './build-entries';

const timezone = 'Europe/London';
const toUtc = (text) => `2027-${text}Z`;

/** Each event is `type MM-DDTHH:mm` and each shift is `[start, end, breakMin]`, in UTC. */
function buildEntries(eventTexts, { shifts = [], now = '12-31T00:00' } = {}) {
  return buildTimesheetEntries({
    events: eventTexts.map((text, index) => ({
      id: `event-${index}`,
      siteId: 'site',
      type: text.split(' ')[0],
      at: toUtc(text.split(' ')[1]),
    })),
    shifts: shifts.map(([start, end, breakMin = 0], index) => ({
      id: `shift-${index}`,
      siteId: 'site',
      start: toUtc(start),
      end: toUtc(end),
      breakMin,
    })),
    timezone,
    now: toUtc(now),
  });
}

describe('worked time', () => {
  it.each([
    [
      'a day with a break',
      [
        'in 01-11T09:00',
        'break_start 01-11T12:00',
        'break_end 01-11T12:30',
        'out 01-11T17:00',
      ],
      '01-11',
      450,
      30,
    ],
    [
      'a night shift',
      [
        'in 01-11T22:00',
        'break_start 01-12T02:00',
        'break_end 01-12T02:30',
        'out 01-12T06:10',
      ],
      '01-11',
      460,
      30,
    ],
    ['a Sunday night', ['in 01-17T22:00', 'out 01-18T06:00'], '01-17', 480, 0],
    [
      'the start of summer time',
      ['in 03-27T22:00', 'out 03-28T05:00'],
      '03-27',
      420,
      0,
    ],
    [
      'the end of summer time',
      ['in 10-30T21:00', 'out 10-31T06:00'],
      '10-30',
      540,
      0,
    ],
    [
      'a local date that differs from the UTC date',
      ['in 06-06T23:30', 'out 06-07T04:30'],
      '06-07',
      300,
      0,
    ],
    [
      'seconds',
      [
        'in 01-11T09:00:59',
        'break_start 01-11T12:00:50',
        'break_end 01-11T12:30:10',
        'out 01-11T17:00:01',
      ],
      '01-11',
      450,
      30,
    ],
    [
      'equal times',
      [
        'in 01-11T09:00',
        'break_start 01-11T16:30',
        'break_end 01-11T17:00',
        'out 01-11T17:00',
      ],
      '01-11',
      450,
      30,
    ],
    ['unsorted events', ['out 01-11T17:00', 'in 01-11T09:00'], '01-11', 480, 0],
    [
      'a second clock-in',
      ['in 01-11T09:00', 'in 01-11T09:01', 'out 01-11T17:00'],
      '01-11',
      480,
      0,
    ],
    [
      'a stray clock-out and break end',
      [
        'out 01-11T08:55',
        'in 01-11T09:00',
        'break_end 01-11T10:00',
        'out 01-11T17:00',
        'out 01-11T17:05',
      ],
      '01-11',
      480,
      0,
    ],
  ])('handles %s', (_name, events, date, workedMin, breakMin) => {
    expect(buildEntries(events)).toMatchObject([
      { date: `2027-${date}`, workedMin, breakMin, status: 'pending' },
    ]);
  });

  it('deducts no scheduled break that was not clocked', () => {
    const entries = buildEntries(['in 01-11T09:00', 'out 01-11T17:00'], {
      shifts: [['01-11T09:00', '01-11T17:00', 30]],
    });
    expect(entries).toMatchObject([{ workedMin: 480, breakMin: 0 }]);
  });

  it('gives disjoint entries whose figures add up, for any events', () => {
    const eventArbitrary = fc.record({
      type: fc.constantFrom(...CLOCK_EVENT_TYPES),
      offsetMin: fc.integer({ min: 0, max: 4000 }),
    });
    fc.assert(
      fc.property(
        fc.array(eventArbitrary, { maxLength: 40, size: 'max' }),
        (rows) => {
          const events = rows.map(
            ({ type, offsetMin }) =>
              `${type} ${addMinutes('2027-03-26T09:00:30Z', offsetMin).slice(5, -1)}`,
          );
          const entries = buildEntries(events);
          for (const [
            index,
            { start, end, workedMin, breakMin },
          ] of entries.entries()) {
            expect(Math.min(workedMin, breakMin)).toBeGreaterThanOrEqual(0);
            expect(workedMin + breakMin).toBe(diffMinutes(start, end ?? start));
            expect(
              (end ?? start) <= (entries[index + 1]?.start ?? '9999'),
            ).toBe(true);
          }
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('expiry', () => {
  it.each([
    ['16 h after clock-in without a shift', [], '01-12T01:00'],
    [
      '16 h after clock-in with a short shift',
      [['01-11T09:00', '01-11T17:00']],
      '01-12T01:00',
    ],
    ['4 h after a long shift', [['01-11T09:00', '01-12T09:00']], '01-12T13:00'],
    [
      '4 h after a shift that is about to start',
      [['01-11T10:00', '01-11T23:00']],
      '01-12T03:00',
    ],
    [
      '4 h after adjacent shifts',
      [
        ['01-11T09:00', '01-11T21:00'],
        ['01-11T21:00', '01-12T07:00'],
      ],
      '01-12T11:00',
    ],
    [
      'regardless of a later, separate shift',
      [
        ['01-11T09:00', '01-11T13:00'],
        ['01-11T20:00', '01-12T07:00'],
      ],
      '01-12T01:00',
    ],
  ])('expires %s', (_name, shifts, expiry) => {
    const minuteBefore = addMinutes(toUtc(expiry), -1).slice(5, -1);
    expect(
      buildEntries(['in 01-11T09:00'], { shifts, now: minuteBefore }),
    ).toEqual([]);
    expect(
      buildEntries(['in 01-11T09:00'], { shifts, now: expiry }),
    ).toMatchObject([
      { status: 'queried', workedMin: 0, flags: ['missing_clock_out'] },
    ]);
  });

  it('starts a new entry after a forgotten clock-out', () => {
    expect(
      buildEntries(['in 01-11T09:00', 'in 01-12T08:58', 'out 01-12T17:00']),
    ).toMatchObject([
      { date: '2027-01-11', status: 'queried', workedMin: 0 },
      { date: '2027-01-12', status: 'pending', workedMin: 482 },
    ]);
  });

  it('counts a clock-out at the instant of expiry', () => {
    expect(buildEntries(['in 01-11T06:00', 'out 01-11T22:00'])).toMatchObject([
      { status: 'pending', workedMin: 960 },
    ]);
  });

  it('ignores a clock-out after the expiry', () => {
    expect(buildEntries(['in 01-11T09:00', 'out 01-12T08:58'])).toMatchObject([
      { status: 'queried', workedMin: 0 },
    ]);
  });
});

describe('schedule flags', () => {
  const dayShift = ['01-11T09:00', '01-11T17:00', 30];
  const lunch = ['break_start 01-11T12:00', 'break_end 01-11T12:30'];
  const adjacentShifts = [
    ['01-11T08:00', '01-11T12:00'],
    ['01-11T12:00', '01-11T16:00'],
  ];

  it.each([
    ['no shift', ['in 01-11T09:00', 'out 01-11T17:00'], [], ['unscheduled']],
    [
      '15 minutes over',
      ['in 01-11T09:00', ...lunch, 'out 01-11T17:15'],
      [dayShift],
      [],
    ],
    [
      '16 minutes over',
      ['in 01-11T09:00', ...lunch, 'out 01-11T17:16'],
      [dayShift],
      ['schedule_difference'],
    ],
    [
      '16 minutes under',
      ['in 01-11T09:16', ...lunch, 'out 01-11T17:00'],
      [dayShift],
      ['schedule_difference'],
    ],
    [
      'a 29-minute break',
      ['in 01-11T09:00', lunch[0], 'break_end 01-11T12:29', 'out 01-11T17:00'],
      [dayShift],
      ['short_break'],
    ],
    [
      'one hour of a shift',
      ['in 01-11T09:00', 'out 01-11T10:00'],
      [dayShift],
      ['schedule_difference', 'short_break'],
    ],
    [
      'both adjacent shifts',
      ['in 01-11T07:58', 'out 01-11T16:03'],
      adjacentShifts,
      [],
    ],
    [
      'the first of two adjacent shifts',
      ['in 01-11T07:58', 'out 01-11T12:03'],
      adjacentShifts,
      [],
    ],
  ])('flags %s', (_name, events, shifts, flags) => {
    expect(buildEntries(events, { shifts })[0].flags).toEqual(flags);
  });
});
