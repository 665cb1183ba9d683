import fc from 'fast-check';
import { expect, it } from 'vitest';
import { indexById, sumBy } from '../common';
import { addDays, isDateInRange } from '../time';
import { buildHoursReport, mergeHoursReports, sumHours } from './hours';
import { formatHours } from './labels';
import { buildHoursSeries, formatReportRange, RANGE_PRESETS } from './periods';
import { fetchRangePages, getPageRange } from './range-pages';

const YEAR = { startDate: '2027-03-01', endDate: '2028-02-29' };
const TEAM_USERS_BY_ID = indexById([
  { id: 'amy', name: 'Amy' },
  { id: 'ben', name: 'Ben' },
]);

const entryArbitrary = fc.record({
  userId: fc.constantFrom('amy', 'ben', 'moved'),
  siteId: fc.constantFrom('north', 'south'),
  date: fc.nat(365).map((dayIndex) => addDays(YEAR.startDate, dayIndex)),
  status: fc.constantFrom('approved', 'pending', 'queried'),
  workedMin: fc.nat(900),
});

it('counts each minute once in every breakdown, at any page size', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary, { size: 'medium' }),
      fc.nat(6000),
      async (entries, userCount) => {
        const pages = await fetchRangePages(YEAR, async (input) => {
          const range = getPageRange(input, userCount);
          return {
            data: buildHoursReport(
              entries.filter(({ date }) => isDateInRange(date, range)),
              TEAM_USERS_BY_ID,
            ),
            nextStartDate:
              range.endDate < input.endDate ? addDays(range.endDate, 1) : null,
          };
        });
        const report = mergeHoursReports(pages);
        expect(report).toEqual(buildHoursReport(entries, TEAM_USERS_BY_ID));
        expect(report.totals.workedMin).toBe(
          sumBy(entries, ({ workedMin }) => workedMin),
        );
        for (const rows of [
          report.sites,
          [...report.users, report.outsideTeam],
          buildHoursSeries(report.dates, YEAR).periods,
        ])
          expect(sumHours(rows)).toEqual(report.totals);
      },
    ),
    { seed: 8, numRuns: 40 },
  );
});

it('rejects instead of returning a partial range when a later page fails', async () => {
  const fetchPage = async ({ startDate }) => {
    if (startDate !== YEAR.startDate) throw new Error('timeout');
    return { data: 1, nextStartDate: '2027-04-01' };
  };
  await expect(fetchRangePages(YEAR, fetchPage)).rejects.toThrow('timeout');
});

it('computes the presets across a year boundary', () => {
  expect(
    RANGE_PRESETS.map(({ getRange }) =>
      formatReportRange(getRange('2027-01-10')),
    ),
  ).toEqual([
    '4 Jan – 10 Jan 2027',
    '28 Dec 2026 – 3 Jan 2027',
    '1 Jan – 31 Jan 2027',
    '1 Dec – 31 Dec 2026',
  ]);
});

it.each([
  ['2027-02-05', 'day', 31, '2027-01-06'],
  ['2027-02-06', 'week', 5, '2027-01-10'],
  ['2028-01-06', 'month', 13, '2027-01-31'],
])(
  'groups 2027-01-06 to %s by %s, clipped to the range',
  (endDate, expectedUnit, periodCount, firstEndDate) => {
    const { unit, periods } = buildHoursSeries([], {
      startDate: '2027-01-06',
      endDate,
    });
    expect([unit, periods.length, periods.at(-1).endDate]).toEqual([
      expectedUnit,
      periodCount,
      endDate,
    ]);
    expect(periods[0]).toMatchObject({
      startDate: '2027-01-06',
      endDate: firstEndDate,
    });
  },
);

it.each([
  [0, '0h'],
  [45, '45m'],
  [72_270, '1,204h 30m'],
  [60_000_000, '1,000,000h'],
])('formatHours(%i) is %s', (minutes, expected) => {
  expect(formatHours(minutes)).toBe(expected);
});
