import {
  formatShift,
  SWAP_REJECT_TEXTS,
  type SwapRejectReason,
  type SwapRequest,
} from '@shiftlark/domain/rota';
import type { OrgContext } from '../context';
import type { ScheduleTransaction } from '../derived/schedule-transaction';
import { publishChange } from '../notifications/publish-change';
import { writeAuditRecord } from '../org/write-audit-record';
import { sendRotaNotification, SWAPS_LINK } from './rota-notifications';

/** Stores `swap` in its new status, with the audit record and the change for its users and managers. */
export function writeSwap(
  context: OrgContext,
  transaction: ScheduleTransaction,
  swap: SwapRequest,
  auditDetails: object = {},
): SwapRequest {
  const { db, org, now } = context;
  const storedSwap = { ...swap, updatedAt: now };
  transaction.set(db.swapRequests.doc(swap.id), storedSwap);
  transaction.changes.swaps.push(storedSwap);
  writeAuditRecord(context, transaction, {
    action: `swap_${swap.status}`,
    recordId: swap.id,
    userIds: swap.userIds,
    summary: `The swap of ${formatShift(swap.fromShift, org.timezone)} for ${formatShift(swap.toShift, org.timezone)} was ${swap.status}.`,
    details: auditDetails,
  });
  publishChange(context, transaction, ['rota'], {
    userIds: swap.userIds,
    managerSiteIds: swap.siteIds,
  });
  return storedSwap;
}

/** Rejects those of `pendingSwaps` that involve one of `shiftIds`, and notifies their users. */
export function rejectSwapsOfShifts(
  context: OrgContext,
  transaction: ScheduleTransaction,
  pendingSwaps: SwapRequest[],
  shiftIds: string[],
  rejectReason: SwapRejectReason,
): void {
  for (const swap of pendingSwaps) {
    if (
      !shiftIds.includes(swap.fromShiftId) &&
      !shiftIds.includes(swap.toShiftId)
    )
      continue;
    writeSwap(
      context,
      transaction,
      { ...swap, status: 'rejected', rejectReason },
      { rejectReason },
    );
    sendRotaNotification(context, transaction, swap.userIds, {
      title: 'Swap can’t go ahead',
      body: SWAP_REJECT_TEXTS[rejectReason],
      link: SWAPS_LINK,
    });
  }
}
