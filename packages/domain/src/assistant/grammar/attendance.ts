import { compilePattern } from '../patterns';
import { NO_OBJECT, PERSON, skipWords, SUBJECT } from './fragments';

const NO_DATE =
  '^(?!.*(DATE|daytime|when|next|night|morning|afternoon|evening|later|day))';
const ARRIVE =
  '(clock in|turn up|show up|arrive|made it|make it|come in|got in|get in)';

export const LATE_USERS = compilePattern`
  late|lates|run behind
  |(not|failed to|yet to|still to|forgot to|forgotten to) ${skipWords(1)}(clock(?! out| off)|turn|show|arrive|made it|(report|reported) (for|to))
  |(did|has) ${skipWords(1)}not (come|make it) (in|to)
  |(miss|missing) ${skipWords(2)}(shift|clock|work|start)|shift (was |has been )?miss|missing staff|${SUBJECT} (missing|overdue)(?! .*holiday)
  |not (in|here) yet|still not (in|here)|${NO_DATE}.*not (in|here)
  |${ARRIVE} after
  |(should|meant|supposed|due|rota|expected) .*(but|and|that) .*not|should .*by now  # who should be here but isn't
  |(did|has|is) (everyone|all (the )?staff) (${ARRIVE}|here)|${NO_DATE}.*is everyone in
  |did USER (turn|show) up
  |who is we (still )?waiting|waiting .*(arrive|clock|turn|come)
`;

export const HOURS_WORKED = compilePattern`
  hours|timesheet|total time|USER total(?! holiday)|work .*(total|altogether)
  |(how long|how much|total|time) .*worked
  |(how long|how much) (time )?(did|was) .*(work|does|(?<!(off|sick|away|holiday) .*)(in|on|here) for|on site|shift)
  |worked .*so far|worked (the )?(most|least|over|more)
  |(worked|actual) (vs|versus|against|and) (rota|planned)|(rota|planned) (vs|versus|against|and) (worked|actual)
`;

export const CLOCKED_IN_USERS = compilePattern`
  clock|attendance|on (a |his |him )?(break|lunch)|active .*now|mid shift
  |${SUBJECT} (arrive|turn up|show up|made it|start (yet|work$))|did USER (get|come) (in|here|to work)|has USER (start|finish)
  |^(?!.*(rota|due|meant|supposed|should)).*(${PERSON} .*(in|on|work|here|there|around|about|got|at SITE)|headcount) ${skipWords(3)}(now|yet|so far)
  |${PERSON} ${skipWords(2)}(now|still|already) (got )?(in|on|work|here|there|at|active)(?! (on )?DATE)
  |${NO_DATE}.*(
    ${SUBJECT} (in${NO_OBJECT}|here|present|around|at work|work(?! (the |a )?(shift|early))|at (the )?SITE|on (the )?(site|duty|shift$))
    |where is USER|headcount
  )
`;
