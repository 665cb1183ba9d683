import { isSicknessWithdrawn } from '@shiftlark/domain/leave';
import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { syncAssistantUser } from '../assistant/history';
import type { OrgContext } from '../context';
import { getRecord, listRecords } from '../db/read';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import { queryCopies } from '../documents/policies';

export const FORMAT_VERSION = 2;

// With `stopOnError`, transactions in flight would continue after the error response.
const POOL_OPTIONS = { concurrency: 10, stopOnError: false };

/** Returns the ids of the records of `query`, or only of those that lack `missingField`. */
async function listIds(query: Query, missingField?: string): Promise<string[]> {
  const { docs } = await (
    missingField ? query.select(missingField) : query.select()
  ).get();
  return docs
    .filter(
      (snapshot) => !missingField || snapshot.get(missingField) === undefined,
    )
    .map(({ id }) => id);
}

async function migrateUser(context: OrgContext, userId: string): Promise<void> {
  await syncAssistantUser(context, userId);
  // The schedule record marks the user as migrated, so it is written last.
  await runScheduleTransaction(context, async (transaction) => {
    transaction.changes.updatedUsers.push(
      await getRecord(context.db.users.doc(userId), () => true, transaction),
    );
  });
}

function migrateSicknessReport(
  { db }: OrgContext,
  reportId: string,
): Promise<void> {
  const reference = db.sicknessReports.doc(reportId);
  return db.runTransaction(async (transaction) => {
    const report = await getRecord(reference, () => true, transaction);
    transaction.update(reference, { isWithdrawn: isSicknessWithdrawn(report) });
  });
}

function migratePolicy(context: OrgContext, policyId: string): Promise<void> {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const copies = await listRecords(
      queryCopies(context, policyId),
      transaction,
    );
    transaction.update(db.policies.doc(policyId), {
      signedCount: copies.filter(({ signedAt }) => signedAt).length,
    });
  });
}

/** Brings the organisation's records to `FORMAT_VERSION`. It is idempotent, and continues an interrupted or concurrent call. */
export async function migrateOrg(context: OrgContext): Promise<void> {
  const { db, org } = context;
  if ((org.formatVersion ?? 1) >= FORMAT_VERSION) return;
  const [userIds, scheduleIds, pendingRequests, reportIds, policyIds] =
    await Promise.all([
      listIds(db.users),
      listIds(db.userSchedules),
      listRecords(db.leaveRequests.where('status', '==', 'pending')),
      listIds(db.sicknessReports, 'isWithdrawn'),
      listIds(db.policies, 'signedCount'),
    ]);
  const remainingIds = new Set(userIds);
  for (const id of scheduleIds) remainingIds.delete(id);
  // Users with pending leave write the same absence calendars, so they would contend in the pool.
  const requesterIds = pendingRequests
    .map(({ userId }) => userId)
    .filter((userId) => remainingIds.delete(userId));

  await pMap(remainingIds, (id) => migrateUser(context, id), POOL_OPTIONS);
  for (const id of requesterIds) await migrateUser(context, id);
  await pMap(
    reportIds,
    (id) => migrateSicknessReport(context, id),
    POOL_OPTIONS,
  );
  await pMap(policyIds, (id) => migratePolicy(context, id), POOL_OPTIONS);
  await db.org.update({ formatVersion: FORMAT_VERSION });
}
