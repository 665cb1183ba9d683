import { compilePattern } from '../patterns';
import { CHANGE_VERB, skipWords } from './fragments';

const CLAUSE_SEPARATOR =
  / (?:[,-]|so|then|and(?! (?:swap|sign|clock|open|refused|report|request|close|rota))) /;

const REQUEST_PREFIX = compilePattern`^((
  now|(can|would|will) (you|we|i)( be able to| mind)?|is it possible to|go ahead|go|help me|let us
  |((i|we) )?(need|want|(would|should) like|is OTHER)( you)? to
) ?)+`;

const RECORD = '(shift|holiday|timesheet|request|swap|rota)';

const IMPERATIVE = compilePattern`^(
  ${CHANGE_VERB} \S+|(approve|reject|decline|cancel|publish|delete)$
  |(OTHER|ok|knock) (USER|the|all|that|his|an?) ${skipWords(3)}${RECORD}  # a verb outside the vocabulary
)`;

/** Clauses that start with a change verb, but ask for information or use the word as a noun. */
const READ_ONLY_OPENING = compilePattern`^(
  (tell|give|get|remind|update|let) (me|us)(?! to | (a |the )?(day|DATE) off)
  |(get|give) (a |an |the )?(list|total|number|hours|rota|cover|summary|breakdown|open|pending|USER (hours|holiday|rota|shift)(?! to))
  |(generate|create|make) (me )?(a |an |the )?(list|summary|breakdown|hours report)
  |bring up|add up|clock (status|times|list|in(?! (USER|everyone|all|the)))|call in sick
  |swap (request|waiting|pending|to|approval|need|outstanding|that|for (me|approval))
  |(rota|report|request) (?!(USER|him|me) (on|in|as|for|sick|off|to|late)|an? |holiday|incident|DATE off|time off)\S+
  |open (?!an? |up |USER|the shift)\S+|fire (OTHER|policy|training|roll|certificate|list)|refused (sale|OTHER|\S+ sale)
  |sign (contract|policy|document)$|sign (off )?(need|pending|waiting|outstanding|sick|status)
  |replace (for|need|candidate)|fill in for|(set|record|log|split) of
)`;

const EMBEDDED_CHANGE = compilePattern`
  (can|would|will) you (approve|book|cancel|add|remove|delete|move|put|mark|record|log|assign|change|send)(?! up)
  |(?<!(much|many) .*)can (USER|i) (has|take|get|book) (?!.*(who|list|shift|balance|left)).*(off|holiday)
  |you mind (booking|putting|moving|cancelling|changing|adding|removing|deleting|taking|approve)
  |^USER can (has|take|go|does|work)|^shift USER to|says (yes|no) to
  |can USER (\S+ )?be (taken|put|booked|OTHER) (off|on|in|as|down)
  |go ahead|can USER (swap|go|holiday|finish|start|move)
  |(approve|cancel|log|record|book|mark|remind|chase|message|delete) (it|him|that)
  |^cover .* with USER|^holiday an?|^(a )?new shift( for| on| DATE|$)|^USER (want|need) (to|DATE off|a day off)
  |(i|we) (want|need|would like) USER (to|on|in|off|at)  # I'd like Sam to work Saturday
  |(USER|${RECORD}) need (taking|to be (taken|put)|putting|moving|cancelling|changing|adding|removing|deleting|booking)
`;

/** Returns whether any clause of `text` asks for something to be changed or sent. */
export function isChangeRequest(text: string): boolean {
  return (
    EMBEDDED_CHANGE.test(text) ||
    text
      .split(CLAUSE_SEPARATOR)
      .map((clause) => clause.replace(REQUEST_PREFIX, '').trim())
      .some(
        (clause) => IMPERATIVE.test(clause) && !READ_ONLY_OPENING.test(clause),
      )
  );
}
