import type { HoursFilter, HoursTotals } from '@shiftlark/domain/analytics';
import type { EntryStatus } from '@shiftlark/domain/timesheet';
import { AggregateField, type Query } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { queryScopeEntries, queryScopeShifts } from './record-queries';
import { resolveTeamScope } from './scope';

async function sumField(
  query: Query | null,
  field: 'workedMin' | 'scheduledMin',
): Promise<number> {
  if (!query) return 0;
  const snapshot = await query
    .aggregate({ total: AggregateField.sum(field) })
    .get();
  return snapshot.data().total;
}

/**
 * Returns the `totals` of the hours report for the whole range, from aggregation queries.
 * `otherSitesMin` is what `filter.userId` worked at sites outside the filter; 0 without a user.
 */
export async function getHoursTotals(
  context: RequestContext,
  filter: HoursFilter,
): Promise<HoursTotals & { otherSitesMin: number }> {
  const scope = await resolveTeamScope(context, filter);
  const entryQuery = queryScopeEntries(context, scope);
  const sumStatus = (status: EntryStatus) =>
    sumField(entryQuery?.where('status', '==', status) ?? null, 'workedMin');
  const [approvedMin, pendingMin, queriedMin, scheduledMin, allSitesMin] =
    await Promise.all([
      sumStatus('approved'),
      sumStatus('pending'),
      sumStatus('queried'),
      sumField(queryScopeShifts(context, scope), 'scheduledMin'),
      scope.userId === undefined
        ? 0
        : sumField(
            queryScopeEntries(context, { ...scope, siteIds: null }),
            'workedMin',
          ),
    ]);
  const workedMin = approvedMin + pendingMin + queriedMin;
  return {
    workedMin,
    approvedMin,
    pendingMin,
    queriedMin,
    scheduledMin,
    otherSitesMin: Math.max(0, allSitesMin - workedMin),
  };
}
