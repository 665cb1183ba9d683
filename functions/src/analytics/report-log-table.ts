import {
  formatCsvTable,
  type CsvColumns,
  type CsvTable,
} from '@shiftlark/domain/analytics';
import {
  PRODUCT_CATEGORY_LABELS,
  REFUSAL_REASON_LABELS,
  REPORT_STATUS_LABELS,
  type Report,
  type ReportKind,
  type ReportReview,
} from '@shiftlark/domain/reports';
import type { RequestContext } from '../context';
import { listSiteReports } from '../reports/report-queries';
import { toDateTimeCell } from './date-time-cell';
import { loadTeamUsers, type TeamScope } from './scope';

const KIND_COLUMNS: Record<ReportKind, CsvColumns<Report>> = {
  incident: {
    Place: ({ location }) => location,
    'What happened': ({ description }) => description,
    'People involved': ({ peopleInvolved }) => peopleInvolved,
    Photos: ({ photos }) => photos.length,
  },
  refused_sale: {
    Product: ({ productCategory }) =>
      productCategory && PRODUCT_CATEGORY_LABELS[productCategory],
    Reason: ({ refusalReason }) =>
      refusalReason && REFUSAL_REASON_LABELS[refusalReason],
    Customer: ({ customerDescription }) => customerDescription,
  },
};

/** One row per report at the sites of `scope`, oldest first. Authors and reviewers outside the team are not named. */
export async function loadReportLogTable(
  context: RequestContext,
  scope: TeamScope,
  kind: ReportKind,
): Promise<CsvTable> {
  const { timezone } = context.org;
  const reports = await listSiteReports(
    context,
    scope.siteIds,
    scope.range,
    kind,
  );
  const usersById = await loadTeamUsers(
    context,
    scope,
    reports.flatMap(({ userId, reviews }) => [
      userId,
      ...reviews.map(({ reviewerId }) => reviewerId),
    ]),
  );
  const getUserName = (userId: string) =>
    usersById.get(userId)?.name ?? 'Former team member';

  function createReviewColumns(
    status: ReportReview['status'],
  ): CsvColumns<Report> {
    const label = REPORT_STATUS_LABELS[status];
    const findReview = ({ reviews }: Report) =>
      reviews.find((review) => review.status === status);
    return {
      [`${label} by`]: (report: Report) => {
        const review = findReview(report);
        return review ? getUserName(review.reviewerId) : null;
      },
      [`${label} at`]: (report: Report) =>
        toDateTimeCell(findReview(report)?.at, timezone),
      [`${label} note`]: (report: Report) => findReview(report)?.note ?? null,
    };
  }

  return formatCsvTable<Report>(
    {
      'Date and time': ({ occurredAt }) => toDateTimeCell(occurredAt, timezone),
      Site: ({ siteName }) => siteName,
      ...KIND_COLUMNS[kind],
      'Reported by': ({ userId }) => getUserName(userId),
      'Reported at': ({ createdAt }) => toDateTimeCell(createdAt, timezone),
      Status: ({ status }) => REPORT_STATUS_LABELS[status],
      ...createReviewColumns('reviewed'),
      ...createReviewColumns('closed'),
    },
    reports,
  );
}
