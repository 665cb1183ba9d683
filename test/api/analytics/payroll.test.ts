import { randomUUID } from 'node:crypto';
import {
  fetchRangePages,
  formatPayrollTable,
  mergePayrolls,
} from '@shiftlark/domain/analytics';
import { expect, it } from 'vitest';
import { server } from '../../support/api-test';
import { recordLeave, reportSickness, requestLeave } from '../../support/leave';
import { recordClockEvents } from '../../support/timesheet';
import { createTeam, parseTable, WEEK } from './fixtures';

function listIssueSummaries({ issues }) {
  return issues.map(({ kind, date }) => `${kind} ${date}`);
}

it('separates unapproved hours, clips absence to the range and counts each date once', async () => {
  const { manager, amy, addEntry } = await createTeam();
  await addEntry(amy, '2027-01-09', { endTime: '17:10', status: 'approved' });
  await addEntry(amy, '2027-01-10');
  await recordLeave(manager, amy, '2026-12-30', '2027-01-05');
  await recordLeave(manager, amy, '2027-01-08', '2027-01-12', {
    type: 'unpaid',
    halfStart: true,
  });
  await reportSickness(amy, '2027-01-05');

  const { data } = await manager.api.getTeamPayroll(WEEK);
  expect(parseTable(formatPayrollTable(data))).toEqual([
    {
      'Payroll number': '1042',
      Name: 'Amy Lee',
      'Approved minutes': '460',
      'Approved hours': '7.67',
      'Holiday days': '2',
      'Unpaid days': '0.5',
      'Sick days': '2.5',
      'Other leave days': '0',
      'Unapproved minutes': '450',
      'Unapproved hours': '7.5',
      'Leaving date': '',
      Notes: '',
    },
  ]);
});

it("counts absence only in the export of the user's first site", async () => {
  const {
    org,
    otherSite,
    admin,
    manager,
    otherManager,
    amy,
    addEntry,
    setSites,
  } = await createTeam();
  await setSites(amy, [otherSite, org.site]);
  await addEntry(amy, '2027-01-04', { status: 'approved' });
  await recordLeave(manager, amy, '2027-01-05');

  expect((await manager.api.getTeamPayroll(WEEK)).data.rows).toMatchObject([
    {
      approvedMin: 450,
      holidayDays: 0,
      includesAbsence: false,
      hasOtherSites: true,
    },
  ]);
  expect((await otherManager.api.getTeamPayroll(WEEK)).data.rows).toMatchObject(
    [{ approvedMin: 0, holidayDays: 1, includesAbsence: true }],
  );
  expect((await admin.api.getOrgPayroll(WEEK)).data.rows).toMatchObject([
    { approvedMin: 450, holidayDays: 1, hasOtherSites: false },
  ]);
});

it('includes leavers and deactivated users, without leave after the leaving date', async () => {
  const { org, admin, manager, amy, addEntry } = await createTeam();
  const ben = await org.createEmployee({ name: 'Ben Cole' });
  await addEntry(ben, '2027-01-04', { status: 'approved' });
  await recordLeave(manager, amy, '2027-01-04', '2027-01-08');
  await admin.api.updateUser({
    userId: amy.id,
    employmentEndDate: '2027-01-05',
  });
  await admin.api.deactivateUser({ userId: ben.id });

  expect((await manager.api.getTeamPayroll(WEEK)).data.rows).toMatchObject([
    { name: 'Amy Lee', holidayDays: 2, employmentEndDate: '2027-01-05' },
    { name: 'Ben Cole', approvedMin: 450, isDeactivated: true },
  ]);
});

it("includes the absence of a user with no site in the organisation's export", async () => {
  const { admin, manager, amy } = await createTeam();
  await recordLeave(manager, amy, '2027-01-05');
  await admin.api.updateUser({ userId: amy.id, isAdmin: true, siteIds: [] });
  expect((await admin.api.getOrgPayroll(WEEK)).data.rows).toMatchObject([
    { id: amy.id, holidayDays: 1 },
  ]);
});

