import type { ClockEventResult, ClockEventType, ClockMethod } from '../clock';
import type { UserSummary } from '../common';
import type { Instant, Interval, LocalDate } from '../time';

export interface WorkBreak {
  start: Instant;
  /** `null` until the break has a `break_end` event. */
  end: Instant | null;
}

export interface WorkTimes {
  start: Instant;
  /** `null` while the work period is running, and after it has expired. */
  end: Instant | null;
  breaks: WorkBreak[];
}

export type EntryStatus = 'pending' | 'approved' | 'queried';

/** A flag that one clock event contributes to its entry. */
export type EventFlag =
  | 'clock_skew'
  | 'mocked_position'
  | 'late_delivery'
  | 'unverified_clock_out'
  | 'settings_changed'
  | 'user_inactive';

export type EntryFlag =
  | EventFlag
  | 'missing_clock_out'
  | 'self_reported'
  | 'correction_proposed'
  | 'query_answered'
  | 'late_event'
  | 'conflicting_events'
  | 'unscheduled'
  | 'short_break'
  | 'schedule_difference';

/** The copy of an accepted clock event that its entry holds. It has no position. */
export interface EntryEvent {
  id: string;
  type: ClockEventType;
  /** The earlier of `deviceAt` and `receivedAt`. */
  at: Instant;
  deviceAt: Instant;
  receivedAt: Instant;
  method: ClockMethod;
  flags: EventFlag[];
  /**
   * Only `applied` events determine the entry's times. A `late` event awaits a
   * manager's review; an edit or an approval makes it `superseded`.
   */
  effect: 'applied' | 'late' | 'superseded';
}

export type EntryAction =
  | 'added'
  | 'edited'
  | 'proposed'
  | 'replied'
  | 'approved'
  | 'queried'
  | 'proposal_declined'
  | 'voided';

/** One item of an entry's history. */
export interface EntryChange {
  /** Client-generated, so that a retry creates one change. */
  id: string;
  action: EntryAction;
  at: Instant;
  actor: UserSummary;
  note: string;
  /** The times that the change set or proposed. */
  times: WorkTimes | null;
  previousTimes: WorkTimes | null;
}

/** The published shifts that an entry is compared with. */
export interface EntrySchedule extends Interval {
  breakMin: number;
  workedMin: number;
}

/** One work period, from clock-in to clock-out. */
export interface TimesheetEntry extends WorkTimes {
  id: string;
  userId: string;
  userName: string;
  /** The managers of these sites review the entry. */
  userSiteIds: string[];
  siteId: string;
  siteName: string;
  /** The local date of `start`. */
  date: LocalDate;
  /** 0 while `end` is `null`, as is `breakMin`. */
  workedMin: number;
  breakMin: number;
  status: EntryStatus | 'running';
  flags: EntryFlag[];
  schedule: EntrySchedule | null;
  expiresAt: Instant;
  /** In chronological order. */
  events: EntryEvent[];
  /** Times that a person entered. They replace the events received before them. */
  manualTimes: WorkTimes | null;
  /** The employee entered `manualTimes`, and no manager has approved them yet. */
  isSelfReported: boolean;
  /** A correction of a finished entry. It changes no figure until it is approved. */
  proposedTimes: WorkTimes | null;
  /** A manager marked the entry as not worked. It has 0 minutes and occupies no time. */
  isVoid: boolean;
  /** Whether the entry is in the Approvals queue. */
  needsReview: boolean;
  history: EntryChange[];
  /** Increases with every change. A decision names the version that it applies to. */
  version: number;
}

/** An entry whose work period has finished or expired. */
export interface ClosedEntry extends TimesheetEntry {
  status: EntryStatus;
}

export interface Timesheet {
  user: UserSummary & { siteIds: string[] };
  /** Oldest first. */
  entries: TimesheetEntry[];
  canDecide: boolean;
}

export interface EntryDetail {
  entry: TimesheetEntry;
  /** Whether the caller may edit and decide the entry as a manager. */
  canDecide: boolean;
}

export interface TimesheetSummary {
  weekStart: LocalDate;
  /** The total of that week's entries, excluding a running work period. */
  workedMin: number;
  /** The user's queried entries of any date. */
  queriedCount: number;
  /** The id of the oldest of them. */
  queriedEntryId: string | null;
}

/** A rejected event as managers see it. `type` and `at` are `null` if it was malformed. */
export interface RejectedClockEvent extends ClockEventResult {
  userId: string;
  userName: string;
  type: ClockEventType | null;
  at: Instant | null;
}
