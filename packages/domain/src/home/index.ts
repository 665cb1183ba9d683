import type { ClockStatus } from '../clock';
import type { DocumentsSummary } from '../documents';
import type { LeaveSummary } from '../leave';
import type { MessagesSummary } from '../messages';
import type { RotaSummary } from '../rota';
import type { AttendanceSummary, TimesheetSummary } from '../timesheet';

export interface TeamSummary {
  /** `null` if the request had `omitsAttendance`. */
  attendance: AttendanceSummary | null;
  approvalCounts: { timesheets: number; leave: number; swaps: number };
  unreviewedIncidentCount: number;
}

export interface HomeSummary {
  rota: RotaSummary;
  clock: ClockStatus;
  timesheet: TimesheetSummary;
  leave: LeaveSummary;
  messages: MessagesSummary;
  documents: DocumentsSummary;
  unreadNotificationCount: number;
  /** `null` unless the user is a manager. */
  team: TeamSummary | null;
}
