import { expect, it } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { uploadTestFile } from '../../support/documents';
import {
  createLeaveTeam,
  getCurrentBalance,
  recordLeave,
  reportSickness,
} from '../../support/leave';
import { createPublishedShift } from '../../support/rota';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

it('notifies the manager, who opens the affected shifts', async () => {
  const { org, manager, employee } = await createLeaveTeam(
    await server.createOrg(),
  );
  const shifts = await Promise.all(
    ['2027-01-10', '2027-01-11', '2027-01-12', '2027-01-13'].map((date) =>
      createPublishedShift(org, { userId: employee.id, date }),
    ),
  );
  const shiftIds = shifts.map(({ id }) => id);
  const { id: reportId } = await reportSickness(employee, '2027-01-10', {
    expectedReturn: '2027-01-13',
  });
  await reportSickness(employee, '2027-01-10', {
    id: reportId,
    expectedReturn: '2027-01-13',
  });

  expect(await org.listNotifications(manager)).toMatchObject([
    {
      title: 'Amara Okafor is off work',
      body: 'From Sun 10 Jan. Expected back Wed 13 Jan. 2 shifts affected.',
    },
  ]);
  expect(await manager.api.openSicknessShifts({ reportId, shiftIds })).toEqual({
    openedShiftCount: 2,
  });

  await employee.api.updateExpectedReturn({ reportId, expectedReturn: null });
  expect(
    (await manager.api.getSicknessReport({ reportId })).shifts,
  ).toMatchObject([{ id: shiftIds[3] }]);
});

it('stores the reason only in the report', async () => {
  const { org, manager, employee } = await createLeaveTeam(
    await server.createOrg(),
  );
  const report = await reportSickness(manager, '2027-01-11', {
    userId: employee.id,
    reason: 'pregnancy',
  });

  expect(report).toMatchObject({
    userId: employee.id,
    recorderName: 'Helen Marsden',
  });
  const records = [
    ...Object.values(await org.readAllData()),
    ...(await manager.api.listTeamAbsences(JANUARY)),
  ];
  expect(
    records.filter((record) => /pregnan/i.test(JSON.stringify(record))),
  ).toEqual([report]);
});

it('closes a report on return and refuses overlapping reports', async () => {
  const { manager, employee } = await createLeaveTeam(await server.createOrg());
  const { id: reportId } = await reportSickness(employee, '2027-01-06');
  await expectApiError(
    reportSickness(employee, '2027-01-11'),
    'sickness_already_open',
  );
  await expectApiError(
    employee.api.closeSicknessReport({ reportId, returnDate: '2027-01-05' }),
    'sickness_return_invalid',
  );

  const report = await employee.api.closeSicknessReport({
    reportId,
    returnDate: '2027-01-09',
  });

  expect(report).toMatchObject({ status: 'closed', endDate: '2027-01-08' });
  expect(
    await manager.api.closeSicknessReport({
      reportId,
      returnDate: '2027-01-09',
    }),
  ).toEqual(report);
  await expectApiError(
    employee.api.closeSicknessReport({ reportId, returnDate: '2027-01-11' }),
    'sickness_already_closed',
  );
  await expectApiError(
    reportSickness(employee, '2027-01-08'),
    'sickness_overlap',
  );
  expect(await manager.api.listTeamAbsences(JANUARY)).toMatchObject([
    { kind: 'sickness', endDate: '2027-01-08' },
  ]);
  expect((await employee.api.getHome()).leave.openSickness).toBeNull();
});

it('lets a manager correct a return, up to the start of the next report', async () => {
  const { manager, employee } = await createLeaveTeam(await server.createOrg());
  const { id: reportId } = await reportSickness(employee, '2027-01-04');
  await employee.api.closeSicknessReport({
    reportId,
    returnDate: '2027-01-05',
  });
  await reportSickness(employee, '2027-01-08');
  const correctReturn = (returnDate) =>
    manager.api.closeSicknessReport({ reportId, returnDate });

  await expectApiError(correctReturn('2027-01-09'), 'sickness_return_overlap');
  expect((await correctReturn('2027-01-08')).endDate).toBe('2027-01-07');
});

it('records no absence for a return on the first date', async () => {
  const { manager, employee } = await createLeaveTeam(await server.createOrg());
  const { id: reportId } = await reportSickness(employee, '2027-01-11');
  await employee.api.closeSicknessReport({
    reportId,
    returnDate: '2027-01-11',
  });

  expect(await manager.api.listTeamAbsences(JANUARY)).toEqual([]);
});

it('asks for a fit note once, from calendar day 8, until one is attached', async () => {
  const { org, manager, employee } = await createLeaveTeam(
    await server.createOrg(),
  );
  const { id: reportId } = await reportSickness(employee, '2027-01-05');
  async function getReminderState() {
    await server.runDueTasks();
    const { isFitNoteDue } = (await employee.api.getHome()).leave.openSickness;
    return {
      isFitNoteDue,
      reminderCount: (await org.listNotifications(employee)).length,
    };
  }

  expect(await getReminderState()).toEqual({
    isFitNoteDue: false,
    reminderCount: 0,
  });
  server.setCurrentTime('2027-01-12T09:00:00.000Z');
  expect(await getReminderState()).toEqual({
    isFitNoteDue: true,
    reminderCount: 1,
  });

  const uploadId = await uploadTestFile(employee.api);
  await employee.api.attachFitNote({ reportId, uploadId });
  expect(
    (await employee.api.attachFitNote({ reportId, uploadId })).fitNotes,
  ).toMatchObject([{ id: uploadId }]);
  expect(await getReminderState()).toEqual({
    isFitNoteDue: false,
    reminderCount: 1,
  });

  const colleague = await org.createEmployee();
  expect(
    (await manager.api.getFitNoteUrl({ reportId, fileId: uploadId })).fileUrl,
  ).toContain(uploadId);
  await expectApiError(
    colleague.api.getFitNoteUrl({ reportId, fileId: uploadId }),
    'not_found',
  );
  await expectApiError(
    employee.api.getFitNoteUrl({
      reportId,
      fileId: await uploadTestFile(colleague.api),
    }),
    'not_found',
  );
});

it('restores the holiday that sickness overlaps, once', async () => {
  const { manager, employee } = await createLeaveTeam(await server.createOrg());
  const { chargedDates: dates } = await recordLeave(
    manager,
    employee,
    '2027-01-11',
    '2027-01-15',
    { halfStart: true },
  );
  const { id: reportId } = await reportSickness(employee, '2027-01-10', {
    expectedReturn: '2027-01-13',
  });
  expect(
    (await manager.api.getSicknessReport({ reportId })).holidayOverlap,
  ).toEqual({ dates: ['2027-01-11', '2027-01-12'], days: 1.5 });

  expect(await manager.api.restoreHolidayDays({ reportId, dates })).toEqual({
    restoredDays: 1.5,
  });
  expect(await manager.api.restoreHolidayDays({ reportId, dates })).toEqual({
    restoredDays: 0,
  });
  expect(await getCurrentBalance(employee)).toMatchObject({
    bookedDays: 3,
    remainingDays: 25,
  });
});
