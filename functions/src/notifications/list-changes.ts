import { removeDuplicates } from '@shiftlark/domain/common';
import type { ChangeBatch } from '@shiftlark/domain/notifications';
import { MS_PER_MINUTE } from '@shiftlark/domain/time';
import { Timestamp } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { CHANGE_RETENTION_MIN, getUserAudienceKeys } from './publish-change';

const MAX_CHANGE_COUNT = 50;
const RETENTION_MS = CHANGE_RETENTION_MIN * MS_PER_MINUTE;

/**
 * A server timestamp is the time of the commit request, which precedes the time
 * at which the record becomes visible. Each poll therefore starts this much
 * before its cursor, and selects by `createTime`, which is exact.
 */
const MAX_COMMIT_DELAY_MS = 10_000;

function toEpochMicroseconds({ seconds, nanoseconds }: Timestamp): number {
  return seconds * 1e6 + Math.floor(nanoseconds / 1000);
}

/** Uses Firestore's clock throughout, so neither the device's nor the instance's clock can skip a change. */
export async function listChanges(
  { db, user }: RequestContext,
  { cursor }: { cursor?: string | undefined },
): Promise<ChangeBatch> {
  const feed = db.changes
    .where('audienceKeys', 'array-contains-any', getUserAudienceKeys(user))
    .orderBy('committedAt', 'desc');

  if (cursor === undefined) {
    const { docs, readTime } = await feed.limit(1).get();
    const latestAgeMs =
      readTime.toMillis() - (docs[0]?.data().committedAt.toMillis() ?? 0);
    return {
      cursor: String(toEpochMicroseconds(readTime)),
      areas: [],
      omittedChangeAgeMs: Math.max(
        0,
        Math.min(latestAgeMs, RETENTION_MS) - MAX_COMMIT_DELAY_MS,
      ),
    };
  }

  const startMs = Math.floor(Number(cursor) / 1000) - MAX_COMMIT_DELAY_MS;
  const { docs, readTime } = await feed
    .where('committedAt', '>', Timestamp.fromMillis(startMs))
    .limit(MAX_CHANGE_COUNT)
    .get();
  const newChanges = docs.filter(
    ({ createTime }) => toEpochMicroseconds(createTime) > Number(cursor),
  );
  const isComplete =
    docs.length < MAX_CHANGE_COUNT &&
    readTime.toMillis() - startMs < RETENTION_MS;
  return {
    cursor: String(toEpochMicroseconds(readTime)),
    areas: removeDuplicates(
      newChanges.flatMap((change) => change.data().areas),
    ),
    omittedChangeAgeMs: isComplete ? null : 0,
  };
}
