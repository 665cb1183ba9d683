import { findCanonicalForm, isDictionaryWord, VOCABULARY } from './lexicon';
import { findAliases, type NameIndex } from './name-index';
import { createSpellChecker } from './spelling';
import type { Token } from './tokenize';

const findVocabularyCorrection = createSpellChecker(VOCABULARY);

/** Splits two vocabulary words that were typed without a space, such as "nextweek". */
function splitCompound(word: string): string[] | undefined {
  const match =
    /^(next|last|this|whos|how|open|on(?=.{4})|clocked|any)(.{2,})$/.exec(word);
  return match && findCanonicalForm(match[2] ?? '')
    ? match.slice(1)
    : undefined;
}

/** Replaces each misspelt word with the closest name or vocabulary word. A name wins a tie. */
export function correctTokens(tokens: Token[], nameIndex: NameIndex): Token[] {
  const findNameCorrection = createSpellChecker(
    [...nameIndex]
      .filter(
        ([phrase, aliases]) =>
          !phrase.includes(' ') && aliases.some(({ type }) => type !== 'short'),
      )
      .map(([phrase]) => phrase),
  );

  function correctWord({ word, isCapitalized }: Token): string[] {
    if (isDictionaryWord(word) || findAliases(nameIndex, word).length > 0)
      return [word];
    const name =
      findNameCorrection(word) ?? findNameCorrection(word.replace(/s$/, ''));
    // A short capitalised word is more likely the name of someone outside the team.
    const keyword =
      isCapitalized && word.length <= 4
        ? undefined
        : findVocabularyCorrection(word);
    if (name && name.distance <= (keyword?.distance ?? Infinity))
      return [name.word];
    if (keyword?.distance === 1) return [keyword.word];
    return splitCompound(word) ?? [keyword?.word ?? word];
  }

  return tokens.flatMap((token) =>
    correctWord(token).map((word) => ({ ...token, word })),
  );
}
