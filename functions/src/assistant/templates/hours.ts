import { formatHours, type HoursFilter } from '@shiftlark/domain/analytics';
import type { AnswerRow } from '@shiftlark/domain/assistant-chat';
import { sortBy } from '@shiftlark/domain/common';
import { diffDays, getWeekRange } from '@shiftlark/domain/time';
import { getHoursReport } from '../../analytics/hours-report';
import { getHoursTotals } from '../../analytics/hours-totals';
import type { RequestContext } from '../../context';
import { MAX_TEAM_RANGE_DAY_COUNT, type Template } from './template';

/** A row per user reads every entry and shift; this many hours are about 1,250 of each. */
const MAX_ITEMIZED_MIN = 10_000 * 60;

/** Returns no rows if one page of the report does not cover the range. */
async function listUserRows(
  context: RequestContext,
  filter: HoursFilter,
): Promise<AnswerRow[]> {
  const { data, nextStartDate } = await getHoursReport(context, filter);
  const users = nextStartDate
    ? []
    : data.users.filter(({ workedMin }) => workedMin > 0);
  return sortBy(users, ({ workedMin }) => -workedMin).map(
    ({ id, name, workedMin }) => ({
      title: name,
      value: formatHours(workedMin),
      link: { screen: 'ReportsRun', params: { ...filter, userId: id } },
    }),
  );
}

export const answerHoursWorked: Template = async (
  context,
  { user, siteId, range = getWeekRange(context.today) },
) => {
  const filter = { ...range, siteId, userId: user?.id };
  const totals = await getHoursTotals(context, filter);
  const isItemized =
    !user &&
    diffDays(range.startDate, range.endDate) < MAX_TEAM_RANGE_DAY_COUNT &&
    Math.max(totals.workedMin, totals.scheduledMin) <= MAX_ITEMIZED_MIN;
  const userRows = isItemized ? await listUserRows(context, filter) : [];
  const statusRows = Object.entries({
    Approved: totals.approvedMin,
    Pending: totals.pendingMin,
    Queried: totals.queriedMin,
  })
    .filter(([, minutes]) => minutes > 0)
    .map(([title, minutes]) => ({ title, value: formatHours(minutes) }));
  const remainder =
    totals.otherSitesMin > 0
      ? ` They also worked ${formatHours(totals.otherSitesMin)} at other sites.`
      : '';
  return {
    answer: `${user?.name ?? 'Your team'} worked ${formatHours(totals.workedMin)}, against ${formatHours(totals.scheduledMin)} on the rota.${remainder}`,
    period: range,
    rows: userRows.length > 0 ? userRows : statusRows,
    source: {
      label: 'Reports Run',
      link: { screen: 'ReportsRun', params: filter },
    },
  };
};
