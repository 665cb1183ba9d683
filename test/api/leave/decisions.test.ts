import { listRecords } from '@shiftlark/functions/db/read';
import { expect, it } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import {
  createLeaveTeam,
  decideLeave,
  getCurrentBalance,
  recordLeave,
  reportSickness,
  requestLeave,
} from '../../support/leave';
import { getReadBudget } from '../../support/read-budget';
import { createPublishedShift } from '../../support/rota';

function listAuditRecords(org, action) {
  return listRecords(org.db.auditRecords.where('action', '==', action));
}

async function countApprovals(manager) {
  return (await manager.api.getHome()).team.approvalCounts.leave;
}

it('applies one of two concurrent approvals and names its decider', async () => {
  const { org, manager, employee } = await createLeaveTeam(
    await server.createOrg(),
  );
  const managers = [manager, await org.createManager()];
  const request = await requestLeave(employee, '2027-02-01', '2027-02-02');

  const results = await Promise.allSettled(
    managers.map((decider) => decideLeave(decider, request)),
  );

  const deciderIndex = results.findIndex(
    ({ status }) => status === 'fulfilled',
  );
  expect(results[1 - deciderIndex].reason).toMatchObject({
    code: 'already_decided',
    details: { deciderName: managers[deciderIndex].name },
  });
  expect(await getCurrentBalance(employee)).toMatchObject({
    bookedDays: 2,
    pendingDays: 0,
    remainingDays: 26,
  });
  expect(await org.listNotifications(employee)).toMatchObject([
    {
      title: 'Leave approved',
      body: 'Holiday, Mon 1 Feb – Tue 2 Feb (2 days).',
    },
  ]);
});

it('checks the balance on approval, and not on rejection or cancellation', async () => {
  const { org, manager, employee } = await createLeaveTeam(
    await server.createOrg(),
  );
  const approvedRequest = await recordLeave(
    manager,
    employee,
    '2027-03-01',
    '2027-03-05',
  );
  const request = await requestLeave(employee, '2027-02-01');
  await org.db.users.doc(employee.id).update({ entitlementDays: 0 });

  await expectApiError(
    decideLeave(manager, request),
    'leave_balance_insufficient',
  );
  expect(
    (await decideLeave(manager, request, 'rejected', { note: 'No days left' }))
      .events,
  ).toMatchObject([
    { action: 'requested', actorName: 'Amara Okafor' },
    { action: 'rejected', actorName: 'Helen Marsden', note: 'No days left' },
  ]);
  await manager.api.cancelLeaveRequest({ requestId: approvedRequest.id });
  expect(await getCurrentBalance(employee)).toMatchObject({
    bookedDays: 0,
    pendingDays: 0,
    remainingDays: 0,
  });
  for (const action of ['leave_recorded', 'leave_cancelled']) {
    expect(await listAuditRecords(org, action)).toMatchObject([
      { actorId: manager.id, recordId: approvedRequest.id },
    ]);
  }
});

it('lets an employee cancel a request only while it is pending', async () => {
  const { manager, employee } = await createLeaveTeam(await server.createOrg());
  const request = await requestLeave(employee, '2027-02-01');
  const cancelledRequest = await employee.api.cancelLeaveRequest({
    requestId: request.id,
  });

  expect(
    await employee.api.cancelLeaveRequest({ requestId: request.id }),
  ).toEqual(cancelledRequest);
  await expectApiError(
    decideLeave(manager, request),
    'leave_already_cancelled',
    { actorName: 'Amara Okafor' },
  );
  const approvedRequest = await decideLeave(
    manager,
    await requestLeave(employee, '2027-02-01'),
  );
  await expectApiError(
    employee.api.cancelLeaveRequest({ requestId: approvedRequest.id }),
    'leave_already_approved',
  );
});

it('lets only a sole manager decide their own leave, and audits it', async () => {
  const { org, manager } = await createLeaveTeam(await server.createOrg());
  const approvedRequest = await decideLeave(
    manager,
    await requestLeave(manager, '2027-02-01'),
  );
  const request = await requestLeave(manager, '2027-02-02');
  expect(await listAuditRecords(org, 'leave_approved')).toMatchObject([
    { details: { isSelfDecision: true } },
  ]);
  expect((await manager.api.listLeaveApprovals()).items).toMatchObject([
    request,
  ]);
  expect(await countApprovals(manager)).toBe(1);

  const secondManager = await org.createManager();
  await expectApiError(decideLeave(manager, request), 'self_decision_denied');
  await expectApiError(
    recordLeave(manager, manager, '2027-02-03'),
    'self_decision_denied',
  );
  await expectApiError(
    manager.api.cancelLeaveRequest({ requestId: approvedRequest.id }),
    'self_decision_denied',
  );
  expect((await manager.api.listLeaveApprovals()).items).toEqual([]);
  expect([
    await countApprovals(manager),
    await countApprovals(secondManager),
  ]).toEqual([0, 1]);
});

