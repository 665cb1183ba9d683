import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import {
  createLeaveTeam,
  getCurrentBalance,
  recordLeave,
  requestLeave,
} from '../../support/leave';
import { createPublishedShift } from '../../support/rota';

it('stores one pending request for a retried id and notifies the manager once', async () => {
  const { org, manager, employee } = await createLeaveTeam(
    await server.createOrg(),
  );
  const fields = { id: randomUUID(), note: ' Cornwall ', halfStart: true };
  const request = await requestLeave(
    employee,
    '2027-05-03',
    '2027-05-07',
    fields,
  );

  expect(
    await requestLeave(employee, '2027-05-03', '2027-05-07', fields),
  ).toEqual(request);
  await expectApiError(
    requestLeave(employee, '2027-05-10', '2027-05-14', fields),
    'leave_already_sent',
  );
  expect(request).toMatchObject({
    status: 'pending',
    days: 4,
    note: 'Cornwall',
  });
  expect(await getCurrentBalance(employee)).toMatchObject({
    pendingDays: 4,
    bookedDays: 0,
    remainingDays: 28,
  });
  expect(await org.listNotifications(manager)).toMatchObject([
    {
      title: 'Amara Okafor has asked for leave',
      link: { screen: 'LeaveRequest', params: { requestId: request.id } },
    },
  ]);
});

it('refuses invalid requests and stores nothing', async () => {
  const { org, employee } = await createLeaveTeam(await server.createOrg(), {
    entitlementDays: 7,
  });
  await requestLeave(employee, '2027-02-08', '2027-02-12');
  const data = await org.readAllData();

  for (const [startDate, endDate, fields, expectedCode] of [
    ['2027-02-01', '2027-02-03', {}, 'leave_balance_insufficient'],
    ['2027-02-09', '2027-02-11', {}, 'leave_overlap'],
    ['2027-01-08', '2027-01-08', {}, 'leave_in_past'],
    ['2030-01-07', '2030-01-07', {}, 'leave_outside_calendar'],
    ['2027-02-02', '2027-02-01', {}, 'invalid_input'],
    ['2027-03-01', '2028-03-01', { type: 'unpaid' }, 'invalid_input'],
    [
      '2027-02-01',
      '2027-02-01',
      { halfStart: true, halfEnd: true },
      'invalid_input',
    ],
    ['2027-02-01', '2027-02-01', { status: 'approved' }, 'invalid_input'],
    ['2027-02-01', '2027-02-01', { days: 0 }, 'invalid_input'],
    ['2027-02-01', '2027-02-01', { userId: 'colleague' }, 'invalid_input'],
    ['2027-02-01', '2027-02-01', { note: 'x'.repeat(501) }, 'invalid_input'],
  ]) {
    await expectApiError(
      requestLeave(employee, startDate, endDate, fields),
      expectedCode,
    );
  }
  expect(await org.readAllData()).toEqual(data);
});

it('accepts one of two concurrent requests for the last day of the balance', async () => {
  const { employee } = await createLeaveTeam(await server.createOrg(), {
    entitlementDays: 1,
  });
  const results = await Promise.allSettled([
    requestLeave(employee, '2027-02-01'),
    requestLeave(employee, '2027-02-02'),
  ]);

  expect(results.map(({ reason }) => reason?.code).sort()).toEqual([
    'leave_balance_insufficient',
    undefined,
  ]);
  expect((await getCurrentBalance(employee)).pendingDays).toBe(1);
});

it('moves booked days to taken and starts the next leave year with no manual step', async () => {
  const { manager, employee } = await createLeaveTeam(await server.createOrg());
  await recordLeave(manager, employee, '2027-12-29', '2028-01-05');

  server.setCurrentTime('2027-12-31T09:00:00.000Z');
  expect((await employee.api.getLeave()).balances).toMatchObject([
    { year: 2027, takenDays: 2, bookedDays: 1 },
    { year: 2028, takenDays: 0, bookedDays: 2 },
  ]);
  server.setCurrentTime('2028-01-01T00:00:00.000Z');
  expect((await employee.api.getLeave()).balances).toMatchObject([
    { year: 2028, remainingDays: 26 },
    { year: 2029, remainingDays: 28 },
  ]);
});

it('charges leave recorded in a past year to that year', async () => {
  const { manager, employee } = await createLeaveTeam(
    await server.createOrg(),
    { entitlementDays: 2 },
  );
  await recordLeave(manager, employee, '2025-03-03', '2025-03-04');

  await expectApiError(
    recordLeave(manager, employee, '2025-11-03'),
    'leave_balance_insufficient',
    { yearLabel: '2025' },
  );
  expect((await getCurrentBalance(employee)).remainingDays).toBe(2);
});

it('uses the bank holidays of the user’s own region', async () => {
  const { employee } = await createLeaveTeam(await server.createOrg(), {
    region: 'scotland',
  });
  expect((await requestLeave(employee, '2027-08-02', '2027-08-06')).days).toBe(
    4,
  );
});

it('lists the user’s published shifts for the request form', async () => {
  const { org, manager, employee } = await createLeaveTeam(
    await server.createOrg(),
  );
  const { id } = await createPublishedShift(org, {
    userId: employee.id,
    date: '2027-02-06',
  });
  await createPublishedShift(org, { userId: employee.id, date: '2027-02-08' });
  await createPublishedShift(org, { userId: manager.id, date: '2027-02-06' });

  expect(
    await employee.api.listLeaveShifts({
      startDate: '2027-02-01',
      endDate: '2027-02-07',
    }),
  ).toMatchObject([{ id }]);
});
