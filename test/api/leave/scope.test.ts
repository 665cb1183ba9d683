import { randomUUID } from 'node:crypto';
import { syncLeaveUser } from '@shiftlark/functions/leave/sync-user';
import { describe, expect, it } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import {
  createLeaveTeam,
  decideLeave,
  recordLeave,
  reportSickness,
  requestLeave,
} from '../../support/leave';

const RANGE = { startDate: '2027-01-01', endDate: '2027-02-28' };

it('hides a user’s records from colleagues, admins, other sites and other organisations', async () => {
  const { org, employee } = await createLeaveTeam(await server.createOrg());
  const request = await requestLeave(employee, '2027-02-01');
  const { id: reportId } = await reportSickness(employee, '2027-01-11');
  const [userId, requestId] = [employee.id, request.id];
  const outsideManagers = [
    await org.createManager({ siteIds: [(await org.createSite()).id] }),
    await org.createManager({ siteIds: [] }),
    await (await server.createOrg()).createManager(),
  ];
  const callers = [
    await org.createEmployee(),
    await org.createAdmin(),
    ...outsideManagers,
  ];
  const data = await org.readAllData();

  for (const caller of callers) {
    for (const [routeName, input] of Object.entries({
      getLeave: { userId },
      listLeaveShifts: { userId, ...RANGE },
      getLeaveRequest: { requestId },
      cancelLeaveRequest: { requestId },
      reportSickness: {
        id: randomUUID(),
        userId,
        startDate: '2027-01-11',
        reason: 'other',
      },
      getSicknessReport: { reportId },
      updateExpectedReturn: { reportId, expectedReturn: '2027-01-20' },
      closeSicknessReport: { reportId, returnDate: '2027-01-12' },
      attachFitNote: { reportId, uploadId: randomUUID() },
    })) {
      await expectApiError(caller.api[routeName](input), 'not_found');
    }
  }
  for (const manager of outsideManagers) {
    await expectApiError(decideLeave(manager, request), 'not_found');
    await expectApiError(
      recordLeave(manager, employee, '2027-03-01'),
      'not_found',
    );
    await expectApiError(
      manager.api.openSicknessShifts({ reportId, shiftIds: [] }),
      'not_found',
    );
    await expectApiError(
      manager.api.restoreHolidayDays({ reportId, dates: [] }),
      'not_found',
    );
    await expectApiError(
      manager.api.listTeamAbsences({ siteId: org.site.id, ...RANGE }),
      'not_found',
    );
    expect(await manager.api.listTeamAbsences(RANGE)).toEqual([]);
    expect((await manager.api.listLeaveApprovals()).items).toEqual([]);
    expect(await manager.api.listLeaveUsers()).not.toContainEqual({
      id: userId,
      name: employee.name,
    });
  }
  await expectApiError(
    requestLeave(callers[0], '2027-02-01', '2027-02-01', { id: requestId }),
    'not_found',
  );
  await expectApiError(
    reportSickness(callers[0], '2027-01-11', { id: reportId }),
    'not_found',
  );
  expect(await org.readAllData()).toEqual(data);
});

it('moves a user’s records to the managers of their new site', async () => {
  const { org, manager, employee } = await createLeaveTeam(
    await server.createOrg(),
  );
  const siteIds = [(await org.createSite()).id];
  const newManager = await org.createManager({ siteIds });
  await requestLeave(employee, '2027-02-01');
  await reportSickness(employee, '2027-01-11');

  await syncLeaveUser(org.createContext(manager), {
    ...employee,
    name: 'Amara Reid',
    siteIds,
  });

  expect(await manager.api.listTeamAbsences(RANGE)).toEqual([]);
  expect(await newManager.api.listTeamAbsences(RANGE)).toMatchObject([
    { userName: 'Amara Reid' },
    { userName: 'Amara Reid' },
  ]);
});

describe('deactivation', () => {
  async function deactivateUserWithLeave(employeeFields) {
    const { org, manager, employee } = await createLeaveTeam(
      await server.createOrg(),
    );
    const admin = await org.createAdmin();
    const userId = employee.id;
    await recordLeave(manager, employee, '2027-01-04');
    await recordLeave(manager, employee, '2027-02-01');
    await requestLeave(employee, '2027-02-08');
    await reportSickness(employee, '2027-01-08');
    const { requests } = await employee.api.getLeave();
    await admin.api.updateUser({ userId, ...employeeFields });
    await admin.api.deactivateUser({ userId });
    const listEndDates = async () =>
      (await manager.api.listTeamAbsences(RANGE)).map(({ endDate }) => endDate);
    return { admin, manager, employee, requests, listEndDates };
  }

  it('closes sickness and hides upcoming leave until reactivation', async () => {
    const { admin, manager, employee, requests, listEndDates } =
      await deactivateUserWithLeave({});
    expect(await listEndDates()).toEqual(['2027-01-04', '2027-01-11']);
    expect((await manager.api.listLeaveApprovals()).items).toEqual([]);

    await admin.api.reactivateUser({ userId: employee.id });
    expect((await employee.api.getLeave()).requests).toEqual(requests);
    expect((await manager.api.listLeaveApprovals()).items).toHaveLength(1);
  });

  it('keeps the holiday of a notice period', async () => {
    const { listEndDates } = await deactivateUserWithLeave({
      employmentEndDate: '2027-02-05',
    });
    expect(await listEndDates()).toEqual([
      '2027-01-04',
      '2027-01-11',
      '2027-02-01',
    ]);
  });
});
