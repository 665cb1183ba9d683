import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { expectApiError } from '../../support/api-test';
import {
  createTeam,
  decideEntry,
  editTimes,
  it,
  proposeTimes,
  replyToEntry,
  toTarget,
} from './fixtures';
import { buildTimes } from './january-times';

it("hides an entry from colleagues, other sites' managers and other organisations", async ({
  org,
  manager,
  employee,
  workedEntry: pendingEntry,
}) => {
  const entry = await decideEntry(manager, pendingEntry, 'reject');
  const otherSite = await org.createSite();
  const colleague = await org.createEmployee();
  const outsideManagers = [
    await org.createManager({ siteIds: [otherSite.id] }),
    (await createTeam()).manager,
  ];
  const storedData = await org.readAllData();
  const times = buildTimes('08:00', '17:00');
  const timesheetInput = {
    userId: employee.id,
    startDate: entry.date,
    endDate: entry.date,
  };

  for (const outsider of [colleague, ...outsideManagers]) {
    await expectApiError(
      outsider.api.getTimesheet(timesheetInput),
      'not_found',
    );
    await expectApiError(
      outsider.api.getTimesheetEntry({ entryId: entry.id }),
      'not_found',
    );
    await expectApiError(proposeTimes(outsider, entry, times), 'not_found');
    await expectApiError(replyToEntry(outsider, entry), 'not_found');
  }
  for (const outsider of outsideManagers) {
    await expectApiError(
      editTimes(outsider, employee, entry, times),
      'not_found',
    );
    await expectApiError(
      editTimes(outsider, outsider, entry, times),
      'not_found',
    );
    await expectApiError(decideEntry(outsider, entry, 'approve'), 'not_found');
    await expectApiError(
      outsider.api.approveTimesheetEntries({
        id: randomUUID(),
        targets: [toTarget(entry)],
      }),
      'not_found',
    );
  }
  await expectApiError(
    proposeTimes(employee, null, buildTimes('05:00', '06:00'), {
      siteId: otherSite.id,
    }),
    'not_found',
  );
  expect(await org.readAllData()).toEqual(storedData);
  expect(await manager.api.getTimesheet(timesheetInput)).toEqual({
    user: { id: employee.id, name: 'Amy Lee', siteIds: employee.siteIds },
    entries: [entry],
    canDecide: true,
  });
});
