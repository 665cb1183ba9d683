import { joinForms, type CanonicalWord } from './canonical-text';
import { removeCourtesies } from './grammar/courtesies';
import { AUXILIARY, CHANGE_VERB, QUESTION_WORD } from './grammar/fragments';
import { compilePattern } from './patterns';

const CONJUNCTION = compilePattern`^(,|-|so(?! far)|because|cos|(as|before|but) (i|we|USER))`;
const QUESTION_OPENING = compilePattern`^(who ${AUXILIARY}|how (many|much)|${AUXILIARY} (anyone|you))`;
const REQUEST_OPENING = compilePattern`^(
  ${QUESTION_WORD}|${AUXILIARY}|${CHANGE_VERB}|any|anyone|anything|show|list|find|check|need
  |(i|we) (need|want|would like|is (after|look for))
  |(\S+ ){1,3}(who|that|which)  # staff who are late
)`;
const SUBJECT_AND_VERB = compilePattern`
  ^((as|before|but|if) )?(i|we|he|they) \S+
  |^USER (OTHER|cancelled|drop|start|finish|left|come|look|going|gone|done)|OTHER (gone|been|got)
  |\S+ (${AUXILIARY}|want|need|says|said|asked|call|went|forgot) \S+
`;

export function isStatement(clause: CanonicalWord[]): boolean {
  const text = removeCourtesies(joinForms(clause));
  return !REQUEST_OPENING.test(text) && SUBJECT_AND_VERB.test(text);
}

/** Splits at punctuation and conjunctions, and where a question follows a statement without either. */
export function splitClauses(words: CanonicalWord[]): CanonicalWord[][] {
  const clauses: CanonicalWord[][] = [];
  words.forEach((word, index) => {
    const clause = clauses.at(-1);
    const remainingText = joinForms(words.slice(index));
    if (
      !clause ||
      CONJUNCTION.test(remainingText) ||
      (QUESTION_OPENING.test(remainingText) && isStatement(clause))
    )
      clauses.push([word]);
    else clause.push(word);
  });
  return clauses;
}
