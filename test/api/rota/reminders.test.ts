import { expect, test } from 'vitest';
import { server } from '../../support/api-test';
import { createPublishedShift } from '../../support/rota';
import { createRotaTeam } from './fixtures';

async function createReminderTeam() {
  const team = await createRotaTeam();
  const { org, amy } = team;
  return {
    ...team,
    shift: await createPublishedShift(org, {
      userId: amy.id,
      date: '2027-01-11',
      startTime: '14:00',
    }),
    setLeadTime: (shiftReminderLeadMin) =>
      org.db.preferences.doc(amy.id).set({ shiftReminderLeadMin }),
    async countRemindersAt(time, user = amy) {
      server.setCurrentTime(`2027-01-11T${time}:00.000Z`);
      await server.runDueTasks();
      await server.runDueTasks();
      return (await org.listNotifications(user)).filter(
        ({ category }) => category === 'reminders',
      ).length;
    },
  };
}

test('the reminder is sent once, at the default lead time, and an edit does not repeat it', async () => {
  const { org, amy, shift, updateShift, countRemindersAt } =
    await createReminderTeam();
  expect(await countRemindersAt('12:59')).toBe(0);
  expect(await countRemindersAt('13:00')).toBe(1);
  expect(await org.listNotifications(amy)).toMatchObject([
    { body: 'Your shift at Harbour House starts at 14:00.' },
  ]);
  await updateShift(shift, { startTime: '14:15' });
  expect(await countRemindersAt('13:45')).toBe(1);
});

test.each([
  [60, 15, '13:44', '13:45'],
  [15, 60, '12:59', '13:00'],
])(
  'a lead time changed from %i to %i after the first task run applies',
  async (initialLeadMin, leadMin, earlyTime, dueTime) => {
    const { setLeadTime, countRemindersAt } = await createReminderTeam();
    await setLeadTime(initialLeadMin);
    expect(await countRemindersAt('12:00')).toBe(0);
    await setLeadTime(leadMin);
    expect(await countRemindersAt(earlyTime)).toBe(0);
    expect(await countRemindersAt(dueTime)).toBe(1);
  },
);

test('no reminder is sent once the shift has started', async () => {
  expect(await (await createReminderTeam()).countRemindersAt('14:00')).toBe(0);
});

test('no reminder is sent for a cancelled shift', async () => {
  const { manager, shift, countRemindersAt } = await createReminderTeam();
  await manager.api.deleteShift({ shiftId: shift.id, version: shift.version });
  expect(await countRemindersAt('13:30')).toBe(0);
});

test('the reminder follows the current user and start', async () => {
  const { ben, shift, updateShift, countRemindersAt } =
    await createReminderTeam();
  await updateShift(shift, { userId: ben.id, startTime: '11:00' });
  expect(await countRemindersAt('10:00', ben)).toBe(1);
  expect(await countRemindersAt('13:30')).toBe(0);
});
