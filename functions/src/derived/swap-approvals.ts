import { isDeepStrictEqual } from 'node:util';
import { getSwapSides, type SwapRequest } from '@shiftlark/domain/rota';
import { hasOverlap, toInterval } from '@shiftlark/domain/time';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import {
  filterManagers,
  listApprovalSiteIds,
} from '../approvals/swap-deciders';
import type { OrgContext } from '../context';
import type { ScheduleCopy } from '../db/collections/derived';
import { getRecord } from '../db/read';
import { publishChange } from '../notifications/publish-change';
import { padRange } from '../rota/schedule-ranges';
import { filterAbsenceCopies, toProfileCopy } from './copies';
import type { ScheduleUpdate } from './schedule-changes';

/** Covers the weeks that a shift touches, in every time zone. */
const PADDING_DAY_COUNT = 9;

function selectSwapSchedule(
  schedule: ScheduleCopy,
  swap: SwapRequest,
): ScheduleCopy {
  const { start, end } = getSwapSides(swap, schedule.id).receivedShift;
  const range = padRange(
    { startDate: start.slice(0, 10), endDate: end.slice(0, 10) },
    PADDING_DAY_COUNT,
  );
  const interval = toInterval(range, 'UTC');
  return {
    ...toProfileCopy(schedule),
    absences: filterAbsenceCopies(schedule.absences, range),
    shifts: schedule.shifts.filter(
      (shift) => shift.status === 'published' && hasOverlap(shift, interval),
    ),
  };
}

/** Writes one user's part of each of their accepted swaps. `updates` are all those of the transaction. */
export async function writeSwapApprovals(
  context: OrgContext,
  transaction: Transaction,
  { previous, next, changes }: ScheduleUpdate,
  updates: ScheduleUpdate[],
): Promise<void> {
  const { db } = context;

  async function loadQueueFields(swap: SwapRequest) {
    const users = await Promise.all(
      swap.userIds.map(
        async (userId) =>
          updates.find((update) => update.next.id === userId)?.next ??
          getRecord(db.users.doc(userId), () => true, transaction),
      ),
    );
    return {
      ...swap,
      approvalSiteIds: listApprovalSiteIds(swap, users),
      managerKey: filterManagers(users)
        .map(({ id }) => id)
        .join(),
      deleteAt: Timestamp.fromDate(new Date(swap.expiresAt)),
    };
  }

  for (const { id } of previous.acceptedSwaps) {
    if (!next.acceptedSwaps.some((swap) => swap.id === id))
      transaction.delete(db.swapApprovals.doc(id));
  }
  for (const swap of next.acceptedSwaps) {
    const schedule = selectSwapSchedule(next, swap);
    const needsQueueFields =
      changes.updatedUsers.length > 0 || changes.swaps.includes(swap);
    if (
      !needsQueueFields &&
      isDeepStrictEqual(schedule, selectSwapSchedule(previous, swap))
    )
      continue;
    transaction.set(
      db.swapApprovals.doc(swap.id),
      {
        ...(needsQueueFields && (await loadQueueFields(swap))),
        schedulesByUserId: { [next.id]: schedule },
      },
      { merge: true },
    );
  }
  // A manager's swaps are also in the queues of their other sites.
  if (next.role === 'manager' && changes.swaps.length > 0)
    publishChange(context, transaction, ['rota'], {
      managerSiteIds: next.siteIds,
    });
}
