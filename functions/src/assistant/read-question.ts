import {
  canMentionUser,
  parseAssistantQuestion,
  type ParsedQuestion,
} from '@shiftlark/domain/assistant';
import type { AssistantQuestion } from '@shiftlark/domain/assistant-chat';
import type { Site, User } from '@shiftlark/domain/org';
import { diffMinutes } from '@shiftlark/domain/time';
import type { RequestContext } from '../context';
import { createNotFoundError, listRecordsByIds } from '../db/read';
import { listSiteUsers } from '../org/team';
import { listHistoryPage } from './history';

const FOLLOW_UP_TIMEOUT_MIN = 30;

export interface ResolvedQuestion {
  parsed: ParsedQuestion;
  /** The caller's team; empty if the question cannot contain a name. */
  users: User[];
  sites: Site[];
}

function assertCandidate(
  id: string | undefined,
  candidateIds: (string | undefined)[],
): void {
  if (id !== undefined && !candidateIds.includes(id))
    throw createNotFoundError();
}

/** Parses `question` against the caller's own team and sites, and applies the caller's choice of candidates. */
export async function readQuestion(
  context: RequestContext,
  { question, userId, siteId }: AssistantQuestion,
): Promise<ResolvedQuestion> {
  const { db, org, user, now, today } = context;
  const [
    users,
    sites,
    {
      items: [previousQuery],
    },
  ] = await Promise.all([
    canMentionUser(question) ? listSiteUsers(context, user.siteIds) : [],
    listRecordsByIds(db.sites, user.siteIds),
    listHistoryPage(context, undefined, 1),
  ]);
  const isRecent =
    previousQuery &&
    diffMinutes(previousQuery.askedAt, now) < FOLLOW_UP_TIMEOUT_MIN;
  const parsed = parseAssistantQuestion({
    question,
    today,
    users,
    sites,
    region: org.region,
    callerId: user.id,
    previousFilters: isRecent ? previousQuery.filters : undefined,
  });
  assertCandidate(userId, parsed.candidateUserIds ?? [parsed.userId]);
  assertCandidate(siteId, parsed.candidateSiteIds ?? [parsed.siteId]);
  return {
    parsed: {
      ...parsed,
      ...(userId && { userId, candidateUserIds: undefined }),
      ...(siteId && { siteId, candidateSiteIds: undefined }),
    },
    users,
    sites,
  };
}
