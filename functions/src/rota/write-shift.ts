import { getScheduledMinutes, type Shift } from '@shiftlark/domain/rota';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { scheduleShiftReminder } from './shift-reminder';

/** Stores `shift` with its derived data, `scheduledMin` and the reminder task, and returns the stored record. */
export function writeShift(
  context: OrgContext,
  transaction: Transaction,
  shift: Shift,
): Shift {
  const record = { ...shift, scheduledMin: getScheduledMinutes(shift) };
  transaction.set(context.db.shifts.doc(shift.id), record);
  scheduleShiftReminder(context, transaction, shift);
  return record;
}
