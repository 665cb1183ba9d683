import { addDays, addMonths } from '@shiftlark/domain/time';
import { beforeAll, describe, expect, test } from 'vitest';
import { server } from '../../support/api-test';
import { issueTestDocument, issueTestPolicy } from '../../support/documents';
import { recordLeave, reportSickness, requestLeave } from '../../support/leave';
import { postTestAnnouncement, sendTestMessage } from '../../support/messages';
import { createUserRecords } from '../../support/org';
import { LIST_ROUTE_NAMES } from '../../support/read-budget';
import { submitTestIncident } from '../../support/reports';
import {
  createAcceptedTestSwap,
  createPublishedShift,
  createTestShifts,
  offerTestSwap,
} from '../../support/rota';
import { buildClockEvent, createWorkedEntry } from '../../support/timesheet';
import {
  askAssistant,
  createTeam,
  expectWithinBudget,
  INDEXES,
} from './budget-fixtures';
import { NIGHT, SUNDAYS } from './fixtures';

const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };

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
