import {
  applyClockEvent,
  type ClockEventSummary,
  type ClockEventType,
} from '@shiftlark/domain/clock';
import { expect, it } from 'vitest';
import { EMPTY_CLOCK_DATA, type ClockData } from './clock-data';
import {
  countRecentRejections,
  hasClockActivitySince,
  selectCorrectionTimes,
  selectVisibleEvents,
} from './clock-selectors';

function createEvent(
  type: ClockEventType,
  dayAndTime: string,
  syncState: 'sent' | 'rejected' = 'sent',
): ClockEventSummary {
  const at = `2027-01-${dayAndTime}:00.000Z`;
  return {
    id: dayAndTime,
    siteId: 'site',
    type,
    at,
    method: 'tap',
    syncState,
    rejectReason: null,
    rejectDetails: null,
    receivedAt: at,
  };
}

const events = [
  createEvent('out', '06T17:00', 'rejected'),
  createEvent('in', '10T09:00'),
  createEvent('break_end', '10T12:00', 'rejected'),
  createEvent('out', '10T17:00'),
  createEvent('in', '11T09:00', 'rejected'),
];
const data = { ...EMPTY_CLOCK_DATA, answeredEvents: events };

it.each([
  [0, -1, 0],
  [1, 1, 3],
  [2, 1, 3],
  [3, 1, 3],
  [4, 4, -1],
])(
  'selectCorrectionTimes of index %i uses the events at %i and %i',
  (index, clockInIndex, clockOutIndex) => {
    expect(selectCorrectionTimes(events, index)).toEqual({
      clockInAt: events[clockInIndex]?.at,
      clockOutAt: events[clockOutIndex]?.at,
    });
  },
);

it('selectVisibleEvents keeps rejections from the previous three days', () => {
  expect(
    selectVisibleEvents(data, '2027-01-11T00:00:00.000Z').map(({ id }) => id),
  ).toEqual(['10T12:00', '11T09:00']);
});

it.each([
  ['out', ['11T22:00', '11T23:30', '11T23:50', '12T06:00']],
  ['in', ['12T06:00']],
] as const)(
  'selectVisibleEvents includes the previous evening only if the first event of the day continues it: %s',
  (type, expected) => {
    const answeredEvents = [
      createEvent('out', '11T06:00'),
      createEvent('in', '11T22:00'),
      createEvent('break_start', '11T23:30'),
      createEvent('break_end', '11T23:50'),
      createEvent(type, '12T06:00'),
    ];
    expect(
      selectVisibleEvents(
        { ...data, answeredEvents },
        '2027-01-12T00:00:00.000Z',
      ).map(({ id }) => id),
    ).toEqual(expected);
  },
);

it.each([
  ['2027-01-11T10:00:00.000Z', 1],
  ['2027-01-12T10:00:00.000Z', 0],
])('countRecentRejections at %s is %i', (now, expected) => {
  expect(countRecentRejections(data, now)).toBe(expected);
});

it('finds activity after midnight during a night shift and after its clock-out only', () => {
  const hasActivity = (fields: Partial<ClockData>) =>
    hasClockActivitySince(
      { ...EMPTY_CLOCK_DATA, ...fields },
      '2027-01-12T00:00:00.000Z',
      '2027-01-12T06:00:00.000Z',
    );
  const serverWorkPeriod = applyClockEvent(
    null,
    createEvent('in', '11T22:00'),
    [],
  );
  expect(hasActivity({ serverWorkPeriod })).toBe(true);
  expect(
    hasActivity({ answeredEvents: [createEvent('out', '12T06:00')] }),
  ).toBe(true);
  expect(
    hasActivity({ answeredEvents: [createEvent('out', '11T17:00')] }),
  ).toBe(false);
});
