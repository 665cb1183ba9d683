import {
  hoursFilterSchema,
  siteRangeSchema,
  type CsvTable,
  type HoursReport,
  type Payroll,
  type RangePage,
} from '@shiftlark/domain/analytics';
import { dateRangeSchema } from '@shiftlark/domain/common';
import { REPORT_KINDS } from '@shiftlark/domain/reports';
import { string } from 'yup';
import { declareResponse, type RouteTable } from '../route';

export const analyticsRoutes = {
  getHoursReport: {
    method: 'GET',
    path: '/analytics/hours',
    role: 'manager',
    input: hoursFilterSchema,
    response: declareResponse<RangePage<HoursReport>>(),
  },
  getTeamPayroll: {
    method: 'GET',
    path: '/analytics/team-payroll',
    role: 'manager',
    input: siteRangeSchema,
    response: declareResponse<RangePage<Payroll>>(),
  },
  getOrgPayroll: {
    method: 'GET',
    path: '/analytics/org-payroll',
    role: 'admin',
    input: dateRangeSchema,
    response: declareResponse<RangePage<Payroll>>(),
  },
  exportEntries: {
    method: 'GET',
    path: '/analytics/entries',
    role: 'manager',
    input: siteRangeSchema,
    response: declareResponse<RangePage<CsvTable>>(),
  },
  // The handler checks the feature flag of `kind`.
  exportReportLog: {
    method: 'GET',
    path: '/analytics/report-log',
    role: 'manager',
    input: siteRangeSchema.shape({
      kind: string().oneOf(REPORT_KINDS).required(),
    }),
    response: declareResponse<RangePage<CsvTable>>(),
  },
} satisfies RouteTable;
