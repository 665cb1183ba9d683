import { removeDuplicates } from '../common';
import { buildCanonicalText } from './canonical-text';
import { correctTokens } from './correct-tokens';
import { resolveDateRange } from './date-range';
import { extractDateTerms } from './date-terms';
import { classifyIntent } from './intent-rules';
import { findCanonicalForm, NAME_LIKE_WORDS } from './lexicon';
import { findMentions, isDateWord, type Mention } from './mentions';
import { createNameIndex } from './name-index';
import { compilePattern } from './patterns';
import { isPunctuation, tokenizeText, type Token } from './tokenize';
import type { AssistantIntent, ParsedQuestion, QuestionInput } from './types';

const PAST_AUXILIARY = compilePattern`(?<!i )was(?! wondering)|did|had`;
const PAST_VERB = compilePattern`been|worked|took|taken|called|rang|phoned|went|came|expired|lapsed|ran|missed`;
const FOLLOW_UP = compilePattern`^((ok|and|what about|how about|same|just|only|,) )*((for|at|on|in|the|USER|SITE|DATE|,)( |$))+$`;
const FIRST_PERSON = compilePattern`
  (is|was) i(?! (short|missing|waiting))|(hours|holiday|day) (has|did|does) i|my (own |next )?(hours|holiday|balance|shift|certificate)`;
const AVAILABILITY_CHECK = compilePattern`(can|is|would|will) USER (be )?(available|able|cover|work|does|take|pick|come|fill|step)|USER available`;
const TIMEFRAMES = [
  [
    'recent',
    compilePattern`been|many times|often|when (was|did)|record|lately|recent|recently|always|keeps|had|taken|sick day`,
  ],
  [
    'upcoming',
    compilePattern`when|next|upcoming|come up|soon|booked|USER (shift|rota|holiday)|(shift|rota) (for|is) USER`,
  ],
] as const;

/** Returns whether recurring dates, such as "Friday", refer to their last occurrence. */
function isAboutPast(
  intent: AssistantIntent,
  text: string,
  tokens: Token[],
): boolean {
  const hasPastVerb =
    PAST_AUXILIARY.test(text) ||
    tokens.some(({ word }) => PAST_VERB.test(word));
  switch (intent) {
    case 'cover_candidates':
      return false;
    case 'open_shifts':
      return PAST_AUXILIARY.test(text) || /\bwent\b/.test(text);
    case 'clocked_in_users':
    case 'hours_worked':
    case 'late_users':
    case 'report_counts':
      return !/\bwill\b/.test(text);
    case 'sick_users':
      return hasPastVerb || !/\b(is|will|still)\b/.test(text);
    case 'pending_approvals':
      return /\b(timesheet|hours)\b/.test(text);
    default:
      return hasPastVerb;
  }
}

function listMentionedIds(
  mentions: Mention[],
  kind: Mention['kind'],
): string[][] {
  return mentions
    .filter((mention) => mention.kind === kind)
    .map(({ ids }) => ids);
}

/** Returns the ids that fit every mention or, if there are none, those that fit any. */
function mergeIds(idLists: string[][]): string[] {
  const ids = removeDuplicates(idLists.flat());
  const commonIds = ids.filter((id) =>
    idLists.every((list) => list.includes(id)),
  );
  return commonIds.length > 0 ? commonIds : ids;
}

/** Reads the intent, user, site and dates of a manager's question. It applies no default. */
export function parseAssistantQuestion({
  question,
  today,
  users,
  sites,
  region = 'england-and-wales',
  callerId,
  previousFilters,
}: QuestionInput): ParsedQuestion {
  const nameIndex = createNameIndex(users, sites);
  const tokens = correctTokens(tokenizeText(question), nameIndex);
  const mentions = findMentions(tokens, nameIndex);
  const { text: canonicalText, unmatchedName } = buildCanonicalText(
    tokens,
    mentions,
  );
  const { text, terms } = extractDateTerms(canonicalText, today);
  const inheritedFilters =
    FOLLOW_UP.test(text) && /[A-Z]/.test(text) ? previousFilters : undefined;
  const intent = inheritedFilters?.intent ?? classifyIntent(text);
  if (intent === 'unknown') return { intent };

  const userIdLists = listMentionedIds(mentions, 'USER');
  const namesSubstitute =
    intent === 'cover_candidates' && AVAILABILITY_CHECK.test(text);
  // "Can Sam cover for Priya" is about Priya's shift.
  const userIds = mergeIds(
    namesSubstitute ? userIdLists.slice(-1) : userIdLists,
  );
  if (
    callerId &&
    userIds.length === 0 &&
    intent !== 'pending_approvals' &&
    FIRST_PERSON.test(text)
  )
    userIds.push(callerId);
  const siteIds = mergeIds(listMentionedIds(mentions, 'SITE'));
  const range = resolveDateRange(terms, {
    today,
    region,
    anchorDate: today,
    isPast: isAboutPast(intent, text, tokens),
  });
  const [timeframe] =
    TIMEFRAMES.find(([, pattern]) => pattern.test(text)) ?? [];
  return {
    ...inheritedFilters,
    intent,
    ...(userIds.length === 1 && { userId: userIds[0] }),
    ...(userIds.length > 1 && { userId: undefined, candidateUserIds: userIds }),
    ...(siteIds.length === 1 && { siteId: siteIds[0] }),
    ...(siteIds.length > 1 && { siteId: undefined, candidateSiteIds: siteIds }),
    ...(range ?? (timeframe && { timeframe })),
    ...(terms.length > 0 && !range && { hasInvalidDate: true }),
    ...(unmatchedName && { unmatchedName }),
    ...(namesSubstitute &&
      userIdLists.length === 1 && { isAvailabilityCheck: true }),
  };
}

/** Returns false if no word of `question` can be a user's name, so that the caller can pass `users: []`. */
export function canMentionUser(question: string): boolean {
  return tokenizeText(question).some(
    ({ word, isCapitalized }) =>
      NAME_LIKE_WORDS.has(word) ||
      (isCapitalized && !isDateWord(word)) ||
      (!isPunctuation(word) && findCanonicalForm(word) === undefined),
  );
}
