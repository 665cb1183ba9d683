import { getScheduledMinutes, type Shift } from '@shiftlark/domain/rota';
import type { OrgContext } from '../context';
import type { ShiftRecord } from '../db/collections/rota';
import type { ScheduleTransaction } from '../derived/schedule-transaction';
import { scheduleShiftReminder } from './shift-reminder';

export function toShiftRecord(shift: Shift): ShiftRecord {
  return { ...shift, scheduledMin: getScheduledMinutes(shift) };
}

/**
 * Replaces the stored `previousShifts` with `shifts`, and returns the new records. A previous
 * shift whose id is not in `shifts` is deleted. It also writes the reminder tasks.
 */
export function writeShifts(
  context: OrgContext,
  transaction: ScheduleTransaction,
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
  transaction.changes.previousShifts.push(...previousShifts);
  transaction.changes.shifts.push(...records);
  return records;
}
