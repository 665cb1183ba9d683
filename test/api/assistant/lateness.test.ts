import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTestShifts } from '../../support/rota';
import { clockOnline, createTeam } from '../timesheet/fixtures';
import { runTasksAt } from '../timesheet/january-times';

it('reports a missed shift on the morning after a forgotten clock-out', async () => {
  const { org, manager, employee } = await createTeam();
  const userId = employee.id;
  await createTestShifts(org, [
    { userId, date: '2027-01-11', startTime: '18:00', endTime: '22:00' },
    { userId, date: '2027-01-12' },
  ]);
  await clockOnline(employee, 'in 18:00');
  await runTasksAt('13T09:00');
  const { answer } = await manager.api.askAssistant({
    id: randomUUID(),
    question: 'any no shows yesterday',
  });
  expect(answer).toBe('1 shift with no clock-in.');
});
