import { randomUUID } from 'node:crypto';
import { MAX_SITES_PER_USER } from '@shiftlark/domain/org';
import { addDays, addMonths } from '@shiftlark/domain/time';
import { beforeAll, describe, expect, test } from 'vitest';
import { server } from '../../support/api-test';
import { issueTestDocument, issueTestPolicy } from '../../support/documents';
import { recordLeave, reportSickness, requestLeave } from '../../support/leave';
import { postTestAnnouncement, sendTestMessage } from '../../support/messages';
import { createUserRecords } from '../../support/org';
import {
  countRows,
  getReadBudget,
  LIST_ROUTE_NAMES,
} from '../../support/read-budget';
import { submitTestIncident } from '../../support/reports';
import {
  createAcceptedTestSwap,
  createPublishedShift,
  createTestShifts,
  offerTestSwap,
} from '../../support/rota';
import { buildClockEvent, createWorkedEntry } from '../../support/timesheet';
import { NIGHT, SUNDAYS } from './fixtures';

/** With this many rows, one read too many per row exceeds the budget. */
const ROW_COUNT = 10;
const INDEXES = Array.from({ length: ROW_COUNT }, (_, index) => index);
const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };

/** Returns the row count of the response. */
async function expectWithinBudget(caller, routeName, input) {
  const { result, readCount } = await server.countOperations(() =>
    caller.api[routeName](input),
  );
  expect(readCount, routeName).toBeLessThanOrEqual(getReadBudget(result));
  return countRows(result);
}

function askAssistant({ api }) {
  return api.askAssistant({ id: randomUUID(), question: 'Hello' });
}

/** Creates a team with the most sites that a user can have, and with managers who have left. */
async function createTeam() {
  const org = await server.createOrg();
  const sites = await Promise.all(
    Array.from({ length: MAX_SITES_PER_USER - 1 }, () => org.createSite()),
  );
  const siteIds = [org.site, ...sites].map(({ id }) => id);
  const manager = await org.createManager({ siteIds, isAdmin: true });
  const employee = await org.createEmployee({ siteIds });
  await createUserRecords(
    org,
    manager,
    INDEXES.map(() => ({ name: 'A Leaver', employmentEndDate: '2026-06-30' })),
  );
  return { org, siteIds, manager, employee };
}

describe('a full page', () => {
  let team, requestsByRouteName;

  /** Gives the worker one record of each kind, with sites and dates that differ from every other worker's. */
  async function createWorker({ org, siteIds, manager, employee }, index) {
    const userFields = { siteIds: siteIds.slice(0, index + 1) };
    const worker = await org.createEmployee(userFields);
    const userId = worker.id;
    const monthStart = addMonths('2027-02-01', index);
    for (const date of SUNDAYS) {
      await createPublishedShift(org, { userId, date, ...NIGHT });
      await recordLeave(manager, worker, addDays(date, 1));
    }
    await reportSickness(worker, '2027-01-10');
    await requestLeave(
      worker,
      addDays(monthStart, 20),
      addDays(monthStart, 60),
      { type: 'unpaid' },
    );
    const swap = await createAcceptedTestSwap(
      org,
      await org.createEmployee(),
      await org.createEmployee(),
      [monthStart, addDays(monthStart, 14)],
    );
    await offerTestSwap(
      employee,
      await createPublishedShift(org, {
        userId: employee.id,
        date: addDays(monthStart, 7),
      }),
      swap.toShift,
    );
    await createPublishedShift(org, { userId: null, date: monthStart });

    await createWorkedEntry(org, { userId, date: '2027-01-04', breakMin: 0 });
    await createWorkedEntry(org, {
      userId,
      date: '2027-01-05',
      breakMin: 0,
      status: 'queried',
    });
    await org.db.complianceStatuses
      .doc(userId)
      .update({ workedMinByWeek: { '2026-11-16': 60 * 60 } });
    const deviceTime = server.getCurrentTime();
    await worker.api.sendClockEvents({
      deviceTime,
      events: ['in', 'break_end'].map((type) =>
        buildClockEvent(worker, type, deviceTime),
      ),
    });
    await sendTestMessage(worker, manager);
    await issueTestDocument(manager, worker);
  }

  beforeAll(async () => {
    team = await createTeam();
    const { org, manager, employee } = team;
    const siteId = org.site.id;
    const emptySite = await org.createSite();
    let announcement;
    for (const index of INDEXES) {
      await createWorker(team, index);
      await issueTestPolicy(manager, { siteId: emptySite.id });
      await issueTestDocument(manager, employee, { kind: 'payslip' });
      await submitTestIncident(employee);
      await askAssistant(manager);
      announcement = await postTestAnnouncement(manager);
    }
    const [colleague] = await createUserRecords(
      org,
      manager,
      INDEXES.map(() => ({ name: 'Zoe Manager' })),
    );
    const [offeredShift] = await createTestShifts(org, [
      { userId: employee.id, date: '2027-03-03' },
      ...INDEXES.map((index) => ({
        userId: colleague.id,
        date: addDays('2027-02-09', 5 * index),
      })),
    ]);
    const openShifts = await createTestShifts(
      org,
      SUNDAYS.map((date) => ({ userId: null, date, ...NIGHT })),
    );
    const policy = await issueTestPolicy(manager);

    requestsByRouteName = {
      listDocuments: [employee, { category: 'payslips' }],
      listIssuedDocuments: [manager, { kind: 'contract' }],
      listPolicySignatures: [manager, { policyId: policy.id }],
      listLeaveShifts: [manager, { ...YEAR, userId: employee.id }],
      listTeamAbsences: [manager, YEAR],
      listAnnouncementRecipients: [
        manager,
        { announcementId: announcement.id, status: 'unread' },
      ],
      listAuditRecords: [manager, YEAR],
      listMyReports: [employee, {}],
      listTeamReports: [manager, { status: 'submitted' }],
      listMyShifts: [employee, YEAR],
      listSiteStaff: [employee, { siteId }],
      listOpenShifts: [employee, {}],
      listSwaps: [employee, {}],
      listSwapOptions: [
        employee,
        { shiftId: offeredShift.id, colleagueId: colleague.id },
      ],
      listRotaRows: [
        manager,
        ...SUNDAYS.map((date) => ({ siteId, weekStart: addDays(date, -6) })),
      ],
      listRotaDayRows: [manager, ...SUNDAYS.map((date) => ({ siteId, date }))],
      listCoverCandidates: [
        manager,
        ...openShifts.map(({ id }) => ({ shiftId: id })),
      ],
    };
  });

  test.each(LIST_ROUTE_NAMES)('%s is within the budget', async (routeName) => {
    const [caller, ...inputs] = requestsByRouteName[routeName] ?? [
      team.manager,
      {},
    ];
    // The editor's first page has 8 rows.
    for (const input of inputs)
      expect(
        await expectWithinBudget(caller, routeName, input),
      ).toBeGreaterThanOrEqual(8);
  });
});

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
