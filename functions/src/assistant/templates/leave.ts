import type { AnswerRow } from '@shiftlark/domain/assistant-chat';
import { formatCount, sortBy } from '@shiftlark/domain/common';
import {
  ABSENCE_TYPE_LABELS,
  formatAbsencePeriod,
  formatDays,
  formatLeaveYear,
  getAbsentDayPart,
  type TeamAbsence,
} from '@shiftlark/domain/leave';
import { isDateInRange, listDates } from '@shiftlark/domain/time';
import pMap from 'p-map';
import { listTeamAbsences } from '../../leave/absence-queries';
import { getLeaveBalances } from '../../leave/leave-account';
import {
  CURRENT_PERIOD,
  filterByUser,
  formatUserCount,
  joinPhrases,
  listScopeUsers,
  resolveRange,
  type Template,
} from './template';

/** Each balance takes one query. */
const MAX_BALANCE_USER_COUNT = 100;
const BALANCE_QUERY_CONCURRENCY = 20;
const SOURCE_LABEL = 'Team Absence';

function createAbsenceTemplate(
  isIncluded: (absence: TeamAbsence) => boolean,
  emptyText: string,
): Template {
  return async (context, scope) => {
    const { user } = scope;
    const range = resolveRange(context, scope);
    const dates = listDates(range);
    const absences = filterByUser(
      scope,
      await listTeamAbsences(context, scope.siteIds, range),
    ).filter(
      (absence) =>
        isIncluded(absence) &&
        dates.some((date) => getAbsentDayPart(absence, date)),
    );
    const pendingCount = absences.filter(({ isPending }) => isPending).length;
    const describeKind = (kind: TeamAbsence['kind'], status: string) => {
      const matches = absences.filter(
        (absence) => absence.kind === kind && !absence.isPending,
      );
      return (
        matches.length > 0 &&
        (user
          ? `${formatCount(matches.length, 'period')} of ${kind}`
          : `${formatUserCount(matches)} ${status}`)
      );
    };
    const summary = joinPhrases([
      describeKind('leave', 'on leave'),
      describeKind('sickness', 'off sick'),
      pendingCount > 0 &&
        `${formatCount(pendingCount, 'request')} waiting for approval`,
    ]);
    return {
      answer: user
        ? `${user.name} has ${summary || `no ${emptyText}`}.`
        : `${summary || `No ${emptyText}`}.`,
      period: range,
      rows: absences.map((absence): AnswerRow => ({
        title: absence.userName,
        detail: formatAbsencePeriod(absence, context.today),
        value: absence.isPending
          ? 'Requested'
          : ABSENCE_TYPE_LABELS[absence.type],
        link:
          absence.kind === 'leave'
            ? { screen: 'LeaveRequest', params: { requestId: absence.id } }
            : { screen: 'SicknessReport', params: { reportId: absence.id } },
      })),
      source: {
        label: SOURCE_LABEL,
        link: {
          screen: 'TeamAbsence',
          params: { date: scope.range?.startDate },
        },
      },
    };
  };
}

/** "Who's off" includes sickness, so that an empty answer means that nobody is absent. */
export const answerOnLeaveUsers = createAbsenceTemplate(
  () => true,
  'leave or sickness recorded',
);

export const answerSickUsers = createAbsenceTemplate(
  ({ kind }) => kind === 'sickness',
  'sickness recorded',
);

export const answerLeaveBalance: Template = async (context, scope) => {
  const { user, range } = scope;
  const date =
    !range || isDateInRange(context.today, range)
      ? context.today
      : range.startDate;
  const source = {
    label: SOURCE_LABEL,
    link: { screen: 'TeamAbsence' },
  } as const;
  const emptyResult = { period: range ?? CURRENT_PERIOD, rows: [], source };
  const users = await listScopeUsers(context, scope);
  if (users.length > MAX_BALANCE_USER_COUNT)
    return {
      ...emptyResult,
      answer: `I can list balances for up to ${MAX_BALANCE_USER_COUNT} people. Add a name or a site.`,
    };

  const balancesByUser = await pMap(
    users,
    async (member) =>
      (await getLeaveBalances(context, member)).map((balance) => ({
        ...balance,
        name: member.name,
        link: {
          screen: 'LeaveBalance',
          params: { userId: member.id, date },
        } as const,
      })),
    { concurrency: BALANCE_QUERY_CONCURRENCY },
  );
  const balances = sortBy(
    balancesByUser.flat().filter((balance) => isDateInRange(date, balance)),
    ({ remainingDays }) => -remainingDays,
  );
  const [balance] = balances;
  if (!balance)
    return {
      ...emptyResult,
      answer: 'I have balances for this leave year and the next.',
    };
  const result = { period: `Leave year ${formatLeaveYear(balance)}`, source };
  if (!user) {
    return {
      ...result,
      answer: `Holiday left for ${formatUserCount(balances)}, most first.`,
      rows: balances.map(({ name, remainingDays, link }) => ({
        title: name,
        value: formatDays(remainingDays),
        link,
      })),
    };
  }
  return {
    ...result,
    answer: `${user.name} has ${formatDays(balance.remainingDays)} of holiday left.`,
    source: { label: 'Holiday balance', link: balance.link },
    rows: Object.entries({
      Entitlement: balance.entitlementDays,
      Taken: balance.takenDays,
      Booked: balance.bookedDays,
      'Waiting for approval': balance.pendingDays,
    }).map(([title, days]) => ({ title, value: formatDays(days) })),
  };
};
