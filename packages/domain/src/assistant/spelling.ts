import Fuse from 'fuse.js';
import { sortBy } from '../common';

const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const UNLIKELY_SUBSTITUTION_COST = 1.5;

function getSubstitutionCost(first = '', second = ''): number {
  if (first === second) return 0;
  const isLikely =
    /^([aeiou]{2}|[iy]{2}|[ck]{2}|[sz]{2})$/.test(first + second) ||
    KEYBOARD_ROWS.some(
      (row) => row.includes(first + second) || row.includes(second + first),
    );
  return isLikely ? 1 : UNLIKELY_SUBSTITUTION_COST;
}

/** The optimal string alignment distance, in which a transposition is one edit. */
function measureEditDistance(source: string, target: string): number {
  const width = target.length + 1;
  const distances: number[] = [];
  const getDistance = (row: number, column: number) =>
    distances[row * width + column] ?? Infinity;
  for (let row = 0; row <= source.length; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const isTransposition =
        row > 1 &&
        source[row - 1] === target[column - 2] &&
        source[row - 2] === target[column - 1];
      distances.push(
        row === 0 || column === 0
          ? row + column
          : Math.min(
              getDistance(row - 1, column) + 1,
              getDistance(row, column - 1) + 1,
              getDistance(row - 1, column - 1) +
                getSubstitutionCost(source[row - 1], target[column - 1]),
              isTransposition ? getDistance(row - 2, column - 2) + 1 : Infinity,
            ),
      );
    }
  }
  return getDistance(source.length, target.length);
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function removeVowels(word: string): string {
  return word.replace(/[aeiou]/g, '');
}

/** Short words tolerate less, so that "Kate" is not read as "late" nor "Mary" as "Mark". */
function getMaxDistance(word: string, candidate: string): number {
  const hasSameStart =
    word[0] === candidate[0] ||
    (word[0] === candidate[1] && word[1] === candidate[0]);
  if (!hasSameStart) return word.length >= 6 ? 1 : 0;
  if (word.length === 3)
    return [...word].every((letter) => candidate.includes(letter)) ? 1 : 0;
  if (word.length >= 5 && sortLetters(word) === sortLetters(candidate))
    return 2;
  if (word.length <= 5) return 1;
  return Math.max(word.length, candidate.length) >= 8
    ? 2
    : UNLIKELY_SUBSTITUTION_COST;
}

export interface Correction {
  word: string;
  distance: number;
}

/** Returns a function that finds the closest of `words`. Fuse matches substrings, so its results are checked as whole words. */
export function createSpellChecker(
  words: readonly string[],
): (word: string) => Correction | undefined {
  const index = new Fuse(words, { threshold: 0.5, ignoreLocation: true });
  return (word) => {
    if (word.length < 3 || word.length > 24) return undefined;
    const corrections = index
      .search(word)
      .map(({ item }) => ({
        word: item,
        distance: measureEditDistance(word, item),
      }))
      .filter(
        (correction) =>
          correction.distance <= getMaxDistance(word, correction.word),
      );
    // Transposed and omitted letters are more frequent than wrong and extra ones, and wrong vowels than consonants.
    return sortBy(
      corrections,
      ({ distance }) => distance,
      (correction) =>
        [...word].filter((letter) => !correction.word.includes(letter)).length,
      (correction) => Math.abs(correction.word.length - word.length),
      (correction) =>
        Number(removeVowels(correction.word) !== removeVowels(word)),
    )[0];
  };
}
