import { describe, expect, it } from 'vitest';
import {
  applyClockEvent,
  CLOCK_EVENT_TYPES,
  findTransitionViolation,
  getClockState,
  getElapsedMinutes,
  getWorkPeriodExpiry,
  type ClockEventType,
  type OpenWorkPeriod,
} from '.';

/** `11T09:00` is 09:00 on 11 January 2027. */
function toJanuaryInstant(dayAndTime: string) {
  return `2027-01-${dayAndTime}:00.000Z`;
}

function applyEvents(...events: [ClockEventType, string][]) {
  return events.reduce<OpenWorkPeriod | null>(
    (workPeriod, [type, dayAndTime]) =>
      applyClockEvent(
        workPeriod,
        { type, at: toJanuaryInstant(dayAndTime), siteId: 'site' },
        [],
      ),
    null,
  );
}

it.each([
  ['out', ['in']],
  ['in', ['break_start', 'out']],
  ['on_break', ['break_end']],
] as const)('state %s allows only %j', (state, expectedTypes) => {
  expect(
    CLOCK_EVENT_TYPES.filter((type) => !findTransitionViolation(state, type)),
  ).toEqual(expectedTypes);
});

describe('applyClockEvent', () => {
  it('deducts completed breaks and stops worked time during a break', () => {
    const workPeriod = applyEvents(
      ['in', '11T09:00'],
      ['break_start', '11T12:00'],
      ['break_end', '11T12:30'],
      ['break_start', '11T15:00'],
    );
    expect(getClockState(workPeriod)).toBe('on_break');
    expect(
      workPeriod && getElapsedMinutes(workPeriod, toJanuaryInstant('11T15:10')),
    ).toEqual({ workedMin: 330, breakMin: 40 });
  });

  it('closes the work period on a clock-out', () => {
    expect(applyEvents(['in', '11T09:00'], ['out', '11T17:00'])).toBeNull();
  });

  it('starts a new work period after a forgotten clock-out expires', () => {
    expect(applyEvents(['in', '11T09:00'], ['in', '12T08:58'])?.clockInAt).toBe(
      toJanuaryInstant('12T08:58'),
    );
  });

  it('ignores a second clock-in before the expiry', () => {
    expect(applyEvents(['in', '11T09:00'], ['in', '11T09:01'])?.clockInAt).toBe(
      toJanuaryInstant('11T09:00'),
    );
  });

  it('ignores events from before the clock-in', () => {
    expect(
      applyEvents(['in', '11T13:00'], ['in', '11T08:00'], ['out', '11T12:00'])
        ?.clockInAt,
    ).toBe(toJanuaryInstant('11T13:00'));
  });
});

it.each([
  ['no shift', [], '12T01:00'],
  ['a short shift', [['11T09:00', '11T17:00']], '12T01:00'],
  ['a running 24 h shift', [['11T08:00', '12T08:00']], '12T12:00'],
  ['a shift that is about to start', [['11T10:00', '11T23:00']], '12T03:00'],
  [
    'adjacent shifts',
    [
      ['11T22:00', '12T07:00'],
      ['11T09:00', '11T22:00'],
    ],
    '12T11:00',
  ],
  [
    'a separate later shift',
    [
      ['11T09:00', '11T12:00'],
      ['11T22:00', '12T07:00'],
    ],
    '12T01:00',
  ],
] as const)(
  'getWorkPeriodExpiry of a 09:00 clock-in with %s',
  (_, intervals, expected) => {
    const shifts = intervals.map(([start, end]) => ({
      id: start,
      siteId: 'site',
      start: toJanuaryInstant(start),
      end: toJanuaryInstant(end),
      breakMin: 0,
    }));
    expect(getWorkPeriodExpiry(toJanuaryInstant('11T09:00'), shifts)).toBe(
      toJanuaryInstant(expected),
    );
  },
);
