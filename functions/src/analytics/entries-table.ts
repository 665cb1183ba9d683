import {
  formatCsvTable,
  hasUndecidedChange,
  HOURS_ENTRY_FIELDS,
  includesWork,
  toDecimalHours,
  type CsvTable,
} from '@shiftlark/domain/analytics';
import { indexById, sortBy } from '@shiftlark/domain/common';
import type { TimesheetEntry } from '@shiftlark/domain/timesheet';
import type { RequestContext } from '../context';
import { listRecordsByIds } from '../db/read';
import { toDateTimeCell } from './date-time-cell';
import { listFormerSiteScopes } from './former-sites';
import { listAcrossScopes, listScopeEntries } from './record-queries';
import { loadTeamUsers, type TeamScope } from './scope';

const ENTRY_FIELDS = [
  ...HOURS_ENTRY_FIELDS,
  'siteName',
  'start',
  'end',
  'breakMin',
  'isVoid',
  'manualTimes',
  'flags',
  'needsReview',
] as const;

const STATUS_LABELS: Record<TimesheetEntry['status'], string> = {
  running: 'Still clocked in',
  pending: 'Pending',
  approved: 'Approved',
  queried: 'Queried',
};

/** One row per entry that the payroll export of `scope` counts, oldest first. */
export async function loadEntriesTable(
  context: RequestContext,
  scope: TeamScope,
): Promise<CsvTable> {
  const { timezone } = context.org;
  const workScopes = [scope, ...(await listFormerSiteScopes(context, scope))];
  const [entries, sites] = await Promise.all([
    listAcrossScopes(workScopes, (workScope) =>
      listScopeEntries(context, workScope, ENTRY_FIELDS),
    ),
    listRecordsByIds(context.db.sites, scope.siteIds),
  ]);
  const sitesById = indexById(sites);
  const usersById = await loadTeamUsers(
    context,
    scope,
    entries.map(({ userId }) => userId),
  );
  const rows = entries.flatMap((entry) => {
    const user = usersById.get(entry.userId);
    return user && includesWork(scope, user, entry.siteId)
      ? [{ ...entry, user }]
      : [];
  });
  return formatCsvTable<(typeof rows)[number]>(
    {
      Date: ({ date }) => ({ temporal: date }),
      'Payroll number': ({ user }) => user.payrollNumber,
      Name: ({ user }) => user.name,
      Site: ({ siteId, siteName }) => sitesById.get(siteId)?.name ?? siteName,
      'Clock in': ({ start }) => toDateTimeCell(start, timezone),
      'Clock out': ({ end }) => toDateTimeCell(end, timezone),
      'Break minutes': ({ breakMin }) => breakMin,
      'Worked minutes': ({ workedMin }) => workedMin,
      'Worked hours': ({ workedMin }) => toDecimalHours(workedMin),
      Status: ({ isVoid, status }) =>
        isVoid ? 'Not worked' : STATUS_LABELS[status],
      'Entered by hand': ({ manualTimes }) => (manualTimes ? 'Yes' : 'No'),
      'Change to decide': (row) => (hasUndecidedChange(row) ? 'Yes' : 'No'),
    },
    sortBy(
      rows,
      ({ start }) => start,
      ({ user }) => user.name,
    ),
  );
}
