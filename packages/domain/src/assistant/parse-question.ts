import { removeDuplicates } from '../common';
import { toCanonicalWords } from './canonical-text';
import { classifyIntent } from './classify-intent';
import { correctTokens } from './correct-tokens';
import { resolveDateRange } from './date-range';
import { extractRequest } from './extract-request';
import { findCanonicalForm, NAME_LIKE_WORDS } from './lexicon';
import { findMentions, isDateWord, type Mention } from './mentions';
import { createNameIndex } from './name-index';
import { compilePattern } from './patterns';
import { findTimeframe, isAboutPast } from './tense';
import { isPunctuation, tokenizeText } from './tokenize';
import type { ParsedQuestion, QuestionInput } from './types';

const FOLLOW_UP = compilePattern`^((ok|and|what about|how about|same|just|only|,) )*((for|at|on|in|the|USER|SITE|DATE|,)( |$))+$`;
const FIRST_PERSON = compilePattern`
  (is|was) i(?! (short|missing|waiting))|(hours|holiday|day) (has|did|does) i|my (own |next )?(hours|holiday|balance|shift|certificate)`;
const AVAILABILITY_CHECK = compilePattern`(can|is|would|will) USER (be )?(available|able|cover|work|does|take|pick|come|fill|step)|USER available`;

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
  const { words, unmatchedName } = toCanonicalWords(
    tokens,
    findMentions(tokens, nameIndex),
  );
  const request = extractRequest(words, today);
  const { text, terms, mentions } = request;
  const inheritedFilters =
    FOLLOW_UP.test(text) && /[A-Z]/.test(text) ? previousFilters : undefined;
  const intent = inheritedFilters?.intent ?? classifyIntent(text) ?? 'unknown';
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
    isPast: isAboutPast(intent, request),
  });
  const timeframe = findTimeframe(text);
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
