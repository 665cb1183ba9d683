import type { User } from '../org';
import type { DateRange, Instant, Interval, LocalTime } from '../time';

export type ShiftStatus = 'draft' | 'published' | 'open' | 'cancelled';

export interface ShiftTimes extends Interval {
  breakMin: number;
}

/** The fields of a shift that colleagues, and managers of other sites, can read. */
export interface ShiftSummary extends ShiftTimes {
  id: string;
  siteId: string;
}

/** The fields of a shift that the rules read. */
export interface ScheduleShift extends ShiftSummary {
  status: ShiftStatus;
}

export type WorkingTimeProfile = Pick<
  User,
  'dateOfBirth' | 'hasWeeklyHoursOptOut'
>;

/** The fields of a user that the rules read. */
export type ScheduleUser = WorkingTimeProfile &
  Pick<
    User,
    | 'id'
    | 'name'
    | 'status'
    | 'siteIds'
    | 'employmentStartDate'
    | 'employmentEndDate'
  >;

export interface ShiftContent extends ShiftTimes {
  note: string;
}

export interface Shift extends ShiftSummary, ShiftContent {
  /** `null` for an open shift, and for a draft that publication will open. */
  userId: string | null;
  status: ShiftStatus;
  /** Incremented by each change. An edit names the version that it replaces. */
  version: number;
  /** The content when the current user received the shift; `null` for a draft. */
  publishedContent: ShiftContent | null;
  publishedAt: Instant | null;
  /** The last change of content or user after publication. */
  changedAt: Instant | null;
  cancelledAt: Instant | null;
  remindedAt: Instant | null;
  updatedAt: Instant;
}

/** Wall-clock times. An `endTime` at or before `startTime` is on the next day. */
export interface ShiftPattern {
  startTime: LocalTime;
  endTime: LocalTime;
  breakMin: number;
}

export type SwapStatus =
  'proposed' | 'accepted' | 'declined' | 'approved' | 'rejected' | 'withdrawn';

export type SwapRejectReason =
  'shift_changed' | 'shift_cancelled' | 'shift_reassigned';

export interface SwapRequest {
  id: string;
  fromShiftId: string;
  toShiftId: string;
  /** The proposer. */
  fromUserId: string;
  toUserId: string;
  status: SwapStatus;
  /** Both users and both shifts' sites, for `array-contains` queries. */
  userIds: string[];
  siteIds: string[];
  /** The shifts at the time of the proposal. */
  fromShift: ShiftSummary;
  toShift: ShiftSummary;
  /** The start of the earlier shift. An undecided swap cannot proceed from then on. */
  expiresAt: Instant;
  /** Set when a change to either shift rejected the swap; `null` when a manager did. */
  rejectReason: SwapRejectReason | null;
  deciderName: string | null;
  decisionNote: string;
  createdAt: Instant;
  updatedAt: Instant;
}

/** The rota's part of Home. */
export interface RotaSummary {
  /** This week and the next. */
  range: DateRange;
  /**
   * The caller's published shifts that overlap `range`, ordered by start. If all
   * of them have ended, the first shift after `range` is appended.
   */
  shifts: Shift[];
  /** Offers that the caller has to accept or decline. */
  incomingSwapCount: number;
  /** The caller's other undecided swaps, which wait for the colleague or a manager. */
  pendingSwapCount: number;
}
