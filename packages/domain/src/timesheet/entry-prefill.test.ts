import { expect, it } from 'vitest';
import { buildTimesheetEntries } from './build-entries';
import { findPrefilledEntry, getInitialLocalTimes } from './entry-prefill';

const timezone = 'Europe/London';
const toUtc = (text) => text && `2027-01-${text}:00.000Z`;

const entries = buildTimesheetEntries({
  events: [
    ['in', '10T09:00'],
    ['in', '11T09:00'],
    ['out', '11T12:00'],
  ].map(([type, at], index) => ({
    id: `${index}`,
    siteId: 'site',
    type,
    at: toUtc(at),
  })),
  shifts: [],
  timezone,
  now: toUtc('20T00:00'),
});

it.each([
  [
    'a forgotten clock-out',
    '10T09:00',
    undefined,
    0,
    { date: '2027-01-10', startTime: '09:00', endTime: null },
  ],
  [
    'a rejected clock-out',
    undefined,
    '10T17:00',
    0,
    { date: '2027-01-10', startTime: '09:00', endTime: '17:00' },
  ],
  [
    'a rejected second clock-in',
    '11T09:01',
    undefined,
    1,
    { startTime: '09:00', endTime: '12:00' },
  ],
  [
    'a rejected work period',
    '11T14:00',
    '11T18:00',
    -1,
    { startTime: '14:00', endTime: '18:00' },
  ],
  [
    'a clock-out without a clock-in',
    undefined,
    '12T17:00',
    -1,
    { date: '2027-01-12', endTime: '17:00' },
  ],
  ['no times', undefined, undefined, -1, { date: '2027-01-12', endTime: null }],
])(
  'prefills the form for %s',
  (_name, clockInAt, clockOutAt, entryIndex, expectedTimes) => {
    const prefill = {
      date: '2027-01-12',
      clockInAt: toUtc(clockInAt),
      clockOutAt: toUtc(clockOutAt),
    };
    const entry = findPrefilledEntry(entries, prefill);
    expect(entry).toBe(entries[entryIndex]);
    expect(getInitialLocalTimes(entry, prefill, timezone)).toMatchObject(
      expectedTimes,
    );
  },
);
