import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import './install-gregorian-calendar';

const DATE_FIELDS_BY_CALENDAR = {
  gregory: ['month', 'day', 'year', 'era'],
  iso8601: ['era', 'year', 'month', 'day'],
};

/** Types each alphanumeric run by its position in the pattern, as Hermes does on iOS. */
function formatToPartsByPosition(epochMs) {
  const dateFields = DATE_FIELDS_BY_CALENDAR[this.resolvedOptions().calendar];
  const types = [...dateFields, 'hour', 'minute', 'second'];
  return this.format(epochMs)
    .match(/\w+/g)
    .map((value, index) => ({ type: types[index], value }));
}

test('time zone conversion is correct if formatToParts types parts by position', async () => {
  vi.stubGlobal('Temporal', undefined);
  const formatToParts = vi
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockImplementation(formatToPartsByPosition);
  const { toInstant, toLocalTime } = await import('@shiftlark/domain/time');
  const timezone = 'Europe/London';

  expect(toLocalTime('2027-06-06T23:30:00Z', timezone)).toBe('00:30');
  expect(toInstant({ date: '2027-10-31', time: '01:30', timezone })).toBe(
    '2027-10-31T00:30:00.000Z',
  );
  expect(formatToParts).toHaveBeenCalled();
});

test.each(['app/index.ts', 'dev/phone-entry.ts'])(
  '%s imports the module before any other',
  (entryPath) => {
    expect(readFileSync(entryPath, 'utf8')).toMatch(
      /^import '.*install-gregorian-calendar';/,
    );
  },
);
