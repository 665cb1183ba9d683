import type { ParsedQuestion } from '@shiftlark/domain/assistant';
import type {
  AnswerRow,
  AssistantAnswer,
} from '@shiftlark/domain/assistant-chat';
import {
  formatCount,
  indexById,
  MAX_RANGE_DAY_COUNT,
} from '@shiftlark/domain/common';
import { sharesSite, type Site, type User } from '@shiftlark/domain/org';
import { addDays, type DateRange } from '@shiftlark/domain/time';
import type { RequestContext } from '../../context';
import { listRecordsByIds } from '../../db/read';
import { listCurrentUsers } from '../../org/team';

/** Bounds the templates that read every shift or entry of a team. */
export const MAX_TEAM_RANGE_DAY_COUNT = 31;

/** A question whose user and site are known to be in the caller's scope. */
export interface QuestionScope extends Pick<
  ParsedQuestion,
  'siteId' | 'timeframe' | 'isAvailabilityCheck'
> {
  user: User | undefined;
  /** The named site, or else all of the caller's. */
  siteIds: string[];
  range: DateRange | undefined;
  /** All of the caller's sites. */
  sites: Site[];
}

export interface TemplateResult extends Pick<
  AssistantAnswer,
  'answer' | 'source'
> {
  /** The dates that were queried, or their description in the user's words. */
  period: DateRange | string;
  rows: AnswerRow[];
}

export type Template = (
  context: RequestContext,
  scope: QuestionScope,
) => Promise<TemplateResult>;

export const CURRENT_PERIOD = 'Right now';

/** Returns the question's dates, or the longest allowed range in its timeframe, or today. */
export function resolveRange(
  { today }: RequestContext,
  { range, timeframe, user }: QuestionScope,
): DateRange {
  const maxOffset = (user ? MAX_RANGE_DAY_COUNT : MAX_TEAM_RANGE_DAY_COUNT) - 1;
  return (
    range ?? {
      startDate: addDays(today, timeframe === 'recent' ? -maxOffset : 0),
      endDate: addDays(today, timeframe === 'upcoming' ? maxOffset : 0),
    }
  );
}

export function filterByUser<Item extends { userId: string | null }>(
  { user }: QuestionScope,
  items: Item[],
): Item[] {
  return user ? items.filter(({ userId }) => userId === user.id) : items;
}

/** Returns the named user, or else the current staff of the scope's sites. */
export async function listScopeUsers(
  context: RequestContext,
  { user, siteIds }: QuestionScope,
): Promise<User[]> {
  return user ? [user] : listCurrentUsers(context, siteIds);
}

/** Adds each item's user. A site's records outlast a transfer, so it omits users who no longer share a site with the caller. */
export async function joinTeamUsers<Item extends { userId: string | null }>(
  context: RequestContext,
  items: Item[],
): Promise<(Item & { user: User })[]> {
  const usersById = indexById(
    await listRecordsByIds(
      context.db.users,
      items.flatMap(({ userId }) => userId ?? []),
    ),
  );
  return items.flatMap((item) => {
    const user = usersById.get(item.userId ?? '');
    return user && sharesSite(user, context.user) ? { ...item, user } : [];
  });
}

/** Joins `parts`, with the site's name unless the scope has only that site. */
export function formatDetail(
  scope: QuestionScope,
  siteId: string,
  ...parts: string[]
): string {
  const isImplied = scope.siteIds.every((id) => id === siteId);
  const siteName =
    scope.sites.find(({ id }) => id === siteId)?.name ?? 'Another site';
  return [...parts, ...(isImplied ? [] : [siteName])].join(' · ');
}

/** `1 person`, `3 people` */
export function formatUserCount(items: { userId: string | null }[]): string {
  return formatCount(
    new Set(items.map(({ userId }) => userId)).size,
    'person',
    'people',
  );
}

/** `a, b and c`, without the parts that are `false`. */
export function joinPhrases(parts: (string | false)[]): string {
  return new Intl.ListFormat('en-GB').format(
    parts.filter((part) => part !== false),
  );
}
