import { applyRewrites, compilePattern, type Rewrite } from './patterns';
import { isChangeRequest, isOutOfScope } from './scope-rules';
import type { AnswerableIntent, AssistantIntent } from './types';

/** Reduces idioms to one keyword, so that their parts ("off", "late", "sign") match no other rule. */
const IDIOM_REWRITES: Rewrite[] = [
  [
    compilePattern`^(good )?(morning|afternoon|evening)(?= ,| who| is| any)|[,-]|please|thanks|hi|just|actually|else`,
    '',
  ],
  [
    compilePattern`right now|at (the|this) (moment|minute)|at present|as we OTHER`,
    'now',
  ],
  [
    compilePattern`(it is )?(for|before|ahead of) (i (run|does) )?(the )?pay( run)?|pay(?= holiday)`,
    '',
  ],
  // The title of a document can contain any keyword.
  [
    compilePattern`(?<=(sign|unsigned|read) )(the |our )(\S+ ){1,4}policy`,
    'policy',
  ],
  [
    compilePattern`(\S+ )?(sick|holiday|absent|mobile|phone|pay|disciplinary|grievance|email) policy(?=.* (sign|unsigned))`,
    'policy',
  ],
  [
    compilePattern`^how (is (in|on|off|work|sick|late)|can cover|has not)`,
    'who $1',
  ],
  [compilePattern`(any|some) 1`, 'anyone'],
  [
    compilePattern`2(?= (fill|cover|work|sign|approve|take|be|does|use|review|clock))`,
    'to',
  ],
  [compilePattern`4(?= (USER|SITE|DATE|me|approval))`, 'for'],
  [
    compilePattern`^((in|on|on site|on duty|work|here)( (at|on|now|DATE|SITE))+|on site)$`,
    'who is $&',
  ],
  [compilePattern`no 1`, 'nobody'],
  [
    compilePattern`(?<=(who is|anyone|USER|day|time) )of(?= DATE| sick| on| at| in|$)`,
    'off',
  ],
  [compilePattern`time (sheet|sheets)`, 'timesheet'],
  [compilePattern`right (to|2) work|1st OTHER certificate`, 'certificate'],
  [compilePattern`out of date|up to date|in date`, 'expire'],
  [
    compilePattern`(fit|doctor) (note|notes)|under the weather|not (OTHER )?well|(?<=^(who|is|has) (is |has )?(anyone |USER )?(still |been )?)sign off(?! .*timesheet)|sign off (sick|work|with|by (the |a |his )?doctor)`,
    'sick',
  ],
  [compilePattern`sign off|(my|an|to) ok`, 'approve'],
  [
    compilePattern`(sign|check|reported) (in|into)(?! (DATE|sick|the))|clock (on|into)(?! DATE)`,
    'clock in',
  ],
  [
    compilePattern`(sign|check) in(?= DATE)(?<!(contract|policy|document).*)`,
    'clock in',
  ],
  [
    compilePattern`(on|does|doing|work|the) (a |the )?(lates|late)( shift)?(?! (staff|list|arrive|ones|report|start))|late (shift|finish|night)`,
    '$1 evening shift',
  ],
  [
    compilePattern`no (call no )?show|on time|absent without \S+|unauthorised absent`,
    'late',
  ],
  [
    compilePattern`near (miss|misses)|challenge 25|(id|underage) (check|sale|challenge)`,
    'incident',
  ],
  [compilePattern`turn away`, 'refusal'],
  [
    compilePattern`(want|after|look for|asked for) (extra|more) (hours|shift)`,
    'available',
  ],
  [compilePattern`time off|annual holiday`, 'holiday'],
  [
    compilePattern`(?<=did USER )holiday|(?<=(has USER|who|who has|anyone) )(left|gone home|went home)`,
    'clock out',
  ],
  [
    compilePattern`(step|stand|fill|OTHER) in(?= for)|(step|stand|fill) in(?! DATE$)|help out`,
    'cover',
  ],
  [
    compilePattern`(short|under) (covered|OTHER|of staff|on staff)|up for grabs|going spare`,
    'unfilled',
  ],
];

