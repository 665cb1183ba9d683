import { randomUUID } from 'node:crypto';
import { syncTimesheetUser } from '@shiftlark/functions/timesheet/sync-user';
import { expect } from 'vitest';
import { expectApiError } from '../../support/api-test';
import { listNotificationTitles } from '../../support/notifications';
import { createPublishedShift } from '../../support/rota';
import { createWorkedEntry } from '../../support/timesheet';
import {
  clockOnline,
  decideEntry,
  editTimes,
  it,
  replyToEntry,
  sendEvents,
  toTarget,
} from './fixtures';
import { buildTimes } from './january-times';

async function createScheduledEntry(org, user, day, fields) {
  const shift = { userId: user.id, date: `2027-01-${day}` };
  await createPublishedShift(org, shift);
  return createWorkedEntry(org, { ...shift, ...fields });
}

async function listQueueIds(manager) {
  const { items } = await manager.api.listTimesheetApprovals();
  expect((await manager.api.getHome()).team.approvalCounts.timesheets).toBe(
    items.length,
  );
  return items.map(({ id }) => id);
}

it('lists finished entries oldest first, by page, with their schedule', async ({
  org,
  manager,
  employee,
}) => {
  for (const day of ['04', '05', '06'])
    await createScheduledEntry(org, employee, day, { endTime: '17:10' });
  await clockOnline(employee, 'in 09:00');

  const firstPage = await manager.api.listTimesheetApprovals({ pageSize: 2 });
  expect(firstPage.items).toMatchObject([
    {
      date: '2027-01-04',
      userName: 'Amy Lee',
      workedMin: 460,
      schedule: { workedMin: 450, breakMin: 30 },
    },
    { date: '2027-01-05' },
  ]);
  expect(
    await manager.api.listTimesheetApprovals({ cursor: firstPage.nextCursor }),
  ).toMatchObject({ items: [{ date: '2027-01-06' }], nextCursor: null });
});

it('makes a rejected entry queried until the employee replies', async ({
  org,
  manager,
  employee,
}) => {
  const entry = await createScheduledEntry(org, employee, '08');
  await expectApiError(
    decideEntry(manager, entry, 'reject', { note: '' }),
    'invalid_input',
    { field: 'note' },
  );
  await expectApiError(replyToEntry(employee, entry), 'entry_changed');

  const queried = await decideEntry(manager, entry, 'reject', {
    note: 'Did you leave early?',
  });
  expect(queried).toMatchObject({
    status: 'queried',
    workedMin: 450,
    history: [{ note: 'Did you leave early?' }],
  });
  expect(await listQueueIds(manager)).toEqual([]);
  expect(await listNotificationTitles(org, employee)).toEqual([
    'Hours queried',
  ]);

  const otherManager = await org.createManager({
    siteIds: [(await org.createSite()).id],
  });
  expect((await manager.api.listQueriedEntries()).items).toEqual([queried]);
  expect((await otherManager.api.listQueriedEntries()).items).toEqual([]);

  expect(await replyToEntry(employee, queried)).toMatchObject({
    status: 'pending',
    flags: ['query_answered'],
  });
  expect(await listQueueIds(manager)).toEqual([entry.id]);
  expect(await listNotificationTitles(org, manager)).toEqual([
    'Query answered',
  ]);
});

it('refuses to approve a version that the manager has not seen', async ({
  org,
  manager,
  employee,
}) => {
  const entry = await createScheduledEntry(org, employee, '10');
  await sendEvents(employee, ['break_start 10T14:00', 'break_end 10T14:10']);
  await expectApiError(decideEntry(manager, entry, 'approve'), 'entry_changed');
});

it('applies one of two concurrent decisions and names who decided first', async ({
  org,
  manager,
  employee,
}) => {
  const managers = [manager, await org.createManager({ name: 'David Osei' })];
  const entry = await createScheduledEntry(org, employee, '08');
  const results = await Promise.allSettled([
    decideEntry(managers[0], entry, 'approve'),
    decideEntry(managers[1], entry, 'reject'),
  ]);

  const winnerIndex = results.findIndex(({ status }) => status === 'fulfilled');
  expect(results[1 - winnerIndex].reason).toMatchObject({
    code: 'already_decided',
    details: { deciderName: managers[winnerIndex].name },
  });
  await expectApiError(
    decideEntry(manager, results[winnerIndex].value, 'reject'),
    'already_decided',
  );
  expect(await org.listNotifications(employee)).toHaveLength(1);
});

