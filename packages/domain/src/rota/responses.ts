import type { UserSummary } from '../common';
import type { Absence } from '../leave';
import type { Instant, Interval, LocalDate } from '../time';
import type { CopySkipReason } from './copy-week';
import type { ShiftAssessment, ShiftWarning } from './schedule';
import type { Shift, ShiftPattern, ShiftSummary, SwapRequest } from './types';

export interface ShiftDetail {
  shift: Shift;
  userName: string | null;
  /** The published shifts at the same site that overlap `shift`. */
  colleagueShifts: (ShiftSummary & { userName: string })[];
  /** The warnings of the shift's user; empty unless the caller manages the site. */
  warnings: ShiftWarning[];
  /** The caller's assessment, if `shift` is available to pick up. */
  pickUpAssessment: ShiftAssessment | null;
}

export interface OpenShiftRow extends ShiftAssessment {
  shift: Shift;
}

export interface SwapRow extends SwapRequest {
  fromUserName: string;
  toUserName: string;
  /** For a pending swap: the caller's own, or both users' in Approvals. */
  assessments: (ShiftAssessment & { userId: string })[];
}

/** One user's week in the editor. */
export interface RotaRow {
  user: UserSummary;
  shifts: Shift[];
  otherSiteShifts: ShiftSummary[];
  absences: Absence[];
  warnings: ShiftWarning[];
}

export interface RotaDayRow {
  shift: Shift;
  userName: string | null;
  warnings: ShiftWarning[];
}

export interface RotaWeek {
  dayTotals: { date: LocalDate; shiftCount: number; scheduledMin: number }[];
  draftCount: number;
  unassignedShifts: Shift[];
  recentPatterns: ShiftPattern[];
}

export interface WeekCopyResult {
  copiedCount: number;
  skippedShifts: (Interval & {
    userName: string | null;
    reason: CopySkipReason;
  })[];
}

export interface PublicationPreview {
  /** Publication leaves out drafts that changed after this instant. */
  reviewedAt: Instant;
  shiftCount: number;
  openShiftCount: number;
  userCount: number;
  scheduledMin: number;
  /** Unassigned drafts that stay drafts because `features.openShifts` is false. */
  unpublishableCount: number;
  userWarnings: { user: UserSummary; warnings: ShiftWarning[] }[];
}

export interface PublicationResult {
  publishedCount: number;
  remainingDraftCount: number;
}

export interface SwapOption {
  shift: ShiftSummary;
  /** The proposer's own warnings. */
  warnings: ShiftWarning[];
}