it('lets the manager change the dates that a variable pattern charges', async () => {
  const { manager, employee } = await createLeaveTeam(
    await server.createOrg(),
    { hasVariablePattern: true },
  );
  const request = await requestLeave(employee, '2027-05-01', '2027-05-07', {
    workDates: ['2027-05-01'],
  });
  const workDates = ['2027-05-01', '2027-05-02', '2027-05-03'];

  await expectApiError(
    decideLeave(manager, request, 'approved', { workDates: ['2027-05-08'] }),
    'leave_work_dates_outside_range',
  );
  expect(
    await decideLeave(manager, request, 'approved', { workDates }),
  ).toMatchObject({
    chargedDates: workDates,
    days: 3,
    events: [{ days: 1 }, { days: 3 }],
  });
});

it('shows who else is off to the manager only', async () => {
  const { org, manager, employee } = await createLeaveTeam(
    await server.createOrg(),
  );
  const colleague = await org.createEmployee();
  await recordLeave(manager, colleague, '2027-01-29', '2027-02-01');
  await recordLeave(manager, colleague, '2027-02-08');
  await requestLeave(colleague, '2027-02-05');
  await reportSickness(colleague, '2027-01-11', {
    expectedReturn: '2027-01-13',
  });
  const { id: requestId } = await requestLeave(
    employee,
    '2027-02-01',
    '2027-02-05',
  );

  expect(await manager.api.getLeaveRequest({ requestId })).toMatchObject({
    canDecide: true,
    balances: [{ remainingDays: 28, pendingDays: 5 }],
    otherAbsences: [
      { endDate: '2027-02-01', isPending: false },
      { endDate: '2027-02-05', isPending: true },
    ],
  });
  expect(await employee.api.getLeaveRequest({ requestId })).toMatchObject({
    canDecide: false,
    otherAbsences: [],
  });
});

it('opens only the chosen clashing shifts at the manager’s sites', async () => {
  const { org, manager, employee } = await createLeaveTeam(
    await server.createOrg(),
  );
  const otherSite = await org.createSite();
  const [morningShift, chosenShift, keptShift, otherSiteShift] =
    await Promise.all(
      [
        { date: '2027-02-01', endTime: '12:00' },
        { date: '2027-02-02' },
        { date: '2027-02-03' },
        { date: '2027-02-04', siteId: otherSite.id },
      ].map(async (fields) => ({
        id: (
          await createPublishedShift(org, { userId: employee.id, ...fields })
        ).id,
      })),
    );
  const request = await requestLeave(employee, '2027-02-01', '2027-02-05', {
    halfStart: true,
  });
  expect(
    (await manager.api.getLeaveRequest({ requestId: request.id })).shifts,
  ).toMatchObject([chosenShift, keptShift, otherSiteShift]);

  await decideLeave(manager, request, 'approved', {
    openShiftIds: [morningShift.id, chosenShift.id, otherSiteShift.id],
  });

  expect(
    await listRecords(org.db.shifts.where('status', '==', 'open')),
  ).toMatchObject([chosenShift]);
  expect(await org.listNotifications(employee)).toMatchObject([
    { body: expect.stringContaining('taken off 1 shift.') },
  ]);
});

it('pages the queue by start date, with reads that follow the rows returned', async () => {
  const { manager, employee } = await createLeaveTeam(await server.createOrg());
  for (let day = 31; day >= 10; day -= 1)
    await requestLeave(employee, `2027-03-${day}`);

  const { result: firstPage, readCount } = await server.countOperations(() =>
    manager.api.listLeaveApprovals(),
  );
  expect(readCount).toBeLessThanOrEqual(getReadBudget(firstPage));
  expect(
    await manager.api.listLeaveApprovals({ cursor: firstPage.nextCursor }),
  ).toMatchObject({
    items: [{ startDate: '2027-03-30' }, { startDate: '2027-03-31' }],
    nextCursor: null,
  });

  const dayView = await server.countOperations(() =>
    manager.api.listTeamAbsences({
      startDate: '2027-03-20',
      endDate: '2027-03-20',
    }),
  );
  expect(dayView.result).toHaveLength(1);
  expect(dayView.readCount).toBeLessThanOrEqual(getReadBudget(dayView.result));
});
