import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, onTestFinished, test, vi } from 'vitest';
import { toInstant, toLocalDate, toLocalTime } from './timezone';

const TIMEZONES = [
  'Europe/London',
  'Europe/Dublin',
  'America/New_York',
  'America/Havana',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Pacific/Apia',
  'Asia/Kathmandu',
  'UTC',
];

test('conversions agree with Temporal around offset transitions', () => {
  const property = fc.property(
    fc.constantFrom(...TIMEZONES),
    fc.date({
      min: new Date('1990'),
      max: new Date('2037'),
      noInvalidDate: true,
    }),
    fc.oneof(
      fc.integer({ min: -120, max: 120 }),
      fc.integer({ min: -3000, max: 3000 }),
    ),
    (timezone, startDate, minutes) => {
      const start = Temporal.Instant.fromEpochMilliseconds(
        startDate.getTime(),
      ).toZonedDateTimeISO(timezone);
      const transition = (start.getTimeZoneTransition('next') ?? start).round(
        'minute',
      );
      const formatInstant = ({ epochMilliseconds }) =>
        new Date(epochMilliseconds).toISOString();
      const splitDateTime = (dateTime) =>
        dateTime.toString().slice(0, 16).split('T');

      const zoned = transition.add({ minutes });
      const instant = formatInstant(zoned);
      expect([
        toLocalDate(instant, timezone),
        toLocalTime(instant, timezone),
      ]).toEqual(splitDateTime(zoned));

      const local = transition.toPlainDateTime().add({ minutes });
      const [date, time] = splitDateTime(local);
      expect(toInstant({ date, time, timezone })).toBe(
        formatInstant(local.toZonedDateTime(timezone)),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
  ['2027-02-30', '09:00'],
  ['2027-02-01', '24:00'],
  ['2027-02-01', ''],
])('toInstant rejects date "%s" with time "%s"', (date, time) => {
  expect(() => toInstant({ date, time, timezone: 'UTC' })).toThrow(RangeError);
});

test('conversion is correct if formatToParts types parts by position, as Hermes does on iOS', () => {
  const types = ['month', 'day', 'year', 'hour', 'minute', 'second'];
  const formatToParts = vi
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockImplementation(function (epochMs) {
      return this.format(epochMs)
        .match(/\w+/g)
        .map((value, index) => ({ type: types[index], value }));
    });
  onTestFinished(() => formatToParts.mockRestore());
  const timezone = 'Europe/London';

  expect(toLocalTime('2027-06-06T23:30:00Z', timezone)).toBe('00:30');
  expect(toInstant({ date: '2027-10-31', time: '01:30', timezone })).toBe(
    '2027-10-31T00:30:00.000Z',
  );
  expect(formatToParts).toHaveBeenCalled();
});

test('conversion is correct if midnight is hour 24, as in Hermes on Android', () => {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  const spy = vi
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockImplementation(function (epochMs) {
      return formatToParts
        .call(this, epochMs)
        .map((part) =>
          part.type === 'hour' && part.value === '00'
            ? { ...part, value: '24' }
            : part,
        );
    });
  onTestFinished(() => spy.mockRestore());

  expect(toLocalDate('2040-01-11T09:00:00Z', 'Europe/London')).toBe(
    '2040-01-11',
  );
  expect(spy).toHaveBeenCalled();
});
