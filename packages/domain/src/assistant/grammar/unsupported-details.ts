import { compilePattern } from '../patterns';
import { PERSON, skipWords } from './fragments';

// Each of these questions has a template's keyword, but asks for a fact that the template's answer lacks.

/** Only a late start is compared with the rota. "Leave" has the canonical form `holiday`. */
const SHIFT_DEVIATION = compilePattern`^(?!.*sick).*(
  (holiday|left|finish|clock (in|out|off)|arrive|come in|got in|(turn|show) up|go|going|went|off|away|home|out) (too )?early(?! shift| DATE$(?<=(is|has) .*(holiday|off|away) early DATE))
  |(was|been) (${PERSON} )?early
  |(holiday|left|finish|clock (out|off)|worked) late
  |(clock (out|off)|did ${PERSON} (holiday|finish)) (before|after)
  |stay (late|behind|on|after|past)
)`;

const STAFF_TURNOVER = compilePattern`
  (does|did|will) ${PERSON} holiday(?= (us|DATE|at|on|the|work|yet)|$)|many staff (has )?left(?! to)|many staff work (here|for (us|me))$
  |leaving(?! .*holiday)|start (with|for) us|(here|with us) (the )?longest
`;

const WORK_LOCATION = compilePattern`
  (work|worked|clock in|is) (from|at) home|on call|on (a )?training
  |clock (in|out) (from|without|with|using|outside|for anyone|to the OTHER)|when USER clock|^where (did|was) .*clock
`;

const BREAK_HISTORY = compilePattern`^(?!.*(on (a |his |him )?(break|lunch)|hours)).*(break|lunch)`;

const STAFF_ATTRIBUTES = compilePattern`
  (part|full) time|hours contract|out of the \d+ hours|(under|over) \d+(?! hours| day| shift| times)(?<!(hours|worked|holiday|day) .*)
  |(shift|DATE) (that |who )?can OTHER$
`;

/** The templates report the state of a record, not what anyone did with it. */
const RECORD_HISTORY = compilePattern`
  ^who (approved|approve|rejected|declined|made|published) (USER|the|DATE|my)
  |(rota|shift) ${skipWords(2)}published|(holiday|request|swap|timesheet) ${skipWords(3)}(rejected|declined|denied|turn down)
  |(who|USER|everyone|anyone) (has )?(not )?(seen|read|look at|check) (the|his|him) (rota|shift)|swapped|swap .*most
`;

const ABSENCE_REASON = compilePattern`^what .*(sick|off) with(?! USER)`;

const PREDICTION = compilePattern`
  (likely|probably) .*(late|sick)|will (anyone|USER) be (late|sick)|many staff (will|does|would) (i|we) need(?! to)
`;

export const UNSUPPORTED_DETAILS = [
  SHIFT_DEVIATION,
  STAFF_TURNOVER,
  WORK_LOCATION,
  BREAK_HISTORY,
  STAFF_ATTRIBUTES,
  RECORD_HISTORY,
  ABSENCE_REASON,
  PREDICTION,
];
