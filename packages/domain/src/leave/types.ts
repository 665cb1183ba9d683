import type { StoredFile } from '../files';
import type { OrgSettings, User } from '../org';
import type { DateRange, Instant, LocalDate } from '../time';

export const LEAVE_TYPES = ['holiday', 'unpaid', 'other'] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

export type LeaveStatus = 'pending' | 'approved' | 'rejected' | 'cancelled';

export interface LeavePeriod extends DateRange {
  /** The period begins at midday on `startDate`. */
  halfStart: boolean;
  /** The period ends at midday on `endDate`. */
  halfEnd: boolean;
}

/** User fields copied into a record, so that team queries read no user records. */
export interface AbsenceOwner {
  userId: string;
  userName: string;
  siteIds: string[];
}

export interface LeaveEvent {
  action:
    | 'requested'
    | 'recorded'
    | 'approved'
    | 'rejected'
    | 'cancelled'
    | 'restored';
  at: Instant;
  actorId: string;
  actorName: string;
  note: string;
  /** The request's `days` after this event. */
  days: number;
}

export interface LeaveRequest extends LeavePeriod, AbsenceOwner {
  id: string;
  type: LeaveType;
  status: LeaveStatus;
  /** The dates counted in `days`, ascending. */
  chargedDates: LocalDate[];
  /** Dates removed from this leave because of sickness. */
  restoredDates: LocalDate[];
  days: number;
  note: string;
  /** Oldest first. */
  events: LeaveEvent[];
  createdAt: Instant;
}

export interface LeaveBalance extends DateRange {
  userId: string;
  /** Calendar year in which the leave year starts. */
  year: number;
  /** The employer's or the statutory figure, pro rata for a partial year. */
  allowanceDays: number;
  carryOverDays: number;
  /** Bank holidays deducted from the allowance. */
  bankHolidayDays: number;
  /** `allowanceDays + carryOverDays - bankHolidayDays` */
  entitlementDays: number;
  /** The part of `takenDays` that has no request. */
  priorTakenDays: number;
  takenDays: number;
  bookedDays: number;
  pendingDays: number;
  /** `entitlementDays - takenDays - bookedDays` */
  remainingDays: number;
}

/** The fields of a user that leave rules depend on. */
export type LeaveProfile = Pick<
  User,
  | 'id'
  | 'name'
  | 'region'
  | 'workingDays'
  | 'hasVariablePattern'
  | 'employmentStartDate'
  | 'employmentEndDate'
  | 'entitlementDays'
  | 'leaveAdjustments'
>;

export type LeavePolicy = Pick<
  OrgSettings,
  | 'region'
  | 'leaveYearStart'
  | 'defaultEntitlementDays'
  | 'entitlementIncludesBankHolidays'
>;

export const SICKNESS_REASONS = [
  'cold_flu',
  'stomach',
  'headache',
  'musculoskeletal',
  'injury',
  'mental_health',
  'pregnancy',
  'treatment',
  'other',
  'undisclosed',
] as const;
export type SicknessReason = (typeof SICKNESS_REASONS)[number];

export interface SicknessReport extends AbsenceOwner {
  id: string;
  status: 'open' | 'closed';
  startDate: LocalDate;
  /** The last date of sickness; `null` while the report is open. */
  endDate: LocalDate | null;
  expectedReturn: LocalDate | null;
  reason: SicknessReason;
  /** The name of the manager who recorded it; `null` if the user reported it. */
  recorderName: string | null;
  /** Oldest first; a long absence has several. */
  fitNotes: StoredFile[];
  createdAt: Instant;
}

/** The fields of a request that determine an absence and a balance. */
export type LeaveDates = Omit<LeaveRequest, 'note' | 'events' | 'createdAt'>;

/** The fields of a report that determine an absence. */
export type SicknessDates = AbsenceOwner &
  Pick<SicknessReport, 'id' | 'startDate' | 'endDate' | 'expectedReturn'>;

export type AbsenceType = LeaveType | 'sickness';

/** Approved leave or sickness, without the reason or any note. */
export interface Absence extends AbsenceOwner {
  /** The id of the `LeaveRequest` or `SicknessReport`. */
  id: string;
  kind: 'leave' | 'sickness';
  type: AbsenceType;
  startDate: LocalDate;
  /** `null` for open sickness whose expected return is unknown or has been reached. */
  endDate: LocalDate | null;
  halfStart: boolean;
  halfEnd: boolean;
  /** Dates inside the range that the absence does not cover. */
  restoredDates: LocalDate[];
}
