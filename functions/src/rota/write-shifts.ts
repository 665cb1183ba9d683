import { getScheduledMinutes, type Shift } from '@shiftlark/domain/rota';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import type { ShiftRecord } from '../db/collections/rota';
import { scheduleShiftReminder } from './shift-reminder';
import { writeUserWeeks } from './user-weeks';

export function toShiftRecord(shift: Shift): ShiftRecord {
  return { ...shift, scheduledMin: getScheduledMinutes(shift) };
}

/**
 * Replaces the stored `previousShifts` with `shifts`, and returns the new records. A previous
 * shift whose id is not in `shifts` is deleted. It also writes the reminder tasks and `userWeeks`.
 */
export function writeShifts(
  context: OrgContext,
  transaction: Transaction,
  shifts: readonly Shift[],
  previousShifts: readonly Shift[],
): ShiftRecord[] {
  const { db } = context;
  const records = shifts.map(toShiftRecord);
  for (const { id } of previousShifts) {
    if (!shifts.some((shift) => shift.id === id))
      transaction.delete(db.shifts.doc(id));
  }
  for (const record of records) {
    transaction.set(db.shifts.doc(record.id), record);
    scheduleShiftReminder(context, transaction, record);
  }
  writeUserWeeks(context, transaction, records, previousShifts);
  return records;
}
