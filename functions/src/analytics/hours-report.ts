import {
  buildHoursReport,
  HOURS_ENTRY_FIELDS,
  type HoursFilter,
  type HoursReport,
  type RangePage,
} from '@shiftlark/domain/analytics';
import type { RequestContext } from '../context';
import { listScopeEntries, listScopeShifts } from './record-queries';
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
  const [entries, shifts] = await Promise.all([
    listScopeEntries(context, scope, HOURS_ENTRY_FIELDS),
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
