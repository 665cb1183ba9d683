import { splitWords } from '../lexicon';
import { compilePattern } from '../patterns';
import { OUT_OF_SCOPE_WORDS } from '../vocabulary/word-classes';
import { AUXILIARY, PERSON, skipWords } from './fragments';
import { UNSUPPORTED_DETAILS } from './unsupported-details';

const UNSUPPORTED_TOPIC = compilePattern`${splitWords(OUT_OF_SCOPE_WORDS).join('|')}`;

const PERSONAL_DETAILS = compilePattern`
  (much|what) .*(an|per|a) hours$  # what's Sam on an hour
  |email|contact|(phone|USER|his|him|OTHER) number(?! of)|number for|(USER|staff) live
  |^who is (on|in) (my|the|our) staff$|when did USER start$|start date|^(what|which) (staff|OTHER) is USER (in|on)$|how long has USER (worked|been( work)?) (here|with us|for us)
  |the (best|worst|OTHER) staff(?! to| for)|in OTHER of(?!.*DATE)
`;

const ADVICE = compilePattern`
  how (does|can|should|would) (i|we|you|staff|anyone)|where (does|can) i|how to|how does .* work
  |(?<!(who|what) )should (i|we)|what (should|does) i (does|tell)|is it ok
  |what (happened )?if|what happened (when|to (?!USER)\S+)|^if (an?|anyone|staff)|^what is (an? \S+|(annual )?holiday$)
`;

const EMPLOYMENT_RULES = compilePattern`
  (sick|holiday|late|absent|hours|the|our) policy (on|for|about|OTHER)|what is (the|our) ${skipWords(2)}policy
  |(sick|holiday|late|absent|hours) policy
  |^(does|must) (i|we|staff) (has|need) to (give|let|offer|keep|report|OTHER)
  |need a sick|(before|after|when) .*sick is need  # when is a fit note needed
  |^(can|must|should) (a |an )?staff|^does (i|we) need an? (certificate|contract|policy)
  |total (as|towards)|(come|taken) out of|(without a|many) break|between shift|in 1 (day|week|month|year)$(?<=hours.*)
  |how (many|much|long) .*(can|should|must|does|is) (an?|\d+ year|under) (?!USER)\S+
  |how (long|often) (is|does) (a |the )?certificate
`;

/** The caller states something about themselves, which the assistant cannot record. */
const FIRST_PERSON_STATEMENT = compilePattern`^(
  i (is|will be|is going to be|OTHER) (off |run )?(sick|late)|i (need|want) (a|some) holiday$
  |(i|we) (does not (need|want)|can not (clock|work|come|make|log|sign)|forgot to)
)`;

const PREMISES = compilePattern`
  clock (change|go)|(opening|open|close|OTHER|site) times|(opening|open) hours|(is|does) (we|SITE|the site) (open|close)(?! shift)
  |^(is )?(the|my|our) ${skipWords(2)}OTHER (at SITE )?(is |was |does )?(not |still )?work  # is the lift working
`;

/** An unrecognised noun or verb carries the meaning, and no date suggests a question about who is on or off. */
const UNRECOGNISED_HEAD = compilePattern`^(?!.*(DATE|when|left|balance|approv|pending|waiting|sign)).*(
  (holiday|rota) OTHER$  # rota editor
  |(has|did|does|will) USER OTHER (to )?(his |him )?holiday
)`;

/** An unrecognised word is the predicate or restricts the subject, so an answer without it would be to another question. */
const UNRECOGNISED_PREDICATE = compilePattern`
  ^(${AUXILIARY} )?(${PERSON}|what)( (${AUXILIARY}|not|been))* OTHER (about |at |with )?(the|his|him|my|USER) (rota|incident|timesheet)  # who complained about the rota
  |(staff|anyone|rota|shift|DATE) (who|that) (has|is|can) (an? )?OTHER$  # anyone on the rota who has a van
  |^who (work|worked) (the )?OTHER$|(turn|switch) (off|on) (the |his )?OTHER
`;

const TEAM_SUBJECT = compilePattern`
  who|anyone|everyone|nobody|staff|USER|shift|rota|hours|holiday|sick|absent|timesheet|approval|approve|swap|request
  |document|certificate|compliance|contract|policy|sign|unsigned|unfilled|cover|replace|incident|refusal|refused|reports
  |(any|of|for) late|attendance|headcount|clock|training|badge|balance
`;

/** Returns whether `text` has a topic that no template covers, or a subject other than the team ("is the delivery late"). */
export function isOutOfScope(text: string): boolean {
  return (
    [
      UNSUPPORTED_TOPIC,
      PERSONAL_DETAILS,
      ADVICE,
      EMPLOYMENT_RULES,
      FIRST_PERSON_STATEMENT,
      PREMISES,
      UNRECOGNISED_HEAD,
      UNRECOGNISED_PREDICATE,
      ...UNSUPPORTED_DETAILS,
    ].some((pattern) => pattern.test(text)) ||
    (text.includes('OTHER') && !TEAM_SUBJECT.test(text))
  );
}
