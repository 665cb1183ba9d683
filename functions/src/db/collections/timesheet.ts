import type { LocalDate } from '@shiftlark/domain/time';
import type { TimesheetEntry } from '@shiftlark/domain/timesheet';
import { declareCollection } from './declare-collection';

/** The document id is `{userId}_{weekStart}`. */
export interface WeeklyTotalRecord {
  userId: string;
  weekStart: LocalDate;
  workedMin: number;
}

export const timesheetCollections = {
  timesheetEntries: declareCollection<TimesheetEntry>(),
  weeklyTotals: declareCollection<WeeklyTotalRecord>(),
};
