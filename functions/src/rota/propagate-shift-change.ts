import {
  formatShift,
  type Shift,
  type SwapRejectReason,
} from '@shiftlark/domain/rota';
import { toLocalDate } from '@shiftlark/domain/time';
import type { OrgContext } from '../context';
import type { ScheduleTransaction } from '../derived/schedule-transaction';
import {
  announceOpenShifts,
  createShiftLink,
  listOpenShiftRecipientIds,
  publishShiftChange,
  sendRotaNotification,
} from './rota-notifications';
import { listPendingSwaps } from './swap-queries';
import { rejectSwapsOfShifts } from './write-swap';

function classifyChange(previous: Shift, next: Shift): SwapRejectReason {
  if (next.status === 'cancelled') return 'shift_cancelled';
  return next.userId === previous.userId ? 'shift_changed' : 'shift_reassigned';
}

/** Rejects the swaps of a shift that a manager edited, and notifies the users affected. */
export async function propagateShiftChange(
  context: OrgContext,
  transaction: ScheduleTransaction,
  previous: Shift,
  next: Shift,
): Promise<void> {
  const isDraft = previous.status === 'draft';
  const pendingSwaps =
    previous.userId && !isDraft
      ? await listPendingSwaps(context, previous.userId, transaction)
      : [];
  publishShiftChange(context, transaction, [previous]);
  if (isDraft) return;

  const { timezone } = context.org;
  const changeKind = classifyChange(previous, next);
  const previousText = formatShift(previous, timezone);
  const nextText = formatShift(next, timezone);
  const link = createShiftLink(next);
  rejectSwapsOfShifts(
    context,
    transaction,
    pendingSwaps,
    [previous.id],
    changeKind,
  );

  if (previous.userId) {
    const contents = {
      shift_cancelled: {
        title: 'Shift cancelled',
        body: `Your shift on ${previousText} is cancelled.`,
        link,
      },
      shift_changed: {
        title: 'Shift changed',
        body: `Your shift on ${previousText} ${nextText === previousText ? 'has new details' : `is now ${nextText}`}.`,
        link,
      },
      shift_reassigned: {
        title: 'Shift removed',
        body: `You’re no longer working ${previousText}.`,
        link: {
          screen: 'Rota',
          params: { tab: 'mine', date: toLocalDate(previous.start, timezone) },
        },
      },
    } as const;
    sendRotaNotification(
      context,
      transaction,
      [previous.userId],
      contents[changeKind],
    );
  }
  if (changeKind !== 'shift_reassigned') return;
  if (next.userId) {
    sendRotaNotification(context, transaction, [next.userId], {
      title: 'New shift',
      body: `You’re working ${nextText}.`,
      link,
    });
  } else {
    announceOpenShifts(
      context,
      transaction,
      await listOpenShiftRecipientIds(context, next.siteId, [previous.userId]),
      [next],
    );
  }
}
