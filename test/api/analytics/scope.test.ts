import { expect, it } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { submitTestIncident } from '../../support/reports';
import { createTeam, parseTable, WEEK } from './fixtures';

const RANGE = { ...WEEK, endDate: '2027-01-11' };

function requestAllReports({ api }, filter = RANGE) {
  return [
    api.getHoursReport(filter),
    api.getTeamPayroll(filter),
    api.exportEntries(filter),
    api.exportReportLog({ ...filter, kind: 'incident' }),
  ];
}

it('counts the hours of a user who moved site without identifying the user', async () => {
  const { otherSite, admin, manager, amy, addEntry, addShift, setSites } =
    await createTeam({ payrollNumber: 'PAY-7' });
  await addEntry(amy, '2027-01-04', { status: 'approved' });
  await addShift(amy, '2027-01-05');
  await submitTestIncident(amy);
  await setSites(amy, [otherSite]);

  const responses = await Promise.all(requestAllReports(manager));
  for (const identifier of [amy.id, amy.name, amy.payrollNumber])
    expect(JSON.stringify(responses)).not.toContain(identifier);
  const [hours, payroll, entries, log] = responses.map(({ data }) => data);
  expect(hours).toMatchObject({
    users: [],
    totals: { workedMin: 450 },
    outsideTeam: { workedMin: 450 },
  });
  expect(payroll).toEqual({
    rows: [],
    issues: [],
    outsideTeam: { workedMin: 450, issueCount: 1 },
  });
  expect(parseTable(entries)).toEqual([]);
  expect(parseTable(log)).toMatchObject([
    { 'Reported by': 'Former team member' },
  ]);
  expect((await admin.api.getOrgPayroll(RANGE)).data).toMatchObject({
    rows: [{ id: amy.id, approvedMin: 450 }],
    issues: [{ kind: 'missing_entry' }],
  });
});

it('returns nothing to a manager of another site, of no site or of another organisation', async () => {
  const { org, otherManager, amy, addEntry } = await createTeam();
  await Promise.all([addEntry(amy, '2027-01-04'), submitTestIncident(amy)]);
  const outsiders = [
    otherManager,
    await org.createManager({ isAdmin: true, siteIds: [] }),
    await (await server.createOrg()).createManager(),
  ];
  for (const outsider of outsiders) {
    expect(await Promise.all(requestAllReports(outsider))).toMatchObject([
      { data: { users: [], totals: { workedMin: 0 } } },
      { data: { rows: [], outsideTeam: { workedMin: 0 } } },
      { data: { body: '' } },
      { data: { body: '' } },
    ]);
    await Promise.all(
      [
        ...requestAllReports(outsider, { ...RANGE, siteId: org.site.id }),
        outsider.api.getHoursReport({ ...RANGE, userId: amy.id }),
      ].map((request) => expectApiError(request, 'not_found')),
    );
  }
  await expectApiError(otherManager.api.getOrgPayroll(RANGE), 'role_required');
});
