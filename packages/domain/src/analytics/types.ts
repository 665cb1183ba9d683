import type { UserSummary } from '../common';
import type { AbsenceDays } from '../leave';
import type { DateRange, Instant, LocalDate } from '../time';

export interface SiteRange extends DateRange {
  /** Defaults to all of the caller's sites. */
  siteId?: string | undefined;
}

export interface HoursFilter extends SiteRange {
  userId?: string | undefined;
}

/** The result for the leading dates of a requested range. */
export interface RangePage<Data> {
  data: Data;
  /** The `startDate` of the next request; `null` once the range is complete. */
  nextStartDate: LocalDate | null;
}

export interface HoursTotals {
  /** `approvedMin + pendingMin + queriedMin` */
  workedMin: number;
  approvedMin: number;
  pendingMin: number;
  queriedMin: number;
  /** Published, assigned shifts minus their breaks, future ones included. */
  scheduledMin: number;
}

/** The totals of the user, site or date that `id` names. */
export interface HoursRow extends HoursTotals {
  id: string;
}

export interface UserHoursRow extends HoursRow, UserSummary {}

export interface HoursReport {
  totals: HoursTotals;
  dates: HoursRow[];
  sites: HoursRow[];
  /** Team members only, by name. */
  users: UserHoursRow[];
  /** The part of `totals` of users who no longer share a site with the caller. */
  outsideTeam: HoursTotals;
  /** What team members worked at sites that they have left. It is in the exports, and in no other figure of the report. */
  formerSitesMin: number;
}

export interface PayrollRow extends UserHoursRow, AbsenceDays {
  payrollNumber: string | null;
  employmentEndDate: LocalDate | null;
  isDeactivated: boolean;
  /** The user has a site that the export does not cover. */
  hasOtherSites: boolean;
  /** The part of `workedMin` from sites outside the export, which the user has left. */
  formerSitesMin: number;
  /** The export covers the user's first site. If not, every day count is 0. */
  includesAbsence: boolean;
}

/** In display order. */
export const PAYROLL_ISSUE_KINDS = [
  'queried',
  'missing_clock_out',
  'running',
  'missing_entry',
  'undecided_change',
  'pending_leave',
] as const;
export type PayrollIssueKind = (typeof PAYROLL_ISSUE_KINDS)[number];

/** A record that can make an exported figure too low. */
export interface PayrollIssue {
  /** The id of the entry, shift or leave request. */
  id: string;
  kind: PayrollIssueKind;
  userId: string;
  userName: string;
  date: LocalDate;
  /** `null` for `pending_leave`. */
  period: { siteId: string; start: Instant; end: Instant | null } | null;
}

export interface Payroll {
  /** By name. */
  rows: PayrollRow[];
  /** By kind, then by date. */
  issues: PayrollIssue[];
  /** What `rows` and `issues` omit because its users have moved to other sites. */
  outsideTeam: { workedMin: number; issueCount: number };
}

/** Each line of both fields ends with CRLF. */
export interface CsvTable {
  header: string;
  body: string;
}
