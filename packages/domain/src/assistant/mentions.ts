import { removeDuplicates, sortBy } from '../common';
import {
  findCanonicalForm,
  MONTHS,
  NAME_LIKE_WORDS,
  WEEKDAYS,
} from './lexicon';
import {
  ALIAS_TYPES,
  findAliases,
  type Alias,
  type NameIndex,
} from './name-index';
import { compilePattern, DAY, MONTH, WEEKDAY } from './patterns';
import { isProperNoun, type Token } from './tokenize';

/** The tokens from `startIndex` up to `endIndex`, exclusive, name one of `ids`. */
export interface Mention {
  kind: Alias['kind'];
  ids: string[];
  startIndex: number;
  endIndex: number;
}

const MAX_NAME_WORD_COUNT = 6;
const DATE_WORDS = new Set([
  ...MONTHS,
  ...WEEKDAYS,
  'today',
  'tomorrow',
  'summer',
  'autumn',
]);

const BEFORE_DATE = compilePattern`
  (in|on|off|work|during|since|this|last|next|before|early|mid|between|over|throughout|the|much|expire|due
  |(booked|planned|off|open shift|unfilled( shift)?) for
  |(${DAY}|end|start|rest|month|all|week|whole|commencing) of|(${MONTH}|${DAY}|now|up) (to|and|-))$
  |(?<!${MONTH} )${DAY}$`;
const AFTER_DATE = compilePattern`^(${DAY}(?! (of )?${MONTH}| (to|-) ${DAY} ${MONTH}| day| week)|\d{4}|(to|-) ${MONTH})`;
const BEFORE_EVE = compilePattern`(christmas|new year|this|tomorrow|yesterday|${WEEKDAY})$`;
const BEFORE_NAME = compilePattern`(is|was|has|had|did|does|can|will|would|for|about|cover|covering|replace|of|from|by|with)$`;
const BEFORE_SUBJECT = compilePattern`(cover( for)?|is|was|can|will|has|did|does|and|or|with)$`;
const AFTER_VERB = compilePattern`
  ^(i|we|you|he|they|it|me|him|his|there|anyone|everyone|any|anything|all|the|my|our|a|as|be|not|staff
  |has|need|expire|run|cover|still|soon|come)`;
const BEFORE_MODAL = compilePattern`(who|what|which|that|many|staff)$`;
const BEFORE_SITE = compilePattern`(at|in)( the)?$|the$`;

function joinCanonicalForms(tokens: Token[]): string {
  return tokens.map(({ word }) => findCanonicalForm(word) ?? word).join(' ');
}

export function isDateWord(word: string): boolean {
  return DATE_WORDS.has(findCanonicalForm(word) ?? '');
}

/** Decides from the adjacent words whether a vocabulary word, such as "may", "will" or "mark", names a user. */
function isUsedAsName(
  tokens: Token[],
  index: number,
  alias: Alias,
  nameIndex: NameIndex,
): boolean {
  const [token, nextToken] = tokens.slice(index);
  if (!token) return false;
  const textBefore = joinCanonicalForms(tokens.slice(0, index));
  const textAfter = joinCanonicalForms(tokens.slice(index + 1));
  if (alias.type === 'surname' && isDateWord(token.word)) return false;
  if (alias.type === 'surname' || !NAME_LIKE_WORDS.has(token.word))
    return (
      token.isCapitalized &&
      (token.isPossessive || BEFORE_NAME.test(textBefore))
    );
  if (token.word === 'eve' && BEFORE_EVE.test(textBefore)) return false;
  if (token.isPossessive) return true;
  // "Sun" abbreviates Sunday far more often than Sunita.
  if (alias.type === 'short' && isDateWord(token.word))
    return BEFORE_SUBJECT.test(textBefore);
  if (
    (isDateWord(token.word) || token.word === 'al') &&
    (BEFORE_DATE.test(textBefore) || AFTER_DATE.test(textAfter))
  )
    return false;
  if (BEFORE_NAME.test(textBefore)) return true;
  const precedesName =
    nextToken !== undefined &&
    findAliases(nameIndex, nextToken.word).some(({ kind }) => kind === 'USER');
  const isVerb =
    /^(will|may|mark|grant|chase)$/.test(token.word) &&
    (precedesName ||
      AFTER_VERB.test(textAfter) ||
      /^\S+ (as|be) /.test(textAfter) ||
      BEFORE_MODAL.test(textBefore));
  return !isVerb;
}

