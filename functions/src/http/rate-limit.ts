import { ApiError } from '@shiftlark/api';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { findRecord } from '../db/read';

const MS_PER_HOUR = 3_600_000;

/** Returns the caller's counter for `routeName` in the current clock hour, and the end of that hour. */
export function getRateLimitWindow(
  { db, user, now }: RequestContext,
  routeName: string,
) {
  const hourIndex = Math.floor(Date.parse(now) / MS_PER_HOUR);
  return {
    reference: db.rateLimits.doc(`${user.id}_${routeName}_${hourIndex}`),
    windowEndMs: (hourIndex + 1) * MS_PER_HOUR,
  };
}

/** Increments before it reads, so concurrent requests cannot exceed `hourlyLimit` and need no transaction. */
export async function enforceRateLimit(
  context: RequestContext,
  routeName: string,
  hourlyLimit: number,
): Promise<void> {
  const { reference, windowEndMs } = getRateLimitWindow(context, routeName);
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
        retryAfterSeconds: Math.ceil(
          (windowEndMs - Date.parse(context.now)) / 1000,
        ),
      },
    );
  }
}
