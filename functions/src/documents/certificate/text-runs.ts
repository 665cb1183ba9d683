import createBidi from 'bidi-js';

export interface TextRun {
  /** In logical order. */
  text: string;
  isRightToLeft: boolean;
  isArabic: boolean;
}

const bidi = createBidi();

/** Includes the zero-width non-joiner and joiner, which select Arabic letter forms. */
export function isArabicCharacter(character: string): boolean {
  return /\p{Script_Extensions=Arabic}|\p{Join_Control}/u.test(character);
}

/** Splits one line into runs of a single direction and font, in visual order from left to right. */
export function splitTextRuns(line: string): TextRun[] {
  const embedding = bidi.getEmbeddingLevels(line);
  const runsByIndex: TextRun[] = [];
  for (const [index, character] of line.split('').entries()) {
    const level = embedding.levels[index] ?? 0;
    const isArabic = isArabicCharacter(character);
    const previousRun = runsByIndex[index - 1];
    const run =
      previousRun?.isArabic === isArabic &&
      embedding.levels[index - 1] === level
        ? previousRun
        : { text: '', isRightToLeft: level % 2 === 1, isArabic };
    run.text +=
      (run.isRightToLeft && bidi.getMirroredCharacter(character)) || character;
    runsByIndex.push(run);
  }
  return [
    ...new Set(
      bidi
        .getReorderedIndices(line, embedding)
        .flatMap((index) => runsByIndex[index] ?? []),
    ),
  ];
}
