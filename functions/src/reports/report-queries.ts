import {
  listEnabledReportKinds,
  type Report,
  type ReportKind,
} from '@shiftlark/domain/reports';
import { toInterval, type DateRange } from '@shiftlark/domain/time';
import type { OrgContext } from '../context';
import { listRecords } from '../db/read';

/** Returns the reports of `kind` that occurred at `siteIds` within `range`, oldest first; none if the kind's feature is off. */
export async function listSiteReports(
  { db, org }: OrgContext,
  siteIds: string[],
  range: DateRange,
  kind: ReportKind,
): Promise<Report[]> {
  if (
    siteIds.length === 0 ||
    !listEnabledReportKinds(org.features).includes(kind)
  )
    return [];
  const { start, end } = toInterval(range, org.timezone);
  return listRecords(
    db.reports
      .where('siteId', 'in', siteIds)
      .where('kind', '==', kind)
      .where('occurredAt', '>=', start)
      .where('occurredAt', '<', end)
      .orderBy('occurredAt'),
  );
}
