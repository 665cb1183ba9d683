import { expect, it } from 'vitest';
import { expectApiError } from '../../support/api-test';
import { createPublishedShift } from '../../support/rota';
import {
  clockOnline,
  createTeam,
  decideEntry,
  editTimes,
  getWorkPeriod,
  listEntries,
  proposeTimes,
  replyToEntry,
  sendEvents,
} from './fixtures';
import {
  buildTimes,
  runTasksAt,
  setTime,
  toJanuaryInstant,
} from './january-times';

const REMINDER = 'You’re still clocked in';
const FINISH_REQUEST = 'What time did you finish?';

async function clockInForShift(shiftFields) {
  const { org, employee } = await createTeam();
  const shift = await createPublishedShift(org, {
    userId: employee.id,
    date: '2027-01-11',
    ...shiftFields,
  });
  await clockOnline(employee, 'in 09:00');
  async function listTitlesAt(...times) {
    for (const time of times) await runTasksAt(time);
    const titles = (await org.listNotifications(employee)).map(
      ({ title }) => title,
    );
    return titles
      .filter((title) => [REMINDER, FINISH_REQUEST].includes(title))
      .sort();
  }
  return { org, employee, shift, listTitlesAt };
}

it('reminds once after the shift, then expires the entry and asks for the finish time once', async () => {
  const { employee, listTitlesAt } = await clockInForShift();
  expect(await listTitlesAt('09:15', '17:14')).toEqual([]);
  expect(await listTitlesAt('17:15', '17:16', '12T00:59')).toEqual([REMINDER]);
  expect(await listTitlesAt('12T01:00', '12T02:00')).toEqual([
    FINISH_REQUEST,
    REMINDER,
  ]);

  const [entry] = await listEntries(employee);
  expect(entry).toMatchObject({
    status: 'queried',
    workedMin: 0,
    flags: ['missing_clock_out'],
  });
  expect(await getWorkPeriod(employee)).toBeNull();
  expect((await employee.api.getHome()).timesheet).toMatchObject({
    workedMin: 0,
    queriedCount: 1,
    queriedEntryId: entry.id,
  });

  expect(
    await proposeTimes(
      employee,
      entry,
      buildTimes('09:00', '17:00', ['12:00', '12:30']),
    ),
  ).toMatchObject({ status: 'pending', flags: ['self_reported'] });
  expect((await employee.api.getHome()).timesheet).toMatchObject({
    workedMin: 450,
    queriedCount: 0,
  });
});

it('sends no reminder when the scheduled function first runs after the expiry', async () => {
  const { listTitlesAt } = await clockInForShift();
  expect(await listTitlesAt('13T09:00')).toEqual([FINISH_REQUEST]);
});

it('sends nothing after a clock-out', async () => {
  const { employee, listTitlesAt } = await clockInForShift();
  await clockOnline(employee, 'out 17:05');
  expect(await listTitlesAt('17:15', '13T09:00')).toEqual([]);
});

it('postpones the reminder when the shift is extended', async () => {
  const { org, shift, listTitlesAt } = await clockInForShift();
  await runTasksAt('09:15');
  await org.db.shifts.doc(shift.id).update({ end: toJanuaryInstant('20:00') });
  expect(await listTitlesAt('17:15')).toEqual([]);
  expect(await listTitlesAt('20:15')).toEqual([REMINDER]);
});

it("treats the next day's tap as a new clock-in, even before the scheduled function runs", async () => {
  const { employee, listTitlesAt } = await clockInForShift();
  await clockOnline(employee, 'in 12T08:58');
  expect(await listEntries(employee)).toMatchObject([
    { date: '2027-01-11', status: 'queried', workedMin: 0 },
    { date: '2027-01-12', status: 'running' },
  ]);
  expect(await listTitlesAt('12T09:00')).toEqual([FINISH_REQUEST]);
});

it('is repaired by a queued clock-out, but not by one dated after the expiry', async () => {
  const { employee } = await clockInForShift({ breakMin: 0 });
  await runTasksAt('12T08:00');
  expect(
    (await sendEvents(employee, ['out 12T07:00', 'out 17:00'])).outcomes,
  ).toEqual(['not_clocked_in', 'sent']);
  expect(await listEntries(employee)).toMatchObject([
    { status: 'pending', workedMin: 480, flags: [] },
  ]);
});

it('keeps a 24-hour shift open beyond 16 hours', async () => {
  const { employee } = await clockInForShift({ endTime: '09:00', breakMin: 0 });
  setTime('12T05:00');
  expect(await getWorkPeriod(employee)).toMatchObject({
    expiresAt: toJanuaryInstant('12T13:00'),
  });
  expect((await sendEvents(employee, ['in 12T05:00'])).outcomes).toEqual([
    'already_clocked_in',
  ]);
  expect(await clockOnline(employee, 'out 12T09:05')).toMatchObject({
    workedMin: 1445,
    flags: [],
  });
});

it('cannot be approved with 0 minutes after a reply that gives no finish time', async () => {
  const { org, employee } = await clockInForShift();
  const manager = await org.createManager();
  await runTasksAt('12T08:00');
  const entry = await replyToEntry(employee, (await listEntries(employee))[0]);
  await expectApiError(
    decideEntry(manager, entry, 'approve'),
    'entry_unfinished',
  );
  expect(await decideEntry(manager, entry, 'void')).toMatchObject({
    isVoid: true,
  });
});

it('expires again after a manager restarts it', async () => {
  const { org, employee } = await clockInForShift();
  await runTasksAt('12T08:00');
  const [entry] = await listEntries(employee);
  await editTimes(
    await org.createManager(),
    employee,
    entry,
    buildTimes('21:00', null),
  );
  await runTasksAt('12T13:00');
  expect(await listEntries(employee)).toMatchObject([{ status: 'queried' }]);
});
