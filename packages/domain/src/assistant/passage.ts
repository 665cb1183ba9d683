import type { LocalDate } from '../time';
import { joinForms, type CanonicalWord } from './canonical-text';
import { extractDateTerms, type DateTerm } from './date-terms';
import { removeCourtesies } from './grammar/courtesies';

/** A whole message, or some of its clauses. */
export interface Passage {
  words: CanonicalWord[];
  /** Canonical text without courtesies, in which `DATE` replaces `terms`. */
  text: string;
  terms: DateTerm[];
}

export function toPassage(words: CanonicalWord[], today: LocalDate): Passage {
  return {
    words,
    ...extractDateTerms(removeCourtesies(joinForms(words)), today),
  };
}
