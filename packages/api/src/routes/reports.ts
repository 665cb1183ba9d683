import {
  cursorSchema,
  idSchema,
  instantSchema,
  uuidSchema,
  type Page,
} from '@shiftlark/domain/common';
import {
  incidentSchema,
  MAX_REPORT_PHOTO_COUNT,
  refusedSaleSchema,
  REPORT_KINDS,
  REPORT_STATUSES,
  reportReviewSchema,
  type Report,
} from '@shiftlark/domain/reports';
import { array, object, string } from 'yup';
import { declareResponse, type RouteTable } from '../route';

/** `occurredAt` defaults to the server's time. */
const submissionFields = {
  id: uuidSchema.required(),
  occurredAt: instantSchema,
};
const listInput = object({
  kind: string().oneOf(REPORT_KINDS),
  cursor: cursorSchema,
});
const reportIdField = { reportId: idSchema.required() };

// Routes that serve both kinds check each kind's feature flag in their handler.
export const reportsRoutes = {
  submitIncident: {
    method: 'POST',
    path: '/reports/incidents',
    role: 'employee',
    feature: 'incidents',
    hourlyRateLimit: 60,
    input: incidentSchema.shape({
      ...submissionFields,
      uploadIds: array(uuidSchema.required()).max(
        MAX_REPORT_PHOTO_COUNT,
        `Add ${MAX_REPORT_PHOTO_COUNT} photos or fewer`,
      ),
    }),
    response: declareResponse<Report>(),
  },
  submitRefusedSale: {
    method: 'POST',
    path: '/reports/refused-sales',
    role: 'employee',
    feature: 'refusedSales',
    hourlyRateLimit: 200,
    input: refusedSaleSchema.shape(submissionFields),
    response: declareResponse<Report>(),
  },
  listMyReports: {
    method: 'GET',
    path: '/reports/mine',
    role: 'employee',
    input: listInput,
    response: declareResponse<Page<Report>>(),
  },
  listTeamReports: {
    method: 'GET',
    path: '/reports/team',
    role: 'manager',
    input: listInput.shape({
      status: string().oneOf(REPORT_STATUSES).required(),
    }),
    response: declareResponse<Page<Report>>(),
  },
  getReport: {
    method: 'GET',
    path: '/reports/:reportId',
    role: 'employee',
    input: object(reportIdField),
    response: declareResponse<Report>(),
  },
  getReportPhotoUrl: {
    method: 'GET',
    path: '/reports/:reportId/photos/:fileId/url',
    role: 'employee',
    input: object({ ...reportIdField, fileId: idSchema.required() }),
    response: declareResponse<{ fileUrl: string }>(),
  },
  reviewReport: {
    method: 'POST',
    path: '/reports/:reportId/review',
    role: 'manager',
    hourlyRateLimit: 1000,
    input: reportReviewSchema.shape(reportIdField),
    response: declareResponse<Report>(),
  },
} satisfies RouteTable;
