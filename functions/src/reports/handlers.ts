import { createNotFoundError } from '../db/read';
import { createFileUrl } from '../files/file-urls';
import type { HandlerTable } from '../http/handler';
import { getVisibleReport, listReportPage } from './report-access';
import { reviewReport } from './review-report';
import { submitIncident, submitRefusedSale } from './submit-report';

export const reportsHandlers = {
  submitIncident,
  submitRefusedSale,
  reviewReport,

  listMyReports: (context, input) =>
    listReportPage(
      context,
      context.db.reports.where('userId', '==', context.user.id),
      input,
    ),

  async listTeamReports(context, { status, ...input }) {
    const { db, user } = context;
    if (user.siteIds.length === 0) return { items: [], nextCursor: null };
    return listReportPage(
      context,
      db.reports
        .where('siteId', 'in', user.siteIds)
        .where('status', '==', status),
      input,
    );
  },

  getReport: (context, { reportId }) => getVisibleReport(context, reportId),

  async getReportPhotoUrl(context, { reportId, fileId }) {
    const photo = (await getVisibleReport(context, reportId)).photos.find(
      ({ id }) => id === fileId,
    );
    if (!photo) throw createNotFoundError();
    return { fileUrl: await createFileUrl(context, photo) };
  },
} satisfies HandlerTable;
