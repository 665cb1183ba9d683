import { findCanonicalForm, isDictionaryWord } from './lexicon';
import type { Mention } from './mentions';
import { compilePattern } from './patterns';
import { isProperNoun, isPunctuation, type Token } from './tokenize';

/** Each pattern matches the text up to and including an unrecognised name. */
const NAME_POSITIONS = [
  [
    'USER',
    compilePattern`^.*(?<!\b(who|what|i|we|it|he|they|there|that|anyone) )\b(is|was|has|did|does|will|can) NAME( NAME)?(?= [a-z])`,
  ],
  [
    'USER',
    compilePattern`^.*\b((hours|balance|rota|shift|holiday|cover|left) for|cover|replace|about) NAME( NAME)?`,
  ],
  [
    'USER',
    compilePattern`^(what is |show |show me )?NAME( NAME)?(?= (hours|holiday|rota|certificate|timesheet))`,
  ],
  ['SITE', compilePattern`^.*\bat (the )?NAME( NAME| OTHER)?`],
] as const;

/** In other questions, a proper noun in any position is taken for a name. Titles of documents are capitalised too. */
const HAS_SUBJECT = compilePattern`USER|who|anyone|policy|certificate|sign|expire`;

function canBeName({ word, isCapitalized }: Token): boolean {
  return (
    !isDictionaryWord(word) &&
    (isCapitalized || !/...(ing|tion|ment|[^i]ed|[^il]ly|ally)$/.test(word))
  );
}

export interface CanonicalWord {
  /** A canonical form, `USER` or `SITE` for a name, or `OTHER` for a word outside the vocabulary. */
  form: string;
  token: Token;
  mention?: Mention;
}

export function joinForms(words: CanonicalWord[]): string {
  return words.map(({ form }) => form).join(' ');
}

export function toCanonicalWords(
  tokens: Token[],
  mentions: Mention[],
): { words: CanonicalWord[]; unmatchedName?: string } {
  const words = tokens.flatMap((token, index): CanonicalWord[] => {
    const mention = mentions.find(
      ({ startIndex, endIndex }) => startIndex <= index && index < endIndex,
    );
    if (mention)
      return index === mention.startIndex
        ? [{ form: mention.kind, token, mention }]
        : [];
    if (isPunctuation(token.word)) return [{ form: token.word, token }];
    const forms =
      findCanonicalForm(token.word) ?? (canBeName(token) ? 'NAME' : 'OTHER');
    return forms.split(' ').map((form) => ({ form, token }));
  });

  let unmatchedName: string | undefined;
  for (const [kind, pattern] of NAME_POSITIONS) {
    const forms = pattern.exec(joinForms(words))?.[0].split(' ');
    if (!forms || words.some(({ form }) => form === kind)) continue;
    const startIndex = forms.length - (forms.at(-2) === 'NAME' ? 2 : 1);
    const nameWords = words.slice(startIndex, forms.length);
    words.splice(
      startIndex,
      nameWords.length,
      ...nameWords.slice(0, 1).map((word) => ({ ...word, form: kind })),
    );
    unmatchedName ??= nameWords.map(({ token }) => token.source).join(' ');
  }
  if (!HAS_SUBJECT.test(joinForms(words)))
    unmatchedName ??= words.find(
      ({ form, token }) => form === 'NAME' && isProperNoun(token),
    )?.token.source;
  return {
    words: words.map((word) =>
      word.form === 'NAME' ? { ...word, form: 'OTHER' } : word,
    ),
    unmatchedName,
  };
}
