import { MONTH_NAMES, WEEKDAY_NAMES } from '../time';
import { ORDINARY_WORDS } from './vocabulary/ordinary-words';
import { SYNONYM_TABLE } from './vocabulary/synonyms';
import {
  CHANGE_VERBS,
  DOMAIN_WORDS,
  FUNCTION_WORDS,
  OUT_OF_SCOPE_WORDS,
} from './vocabulary/word-classes';

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export const MONTHS = MONTH_NAMES.map((name) => name.toLowerCase());
export const WEEKDAYS = WEEKDAY_NAMES.map((name) => name.toLowerCase());

function listInflections(word: string): string[] {
  const stem = word.replace(/e$/, '');
  return [word, `${word}s`, `${stem}ed`, `${stem}ing`];
}

const UNCORRECTED_WORDS = new Set(
  splitWords(ORDINARY_WORDS).flatMap(listInflections),
);

/** Vocabulary that is also a common first name. */
export const NAME_LIKE_WORDS = new Set(
  splitWords(`
    will wills may mays mark april june jun august jan al summer autumn grant chase sun mar bal eve hu ty valentine
  `),
);

const CANONICAL_FORMS = new Map<string, string>([
  ...[
    ...MONTHS,
    ...[DOMAIN_WORDS, FUNCTION_WORDS, CHANGE_VERBS, OUT_OF_SCOPE_WORDS].flatMap(
      splitWords,
    ),
  ].map((word) => [word, word] as const),
  ...SYNONYM_TABLE.split(';').flatMap((entry) => {
    const [canonicalWords = [], variants = []] = entry
      .split(':')
      .map(splitWords);
    return [
      ...canonicalWords.map((word) => [word, word] as const),
      ...variants.map((word) => [word, canonicalWords.join(' ')] as const),
    ];
  }),
]);

/** The words that a misspelling can be corrected to. It omits numbers and short months: "Steven" is not "seven", nor "Jane" "June". */
export const VOCABULARY = [...CANONICAL_FORMS].flatMap(([word, form]) =>
  /^\d+$/.test(form) || /^(mays?|june?|jan|mar)$/.test(word) ? [] : word,
);

/** Returns `undefined` for a word outside the vocabulary. Numbers and numeric dates are their own canonical form. */
export function findCanonicalForm(word: string): string | undefined {
  return CANONICAL_FORMS.get(word) ?? (/^\d/.test(word) ? word : undefined);
}

export function isDictionaryWord(word: string): boolean {
  return findCanonicalForm(word) !== undefined || UNCORRECTED_WORDS.has(word);
}
