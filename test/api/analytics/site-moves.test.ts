import { formatPayrollTable } from '@shiftlark/domain/analytics';
import { expect, it } from 'vitest';
import { convertToVersion1 } from '../../support/format-versions';
import { createTeam, parseTable, WEEK } from './fixtures';

/** Amy works 450 minutes and misses a shift at the first site, then moves and works 210 at the other. */
async function createMovedTeam() {
  const team = await createTeam();
  const { otherSite, amy, addEntry, addShift, setSites } = team;
  await addEntry(amy, '2027-01-04', { status: 'approved' });
  await addShift(amy, '2027-01-05');
  await setSites(amy, [otherSite]);
  await addEntry(amy, '2027-01-07', {
    siteId: otherSite.id,
    endTime: '13:00',
    status: 'approved',
  });
  return team;
}

it.each([2, 1])(
  'exports the whole period to the new manager, from format version %i',
  async (formatVersion) => {
    const { org, otherManager } = await createMovedTeam();
    if (formatVersion === 1) await convertToVersion1(org);

    const { data: payroll } = await otherManager.api.getTeamPayroll(WEEK);
    expect(parseTable(formatPayrollTable(payroll))).toMatchObject([
      {
        Name: 'Amy Lee',
        'Approved minutes': '660',
        Notes: '1 shift with no hours. Includes 7h 30m at a previous site',
      },
    ]);
    expect(
      parseTable((await otherManager.api.exportEntries(WEEK)).data),
    ).toMatchObject([
      { Site: 'Harbour House', 'Worked minutes': '450' },
      { Site: 'Mill Lane', 'Worked minutes': '210' },
    ]);
    expect((await otherManager.api.getHoursReport(WEEK)).data).toMatchObject({
      totals: { workedMin: 210 },
      formerSitesMin: 450,
    });
  },
);

it("counts each minute in exactly one site's export, after any move", async () => {
  const { org, otherSite, amy, setSites } = await createMovedTeam();
  const sites = [org.site, otherSite, await org.createSite()];
  const { api } = await org.createManager({
    siteIds: sites.map(({ id }) => id),
  });
  const getExportedMinutes = async (siteId) =>
    (await api.getTeamPayroll({ ...WEEK, siteId })).data.rows[0]?.approvedMin ??
    0;

  for (const [siteIndexes, expectedMinutes] of [
    [[1], [0, 660, 0]],
    [
      [2, 1],
      [0, 210, 450],
    ],
    [[2], [0, 0, 660]],
    [
      [1, 0],
      [450, 210, 0],
    ],
  ]) {
    await setSites(
      amy,
      siteIndexes.map((index) => sites[index]),
    );
    expect(
      await Promise.all(sites.map(({ id }) => getExportedMinutes(id))),
    ).toEqual(expectedMinutes);
    expect(await getExportedMinutes(undefined)).toBe(660);
  }
});
