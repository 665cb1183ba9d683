import {
  canReviewReport,
  listEnabledReportKinds,
  REPORT_KIND_FEATURES,
  REPORT_KINDS,
  type Report,
  type ReportKind,
} from '@shiftlark/domain/reports';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { listPage } from '../db/pagination';
import { getRecord } from '../db/read';
import { assertFeatureEnabled } from '../http/authorize';

/** Returns a report that the caller submitted or can review, if its kind is enabled. */
export async function getVisibleReport(
  { db, org, user }: RequestContext,
  reportId: string,
  transaction?: Transaction,
): Promise<Report> {
  const report = await getRecord(
    db.reports.doc(reportId),
    (candidate) =>
      candidate.userId === user.id || canReviewReport(user, candidate),
    transaction,
  );
  assertFeatureEnabled(org, REPORT_KIND_FEATURES[report.kind]);
  return report;
}

/** Reads one page of `query`, restricted to `kind` or else to the enabled kinds. */
export function listReportPage(
  { org }: RequestContext,
  query: Query<Report, Report>,
  {
    kind,
    cursor,
  }: { kind?: ReportKind | undefined; cursor?: string | undefined },
) {
  const kinds = kind ? [kind] : listEnabledReportKinds(org.features);
  const [firstKind = REPORT_KINDS[0]] = kinds;
  assertFeatureEnabled(org, REPORT_KIND_FEATURES[firstKind]);
  return listPage(query.where('kind', 'in', kinds), {
    orderField: 'createdAt',
    cursor,
  });
}
