import { sumBy } from '@shiftlark/domain/common';
import { getHoursTotals } from '@shiftlark/functions/analytics/hours-totals';
import { createOrgContext } from '@shiftlark/functions/context';
import { expect, it } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { recordClockEvents } from '../../support/timesheet';
import { createTeam, parseTable, WEEK } from './fixtures';

function getTotals(org, user, filter) {
  return getHoursTotals(
    { ...createOrgContext(server.dependencies, org), user },
    filter,
  );
}

it('equals the timesheet, the entries export and the aggregated totals to the minute', async () => {
  const { org, manager, amy, addEntry, addShift } = await createTeam();
  const nightTimes = { startTime: '22:00', endTime: '06:10' };
  await addEntry(amy, '2027-01-03', nightTimes);
  await addEntry(amy, '2027-01-05', { endTime: '17:07', status: 'approved' });
  await addEntry(amy, '2027-01-06', { status: 'queried' });
  await addEntry(amy, '2027-01-10', nightTimes);
  await recordClockEvents(org, amy.id, [['in', '2027-01-11T08:00Z']]);
  await Promise.all([
    addShift(amy, '2027-01-03', nightTimes),
    addShift(amy, '2027-01-10', nightTimes),
    addShift(amy, '2027-01-07', { isDraft: true }),
    addShift({ id: null }, '2027-01-08'),
  ]);

  const { data, nextStartDate } = await manager.api.getHoursReport(WEEK);
  const expected = {
    workedMin: 1367,
    approvedMin: 457,
    pendingMin: 460,
    queriedMin: 450,
    scheduledMin: 460,
  };
  expect(nextStartDate).toBeNull();
  expect(data.totals).toEqual(expected);
  expect(data.users).toEqual([{ id: amy.id, name: 'Amy Lee', ...expected }]);
  expect(data.dates.map(({ id }) => id)).toEqual([
    '2027-01-05',
    '2027-01-06',
    '2027-01-10',
  ]);
  const { entries } = await amy.api.getTimesheet(WEEK);
  expect(sumBy(entries, ({ workedMin }) => workedMin)).toBe(1367);

  const throughToday = { ...WEEK, endDate: '2027-01-11' };
  expect(await getTotals(org, manager, throughToday)).toEqual({
    ...expected,
    otherSitesMin: 0,
  });
  const rows = parseTable((await manager.api.exportEntries(throughToday)).data);
  expect(
    rows.map((row) => [row['Clock out'], row['Worked minutes'], row.Status]),
  ).toEqual([
    ['2027-01-05 17:07', '457', 'Approved'],
    ['2027-01-06 17:00', '450', 'Queried'],
    ['2027-01-11 06:10', '460', 'Pending'],
    ['', '0', 'Still clocked in'],
  ]);
});

it('dates a shift and an entry by local time in summer', async () => {
  const { manager, amy, addEntry, addShift } = await createTeam();
  const times = { startTime: '00:30', endTime: '06:30' };
  await Promise.all([
    addShift(amy, '2026-07-01', times),
    addEntry(amy, '2026-07-01', times),
  ]);
  const { data } = await manager.api.getHoursReport({
    startDate: '2026-07-01',
    endDate: '2026-07-31',
  });
  expect(data.dates).toMatchObject([
    { id: '2026-07-01', workedMin: 330, scheduledMin: 330 },
  ]);
});

it("attributes hours to the entry's site", async () => {
  const { org, otherSite, manager, amy, addEntry, setSites } =
    await createTeam();
  await setSites(amy, [org.site, otherSite]);
  await addEntry(amy, '2027-01-05');
  await addEntry(amy, '2027-01-06', { siteId: otherSite.id, endTime: '13:00' });
  await addEntry(manager, '2027-01-05');

  const amyFilter = { ...WEEK, userId: amy.id };
  expect(
    (await manager.api.getHoursReport(amyFilter)).data.totals.workedMin,
  ).toBe(450);
  expect(await getTotals(org, manager, amyFilter)).toMatchObject({
    workedMin: 450,
    otherSitesMin: 210,
  });
  await setSites(manager, [org.site, otherSite]);
  expect((await manager.api.getHoursReport(WEEK)).data.totals.workedMin).toBe(
    1110,
  );
  expect(
    (await manager.api.getHoursReport({ ...WEEK, siteId: otherSite.id })).data
      .totals.workedMin,
  ).toBe(210);
});

it('accepts 366 days and refuses 367', async () => {
  const manager = await (await server.createOrg()).createManager();
  const startDate = '2026-01-01';
  expect(
    (await manager.api.getHoursReport({ startDate, endDate: '2027-01-01' }))
      .nextStartDate,
  ).toBeNull();
  await expectApiError(
    manager.api.getHoursReport({ startDate, endDate: '2027-01-02' }),
    'invalid_input',
  );
});
