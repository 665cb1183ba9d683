import type { LocalDate } from '../time';

/** The screens that notifications, assistant answers and other areas link to. */
export type LinkableScreenParams = {
  Home: undefined;
  Rota: { date?: LocalDate; tab?: 'mine' | 'open' | 'swaps' } | undefined;
  Clock: undefined;
  Messages: { tab?: 'threads' | 'announcements' } | undefined;
  More: undefined;
  Settings: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  Thread: { threadId: string };
  Announcement: { announcementId: string };
  ShiftDetail: { shiftId: string };
  RotaEditor: { siteId?: string; date?: LocalDate } | undefined;
  FindCover: { shiftId: string };
  Timesheet: { date?: LocalDate; userId?: string } | undefined;
  TimesheetEntry: { entryId: string };
  Approvals: { tab?: 'timesheets' | 'leave' | 'swaps' } | undefined;
  WhosIn: { siteId?: string; status?: 'late' } | undefined;
  TimeOff: undefined;
  LeaveBalance: { userId: string; date?: LocalDate };
  LeaveRequest: { requestId: string };
  SicknessReport: { reportId: string };
  TeamAbsence: { date?: LocalDate } | undefined;
  Documents: { tab?: 'payslips' | 'contracts' | 'mine' } | undefined;
  Document: { documentId: string };
  Compliance: undefined;
  UserCompliance: { userId: string };
  Reports: { tab?: 'mine' | 'team' } | undefined;
  Report: { reportId: string };
  ReportsRun:
    | {
        startDate?: LocalDate;
        endDate?: LocalDate;
        siteId?: string;
        userId?: string;
      }
    | undefined;
  Assistant: undefined;
};

export type ScreenLink = {
  [
    Screen in keyof LinkableScreenParams
  ]: undefined extends LinkableScreenParams[Screen]
    ? { screen: Screen; params?: LinkableScreenParams[Screen] }
    : { screen: Screen; params: LinkableScreenParams[Screen] };
}[keyof LinkableScreenParams];
