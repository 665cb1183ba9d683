import { normalizeSearchText } from '../common';
import { findCanonicalForm, isDictionaryWord } from './lexicon';
import { applyRewrites, type Rewrite } from './patterns';

export interface Token {
  /** Lower case, without diacritics, apostrophes or a possessive suffix. */
  word: string;
  /** As typed, without a possessive suffix. */
  source: string;
  isPossessive: boolean;
  /** Starts with a capital letter, other than at the start of a sentence. */
  isCapitalized: boolean;
}

const SYMBOL_REWRITES: Rewrite[] = [
  [/[‘’`´]/, "'"],
  [/(?<=\b(?:who|what|when|where))[ ;"]s\b/i, 's'],
  [/'ll\b/i, ' shall'],
  [/(?<=\b(?:i|we|who|you))'d\b/i, ' would'],
  [/'re\b/i, ' are'],
  [/\bw\/e(?= ?\d)/i, 'week ending '],
  [/\bw\/e(nd)?\b/i, 'weekend'],
  [/\bl\/w\b/i, 'last week'],
  [/\bn\/w\b/i, 'next week'],
  [/\bt\/w\b/i, 'this week'],
  [/\bsat(?= waiting| there| in my)/i, 'sitting'],
  [/\bw[/.][cb]\b/i, 'wc '],
  [/\ba[/.]l\b/i, 'holiday'],
  [/\bno\.? of\b|#/i, ' number of '],
  [/\bat the (mo|min)\b/i, 'now'],
  [/(?<=\b(?:on|in|off|working) )tom(?=\W*$| at )/, 'tomorrow'],
  [/\b(mr|mrs|ms|mx|dr)\b\.?(?= \p{L})/iu, ''],
  [/@/, ' at '],
  [/[&+]/, ' and '],
  [
    /(?<=\b(?:sickness|absence|lateness|show|incident|refusal) )rates?\b/i,
    'figures',
  ],
  [/£/, ' pay '],
  // Answers cover whole days, so every time of day is reduced to one word.
  [
    /(?<![\d/.])(\d\d?([:.]\d\d)? ?([ap]m)? ?(-|–|to|till?) ?)?\d\d?(([:.]\d\d)? ?([ap]m|o'?clock)|:\d\d)\b/i,
    ' daytime ',
  ],
  [/\b(\d\d?)([.-])(\d\d?)\2(\d{4}|\d\d)\b/, '$1/$3/$4'],
  [/(?<!\bat |[\d.])(\d\d?)\.(0?[1-9]|1[0-2])\b(?! ?(h|day))/i, '$1/$2'],
  [
    /\b(\d+(?:st|nd|rd|th)?)(?=jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec|days|w(?:ee)?k|month|mth|hrs)/i,
    '$1 ',
  ],
  [
    /(?<=\b(?:jan|feb|mar|apr|may|ju[nl]|aug|sept?|oct|nov|dec|wc))(?=\d)/i,
    ' ',
  ],
];

const TOKEN_PATTERN =
  /\d{4}-\d\d-\d\d|\d+(?:\/\d+){1,2}|[\p{L}\p{M}\d]+(?:'\p{L}+)*|(?<!\p{L})[-–—]|[-–—](?!\p{L})|[,.?!;:]/gu;

export function isPunctuation(word: string): boolean {
  return word === ',' || word === '-';
}

/** Returns whether `token` is written like a name, and is no ordinary word. */
export function isProperNoun({
  word,
  isCapitalized,
  isPossessive,
}: Token): boolean {
  return (isCapitalized || isPossessive) && !isDictionaryWord(word);
}

function normalizeWord(source: string): string {
  return normalizeSearchText(source)
    .replace(/'/g, '')
    .replace(/^[.?!;:]$/, ',')
    .replace(/^[–—]$/, '-');
}

/** Splits `text` into words, numeric dates, `-` and `,` (any other punctuation). A hyphen between letters is a space. */
export function tokenizeText(text: string): Token[] {
  const sources =
    applyRewrites(text, SYMBOL_REWRITES).match(TOKEN_PATTERN) ?? [];
  return sources.map((fullSource, index) => {
    const isContraction = findCanonicalForm(
      normalizeWord(fullSource),
    )?.endsWith(' is');
    const source = isContraction ? fullSource : fullSource.replace(/'s$/i, '');
    return {
      word: normalizeWord(source),
      source,
      isPossessive: source !== fullSource,
      isCapitalized:
        /^\p{Lu}\p{Ll}/u.test(source) &&
        !/^[.?!]$/.test(sources[index - 1] ?? '.'),
    };
  });
}
