import { groupBy, sortBy, sumBy } from '../common';
import {
  clipRange,
  countAbsenceDays,
  type AbsenceDays,
  type LeaveRequest,
  type SicknessReport,
} from '../leave';
import { findLastEmploymentDate, type Org, type User } from '../org';
import type { DateRange, LocalDate } from '../time';
import {
  mergeRows,
  sortUserRows,
  sumHours,
  sumHoursRecords,
  type HoursShift,
} from './hours';
import { findEntryIssueKind, type PayrollEntry } from './payroll-issues';
import {
  PAYROLL_ISSUE_KINDS,
  type Payroll,
  type PayrollIssue,
  type PayrollIssueKind,
  type PayrollRow,
} from './types';

/** The records are those in `range` of `siteIds`, and of the former sites of the users whose first site is one of them. */
export interface PayrollInput {
  org: Org;
  today: LocalDate;
  range: DateRange;
  /** `null` for the whole organisation. */
  siteIds: readonly string[] | null;
  teamUsersById: ReadonlyMap<string, User>;
  entries: readonly PayrollEntry[];
  shifts: readonly HoursShift[];
  shiftsWithoutEntry: readonly HoursShift[];
  /** Approved and pending. */
  requests: readonly LeaveRequest[];
  sicknessReports: readonly SicknessReport[];
}

type UnnamedIssue = Omit<PayrollIssue, 'userName'>;

export function sumAbsenceDays(rows: readonly AbsenceDays[]): AbsenceDays {
  return {
    holidayDays: sumBy(rows, (row) => row.holidayDays),
    unpaidDays: sumBy(rows, (row) => row.unpaidDays),
    otherDays: sumBy(rows, (row) => row.otherDays),
    sickDays: sumBy(rows, (row) => row.sickDays),
  };
}

type ExportScope = Pick<PayrollInput, 'siteIds'>;

export function includesFirstSite(
  { siteIds }: ExportScope,
  user: Pick<User, 'siteIds'>,
): boolean {
  return siteIds?.some((siteId) => siteId === user.siteIds[0]) ?? true;
}

/** Work is exported with its site while the user has that site, and otherwise with their first site. */
export function includesWork(
  scope: ExportScope,
  user: User | undefined,
  siteId: string,
): boolean {
  if (!user) return false;
  return user.siteIds.includes(siteId)
    ? (scope.siteIds?.includes(siteId) ?? true)
    : includesFirstSite(scope, user);
}

/** Returns the dates on which the export counts the absence of `user`, or `null` if there are none. */
function findAbsenceRange(input: PayrollInput, user: User): DateRange | null {
  const lastDate = findLastEmploymentDate(user, input.org.timezone);
  const range = clipRange(input.range, null, lastDate);
  return includesFirstSite(input, user) && range.startDate <= range.endDate
    ? range
    : null;
}

function createWorkIssue(
  kind: PayrollIssueKind,
  { id, userId, date, siteId, start, end }: PayrollEntry | HoursShift,
): UnnamedIssue {
  return { id, kind, userId, date, period: { siteId, start, end } };
}

function listIssues(input: PayrollInput): UnnamedIssue[] {
  const entryIssues = input.entries.flatMap((entry) => {
    const kind = findEntryIssueKind(entry);
    return kind ? createWorkIssue(kind, entry) : [];
  });
  const shiftIssues = input.shiftsWithoutEntry.map((shift) =>
    createWorkIssue('missing_entry', shift),
  );
  const leaveIssues = input.requests.flatMap(
    ({ id, userId, status, startDate }): UnnamedIssue | [] => {
      const user = input.teamUsersById.get(userId);
      const range = user && findAbsenceRange(input, user);
      return status === 'pending' && range && startDate <= range.endDate
        ? { id, kind: 'pending_leave', userId, date: startDate, period: null }
        : [];
    },
  );
  return [...entryIssues, ...shiftIssues, ...leaveIssues];
}

