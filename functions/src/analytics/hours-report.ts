import {
  buildHoursReport,
  HOURS_ENTRY_FIELDS,
  type HoursFilter,
  type HoursReport,
  type RangePage,
} from '@shiftlark/domain/analytics';
import type { RequestContext } from '../context';
import { listFormerSiteScopes } from './former-sites';
import {
  listAcrossScopes,
  listScopeEntries,
  listScopeShifts,
} from './record-queries';
import {
  loadRangePage,
  loadTeamUsers,
  resolveTeamScope,
  type ReportScope,
} from './scope';

async function loadHoursReport(
  context: RequestContext,
  scope: ReportScope,
): Promise<HoursReport> {
  const formerSiteScopes = await listFormerSiteScopes(context, scope);
  const listEntries = (entryScope: ReportScope) =>
    listScopeEntries(context, entryScope, HOURS_ENTRY_FIELDS);
  const [entries, formerSiteEntries, shifts] = await Promise.all([
    listEntries(scope),
    listAcrossScopes(formerSiteScopes, listEntries),
    listScopeShifts(context, scope),
  ]);
  const records = [...entries, ...shifts];
  return buildHoursReport(
    records,
    await loadTeamUsers(
      context,
      scope,
      records.map(({ userId }) => userId),
    ),
    formerSiteEntries,
  );
}

export async function getHoursReport(
  context: RequestContext,
  filter: HoursFilter,
): Promise<RangePage<HoursReport>> {
  return loadRangePage(
    context,
    await resolveTeamScope(context, filter),
    loadHoursReport,
  );
}
