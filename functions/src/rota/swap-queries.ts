import type { SwapRequest } from '@shiftlark/domain/rota';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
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