function sortIssues(issues: readonly PayrollIssue[]): PayrollIssue[] {
  return sortBy(
    issues,
    ({ kind }) => PAYROLL_ISSUE_KINDS.indexOf(kind),
    ({ date }) => date,
    ({ userName }) => userName,
    ({ id }) => id,
  );
}

/** Ids are client-generated, so they are unique only within one collection. */
export function getIssueKey({ kind, id }: PayrollIssue): string {
  return `${kind}:${id}`;
}

/** Returns a row for each team user, in any status, who has hours, shifts, absence or an issue. */
export function buildPayroll(input: PayrollInput): Payroll {
  const { org, today, siteIds, teamUsersById } = input;
  const getUserId = ({ userId }: { userId: string }) => userId;
  const isOtherSite = (siteId: string) => siteIds?.includes(siteId) === false;
  const isIncluded = ({ userId, siteId }: { userId: string; siteId: string }) =>
    includesWork(input, teamUsersById.get(userId), siteId);
  const allIssues = listIssues(input);
  const issues = allIssues.flatMap((issue) => {
    const user = teamUsersById.get(issue.userId);
    return user &&
      (!issue.period || includesWork(input, user, issue.period.siteId))
      ? { ...issue, userName: user.name }
      : [];
  });
  const userIdsWithIssue = new Set(issues.map(getUserId));
  const recordsByUserId = groupBy(
    [...input.entries, ...input.shifts].filter(isIncluded),
    getUserId,
  );
  const requestsByUserId = groupBy(input.requests, getUserId);
  const reportsByUserId = groupBy(input.sicknessReports, getUserId);

  function buildRow(user: User): PayrollRow | [] {
    const { id, name, payrollNumber, employmentEndDate } = user;
    const records = recordsByUserId.get(id) ?? [];
    const hours = sumHoursRecords(records);
    const range = findAbsenceRange(input, user);
    const days = range
      ? countAbsenceDays({
          profile: user,
          policy: org,
          requests: requestsByUserId.get(id) ?? [],
          sicknessReports: reportsByUserId.get(id) ?? [],
          range,
          today,
        })
      : sumAbsenceDays([]);
    const hasActivity =
      Object.values({ ...hours, ...days }).some(Boolean) ||
      userIdsWithIssue.has(id);
    if (!hasActivity) return [];
    return {
      id,
      name,
      payrollNumber,
      employmentEndDate,
      isDeactivated: user.status === 'deactivated',
      hasOtherSites: user.siteIds.some(isOtherSite),
      formerSitesMin: sumHoursRecords(
        records.filter(({ siteId }) => isOtherSite(siteId)),
      ).workedMin,
      includesAbsence: includesFirstSite(input, user),
      ...hours,
      ...days,
    };
  }

  return {
    rows: sortUserRows([...teamUsersById.values()].flatMap(buildRow)),
    issues: sortIssues(issues),
    outsideTeam: {
      workedMin: sumHoursRecords(
        input.entries.filter((entry) => !isIncluded(entry)),
      ).workedMin,
      issueCount: allIssues.length - issues.length,
    },
  };
}

/** `payrolls` cover consecutive ranges. A leave request that spans several is one issue. */
export function mergePayrolls(payrolls: readonly Payroll[]): Payroll {
  const issuesByKey = new Map(
    payrolls
      .flatMap(({ issues }) => issues)
      .map((issue) => [getIssueKey(issue), issue]),
  );
  return {
    rows: sortUserRows(
      mergeRows(
        payrolls.flatMap(({ rows }) => rows),
        (group) => ({
          ...sumHours(group),
          ...sumAbsenceDays(group),
          formerSitesMin: sumBy(group, (row) => row.formerSitesMin),
        }),
      ),
    ),
    issues: sortIssues([...issuesByKey.values()]),
    outsideTeam: {
      workedMin: sumBy(payrolls, ({ outsideTeam }) => outsideTeam.workedMin),
      issueCount: sumBy(payrolls, ({ outsideTeam }) => outsideTeam.issueCount),
    },
  };
}
