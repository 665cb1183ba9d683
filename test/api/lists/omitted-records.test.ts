import { addDays } from '@shiftlark/domain/time';
import { describe, expect, test } from 'vitest';
import { server } from '../../support/api-test';
import { reportSickness, requestLeave } from '../../support/leave';
import { createUserRecords } from '../../support/org';
import {
  createAcceptedTestSwap,
  createPublishedShift,
  createTestShifts,
} from '../../support/rota';
import { createWorkedEntry } from '../../support/timesheet';
import {
  askAssistant,
  createTeam,
  expectWithinBudget,
  INDEXES,
  ROW_COUNT,
} from './budget-fixtures';
import { NIGHT, SUNDAYS } from './fixtures';

describe('a list does not read what it omits', () => {
  test('staff who have left', async () => {
    const { org, manager, employee } = await createTeam();
    const siteId = org.site.id;
    const shift = await createPublishedShift(org, {
      userId: employee.id,
      date: SUNDAYS[0],
      ...NIGHT,
    });
    for (const [rowCount, ...request] of [
      [2, employee, 'listSiteStaff', { siteId }],
      [1, employee, 'listMessageContacts'],
      [1, manager, 'listMessageContacts'],
      [2, manager, 'listCompliance'],
      [2, manager, 'listRotaRows', { siteId, weekStart: '2027-01-11' }],
      [1, manager, 'listCoverCandidates', { shiftId: shift.id }],
    ])
      expect(await expectWithinBudget(...request)).toBe(rowCount);
  });

  test("a manager's own items, with one other manager or many", async () => {
    const { org, manager, employee } = await createTeam();
    const otherManager = await org.createManager({
      employmentEndDate: '2030-01-01',
    });
    const createSwaps = async (colleague, startDate) => {
      for (const index of INDEXES) {
        const users = index % 2 ? [manager, colleague] : [colleague, manager];
        await createAcceptedTestSwap(
          org,
          ...users,
          [0, 1].map((dayCount) => addDays(startDate, 2 * index + dayCount)),
        );
      }
    };
    async function expectEmptyQueues() {
      for (const routeName of [
        'listTimesheetApprovals',
        'listLeaveApprovals',
        'listSwapApprovals',
      ])
        expect(await expectWithinBudget(manager, routeName)).toBe(0);
    }
    for (const index of INDEXES) {
      await requestLeave(manager, addDays('2027-06-01', index));
      await createWorkedEntry(org, {
        userId: manager.id,
        date: addDays('2026-12-01', index),
        breakMin: 0,
      });
    }
    await createSwaps(employee, '2027-02-01');
    await expectEmptyQueues();

    await createUserRecords(
      org,
      otherManager,
      INDEXES.map(() => ({})),
    );
    await createSwaps(otherManager, '2027-03-01');
    await expectEmptyQueues();
  });

  test('shifts that cannot be swapped, and those between two open shifts', async () => {
    const { org, manager, employee } = await createTeam();
    const dates = Array.from({ length: 57 }, (_, index) =>
      addDays('2027-02-01', index),
    );
    const shifts = await createTestShifts(org, [
      ...[employee, manager].flatMap(({ id }) =>
        dates.map((date) => ({ userId: id, date })),
      ),
      ...[dates[0], dates.at(-1)].map((date) => ({ userId: null, date })),
    ]);
    expect(
      await expectWithinBudget(employee, 'listSwapOptions', {
        shiftId: shifts[28].id,
        colleagueId: manager.id,
      }),
    ).toBe(0);
    expect(await expectWithinBudget(employee, 'listOpenShifts')).toBe(2);
  });

  test('sickness that was withdrawn or is expected to have ended', async () => {
    const { org, manager, employee } = await createTeam();
    for (const { id: userId } of await createUserRecords(
      org,
      employee,
      INDEXES.map(() => ({})),
    )) {
      const { id, startDate } = await reportSickness(manager, '2027-01-05', {
        userId,
      });
      await manager.api.closeSicknessReport({
        reportId: id,
        returnDate: startDate,
      });
      await reportSickness(manager, '2027-01-11', {
        userId,
        expectedReturn: '2027-01-18',
      });
    }
    const countAbsences = (startDate) =>
      expectWithinBudget(manager, 'listTeamAbsences', {
        startDate,
        endDate: addDays(startDate, 6),
      });
    expect(await countAbsences('2027-01-04')).toBe(0);
    expect(await countAbsences('2027-01-17')).toBe(ROW_COUNT);
    expect(await countAbsences('2027-01-18')).toBe(0);
    server.setCurrentTime('2027-01-18T09:00:00Z');
    expect(await countAbsences('2027-01-25')).toBe(ROW_COUNT);
  });

  test('answers about a site that the manager has lost', async () => {
    const { siteIds, manager } = await createTeam();
    await Promise.all(INDEXES.map(() => askAssistant(manager)));
    await manager.api.updateUser({
      userId: manager.id,
      siteIds: siteIds.slice(1),
    });
    expect(await expectWithinBudget(manager, 'listAssistantQueries')).toBe(0);
    await manager.api.updateUser({ userId: manager.id, siteIds });
    expect(await expectWithinBudget(manager, 'listAssistantQueries')).toBe(
      ROW_COUNT,
    );
  });
});