it('lists every record that can cause underpayment', async () => {
  const { org, manager, amy, addEntry, addShift } = await createTeam();
  await addEntry(amy, '2027-01-04', { status: 'queried' });
  const { id, version, start } = await addEntry(amy, '2027-01-05', {
    status: 'approved',
  });
  await amy.api.proposeTimesheetEntry({
    id: randomUUID(),
    target: { entryId: id, version },
    siteId: org.site.id,
    times: { start, end: '2027-01-05T19:00:00.000Z', breaks: [] },
    note: 'Stayed late',
  });
  await Promise.all([addShift(amy, '2027-01-06'), addShift(amy, '2027-01-12')]);
  await requestLeave(amy, '2027-01-13');
  await recordClockEvents(org, amy.id, [['in', '2027-01-11T08:00Z']]);

  const { data } = await manager.api.getTeamPayroll({
    ...WEEK,
    endDate: '2027-01-17',
  });
  expect(listIssueSummaries(data)).toEqual([
    'queried 2027-01-04',
    'running 2027-01-11',
    'missing_entry 2027-01-06',
    'undecided_change 2027-01-05',
    'pending_leave 2027-01-13',
  ]);
  expect(parseTable(formatPayrollTable(data))[0]).toMatchObject({
    'Approved minutes': '450',
    Notes:
      '1 queried entry, 1 entry still clocked in, 1 shift with no hours, 1 change to decide, 1 leave request to decide',
  });
});

it('lists an entry with no clock-out after a reply, until it is marked as not worked', async () => {
  const { org, manager, amy, addShift } = await createTeam();
  await addShift(amy, '2027-01-05');
  const { id: entryId } = await recordClockEvents(org, amy.id, [
    ['in', '2027-01-05T09:00Z'],
  ]);
  await server.runDueTasks();
  async function createChange() {
    const { entry } = await amy.api.getTimesheetEntry({ entryId });
    return {
      id: randomUUID(),
      entryId,
      version: entry.version,
      note: 'Clocked in by mistake',
    };
  }
  const listIssues = async () =>
    listIssueSummaries((await manager.api.getTeamPayroll(WEEK)).data);

  await amy.api.replyToTimesheetQuery(await createChange());
  expect(await listIssues()).toEqual(['missing_clock_out 2027-01-05']);
  await manager.api.decideTimesheetEntry({
    ...(await createChange()),
    decision: 'void',
  });
  expect(await listIssues()).toEqual([]);
});

it('counts leave up to the deactivation of a user with no leaving date', async () => {
  const { admin, manager, amy } = await createTeam();
  await recordLeave(manager, amy, '2027-01-08', '2027-01-15');
  await admin.api.deactivateUser({ userId: amy.id });
  const { data } = await admin.api.getOrgPayroll({
    ...WEEK,
    endDate: '2027-01-17',
  });
  expect(data.rows).toMatchObject([{ holidayDays: 2 }]);
});

it('does not list a shift worked from the previous date, worked at another site or replaced by absence', async () => {
  const { org, otherSite, manager, amy, addEntry, addShift, setSites } =
    await createTeam();
  const ben = await org.createEmployee();
  await setSites(amy, [org.site, otherSite]);
  await addEntry(ben, '2027-01-03', { startTime: '23:55', endTime: '08:00' });
  await addEntry(amy, '2027-01-05', { siteId: otherSite.id });
  await recordLeave(manager, amy, '2027-01-06', '2027-01-07', {
    halfEnd: true,
  });
  await Promise.all([
    addShift(ben, '2027-01-04', { startTime: '00:00', endTime: '08:00' }),
    ...['2027-01-05', '2027-01-06', '2027-01-07'].map((date) =>
      addShift(amy, date),
    ),
  ]);

  // Leave covers only the morning of 7 January.
  expect(
    listIssueSummaries((await manager.api.getTeamPayroll(WEEK)).data),
  ).toEqual(['missing_entry 2027-01-07']);
});

it('gives the same payroll in several pages as in one', async () => {
  const { org, manager, amy, addEntry } = await createTeam();
  const range = { startDate: '2026-11-01', endDate: '2027-02-28' };
  await addEntry(amy, '2026-11-02', { status: 'approved' });
  await addEntry(amy, '2027-01-04', { status: 'approved' });
  await recordLeave(manager, amy, '2026-12-17', '2026-12-22');
  await requestLeave(amy, '2027-02-05', '2027-02-10');
  await reportSickness(amy, '2027-01-11');
  server.setCurrentTime('2027-03-01T09:00:00.000Z');
  const singlePage = await manager.api.getTeamPayroll(range);
  expect(singlePage.nextStartDate).toBeNull();

  // With 100 users, pages start on 1 November, 21 December and 9 February.
  const storedUser = (await org.db.users.doc(amy.id).get()).data();
  const batch = org.db.users.firestore.batch();
  for (let index = 0; index < 98; index += 1)
    batch.set(org.db.users.doc(`user${index}`), {
      ...storedUser,
      id: `user${index}`,
    });
  await batch.commit();
  const pages = await fetchRangePages(range, manager.api.getTeamPayroll);
  expect(pages.map(({ issues }) => issues.length)).toEqual([0, 1, 1]);
  expect(mergePayrolls(pages)).toEqual(singlePage.data);
});
