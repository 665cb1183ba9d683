import { expect, test } from 'vitest';
import { describeShiftTiming } from './shift-timing';

// Mon 7 Jun 22:00 to 06:00 in British Summer Time.
const shift = {
  start: '2027-06-07T21:00:00.000Z',
  end: '2027-06-08T05:00:00.000Z',
};

test.each([
  ['2027-06-05T12:00Z', false, 'Next shift', 'Mon 7 Jun'],
  ['2027-06-06T22:59Z', false, 'Next shift', 'Tomorrow'],
  ['2027-06-06T23:00Z', false, 'Today’s shift', 'Starts in 22h'],
  ['2027-06-07T21:00Z', false, 'Today’s shift', 'Starts now'],
  ['2027-06-07T21:10Z', false, 'Today’s shift', 'Started 10m ago'],
  ['2027-06-08T01:30Z', true, 'Current shift', '3h 30m to go'],
])(
  'at %s with isClockedIn %s: %s, %s',
  (now, isClockedIn, heading, timingText) => {
    expect(
      describeShiftTiming(shift, now, 'Europe/London', isClockedIn),
    ).toEqual({ heading, timingText });
  },
);

test('counts down to a shift that starts just after midnight', () => {
  const start = '2027-06-07T23:15:00.000Z';
  expect(
    describeShiftTiming(
      { ...shift, start },
      '2027-06-07T22:30Z',
      'Europe/London',
      false,
    ),
  ).toEqual({ heading: 'Next shift', timingText: 'Starts in 45m' });
});
