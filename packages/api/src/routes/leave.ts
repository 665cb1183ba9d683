import {
  cursorSchema,
  dateRangeSchema,
  dateSchema,
  idSchema,
  noteSchema,
  uuidSchema,
  type Page,
  type UserSummary,
} from '@shiftlark/domain/common';
import {
  leaveRequestSchema,
  sicknessReportSchema,
  workDatesSchema,
  type AffectedShift,
  type LeaveApprovalRow,
  type LeaveRequest,
  type LeaveRequestDetail,
  type SicknessReport,
  type SicknessReportDetail,
  type TeamAbsence,
  type UserLeave,
} from '@shiftlark/domain/leave';
import { array, object, string } from 'yup';
import { declareResponse, type RouteTable } from '../route';

const requestInput = object({ requestId: idSchema.required() });
const reportInput = object({ reportId: idSchema.required() });
const newLeaveInput = leaveRequestSchema.shape({ id: uuidSchema.required() });
const shiftIdsSchema = array(idSchema.required()).max(400);

// An optional `userId` defaults to the caller; a manager can name a team member.
export const leaveRoutes = {
  getLeave: {
    method: 'GET',
    path: '/leave',
    role: 'employee',
    input: object({ userId: idSchema }),
    response: declareResponse<UserLeave>(),
  },
  listLeaveShifts: {
    method: 'GET',
    path: '/leave/shifts',
    role: 'employee',
    input: dateRangeSchema.shape({ userId: idSchema }),
    response: declareResponse<AffectedShift[]>(),
  },
  listLeaveUsers: {
    method: 'GET',
    path: '/leave/users',
    role: 'manager',
    input: object({}),
    response: declareResponse<UserSummary[]>(),
  },
  listLeaveApprovals: {
    method: 'GET',
    path: '/leave/approvals',
    role: 'manager',
    input: object({ cursor: cursorSchema }),
    response: declareResponse<Page<LeaveApprovalRow>>(),
  },
  listTeamAbsences: {
    method: 'GET',
    path: '/leave/absences',
    role: 'manager',
    input: dateRangeSchema.shape({ siteId: idSchema }),
    response: declareResponse<TeamAbsence[]>(),
  },
  requestLeave: {
    method: 'POST',
    path: '/leave/requests',
    role: 'employee',
    hourlyRateLimit: 60,
    input: newLeaveInput,
    response: declareResponse<LeaveRequest>(),
  },
  recordLeave: {
    method: 'POST',
    path: '/leave/users/:userId/requests',
    role: 'manager',
    hourlyRateLimit: 1000,
    input: newLeaveInput.shape({ userId: idSchema.required() }),
    response: declareResponse<LeaveRequest>(),
  },
  getLeaveRequest: {
    method: 'GET',
    path: '/leave/requests/:requestId',
    role: 'employee',
    input: requestInput,
    response: declareResponse<LeaveRequestDetail>(),
  },
  decideLeaveRequest: {
    method: 'POST',
    path: '/leave/requests/:requestId/decision',
    role: 'manager',
    hourlyRateLimit: 1000,
    input: requestInput.shape({
      decision: string()
        .oneOf(['approved', 'rejected'] as const)
        .required(),
      note: noteSchema,
      workDates: workDatesSchema,
      openShiftIds: shiftIdsSchema,
    }),
    response: declareResponse<LeaveRequest>(),
  },
  cancelLeaveRequest: {
    method: 'POST',
    path: '/leave/requests/:requestId/cancellation',
    role: 'employee',
    hourlyRateLimit: 1000,
    input: requestInput.shape({ note: noteSchema }),
    response: declareResponse<LeaveRequest>(),
  },
  reportSickness: {
    method: 'POST',
    path: '/sickness',
    role: 'employee',
    hourlyRateLimit: 60,
    input: sicknessReportSchema.shape({
      id: uuidSchema.required(),
      userId: idSchema,
    }),
    response: declareResponse<SicknessReport>(),
  },
  getSicknessReport: {
    method: 'GET',
    path: '/sickness/:reportId',
    role: 'employee',
    input: reportInput,
    response: declareResponse<SicknessReportDetail>(),
  },
  updateExpectedReturn: {
    method: 'PATCH',
    path: '/sickness/:reportId',
    role: 'employee',
    hourlyRateLimit: 60,
    input: reportInput.shape({
      expectedReturn: dateSchema.nullable().defined(),
    }),
    response: declareResponse<SicknessReport>(),
  },
  closeSicknessReport: {
    method: 'POST',
    path: '/sickness/:reportId/return',
    role: 'employee',
    hourlyRateLimit: 200,
    input: reportInput.shape({ returnDate: dateSchema.required() }),
    response: declareResponse<SicknessReport>(),
  },
  attachFitNote: {
    method: 'POST',
    path: '/sickness/:reportId/fit-notes',
    role: 'employee',
    hourlyRateLimit: 200,
    input: reportInput.shape({ uploadId: uuidSchema.required() }),
    response: declareResponse<SicknessReport>(),
  },
  getFitNoteUrl: {
    method: 'GET',
    path: '/sickness/:reportId/fit-notes/:fileId/url',
    role: 'employee',
    input: reportInput.shape({ fileId: idSchema.required() }),
    response: declareResponse<{ fileUrl: string }>(),
  },
  openSicknessShifts: {
    method: 'POST',
    path: '/sickness/:reportId/open-shifts',
    role: 'manager',
    hourlyRateLimit: 200,
    input: reportInput.shape({ shiftIds: shiftIdsSchema.required() }),
    response: declareResponse<{ openedShiftCount: number }>(),
  },
  restoreHolidayDays: {
    method: 'POST',
    path: '/sickness/:reportId/restored-holiday',
    role: 'manager',
    hourlyRateLimit: 200,
    input: reportInput.shape({ dates: workDatesSchema.required() }),
    response: declareResponse<{ restoredDays: number }>(),
  },
} satisfies RouteTable;