it('lets only a sole manager decide their own hours, and audits that', async ({
  org,
  manager,
}) => {
  const entries = [
    await createScheduledEntry(org, manager, '07'),
    await createScheduledEntry(org, manager, '08'),
  ];
  expect(await listQueueIds(manager)).toHaveLength(2);
  await decideEntry(manager, entries[0], 'approve');
  const { docs } = await org.db.auditRecords
    .where('recordId', '==', entries[0].id)
    .get();
  expect(docs[0].data()).toMatchObject({
    summary: expect.stringContaining('as the sole manager'),
    details: { isSelfDecision: true },
  });

  const otherManager = await org.createManager();
  await expectApiError(
    decideEntry(manager, entries[1], 'approve'),
    'self_decision_denied',
  );
  await expectApiError(
    editTimes(manager, manager, entries[1], buildTimes('08T06:00', '08T17:00')),
    'self_decision_denied',
  );
  await expectApiError(
    manager.api.approveTimesheetEntries({
      id: randomUUID(),
      targets: [toTarget(entries[1])],
    }),
    'self_decision_denied',
  );
  expect(
    (await manager.api.getTimesheetEntry({ entryId: entries[1].id })).canDecide,
  ).toBe(false);
  expect(await listQueueIds(manager)).toEqual([]);
  expect(await listQueueIds(otherManager)).toEqual([entries[1].id]);
});

it('approves in bulk only unchanged entries without flags, with one notification per user', async ({
  org,
  manager,
  employee,
}) => {
  const colleague = await org.createEmployee();
  const entries = [
    await createScheduledEntry(org, employee, '06'),
    await createScheduledEntry(org, employee, '07'),
    await createScheduledEntry(org, colleague, '07'),
    await createScheduledEntry(org, employee, '08', { endTime: '19:00' }),
    await createScheduledEntry(org, colleague, '10'),
  ];
  await sendEvents(colleague, ['break_start 10T14:00', 'break_end 10T14:05']);
  const input = { id: randomUUID(), targets: entries.map(toTarget) };

  expect(await manager.api.approveTimesheetEntries(input)).toEqual({
    approvedCount: 3,
    skippedCount: 2,
  });
  expect(await manager.api.approveTimesheetEntries(input)).toEqual({
    approvedCount: 3,
    skippedCount: 2,
  });
  expect(await listQueueIds(manager)).toEqual([entries[3].id, entries[4].id]);
  expect(await org.listNotifications(employee)).toMatchObject([
    { body: 'Helen Marsden approved 2 of your shifts, Wed 6 Jan – Thu 7 Jan.' },
  ]);
});

it("moves a user's queue and clock state to the managers of their new site", async ({
  org,
  manager,
  employee,
}) => {
  const entry = await createScheduledEntry(org, employee, '08');
  await clockOnline(employee, 'in 09:00');
  await sendEvents(employee, ['break_end 09:00']);
  const changes = { name: 'Amy Ward', siteIds: [(await org.createSite()).id] };
  const newManager = await org.createManager({ siteIds: changes.siteIds });
  await org.db.users.doc(employee.id).update(changes);
  await syncTimesheetUser(org.createContext(), {
    ...employee,
    ...changes,
  });

  expect(await listQueueIds(manager)).toEqual([]);
  expect((await newManager.api.listTimesheetApprovals()).items).toMatchObject([
    { id: entry.id, userName: 'Amy Ward' },
  ]);
  expect((await manager.api.listRejectedClockEvents()).items).toEqual([]);
  expect((await newManager.api.listRejectedClockEvents()).items).toHaveLength(
    1,
  );
  expect((await newManager.api.getAttendance()).records).toMatchObject([
    { userName: 'Amy Ward' },
  ]);
});
