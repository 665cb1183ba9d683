import { compilePattern } from '../patterns';
import { NO_OBJECT, PERSON, skipWords, SUBJECT } from './fragments';

/** What a substitute does. */
const TAKE_SHIFT = '(cover|work|does|take|pick|come in|fill|help)';
/** What a manager does to obtain a substitute. */
const RECRUIT = '(call|phone|text|ask|get|bring|put|offer|use|pull|draft|give)';
const STAFFED = '(cover|covering|covered|fill|pick|picked)';

export const COVER_CANDIDATES = compilePattern`
  replace|candidate
  |${PERSON} ${skipWords(3)}(can|able to|would|want to) ${skipWords(4)}(${TAKE_SHIFT}|swap)
  |(who|anyone) ${skipWords(2)}((can|should|would|does) (i|we)|(i|we) can|worth) (${RECRUIT}|asking)  # who can I get for tonight
  |(who|anyone) can (i |we )?OTHER (in |on |for )+(DATE|USER)|borrow (anyone|staff)  # who can I rope in for Friday
  |(and|that) can ${TAKE_SHIFT}|can (anyone|USER) ${skipWords(2)}${TAKE_SHIFT}
  |^(?!.*(shift ${skipWords(2)}available|available shift|holiday|day .*available)).*available
  |(find|get|best|ask|call) ${skipWords(3)}cover|(need( for)?|find|want|look for) (me )?(anyone|(a|another|\d( more)?) staff)(?<!(shift|where) .*)(?! rota| list| hours| holiday)
  |(anyone|who|staff) ${skipWords(1)}(?<!(due|down|rota|meant|supposed|expected|going|booked|come|back|up|in|it|late) )to (${TAKE_SHIFT}|call|ask)
  |(who is|anyone) ((going )?spare|(around|about|there) to ${TAKE_SHIFT})
  |^(?!.*(what|which|any|many|shift|where|does we|no|who need) .*cover).*cover(?! need)|any cover for USER
  |USER (can not|is sick|is off|(has )?(drop|let|cancelled|OTHER)).* who (is (around|about|there)|has (i|we) got)
`;

export const OPEN_SHIFTS = compilePattern`
  unfilled|(open|empty|spare|available|extra) ${skipWords(1)}shift|^left shift|^open( SITE)? DATE$
  |shift .*(open|empty|spare|available|going(?! to)|to (give|offer|assign|allocate|be covered))|(shift|anything|day) .*nobody
  |(need|no|without|waiting|missing|to|for) ${skipWords(1)}${STAFFED}|cover need
  |(not|all|full|OTHER|we|everything|shift|DATE|SITE|rota) (been |yet )*(covered|picked)  # is Friday covered
  |shift .*(need|without|no|not got|not has|missing) ${skipWords(2)}(anyone|staff|name)
  |(without|no) ${skipWords(1)}(name|staff) .*rota
  |shift .*not (been )?(taken|OTHER)|shift can (staff|be) (${STAFFED}|take|OTHER)
  |(we|i|SITE) (is |still |going to be )?short|(we|i) ${skipWords(2)}enough (staff|cover)|missing (anyone|staff) .*rota
  |(where|when|day) .*(we|i) (still )?need (more )?(staff|anyone)
  |is the rota (full|OTHER)|(anything|what is) (still |left )?open
`;

export const SCHEDULED_HOURS = compilePattern`^(?!.*(worked|actual|so far)).*(
  hours (is|will) (USER|i) (be )?(work|doing|on|in|down|rota|booked|due)  # what hours is Sam doing
  |rota hours|hours ${skipWords(1)}rota
)`;

export const SCHEDULED_USERS = compilePattern`
  rota|shift
  |${SUBJECT} (next |put )?(
    (on|in)${NO_OBJECT}|work|worked|doing${NO_OBJECT}|covering|opening|open|close|start|commencing|finish|here|around
    |covered (to|at|for|on)|lined up|down|due|booked|expected|meant|supposed|at (the )?SITE|at work|with USER
  )
  |should ${skipWords(1)}be (in|on|work|here)|who (has|does|is|will) (i|we) (going to )?(got|has)|where is USER
  |(headcount|many staff|staff numbers|^staff) .*DATE|^work DATE|DATE .*staff( OTHER)?$|^\S+ staff DATE|^DATE staff|^USER when (work|in|on)
  |(who|anyone|USER) ${skipWords(2)}(on|in|behind|run) (the )?(OTHER|site|to) .*DATE  # who's on the bar tonight
`;
