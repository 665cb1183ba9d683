import type { Interval } from '../time';
import type { HolidayOverlap } from './sickness';
import type {
  Absence,
  LeaveBalance,
  LeaveProfile,
  LeaveRequest,
  SicknessReport,
} from './types';

/** One user's requests from the start of the previous leave year and sickness of the past 12 months, by start date. */
export interface UserLeave {
  profile: LeaveProfile;
  balances: [current: LeaveBalance, next: LeaveBalance];
  requests: LeaveRequest[];
  sicknessReports: SicknessReport[];
}

export interface AffectedShift extends Interval {
  id: string;
  siteId: string;
}

export interface TeamAbsence extends Absence {
  /** The leave has been requested and not yet decided. */
  isPending: boolean;
}

interface AbsenceDetail {
  /** The user's published shifts that overlap the absence and have not ended. */
  shifts: AffectedShift[];
  /** Whether the caller can approve, cancel or restore this user's leave. */
  canDecide: boolean;
}

export interface LeaveRequestDetail extends AbsenceDetail {
  request: LeaveRequest;
  hasVariablePattern: boolean;
  /** One per leave year that the request spans. */
  balances: LeaveBalance[];
  /** Colleagues who are absent during a pending request. It is empty unless the caller is a manager. */
  otherAbsences: TeamAbsence[];
}

export interface LeaveApprovalRow extends LeaveRequest {
  facts: Omit<LeaveRequestDetail, 'request'>;
}

export interface SicknessReportDetail extends AbsenceDetail {
  report: SicknessReport;
  holidayOverlap: HolidayOverlap;
}

/** Leave's part of Home. */
export interface LeaveSummary {
  openSickness:
    | (Pick<SicknessReport, 'startDate' | 'expectedReturn'> & {
        reportId: string;
        isFitNoteDue: boolean;
      })
    | null;
}
