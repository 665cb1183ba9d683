import { splitWords } from '../lexicon';
import { CHANGE_VERBS } from '../vocabulary/word-classes';

export const QUESTION_WORD = '(?:who|what|when|where|which|how|why)';
export const AUXILIARY = '(?:is|was|has|had|does|did|can|will|would|should)';
export const CHANGE_VERB = `(?:${splitWords(CHANGE_VERBS).join('|')})`;
export const PERSON = '(?:who|anyone|everyone|nobody|staff|USER|many|i|they)';
/** A person, and the words that can separate a subject from its predicate. No two alternatives overlap, which bounds backtracking. */
export const SUBJECT = `${PERSON}(?: (?:is|was|has|had|does|did|will|would|be|been|got|i|we|all|still|already|now|there|going|to|of|my|the|our|staff|that|come|(?:(?:at|from|in|on) (?:the )?)?SITE|on the staff|(?:on )?DATE))*`;
/** Rejects a preposition whose object is outside the vocabulary, as in "in charge". */
export const NO_OBJECT = '(?! (?:the |a |my )?OTHER)';

/** Matches up to `maxCount` words, each with its trailing space. */
export function skipWords(maxCount: number): string {
  return String.raw`(?:\S+ ){0,${maxCount}}`;
}
