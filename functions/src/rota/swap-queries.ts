import type { SwapRequest } from '@shiftlark/domain/rota';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { OrgContext, RequestContext } from '../context';
import { listRecords } from '../db/read';

/** Returns the proposed and accepted swaps of `userId` that have not expired. */
export function listPendingSwaps(
  { db, now }: OrgContext,
  userId: string,
  transaction?: Transaction,
): Promise<SwapRequest[]> {
  return listRecords(
    db.swapRequests
      .where('userIds', 'array-contains', userId)
      .where('status', 'in', ['proposed', 'accepted'])
      .where('expiresAt', '>', now),
    transaction,
  );
}

/** Matches the accepted, unexpired swaps at the caller's sites. `user.siteIds` must not be empty. */
export function queryAcceptedSwaps({
  db,
  user,
  now,
}: RequestContext): Query<SwapRequest, SwapRequest> {
  return db.swapRequests
    .where('siteIds', 'array-contains-any', user.siteIds)
    .where('status', '==', 'accepted')
    .where('expiresAt', '>', now);
}
