import { ApiError, hasErrorCode } from '@shiftlark/api';
import { splitIntoChunks } from '@shiftlark/domain/common';
import { addDays } from '@shiftlark/domain/time';
import { listRecords } from '@shiftlark/functions/db/read';
import pMap from 'p-map';
import { describe, expect, test } from 'vitest';
import { createImportPreview } from '../../../../admin/src/services/staff-import/create-import-preview';
import { readStaffTable } from '../../../../admin/src/services/staff-import/read-staff-table';
import {
  isPendingRow,
  runImport,
} from '../../../../admin/src/services/staff-import/run-import';
import { createClockQueueRegistry } from '../../../../app/src/services/clock/clock-queue';
import { server } from '../../../support/api-test';
import { issueTestPolicy } from '../../../support/documents';
import { acceptInvitation, createStaffedOrg } from '../../../support/org';
import { createTestShifts } from '../../../support/rota';
import { buildClockEvent } from '../../../support/timesheet';
import { startApiProcess } from './api-process';

const CLOCK_CONCURRENCY = 50;
const INVITATION_CONCURRENCY = 5;
const MAX_RETRY_COUNT = 20;
const WEEK_START = '2027-01-18';
const SHIFTS_PER_USER = 5;

/**
 * Kills the API during `runOperation`, after `commitCount` transactions, and repeats the operation against a
 * new process until it succeeds. Retries fail while the killed process's transactions still hold their locks.
 */
async function runAcrossRestart({
  runOperation,
  countCompleted,
  totalCount,
  ...interruption
}) {
  const [firstProcess, secondProcess] = await Promise.all([
    startApiProcess(server, interruption),
    startApiProcess(server),
  ]);
  try {
    await expect(runOperation(firstProcess)).rejects.toMatchObject({
      code: 'network_unreachable',
    });
    const completedCount = await countCompleted();
    expect(completedCount).toBeGreaterThan(0);
    expect(completedCount).toBeLessThan(totalCount);
    const startMs = Date.now();
    for (let retryCount = 1; ; retryCount += 1) {
      try {
        await runOperation(secondProcess);
        console.info(
          `Killed at ${completedCount} of ${totalCount}; retry ${retryCount} completed after ${Date.now() - startMs} ms`,
        );
        return;
      } catch (error) {
        if (
          retryCount === MAX_RETRY_COUNT ||
          !hasErrorCode(error, 'timeout', 'internal')
        )
          throw error;
      }
    }
  } finally {
    await Promise.all([
      firstProcess.killProcess(),
      secondProcess.killProcess(),
    ]);
  }
}

async function listFieldValues(query, field) {
  return (await listRecords(query)).flatMap((record) => record[field]).sort();
}

function listIds(records) {
  return records.map(({ id }) => id).sort();
}

async function testClockIns({ staffCount, leavesLocks }) {
  const { org, manager, employees } = await createStaffedOrg(
    server,
    staffCount,
  );
  const storage = new Map();
  const getQueue = createClockQueueRegistry({
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => void storage.set(key, value),
  });
  const events = employees.map((user) =>
    buildClockEvent(user, 'in', server.getCurrentTime()),
  );
  for (const event of events)
    await getQueue(event.userId).enqueueEvent(() => event);

  await runAcrossRestart({
    commitCount: Math.ceil(staffCount / 4),
    leavesLocks,
    totalCount: staffCount,
    countCompleted: async () => (await listRecords(org.db.clockEvents)).length,
    runOperation: ({ createClient }) =>
      pMap(
        employees,
        (user) =>
          getQueue(user.id).flushEvents({
            userId: user.id,
            api: createClient(user),
          }),
        {
          concurrency: Math.min(CLOCK_CONCURRENCY, staffCount / 4),
          stopOnError: false,
        },
      ).catch(({ errors }) => Promise.reject(errors.at(-1))),
  });

  expect(
    employees.flatMap(({ id }) => getQueue(id).getState().queuedEvents),
  ).toEqual([]);
  expect(
    await listFieldValues(
      org.db.clockEvents.where('syncState', '==', 'sent'),
      'id',
    ),
  ).toEqual(listIds(events));
  expect(await listFieldValues(org.db.timesheetEntries, 'userId')).toEqual(
    listIds(employees),
  );
  expect((await manager.api.getHome()).team.attendance.inCount).toBe(
    staffCount,
  );
}

