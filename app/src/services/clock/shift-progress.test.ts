import { expect, it } from 'vitest';
import { formatTimer, getShiftProgress } from './shift-progress';

const shift = {
  id: 'shift',
  siteId: 'site',
  start: '2027-06-07T08:00:00.000Z',
  end: '2027-06-07T16:00:00.000Z',
  breakMin: 30,
};
const openWorkPeriod = {
  siteId: 'site',
  clockInAt: shift.start,
  breakStartedAt: null,
  breakMin: 0,
  expiresAt: '2027-06-08T00:00:00.000Z',
};

it.each([
  ['04:00', false, 0, 'Next shift Mon 7 Jun, 09:00–17:00'],
  ['07:35', false, 0, 'Shift 09:00–17:00 · starts in 25m'],
  ['10:00', true, 0.25, 'Shift 09:00–17:00 · ends in 6h'],
  ['16:00', true, 1, 'Shift 09:00–17:00 · ends now'],
  ['16:20', true, 1, 'Shift 09:00–17:00 · ended 20m ago'],
  ['16:20', false, 0, 'No shift on the rota right now'],
])(
  'getShiftProgress at %s UTC with isClockedIn %s',
  (time, isClockedIn, fraction, text) => {
    const workPeriod = isClockedIn ? openWorkPeriod : null;
    const now = `2027-06-07T${time}:00.000Z`;
    expect(
      getShiftProgress({
        workPeriod,
        shifts: [shift],
        now,
        timezone: 'Europe/London',
      }),
    ).toEqual({ fraction, text });
  },
);

it.each([
  ['2027-06-07T07:59:59.000Z', '0:00:00'],
  ['2027-06-07T11:07:45.900Z', '3:07:45'],
  ['2027-06-08T09:00:01.000Z', '25:00:01'],
])('formatTimer at %s is %s', (now, expected) => {
  expect(formatTimer(shift.start, now)).toBe(expected);
});
