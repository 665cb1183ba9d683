import { ApiError } from '@shiftlark/api';
import {
  canReviewReport,
  isReportTransitionValid,
  REPORT_KIND_LABELS,
} from '@shiftlark/domain/reports';
import { createNotFoundError } from '../db/read';
import type { Handler } from '../http/handler';
import { notifyUsers } from '../notifications/notify-users';
import { publishChange } from '../notifications/publish-change';
import { writeAuditRecord } from '../org/write-audit-record';
import { getVisibleReport } from './report-access';

export const reviewReport: Handler<'reviewReport'> = (
  context,
  { reportId, status, note = '' },
) =>
  context.db.runTransaction(async (transaction) => {
    const { db, user, now } = context;
    const report = await getVisibleReport(context, reportId, transaction);
    if (!canReviewReport(user, report)) throw createNotFoundError();

    const lastReview = report.reviews.at(-1);
    if (lastReview && !isReportTransitionValid(report.status, status)) {
      const isRetry =
        lastReview.reviewerId === user.id &&
        lastReview.status === status &&
        lastReview.note === note;
      if (isRetry) return report;
      throw new ApiError(
        'already_decided',
        `status ${report.status} cannot change to ${status}`,
        { deciderName: lastReview.reviewerName },
      );
    }

    const updated = {
      ...report,
      status,
      reviews: [
        ...report.reviews,
        { status, reviewerId: user.id, reviewerName: user.name, note, at: now },
      ],
    };
    const subject = `${REPORT_KIND_LABELS[report.kind].toLowerCase()} report`;
    transaction.set(db.reports.doc(reportId), updated);
    writeAuditRecord(context, transaction, {
      action: `report_${status}`,
      recordId: reportId,
      summary: `${user.name} ${status} ${report.userName}’s ${subject}`,
      userIds: [report.userId],
      details: { isSelfDecision: report.userId === user.id },
    });
    notifyUsers(context, transaction, [report.userId], {
      category: 'reports',
      title: `Report ${status}`,
      body: `${user.name} ${status} your ${subject}`,
      link: { screen: 'Report', params: { reportId } },
      areas: ['reports'],
    });
    publishChange(context, transaction, ['reports'], {
      managerSiteIds: [report.siteId],
    });
    return updated;
  });