async function testPublication({ staffCount, leavesLocks }) {
  const { org, manager, employees } = await createStaffedOrg(
    server,
    staffCount,
  );
  const drafts = employees.flatMap(({ id }) =>
    Array.from({ length: SHIFTS_PER_USER }, (_, dayIndex) => ({
      userId: id,
      date: addDays(WEEK_START, dayIndex),
      isDraft: true,
    })),
  );
  for (const chunk of splitIntoChunks(drafts, 500))
    await createTestShifts(org, chunk);
  const auditQuery = org.db.auditRecords.where(
    'action',
    '==',
    'shifts_published',
  );

  await runAcrossRestart({
    commitCount: Math.ceil(staffCount / 20),
    leavesLocks,
    totalCount: staffCount,
    countCompleted: async () => (await listRecords(auditQuery)).length,
    runOperation: ({ createClient }) =>
      createClient(manager).publishRotaWeek(
        {
          siteId: org.site.id,
          weekStart: WEEK_START,
          reviewedAt: server.getCurrentTime(),
        },
        { timeout: 60_000 },
      ),
  });

  expect(
    (await listRecords(org.db.shifts)).map(
      ({ status, version }) => `${status} ${version}`,
    ),
  ).toEqual(drafts.map(() => 'published 2'));
  expect(await listFieldValues(org.db.notifications, 'userId')).toEqual(
    listIds(employees),
  );
  expect(
    (await listFieldValues(auditQuery, 'userIds')).filter(
      (id) => id !== manager.id,
    ),
  ).toEqual(listIds(employees));
}

async function testImport({ staffCount, leavesLocks }) {
  const org = await server.createOrg();
  const admin = await org.createAdmin();
  await issueTestPolicy(admin, { siteId: org.site.id });
  const emails = Array.from(
    { length: staffCount },
    (_, index) => `staff${index}@${org.id}.example`,
  ).sort();
  const lines = [
    'Name,Email,Payroll number',
    ...emails.map((email, index) => `Worker ${index},${email},P${index}`),
  ];
  const table = await readStaffTable(new File([lines.join('\n')], 'staff.csv'));
  const listImportedUsers = () =>
    listRecords(org.db.users.where('isAdmin', '==', false));

  await runAcrossRestart({
    commitCount: staffCount / 2,
    leavesLocks,
    totalCount: staffCount,
    countCompleted: async () => (await listImportedUsers()).length,
    // Each attempt chooses the file again, so rows without a user get new ids.
    async runOperation({ createClient }) {
      const { rows } = createImportPreview(table, {
        org,
        sites: [org.site],
        users: await listImportedUsers(),
        today: org.createContext().today,
      });
      const pendingRows = [];
      await runImport(createClient(admin), rows.filter(isPendingRow), {
        signal: new AbortController().signal,
        onProgress: (updatedRows) =>
          pendingRows.push(...updatedRows.filter(isPendingRow)),
      });
      if (pendingRows.length > 0)
        throw new ApiError(
          'internal',
          `${pendingRows.length} rows are still pending`,
        );
    },
  });

  const users = await listImportedUsers();
  expect(users.map(({ email }) => email).sort()).toEqual(emails);
  expect(await listFieldValues(org.db.documents, 'userId')).toEqual(
    listIds(users),
  );
  expect(
    await listFieldValues(
      org.db.auditRecords.where('action', '==', 'user_created'),
      'recordId',
    ),
  ).toEqual(listIds([admin, ...users]));
  // An email and its `invitedAt` cannot be one transaction, so only those in flight can be sent twice.
  const emailCount = server.mailer.sentMessages.filter(({ to }) =>
    emails.includes(to),
  ).length;
  expect(emailCount).toBeLessThanOrEqual(staffCount + INVITATION_CONCURRENCY);
  await pMap(
    users,
    async ({ id, email }) => {
      const { idToken } = await acceptInvitation(server, email);
      expect((await org.createClient(idToken).getSession()).user.id).toBe(id);
    },
    { concurrency: INVITATION_CONCURRENCY },
  );
}

/**
 * `staffCount` must be a multiple of 4, and more than the server processes concurrently. With `leavesLocks`
 * the process is killed inside open transactions, whose locks the emulator holds for 60 s.
 */
export function defineRestartTests(options) {
  describe(
    `the API is killed and restarted with ${options.staffCount} staff`,
    { timeout: 600_000 },
    () => {
      test('every clock-in is stored once', () => testClockIns(options));
      test('every shift is published once, with one notification per user', () =>
        testPublication(options));
      test('every imported user is created once and can sign in', () =>
        testImport(options));
    },
  );
}
