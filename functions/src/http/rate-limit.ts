import { ApiError } from '@shiftlark/api';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { findRecord } from '../db/read';

const MS_PER_HOUR = 3_600_000;

/** Increments before it reads, so concurrent requests cannot exceed `hourlyLimit` and need no transaction. */
export async function enforceRateLimit(
  { db, user, now }: RequestContext,
  routeName: string,
  hourlyLimit: number,
): Promise<void> {
  const hourIndex = Math.floor(Date.parse(now) / MS_PER_HOUR);
  const windowEndMs = (hourIndex + 1) * MS_PER_HOUR;
  const reference = db.rateLimits.doc(`${user.id}_${routeName}_${hourIndex}`);
  await reference.set(
    {
      requestCount: FieldValue.increment(1),
      deleteAt: Timestamp.fromMillis(windowEndMs),
    },
    { merge: true },
  );
  const requestCount = (await findRecord(reference))?.requestCount ?? 0;
  if (requestCount > hourlyLimit) {
    throw new ApiError(
      'rate_limited',
      `${routeName} is limited to ${hourlyLimit} requests per hour`,
      {
        retryAfterSeconds: Math.ceil((windowEndMs - Date.parse(now)) / 1000),
      },
    );
  }
}
