import type {
  AnswerChoice,
  AssistantAnswer,
} from '@shiftlark/domain/assistant-chat';
import { sharesSite } from '@shiftlark/domain/org';
import {
  diffDays,
  formatDate,
  formatDateRange,
  formatDateWithYear,
  type DateRange,
  type LocalDate,
} from '@shiftlark/domain/time';
import type { RequestContext } from '../context';
import { getTeamUser, resolveSiteIds } from '../org/team';
import type { ResolvedQuestion } from './read-question';
import { getMaxDayCount, TEMPLATES } from './templates';

const MAX_ROW_COUNT = 30;
const MAX_CHOICE_COUNT = 12;

/** Returns an answer for which no query ran. */
function createReply(
  answer: string,
  choices: AnswerChoice[] = [],
): AssistantAnswer {
  return {
    answer,
    choices,
    interpretation: null,
    rows: [],
    omittedRowCount: 0,
    source: null,
  };
}

/** Users with the same full name are labelled with their email address, which is unique. */
function listUserChoices({ parsed, users }: ResolvedQuestion): AnswerChoice[] {
  const candidates = users.filter(({ id }) =>
    parsed.candidateUserIds?.includes(id),
  );
  return candidates.map(({ id, name, email }) => ({
    label: candidates.some((other) => other.id !== id && other.name === name)
      ? `${name} (${email})`
      : name,
    userId: id,
  }));
}

/** Returns the reply to a question whose user, site or dates are not settled. */
function findClarification(
  question: ResolvedQuestion,
): AssistantAnswer | undefined {
  const {
    unmatchedName,
    hasInvalidDate,
    candidateUserIds,
    candidateSiteIds,
    userId,
  } = question.parsed;
  if (unmatchedName)
    return createReply(
      `I can’t find “${unmatchedName}” in your team or your sites. Check the spelling, or ask without it.`,
    );
  if (hasInvalidDate)
    return createReply(
      'I couldn’t work out those dates. Try “3 Feb”, “3/2” or “1–7 Feb”.',
    );
  if (candidateUserIds) {
    return candidateUserIds.length > MAX_CHOICE_COUNT
      ? createReply(
          `That fits ${candidateUserIds.length} people. Ask again with one full name.`,
        )
      : createReply('Who do you mean?', listUserChoices(question));
  }
  if (!candidateSiteIds) return undefined;
  return createReply(
    'Which site do you mean?',
    question.sites
      .filter(({ id }) => candidateSiteIds.includes(id))
      .map(({ id, name }) => ({ label: name, siteId: id, userId })),
  );
}

function formatPeriod(period: DateRange | string, today: LocalDate): string {
  if (typeof period === 'string') return period;
  const isThisYear = [period.startDate, period.endDate].every((date) =>
    date.startsWith(today.slice(0, 4)),
  );
  return formatDateRange(period, isThisYear ? formatDate : formatDateWithYear);
}

export async function answerQuestion(
  context: RequestContext,
  question: ResolvedQuestion,
): Promise<AssistantAnswer> {
  const { parsed, sites } = question;
  const { intent, userId, siteId, startDate, endDate } = parsed;
  if (intent === 'unknown')
    return createReply(
      'I can’t help with that one. I can look up your team’s shifts, hours, time off and documents, but I can’t change anything. Try one of these:',
    );
  if (sites.length === 0)
    return createReply(
      'You don’t have a site yet, so there’s no team to look at. Ask your employer to add you to one.',
    );
  const clarification = findClarification(question);
  if (clarification) return clarification;

  const range = startDate && endDate ? { startDate, endDate } : undefined;
  const maxDayCount = getMaxDayCount(intent, userId !== undefined);
  if (range && diffDays(range.startDate, range.endDate) >= maxDayCount)
    return createReply(
      `I can look at up to ${maxDayCount} days at a time for that. Try a shorter period.`,
    );

  const siteIds = resolveSiteIds(context, siteId);
  const siteName = sites.find(({ id }) =>
    siteIds.every((other) => other === id),
  )?.name;
  const user = userId ? await getTeamUser(context, userId) : undefined;
  if (user && !sharesSite(user, { siteIds }) && intent !== 'hours_worked')
    return createReply(
      `${user.name} doesn’t work at ${siteName}. Ask again without the site.`,
    );

  const { answer, period, rows, source } = await TEMPLATES[intent](context, {
    ...parsed,
    user,
    siteIds,
    sites,
    range,
  });
  return {
    answer,
    interpretation: {
      people: user?.name ?? 'Everyone',
      sites: siteName ?? 'All your sites',
      dates: formatPeriod(period, context.today),
    },
    rows: rows.slice(0, MAX_ROW_COUNT),
    omittedRowCount: Math.max(0, rows.length - MAX_ROW_COUNT),
    source,
    choices: [],
  };
}
