import { groupBy, removeDuplicates } from '../common';
import {
  findCanonicalForm,
  isDictionaryWord,
  NAME_LIKE_WORDS,
  splitWords,
} from './lexicon';
import { isPunctuation, tokenizeText } from './tokenize';
import type { NamedRecord } from './types';

/** In descending order of precedence. */
export const ALIAS_TYPES = [
  'full',
  'first_name',
  'site_part',
  'surname',
  'short',
] as const;

export interface Alias {
  /** Normalised words, separated by spaces. */
  phrase: string;
  type: (typeof ALIAS_TYPES)[number];
  kind: 'USER' | 'SITE';
  id: string;
}

/** Each group is a formal name, then its short forms that are not a prefix of it. */
const NICKNAME_GROUPS = `
  thomas tom tommy; tomasz tom tomek; michael mike mick; david dave; james jim jimmy; robert bob bobby robbie;
  william bill billy; elizabeth liz lizzie beth; katherine kate katie; catherine cate kate cathy; katarzyna kasia;
  stephen steve steven; steven stephen; sean shaun; geoffrey jeff;
  andrew andy; anthony tony; rebecca becky becca; victoria vicky; nicholas nick; joseph joe;
  mohammed mo; mohammad mo; muhammad mo; mohamed mo; margaret maggie; susan sue; jennifer jenny; richard rick;
  edward ed eddie ted; charles charlie; charlotte charlie lottie; daniel danny; deborah debbie; oliver ollie;
  olivia liv; abigail abby; jacqueline jackie; joanne jo; joanna jo; jacob jake; amanda mandy; patricia trish
`
  .split(';')
  .map(splitWords);

const SITE_ABBREVIATIONS = new Map(
  Object.entries({
    street: 'st',
    saint: 'st',
    st: 'street',
    road: 'rd',
    rd: 'road',
    avenue: 'ave',
    lane: 'ln',
    square: 'sq',
    house: 'hse',
    court: 'ct',
    centre: 'center',
    park: 'pk',
    gardens: 'gdns',
  }),
);

const CONNECTING_WORDS = new Set(splitWords('the and of on in at upon st a'));

function listNameWords(name: string): string[] {
  return tokenizeText(name)
    .map(({ word }) => word)
    .filter((word) => !isPunctuation(word));
}

/** Returns every contiguous subsequence of `words`. */
function listSubsequences(words: string[]): string[][] {
  return words.flatMap((_, startIndex) =>
    words
      .slice(startIndex)
      .map((_, offset) => words.slice(startIndex, startIndex + offset + 1)),
  );
}

function listPrefixes(word: string, minLength: number): string[] {
  return [...word]
    .map((_, length) => word.slice(0, length))
    .filter(
      (prefix) =>
        prefix.length >= minLength &&
        (!isDictionaryWord(prefix) || NAME_LIKE_WORDS.has(prefix)),
    );
}

/** Returns `words` with and without spaces. */
function listSpellings(words: string[]): string[] {
  return [words.join(' '), words.join('')];
}

type PhrasesByType = Partial<Record<Alias['type'], string[]>>;

function listUserPhrases(name: string): PhrasesByType {
  const [firstName = '', ...otherNames] = listNameWords(name);
  const shortNames = [
    ...listPrefixes(firstName, 3),
    ...NICKNAME_GROUPS.flatMap(([formalName, ...nicknames]) =>
      formalName === firstName ? nicknames : [],
    ),
  ];
  const surnames = listSubsequences(otherNames).flatMap(listSpellings);
  const suffixes = [...surnames, ...otherNames.map((word) => word.charAt(0))];
  const appendSuffixes = (prefix: string) =>
    suffixes.map((suffix) => `${prefix} ${suffix}`);
  return {
    full: [
      ...appendSuffixes(firstName),
      ...surnames.map((surname) => firstName + surname),
    ],
    first_name: [firstName],
    surname: surnames.filter((surname) => surname.length > 1),
    short: [...shortNames, ...shortNames.flatMap(appendSuffixes)],
  };
}

function listSitePhrases(name: string): PhrasesByType {
  const words = listNameWords(name);
  const variants = [
    words,
    listNameWords(name.replace(/['’]/g, '')),
    words.map((word) => SITE_ABBREVIATIONS.get(word) ?? word),
  ];
  return {
    full: variants.flatMap(listSpellings),
    site_part: variants
      .flatMap(listSubsequences)
      .filter(
        (part) => !CONNECTING_WORDS.has(part.at(-1) ?? '') && part[0] !== 'the',
      )
      .flatMap(listSpellings)
      .filter((phrase) => !/^\d+$/.test(phrase)),
    short: words.flatMap((word) => listPrefixes(word, 4)),
  };
}

function toAliases(
  kind: Alias['kind'],
  id: string,
  phrases: PhrasesByType,
): Alias[] {
  return ALIAS_TYPES.flatMap((type) =>
    removeDuplicates(phrases[type] ?? []).map((phrase) => ({
      phrase,
      type,
      kind,
      id,
    })),
  );
}

export type NameIndex = Map<string, Alias[]>;

/** Indexes every way of writing each name by its phrase. */
export function createNameIndex(
  users: readonly NamedRecord[],
  sites: readonly NamedRecord[],
): NameIndex {
  return groupBy(
    [
      ...users.flatMap(({ id, name }) =>
        toAliases('USER', id, listUserPhrases(name)),
      ),
      ...sites.flatMap(({ id, name }) =>
        toAliases('SITE', id, listSitePhrases(name)),
      ),
    ],
    ({ phrase }) => phrase,
  );
}

/** Also finds a possessive that was typed without its apostrophe. */
export function findAliases(index: NameIndex, phrase: string): Alias[] {
  const aliases = index.get(phrase) ?? [];
  const canBePossessive =
    findCanonicalForm(phrase) === undefined || NAME_LIKE_WORDS.has(phrase);
  return canBePossessive && aliases.every(({ type }) => type === 'short')
    ? [...aliases, ...(index.get(phrase.replace(/s$/, '')) ?? [])]
    : aliases;
}
