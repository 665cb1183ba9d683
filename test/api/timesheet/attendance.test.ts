import { randomUUID } from 'node:crypto';
import { buildAttendanceRows } from '@shiftlark/domain/timesheet';
import { expect } from 'vitest';
import { server } from '../../support/api-test';
import { createTestShifts } from '../../support/rota';
import { clockOnline, it, sendEvents } from './fixtures';
import { setTime } from './january-times';

function listStatuses(snapshot) {
  return buildAttendanceRows(
    snapshot,
    server.getCurrentTime(),
    'Europe/London',
  ).map(({ userName, status }) => `${userName}: ${status}`);
}

it('lists who is in, on a break, due and absent in the team', async ({
  org,
  manager,
  employee: amy,
}) => {
  const names = ['Ben', 'Cara', 'Dev', 'Élise', 'Finn', 'Gita'];
  const [ben, cara, dev, elise, finn, gita] = await Promise.all(
    names.map((name) => org.createEmployee({ name })),
  );
  const outsider = await org.createEmployee({
    siteIds: [(await org.createSite()).id],
  });
  await elise.api.reportSickness({
    id: randomUUID(),
    startDate: '2027-01-11',
    expectedReturn: null,
    reason: 'cold_flu',
  });
  await createTestShifts(
    org,
    [amy, ben, cara, dev, elise, finn].map(({ id }) => ({
      userId: id,
      date: '2027-01-11',
    })),
  );
  await createTestShifts(org, [
    {
      userId: gita.id,
      date: '2027-01-11',
      startTime: '16:35',
      endTime: '22:00',
    },
  ]);
  setTime('16:30');
  await Promise.all([
    sendEvents(amy, ['in 09:00']),
    sendEvents(ben, ['in 09:00', 'break_start 16:20']),
    sendEvents(dev, ['in 09:00', 'out 16:15']),
    sendEvents(finn, ['in 10T09:00']),
    sendEvents(outsider, ['in 09:00']),
  ]);

  const snapshot = await manager.api.getAttendance();
  expect(listStatuses(snapshot)).toEqual([
    'Amy Lee: in',
    'Ben: on_break',
    'Cara: late',
    'Finn: late',
    'Élise: absent',
  ]);
  expect(JSON.stringify(snapshot)).not.toMatch(/cold_flu|recentEvents/);
  expect((await manager.api.getHome()).team.attendance).toEqual({
    inCount: 2,
    lateCount: 2,
  });
  expect(
    (await manager.api.getHome({ omitsAttendance: true })).team.attendance,
  ).toBeNull();
  expect(
    (await manager.api.listAttendanceRecords({ limit: 1 })).records,
  ).toMatchObject([
    { userName: 'Amy Lee', workPeriod: { siteName: 'Harbour House' } },
  ]);
  setTime('16:36');
  expect(listStatuses(snapshot)).toContain('Gita: late');
});

it('refreshes by cursor, reading only the users who changed', async ({
  org,
  manager,
  employee,
}) => {
  await clockOnline(employee, 'in 09:00');
  await clockOnline(await org.createEmployee({ name: 'Ben' }), 'in 09:00');
  setTime('12:00');
  const snapshot = await manager.api.getAttendance();
  const listChanges = () =>
    server.countOperations(() =>
      manager.api.listAttendanceRecords({ updatedAfter: snapshot.cursor }),
    );
  expect(await listChanges()).toMatchObject({
    result: { records: [] },
    readCount: 3,
  });

  await clockOnline(employee, 'out 12:01');
  const { result, readCount } = await listChanges();
  expect(readCount).toBe(3);
  expect(
    listStatuses({
      ...snapshot,
      records: [...snapshot.records, ...result.records],
    }),
  ).toEqual(['Ben: in']);
});

it('gives a manager without sites empty lists', async () => {
  const org = await server.createOrg();
  const { api } = await org.createManager({ siteIds: [] });
  expect(listStatuses(await api.getAttendance())).toEqual([]);
  expect((await api.listTimesheetApprovals()).items).toEqual([]);
  expect((await api.listQueriedEntries()).items).toEqual([]);
  expect((await api.listRejectedClockEvents()).items).toEqual([]);
});
