import { getScheduledMinutes, type Shift } from '@shiftlark/domain/rota';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { scheduleShiftReminder } from './shift-reminder';

/** Stores `shift` with its derived data: `scheduledMin` and the reminder task. */
export function writeShift(
  context: OrgContext,
  transaction: Transaction,
  shift: Shift,
): void {
  transaction.set(context.db.shifts.doc(shift.id), {
    ...shift,
    scheduledMin: getScheduledMinutes(shift),
  });
  scheduleShiftReminder(context, transaction, shift);
}
