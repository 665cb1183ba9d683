import type { LocalDate } from '../time';
import type { CanonicalWord } from './canonical-text';
import { classifyIntent } from './classify-intent';
import { isStatement, splitClauses } from './clauses';
import type { Mention } from './mentions';
import { toPassage, type Passage } from './passage';
import { compilePattern } from './patterns';
import { hasPastVerb } from './tense';
import type { AssistantIntent } from './types';

/** Its meaning depends on the statement before it: "Sam can't make it, who's around?" */
const ELLIPTICAL_QUESTION = compilePattern`^(who (is (around|about|there)|has (i|we) got)|any candidate)$`;
const PRONOUN = compilePattern`he|him|his|it|they`;
const UNDATED_INTENTS: AssistantIntent[] = [
  'leave_balance',
  'pending_approvals',
  'expiring_documents',
  'unsigned_documents',
];

export interface Request extends Passage {
  mentions: Mention[];
}

function listMentions(words: CanonicalWord[]): Mention[] {
  return words.flatMap(({ mention }) => mention ?? []);
}

/**
 * Removes background statements, such as the first clause of "Payroll is due, what are Sam's
 * hours?", and keeps those of their names and dates that the remaining request depends on.
 */
export function extractRequest(
  words: CanonicalWord[],
  today: LocalDate,
): Request {
  const backgroundWords = splitClauses(words).filter(isStatement).flat();
  const background = toPassage(backgroundWords, today);
  const request = toPassage(
    words.filter((word) => !backgroundWords.includes(word)),
    today,
  );
  const intent = classifyIntent(request.text);
  if (!intent || ELLIPTICAL_QUESTION.test(request.text))
    return { ...toPassage(words, today), mentions: listMentions(words) };

  const isAboutCover = intent === 'cover_candidates';
  const inheritsUser = isAboutCover || PRONOUN.test(request.text);
  const inheritsDates =
    request.terms.length === 0 &&
    background.terms.length > 0 &&
    !UNDATED_INTENTS.includes(intent) &&
    (isAboutCover || hasPastVerb(background) === hasPastVerb(request));
  return {
    ...request,
    ...(inheritsDates && {
      text: `${request.text} DATE`,
      terms: background.terms,
    }),
    mentions: [
      ...listMentions(request.words),
      ...listMentions(backgroundWords).filter(
        ({ kind }) => kind === 'SITE' || inheritsUser,
      ),
    ],
  };
}
