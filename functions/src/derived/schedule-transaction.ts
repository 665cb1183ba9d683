import { isDeepStrictEqual } from 'node:util';
import { indexById } from '@shiftlark/domain/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { bufferWrites } from '../db/buffer-writes';
import { listRecordsByIds } from '../db/read';
import { writeAbsenceCalendars } from './absence-calendars';
import { writeLeaveApprovals } from './leave-approvals';
import {
  createScheduleChanges,
  groupChangesByUser,
  type ScheduleChanges,
} from './schedule-changes';
import { writeSwapApprovals } from './swap-approvals';
import { applyScheduleChanges, initializeSchedule } from './user-schedules';
import { writeUserWeeks } from './user-weeks';

/** Whatever writes a user, shift, swap, leave request or sickness report must add it to `changes`. */
export type ScheduleTransaction = Transaction & { changes: ScheduleChanges };

async function writeDerivedRecords(
  context: OrgContext,
  transaction: ScheduleTransaction,
): Promise<void> {
  const { userSchedules } = context.db;
  const changesByUserId = groupChangesByUser(transaction.changes);
  const storedSchedulesById = indexById(
    await listRecordsByIds(
      userSchedules,
      [...changesByUserId.keys()],
      transaction,
    ),
  );
  const updates = await Promise.all(
    [...changesByUserId].map(async ([userId, changes]) => {
      const schedule = storedSchedulesById.get(userId);
      return schedule
        ? applyScheduleChanges(context, schedule, changes)
        : initializeSchedule(context, transaction, userId, changes);
    }),
  );
  for (const update of updates) {
    const { next } = update;
    if (!isDeepStrictEqual(next, storedSchedulesById.get(next.id)))
      transaction.set(userSchedules.doc(next.id), next);
    writeUserWeeks(context, transaction, update);
    writeLeaveApprovals(context, transaction, update);
    await writeSwapApprovals(context, transaction, update, updates);
  }
  await writeAbsenceCalendars(context, transaction, updates);
}

/** Runs `operation` in a transaction that also updates every record derived from its `changes`. */
export function runScheduleTransaction<Result>(
  context: OrgContext,
  operation: (transaction: ScheduleTransaction) => Promise<Result> | Result,
): Promise<Result> {
  return context.db.runTransaction(async (transaction) => {
    const { bufferedTransaction, flushWrites } = bufferWrites(transaction);
    const scheduleTransaction = Object.assign(bufferedTransaction, {
      changes: createScheduleChanges(),
    });
    const result = await operation(scheduleTransaction);
    await writeDerivedRecords(context, scheduleTransaction);
    flushWrites();
    return result;
  });
}
