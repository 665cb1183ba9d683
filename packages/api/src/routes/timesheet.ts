import {
  cursorSchema,
  dateRangeSchema,
  idSchema,
  instantSchema,
  type Page,
} from '@shiftlark/domain/common';
import {
  approveEntriesSchema,
  decideEntrySchema,
  editEntrySchema,
  MAX_BULK_APPROVAL_COUNT,
  proposeEntrySchema,
  replyToQuerySchema,
  type AttendanceChanges,
  type AttendanceSnapshot,
  type EntryDetail,
  type RejectedClockEvent,
  type Timesheet,
  type TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import { number, object } from 'yup';
import { declareResponse, type RouteTable } from '../route';

const rowCountSchema = number().integer().min(1).max(MAX_BULK_APPROVAL_COUNT);

export const timesheetRoutes = {
  getTimesheet: {
    method: 'GET',
    path: '/timesheet',
    role: 'employee',
    input: dateRangeSchema.shape({ userId: idSchema }),
    response: declareResponse<Timesheet>(),
  },
  getTimesheetEntry: {
    method: 'GET',
    path: '/timesheet/entries/:entryId',
    role: 'employee',
    input: object({ entryId: idSchema.required() }),
    response: declareResponse<EntryDetail>(),
  },
  proposeTimesheetEntry: {
    method: 'POST',
    path: '/timesheet/proposals',
    role: 'employee',
    hourlyRateLimit: 60,
    input: proposeEntrySchema,
    response: declareResponse<TimesheetEntry>(),
  },
  replyToTimesheetQuery: {
    method: 'POST',
    path: '/timesheet/entries/:entryId/replies',
    role: 'employee',
    hourlyRateLimit: 200,
    input: replyToQuerySchema,
    response: declareResponse<TimesheetEntry>(),
  },
  editTimesheetEntry: {
    method: 'POST',
    path: '/timesheet/edits',
    role: 'manager',
    hourlyRateLimit: 1000,
    input: editEntrySchema,
    response: declareResponse<TimesheetEntry>(),
  },
  decideTimesheetEntry: {
    method: 'POST',
    path: '/timesheet/entries/:entryId/decisions',
    role: 'manager',
    hourlyRateLimit: 3000,
    input: decideEntrySchema,
    response: declareResponse<TimesheetEntry>(),
  },
  listTimesheetApprovals: {
    method: 'GET',
    path: '/timesheet/approvals',
    role: 'manager',
    input: object({ cursor: cursorSchema, pageSize: rowCountSchema }),
    response: declareResponse<Page<TimesheetEntry>>(),
  },
  approveTimesheetEntries: {
    method: 'POST',
    path: '/timesheet/approvals',
    role: 'manager',
    hourlyRateLimit: 1000,
    input: approveEntriesSchema,
    response: declareResponse<{
      approvedCount: number;
      skippedCount: number;
    }>(),
  },
  listQueriedEntries: {
    method: 'GET',
    path: '/timesheet/queried-entries',
    role: 'manager',
    input: object({ cursor: cursorSchema }),
    response: declareResponse<Page<TimesheetEntry>>(),
  },
  listRejectedClockEvents: {
    method: 'GET',
    path: '/timesheet/rejected-events',
    role: 'manager',
    input: object({ cursor: cursorSchema }),
    response: declareResponse<Page<RejectedClockEvent>>(),
  },
  getAttendance: {
    method: 'GET',
    path: '/attendance',
    role: 'manager',
    input: object({}),
    response: declareResponse<AttendanceSnapshot>(),
  },
  listAttendanceRecords: {
    method: 'GET',
    path: '/attendance/records',
    role: 'manager',
    input: object({ updatedAfter: instantSchema, limit: rowCountSchema }),
    response: declareResponse<AttendanceChanges>(),
  },
} satisfies RouteTable;
