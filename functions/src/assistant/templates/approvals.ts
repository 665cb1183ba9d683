import { formatCount, type Page } from '@shiftlark/domain/common';
import { sharesSite } from '@shiftlark/domain/org';
import { toLocalDate, type LocalDate } from '@shiftlark/domain/time';
import type { RequestContext } from '../../context';
import { getApprovalCounts } from '../../home/approval-counts';
import { listLeaveQueue } from '../../leave/approval-queue';
import { listSwapApprovals } from '../../rota/swap-lists';
import { listTimesheetApprovals } from '../../timesheet/approval-queue';
import {
  CURRENT_PERIOD,
  joinPhrases,
  type QuestionScope,
  type Template,
} from './template';

/** A filtered count reads the whole queue. */
const MAX_FILTERED_ITEM_COUNT = 500;

const QUEUES = [
  { tab: 'timesheets', title: 'Timesheets', noun: 'timesheet' },
  { tab: 'leave', title: 'Leave', noun: 'leave request' },
  { tab: 'swaps', title: 'Swaps', noun: 'swap' },
] as const;

async function listAllItems<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await fetchPage(cursor);
  return nextCursor
    ? [...items, ...(await listAllItems(fetchPage, nextCursor))]
    : items;
}

async function countFilteredApprovals(
  context: RequestContext,
  scope: QuestionScope,
) {
  const { user, siteId, range } = scope;
  const isMatch = (
    userId: string,
    siteIds: string[],
    startDate: LocalDate,
    endDate = startDate,
  ) =>
    (!user || userId === user.id) &&
    (!siteId || sharesSite(scope, { siteIds })) &&
    (!range || (startDate <= range.endDate && range.startDate <= endDate));
  const [entries, requests, swaps] = await Promise.all([
    listAllItems(async (cursor) =>
      listTimesheetApprovals(context, {
        cursor,
        pageSize: MAX_FILTERED_ITEM_COUNT,
      }),
    ),
    listAllItems((cursor) => listLeaveQueue(context, cursor)),
    context.org.features.swaps
      ? listAllItems(async (cursor) => listSwapApprovals(context, { cursor }))
      : [],
  ]);
  return {
    timesheets: entries.filter((entry) =>
      isMatch(entry.userId, [entry.siteId], entry.date),
    ).length,
    leave: requests.filter((request) =>
      isMatch(
        request.userId,
        request.siteIds,
        request.startDate,
        request.endDate,
      ),
    ).length,
    swaps: swaps.filter(({ userIds, fromShift, toShift }) =>
      [fromShift, toShift].some((shift) =>
        userIds.some((userId) =>
          isMatch(
            userId,
            [shift.siteId],
            toLocalDate(shift.start, context.org.timezone),
          ),
        ),
      ),
    ).length,
  };
}

export const answerPendingApprovals: Template = async (context, scope) => {
  // "Anything to approve today?" asks about the queue, not about the items dated today.
  const isToday =
    scope.range?.startDate === context.today &&
    scope.range.endDate === context.today;
  const range = isToday ? undefined : scope.range;
  const period = range ?? CURRENT_PERIOD;
  const hasFilter = Boolean(scope.user ?? scope.siteId ?? range);
  const totals = await getApprovalCounts(context);
  if (
    hasFilter &&
    totals.timesheets + totals.leave + totals.swaps > MAX_FILTERED_ITEM_COUNT
  ) {
    return {
      answer: `More than ${MAX_FILTERED_ITEM_COUNT} items are waiting across your team, which is too many for me to narrow down.`,
      period,
      rows: [],
      source: { label: 'Approvals', link: { screen: 'Approvals' } },
    };
  }
  const counts = hasFilter
    ? await countFilteredApprovals(context, { ...scope, range })
    : totals;
  const queues = QUEUES.filter(({ tab }) => counts[tab] > 0);
  return {
    answer: `${joinPhrases(queues.map(({ tab, noun }) => formatCount(counts[tab], noun))) || 'Nothing'} to approve.`,
    period,
    rows: queues.map(({ tab, title }) => ({
      title,
      value: String(counts[tab]),
      link: { screen: 'Approvals', params: { tab } },
    })),
    source: {
      label: 'Approvals',
      link: { screen: 'Approvals', params: { tab: queues[0]?.tab } },
    },
  };
};
