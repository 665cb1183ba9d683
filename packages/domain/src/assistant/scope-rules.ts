import { CHANGE_VERBS, OUT_OF_SCOPE_WORDS } from './lexicon';
import { compilePattern } from './patterns';

const COURTESY_PREFIX = new RegExp(
  `^((${[
    'hi|ok|right|so|oh|yes|sorry|please|just|quickly|now|also|then|thanks|(good )?morning',
    '(can|would|will) (you|we|i)( be able to)?|is it possible to|go ahead|go|help me|let us',
    '((i|we) )?(need|want|would like)( you)? to',
  ].join('|')}) )+`,
);

const CHANGE_VERB = compilePattern`^(${CHANGE_VERBS.join('|')}) \S+`;

/** Clauses that start with a change verb, but ask for information or use the word as a noun. */
const READ_ONLY_OPENING = compilePattern`^(
  (tell|give|get|remind|update|let) (me|us)(?! to | (a |the )?(day|DATE) off)
  |get (a |the )?(list|total|number|hours|rota|cover|summary|breakdown|open|pending|USER (hours|holiday|rota|shift))
  |bring up|add up|clock in(?! (USER|everyone|all|the))|call in sick
  |swap (request|waiting|pending|to|approval|need|outstanding|that|for (me|approval))
  |(rota|report|request) (?!(USER|him|me) (on|in|as|for|sick|off|to|late)|an? |holiday|incident|DATE off|time off)\S+
  |open (?!an? |up |USER|the shift)\S+|fire (OTHER|policy)|refused (sale|OTHER|\S+ sale)
  |sign (contract|policy|document)$|sign (off )?(need|pending|waiting|outstanding|sick)|replace for|fill in for|(set|record|log) of
)`;

const EMBEDDED_CHANGE = compilePattern`
  (can|would|will) you (please )?(approve|book|cancel|add|remove|delete|move|put|mark|record|log|assign|change|send)
  |(?<!(much|many) .*)can (USER|i) (has|take|get|book) (?!.*(who|list|shift)).*(off|holiday)(?! balance)
  |can USER (swap|go|holiday|finish|start|move)
  |(approve|cancel|log|record|book|mark|remind|chase|message|delete) (it|him|that)
  |^cover .* with USER|^holiday an?|^(a )?new shift (for|on|DATE)|^USER (want|need) (to|DATE off|a day off)
  |(USER|shift|holiday) need (taking|to be (taken|put)|putting|moving|cancelling|changing|adding|removing|deleting|booking)`;

/** Returns whether any clause of `text` asks for something to be changed or sent. */
export function isChangeRequest(text: string): boolean {
  const clauses = text.split(
    / (?:[,-]|and(?! (?:swap|sign|clock|open|refused|report|request|close|rota))) /,
  );
  return (
    EMBEDDED_CHANGE.test(text) ||
    clauses
      .map((clause) =>
        clause.replace(COURTESY_PREFIX, '').replace(/( ,)+$/, ''),
      )
      .some(
        (clause) => CHANGE_VERB.test(clause) && !READ_ONLY_OPENING.test(clause),
      )
  );
}

const OUT_OF_SCOPE_TOPIC = compilePattern`
  ${OUT_OF_SCOPE_WORDS.join('|')}
  |email|contact|(an|per|a) hours$(?<=(much|what) .*)|(phone|USER|OTHER) number(?! of)|number for|how (does|can|should|would) (i|we|you|staff|anyone)|how to
  |how does .* work|(?<!(who|what) )should (i|we)|what should i (does|tell)|is it ok|what (happened )?if|what happened when|^if (an?|anyone|staff)
  |(sick|holiday|late|absent|hours|the|our) policy (on|for|about|OTHER)|what is (the|our) (\S+ ){0,2}policy
  |(opening|open|close|OTHER|site) times|(opening|open) hours|(is|does) (we|SITE|the site) (open|close)(?! shift)
  |^(does|must) (i|we|staff) (has|need) to (give|let|offer|keep|report|OTHER)|(before|after|when) .*(need a sick|sick is need)|need a sick
  |^(can|must|should) (a |an )?staff|^does (i|we) need an? (certificate|contract|policy)|what number as|in 1 (day|week|month|year)$(?<=hours.*)
  |^who is (on|in) (my|the|our) staff$|when did USER start$
  |how (many|much|long) .*(can|should|must|does|is) (an?|\d+ year|under) (?!USER)\S+|how (long|often) (is|does) (a |the )?certificate
  |^what is an? \S+|the (best|worst|OTHER) staff(?! to| for)|in OTHER of(?!.*DATE)`;

const TEAM_SUBJECT = compilePattern`
  who|anyone|everyone|nobody|staff|USER|shift|rota|hours|holiday|sick|absent|timesheet|approval|approve|swap|request
  |document|certificate|compliance|contract|policy|unsigned|unfilled|cover|incident|refusal|refused|reports|attendance|headcount|clock`;

/** Returns whether `text` has a topic that no template covers, or a subject other than the team ("is the delivery late"). */
export function isOutOfScope(text: string): boolean {
  return (
    OUT_OF_SCOPE_TOPIC.test(text) ||
    (text.includes('OTHER') && !TEAM_SUBJECT.test(text))
  );
}
