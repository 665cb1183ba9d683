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

/**
 * Returns the canonical forms of `tokens`, with `USER` and `SITE` for names and `OTHER` for
 * words outside the vocabulary.
 */
export function buildCanonicalText(
  tokens: Token[],
  mentions: Mention[],
): { text: string; unmatchedName?: string } {
  const parts = tokens.flatMap((token, index) => {
    const { word, source } = token;
    const mention = mentions.find(
      ({ startIndex, endIndex }) => startIndex <= index && index < endIndex,
    );
    if (mention)
      return index === mention.startIndex
        ? [{ form: mention.kind, source }]
        : [];
    if (isPunctuation(word)) return [{ form: word, source }];
    const forms =
      findCanonicalForm(word) ?? (canBeName(token) ? 'NAME' : 'OTHER');
    return forms.split(' ').map((form) => ({ form, source }));
  });
  const joinForms = () => parts.map(({ form }) => form).join(' ');

  let unmatchedName: string | undefined;
  for (const [kind, pattern] of NAME_POSITIONS) {
    const forms = pattern.exec(joinForms())?.[0].split(' ');
    if (!forms || parts.some(({ form }) => form === kind)) continue;
    const wordCount = forms.at(-2) === 'NAME' ? 2 : 1;
    const nameParts = parts.splice(forms.length - wordCount, wordCount, {
      form: kind,
      source: '',
    });
    unmatchedName ??= nameParts.map(({ source }) => source).join(' ');
  }
  const properNouns = tokens.filter(isProperNoun).map(({ source }) => source);
  if (!HAS_SUBJECT.test(joinForms()))
    unmatchedName ??= parts.find(
      ({ form, source }) => form === 'NAME' && properNouns.includes(source),
    )?.source;
  return { text: joinForms().replace(/NAME/g, 'OTHER'), unmatchedName };
}
