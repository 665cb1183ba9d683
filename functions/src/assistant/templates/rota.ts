import { formatHours } from '@shiftlark/domain/analytics';
import type { AnswerRow } from '@shiftlark/domain/assistant-chat';
import {
  formatCount,
  groupBy,
  removeDuplicates,
  sortBy,
  sumBy,
} from '@shiftlark/domain/common';
import { formatDateList } from '@shiftlark/domain/leave';
import {
  filterShiftsByStart,
  getScheduledMinutes,
  type Shift,
} from '@shiftlark/domain/rota';
import {
  formatDate,
  formatTimeRange,
  toInterval,
  toLocalDate,
  type DateRange,
} from '@shiftlark/domain/time';
import type { RequestContext } from '../../context';
import {
  listSiteOpenShifts,
  listSiteShifts,
  listUserShifts,
} from '../../rota/shift-queries';
import {
  formatDetail,
  formatUserCount,
  joinTeamUsers,
  resolveRange,
  type QuestionScope,
  type Template,
  type TemplateResult,
} from './template';

export function createRotaSource(
  { siteId }: QuestionScope,
  { startDate }: DateRange,
): TemplateResult['source'] {
  return {
    label: 'Rota Editor',
    link: { screen: 'RotaEditor', params: { siteId, date: startDate } },
  };
}

/** Returns the published shifts at the scope's sites that start in `range`, ordered by start. */
export async function listScopeShifts(
  context: RequestContext,
  { user, siteIds }: QuestionScope,
  range: DateRange,
) {
  const interval = toInterval(range, context.org.timezone);
  const shifts = await (user
    ? listUserShifts(context, user.id, interval)
    : listSiteShifts(context, siteIds, interval));
  return joinTeamUsers(
    context,
    filterShiftsByStart(shifts, interval).filter(({ siteId }) =>
      siteIds.includes(siteId),
    ),
  );
}

export async function listScopeOpenShifts(
  context: RequestContext,
  { siteIds }: QuestionScope,
  range: DateRange,
): Promise<Shift[]> {
  const interval = toInterval(range, context.org.timezone);
  return filterShiftsByStart(
    await listSiteOpenShifts(context, siteIds, interval),
    interval,
  );
}

function createShiftRow(
  { org }: RequestContext,
  scope: QuestionScope,
  shift: Shift,
  title?: string,
): AnswerRow {
  return {
    title: title ?? formatDate(toLocalDate(shift.start, org.timezone)),
    detail: formatDetail(scope, shift.siteId),
    value: formatTimeRange(shift, org.timezone),
    link: { screen: 'ShiftDetail', params: { shiftId: shift.id } },
  };
}

export const answerScheduledUsers: Template = async (context, scope) => {
  const { user } = scope;
  const range = resolveRange(context, scope);
  const shifts = await listScopeShifts(context, scope, range);
  const formatTotal = (items: Shift[]) =>
    formatHours(sumBy(items, getScheduledMinutes));
  const listUserRows = () =>
    sortBy(
      [...groupBy(shifts, (shift) => shift.user)],
      ([{ name }]) => name,
    ).map(([{ name }, userShifts]) => ({
      title: name,
      detail: formatDateList(
        removeDuplicates(
          userShifts.map(({ start }) =>
            toLocalDate(start, context.org.timezone),
          ),
        ),
      ),
      value: formatTotal(userShifts),
    }));
  const totals = `${formatCount(shifts.length, 'shift')}, ${formatTotal(shifts)} in all`;
  const [summary, emptySummary] = user
    ? [
        `${user.name} has ${totals}.`,
        `${user.name} isn’t on the published rota.`,
      ]
    : [
        `${formatUserCount(shifts)} on the rota: ${totals}.`,
        'Nobody is on the published rota.',
      ];
  return {
    answer: shifts.length > 0 ? summary : emptySummary,
    period: range,
    rows:
      user || range.startDate === range.endDate
        ? shifts.map((shift) =>
            createShiftRow(
              context,
              scope,
              shift,
              user ? undefined : shift.user.name,
            ),
          )
        : listUserRows(),
    source: createRotaSource(scope, range),
  };
};

export const answerOpenShifts: Template = async (context, scope) => {
  const range = resolveRange(context, { ...scope, timeframe: 'upcoming' });
  const shifts = (await listScopeOpenShifts(context, scope, range)).filter(
    ({ end }) => range.endDate < context.today || end > context.now,
  );
  return {
    answer:
      shifts.length > 0
        ? `${formatCount(shifts.length, 'open shift')}.`
        : 'No open shifts.',
    period: range,
    rows: shifts.map((shift) => createShiftRow(context, scope, shift)),
    source: createRotaSource(scope, range),
  };
};
