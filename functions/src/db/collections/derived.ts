import type {
  LeaveDates,
  LeaveProfile,
  LeaveRequest,
  SicknessDates,
} from '@shiftlark/domain/leave';
import type { User } from '@shiftlark/domain/org';
import type {
  ScheduleShift,
  ScheduleUser,
  Shift,
  SwapRequest,
  WorkingTimeProfile,
} from '@shiftlark/domain/rota';
import type { DateRange, LocalDate } from '@shiftlark/domain/time';
import type { Timestamp } from 'firebase-admin/firestore';
import { declareCollection } from './declare-collection';

// These records hold copies of the rules' inputs, never their results, so they stay
// valid when time passes or a setting changes. Only `runScheduleTransaction` writes them.

export type ProfileCopy = ScheduleUser & LeaveProfile & Pick<User, 'role'>;

export interface AbsenceCopies {
  /** Pending or approved. */
  requests: LeaveDates[];
  reports: SicknessDates[];
}

export interface ScheduleCopy extends ProfileCopy {
  absences: AbsenceCopies;
  /** Drafts and published shifts, ordered by start. */
  shifts: ScheduleShift[];
}

/** All of a user's absences, and their shifts from last week on. The document id is the user's. */
export interface UserScheduleRecord extends ScheduleCopy {
  acceptedSwaps: SwapRequest[];
  /** The sites that the user was removed from. */
  formerSiteIds: string[];
  /** Equals `formerSiteIds.length > 0`; queries filter on it by equality. */
  hasFormerSites: boolean;
  /** The weeks for which the user has a record in `userWeeks`. */
  weekStarts: LocalDate[];
  /** The latest date of a shift that was dropped from `shifts` because of its age. */
  lastPrunedShiftDate: LocalDate | null;
  /** The last date on which the editor lists the user: the later of their leaving date and their last shift. */
  lastRotaDate: LocalDate;
}

/** The document id is `{userId}_{weekStart}`. */
export interface UserWeekRecord {
  user: WorkingTimeProfile & Pick<User, 'id' | 'name'>;
  absences: AbsenceCopies;
  /** Drafts and published shifts in and around the week and the next. A reminder does not update `remindedAt` here. */
  shiftsById?: Record<string, Shift>;
}

/** An accepted swap. */
export interface SwapApprovalRecord extends SwapRequest {
  /** The sites whose managers can decide the swap. */
  approvalSiteIds: string[];
  /** The ids of the swap's users who are managers, joined with a comma. */
  managerKey: string;
  schedulesByUserId: Record<string, ScheduleCopy>;
  /** Field of the Firestore TTL policy. */
  deleteAt: Timestamp;
}

/** A pending leave request. */
export interface LeaveApprovalRecord extends LeaveRequest {
  schedule: ScheduleCopy;
}

/** The absences at `siteIds` in a range of whole months. It exists while a pending request has those sites and months. */
export interface AbsenceCalendarRecord extends DateRange {
  id: string;
  siteIds: string[];
  requestIds: string[];
  /** `null` if they would exceed the size limit of a document or a transaction. */
  absences: AbsenceCopies | null;
}

export const derivedCollections = {
  absenceCalendars: declareCollection<AbsenceCalendarRecord>(),
  leaveApprovals: declareCollection<LeaveApprovalRecord>(),
  swapApprovals: declareCollection<SwapApprovalRecord>(),
  userSchedules: declareCollection<UserScheduleRecord>(),
  userWeeks: declareCollection<UserWeekRecord>(),
};