const PERSON = '(who|anyone|everyone|nobody|staff|USER|many|i|he|they)';
/** Words that can separate a subject from its predicate. */
const FILLER = `( (is|was|has|had|does|will|would|be|been|got|i|we|all|still|already|now|there|going|to|of|my|the|our|staff|that|definitely|physically|come|(at |from |in )?SITE|DATE))*`;
/** Rejects a preposition whose object is outside the vocabulary, as in "in charge". */
const NO_OBJECT = '(?! (the |a |my )?OTHER)';
const DOCUMENT = '(document|contract|policy)';
const ABSENT = '(holiday|off|away|absent|unavailable|maternity|paternity)';
const NO_DATE =
  '^(?!.*(DATE|daytime|when|next|night|morning|afternoon|evening|later|day))';

/** The first rule that matches decides the intent. */
const INTENT_RULES: [AnswerableIntent, RegExp][] = [
  [
    'unsigned_documents',
    compilePattern`
      unsigned|sign(?! (out|up))|(not|to|has USER) (read|returned|return|accept|OTHER) .*(contract|policy)
      |(outstanding|pending|waiting( on| for)?) (USER |any |the )?${DOCUMENT}|(contract|policy) .*(back|returned)|${DOCUMENT} (\S+ ){0,2}(outstanding|pending|waiting)`,
  ],
  [
    'expiring_documents',
    compilePattern`
      ^(?!.*(holiday|day left|out of)).*(expire|run out|renew)|certificate|compliance|(document|check) .*(run out|due|overdue|valid|invalid|missing|renew)
      |(missing|overdue|invalid|valid) document|document .*(ok|end|ending)|^who is OTHER( OTHER)? is (due|overdue)`,
  ],
  [
    'report_counts',
    compilePattern`
      incident|refusal|refused .*sale|sale .*(refused|turn down)|many .*refused(?<!(holiday|request|swap).*)
      |^(?!.*(hours|sick|late|holiday|absent|rota)).*(reports(?! to)|(any|many|a) report|(anything|what) (\S+ ){0,2}reported)`,
  ],
  [
    'pending_approvals',
    compilePattern`
      approve|approval|pending|request|(?<!(who|anyone) (can|able to) )swap|queue|(not|be|need|been|get|getting) (\S+ )?approved|approved( yet|$)
      |waiting(?! (\S+ ){0,3}(cover|covered|picked|arrive|clock|turn|come))(?<!who is we (still )?waiting)
      |(to|need|for) (my |a )?(review|attention)|(asked|asking|put in) for .*(holiday|off)
      |(anything|what is|holiday|timesheet) (\S+ )?outstanding(?! for USER)|outstanding (timesheet|items)
      |(any|many) timesheet|^timesheet$|timesheet .*(check|does|look)`,
  ],
  [
    'leave_balance',
    compilePattern`(much|many) (\S+ ){0,2}(holiday|day|off) (\S+ )?can (USER|i)`,
  ],
  [
    'cover_candidates',
    compilePattern`
      ${PERSON} (\S+ ){0,3}(can|able to|would|want to) (\S+ ){0,4}(cover|swap|work|does|take|pick|come in|fill|call|ask|get in|bring in|put|help|offer)
      |(and|that) can (cover|work|come in|help)|can (anyone|USER) (\S+ ){0,2}(cover|work|does|take|pick|come in|fill)
      |^(?!.*(shift (\S+ ){0,2}available|available shift|holiday|day .*available)).*available
      |replace|candidate|(find|get|best|ask|call) (\S+ ){0,3}cover|(need|find|want) (me )?anyone(?<!shift .*)
      |(anyone|who|staff) (\S+ )?to (cover|fill|take|pick|work|does|call|ask)|who should i (ask|call)|(who is|anyone) spare
      |^(?!.*(what|which|any|many|shift|where|does we|no|who need) .*cover).*cover(?! need)|any cover for USER
      |USER (can not|is sick|is off|has (drop|OTHER) out).* who is (around|about|there)`,
  ],
  [
    'open_shifts',
    compilePattern`
      unfilled|(open|empty|spare|available|extra) (\S+ )?shift|shift .*(open|empty|spare|available|nobody|going(?! to))
      |(need|no|without|waiting|missing|to|for) (\S+ )?(cover|covering|covered|fill|pick|picked)|cover need
      |(not|all|full|OTHER|we|everything|shift|DATE|SITE|rota) (been |yet )?(covered|picked)|shift .*(need|without|no|not got|missing) (\S+ ){0,2}(anyone|staff)
      |shift .*not (been )?(taken|OTHER)|(we|i|SITE) short|is the rota (full|OTHER)|(anything|what is) (still |left )?open`,
  ],
  ['sick_users', compilePattern`sick|off with (a |the )?OTHER`],
  [
    'leave_balance',
    compilePattern`
      balance|(holiday|day) .*(left|to take|to use|to book|owed|available|outstanding|expire|carry)|(left|out of|low on|enough|most|least) (\S+ ){0,2}holiday
      |left day|left to (take|use|book)|not (taken|use) (\S+ ){0,2}holiday|(much|many|what) \S+ USER (\S+ )?left$|(much|many) (\S+ ){0,2}holiday (\S+ )?(has|does|did|can|is|for) (?!.*booked .*DATE)(USER|i|everyone|the staff|staff|each)
      |many day (off )?(has|does|can) (USER|i) (still |already )?(got|has|take|taken|book|get)(?! off DATE)|taken (up )?(all|of) .*holiday|much holiday(?! is booked)`,
  ],
  [
    'late_users',
    compilePattern`
      late|lates|(not|failed to|yet to|still to|forgot to|forgotten to) (\S+ )?(clock(?! out)|turn|show|arrive|made it)
      |(did|has) (\S+ )?not (come|make it) in|miss (\S+ ){0,2}(shift|clock|work|start)|${PERSON}${FILLER} (missing|overdue)
      |not (in|here) yet|(clock in|arrive|come in|got in) after|(should|meant|supposed|due|rota) .*(but|and) .*not|${NO_DATE}.*not (in|here)|still not (in|here)
      |(did|has|is) (everyone|all (the )?staff) (clock in|turn up|show up|arrive|made it|make it|here)|${NO_DATE}.*is everyone in|did USER (turn|show) up|should .*by now|who is we (still )?waiting|waiting .*(arrive|clock|turn|come)|run behind`,
  ],
  [
    'scheduled_users',
    compilePattern`^(?!.*worked).*(hours (is|will) (USER|i) (be )?(work|doing|on|in|down|rota|booked|due)|rota hours|hours (\S+ )?rota)`,
  ],
  [
    'hours_worked',
    compilePattern`
      hours|timesheet|(how long|how much|total|time) .*worked|(how long|how much) (time )?(did|was) .*(work|does|(?<!(off|sick|away|holiday) .*)(in|on|here) for|on (site|shift))|worked (the )?(most|least|over|more)|total time|USER total(?! \S*holiday)|work .*(total|altogether)`,
  ],
  [
    'on_leave_users',
    compilePattern`
      ^(?!.*clock off).*${ABSENT}|not (\S+ )?(in|work|here|around)|${PERSON}${FILLER} out${NO_OBJECT}|USER (\S+ ){0,2}(back|return)|who is (due )?back`,
  ],
  [
    'clocked_in_users',
    compilePattern`
      clock|on (a |his |him )?(break|lunch)|(USER|who|anyone|everyone)${FILLER} (arrive|turn up|show up|made it|start yet)|did USER (get|come) in|has USER (start|finish)
      |^(?!.*(rota|due|meant|supposed|should)).*(${PERSON} .*(in|on|work|here|there|around|about|got|at SITE)|headcount) (\S+ ){0,3}(now|yet|so far)
      |${PERSON} (\S+ ){0,2}(now|still|already) (in|on|work|here|there|at)(?! (on )?DATE)
      |${NO_DATE}.*(${PERSON}${FILLER} (in${NO_OBJECT}|here|present|around|at work|work(?! (the |a )?(shift|early))|at (the )?SITE|on (the )?(site|duty|shift$))|where is USER|headcount)|attendance`,
  ],
  [
    'scheduled_users',
    compilePattern`
      rota|shift|${PERSON}${FILLER} (next )?((on|in)${NO_OBJECT}|work|worked|doing|covering|opening|open|close|start|finish|here|around|lined up|down|due|booked|expected|meant|supposed|at (the )?SITE|at work)
      |should (\S+ )?be (in|on|work|here)|who (has|does) (i|we) (got|has)|where is USER|(headcount|many staff|staff numbers|^staff) .*DATE|^work DATE
      |(who|anyone|USER)${FILLER} (on|in|behind|run) (the )?(OTHER|site|to) .*DATE`,
  ],
];

/** `text` is canonical text in which dates are replaced by `DATE`. */
export function classifyIntent(text: string): AssistantIntent {
  const reducedText = applyRewrites(text, IDIOM_REWRITES);
  if (isChangeRequest(text) || isOutOfScope(reducedText)) return 'unknown';
  return (
    INTENT_RULES.find(([, pattern]) => pattern.test(reducedText))?.[0] ??
    'unknown'
  );
}