function findMentionAt(
  tokens: Token[],
  startIndex: number,
  nameIndex: NameIndex,
): Mention | undefined {
  const textBefore = joinCanonicalForms(tokens.slice(0, startIndex));
  const followsSitePreposition = BEFORE_SITE.test(textBefore);
  const maxEndIndex = Math.min(tokens.length, startIndex + MAX_NAME_WORD_COUNT);
  for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex -= 1) {
    const phrase = tokens
      .slice(startIndex, endIndex)
      .map(({ word }) => word)
      .join(' ');
    // In "is Sam a no-show", "a" is not an initial.
    if (phrase.endsWith(' a') && tokens[endIndex]?.word === 'no') continue;
    const canonicalForm = findCanonicalForm(phrase);
    const aliases = sortBy(
      findAliases(nameIndex, phrase).filter((alias) => {
        if (canonicalForm === undefined) return true;
        if (alias.kind === 'USER')
          return isUsedAsName(tokens, startIndex, alias, nameIndex);
        return (
          alias.type === 'full' ||
          (/\bat( the)?$/.test(textBefore) &&
            !/^(work|home|site|night)$/.test(canonicalForm))
        );
      }),
      ({ kind }) => Number(followsSitePreposition && kind === 'USER'),
      ({ type }) => ALIAS_TYPES.indexOf(type),
    );
    const [best] = aliases;
    if (!best) continue;
    const ids = aliases
      .filter(({ kind, type }) => kind === best.kind && type === best.type)
      .map(({ id }) => id);
    return {
      kind: best.kind,
      ids: removeDuplicates(ids),
      startIndex,
      endIndex,
    };
  }
  return undefined;
}

/** "Tom Jenkins" does not name Tom Baker. */
function isPartOfOtherName(
  tokens: Token[],
  { kind, startIndex, endIndex }: Mention,
  nameIndex: NameIndex,
): boolean {
  const adjacentTokens = [
    tokens[startIndex - 1],
    tokens[startIndex]?.isPossessive ? undefined : tokens[endIndex],
  ];
  return (
    kind === 'USER' &&
    endIndex === startIndex + 1 &&
    adjacentTokens.some(
      (token) =>
        token &&
        isProperNoun(token) &&
        findAliases(nameIndex, token.word).length === 0,
    )
  );
}

/** Returns the longest non-overlapping names in `tokens`, in order. */
export function findMentions(tokens: Token[], nameIndex: NameIndex): Mention[] {
  const mentions: Mention[] = [];
  for (let index = 0; index < tokens.length;) {
    const mention = findMentionAt(tokens, index, nameIndex);
    if (mention && !isPartOfOtherName(tokens, mention, nameIndex))
      mentions.push(mention);
    index = mention?.endIndex ?? index + 1;
  }
  // In "Sam's hours for May", another user is named, so "May" is the month.
  const canBeDate = ({ kind, startIndex, endIndex }: Mention) =>
    kind === 'USER' &&
    !BEFORE_SUBJECT.test(joinCanonicalForms(tokens.slice(0, startIndex))) &&
    tokens
      .slice(startIndex, endIndex)
      .every(({ word, isPossessive }) => isDateWord(word) && !isPossessive);
  const userMentions = mentions.filter(({ kind }) => kind === 'USER');
  const subject =
    userMentions.find((mention) => !canBeDate(mention)) ?? userMentions[0];
  return mentions.filter(
    (mention) => mention === subject || !canBeDate(mention),
  );
}
