import { applyRewrites, compilePattern, type Rewrite } from '../patterns';

/** Misspellings that are words themselves, which only the adjacent words reveal. */
const HOMOPHONE_REWRITES: Rewrite[] = [
  [
    compilePattern`^how (is (in|on|off|work|sick|late)|can cover|has not)`,
    'who $1',
  ],
  [compilePattern`(any|some) 1`, 'anyone'],
  [compilePattern`every 1`, 'everyone'],
  [compilePattern`no 1`, 'nobody'],
  [
    compilePattern`2(?= (fill|cover|work|sign|approve|take|be|does|use|review|clock))`,
    'to',
  ],
  [compilePattern`4(?= (USER|SITE|DATE|me|approval))`, 'for'],
  [
    compilePattern`(?<=(who is|anyone|USER|day|time) )of(?= DATE| sick| on| at| in|$)`,
    'off',
  ],
];

const DOCUMENT_REWRITES: Rewrite[] = [
  [compilePattern`sign off( on)?(?= .*(contract|policy))`, 'sign'],
  // The title of a document can contain any keyword.
  [
    compilePattern`(?<=(sign|unsigned|read|accept|agreed to) )(the |our )(\S+ ){1,4}(policy|procedure|rules|notice)`,
    'policy',
  ],
  [
    compilePattern`(\S+ )?(sick|holiday|absent|mobile|phone|pay|disciplinary|grievance|email) (policy|procedure)(?=.* (sign|unsigned))|OTHER of conduct`,
    'policy',
  ],
  [compilePattern`self certificate`, 'sick'],
  [compilePattern`right to work`, 'certificate'],
  [compilePattern`(1st|first) aid`, 'training'],
  [
    compilePattern`(up to date|behind) (with|on)(?= (the |my )?(approval|timesheet|request))`,
    'pending',
  ],
  [
    compilePattern`out of date|up to date|in date|(?<=(still|document|certificate) )this$`,
    'expire',
  ],
];

const ABSENCE_REWRITES: Rewrite[] = [
  [
    compilePattern`
      (fit|doctor) (note|notes)|medical (holiday|absent)|under the weather|not (OTHER )?well
      |(?<=^(who|is|has) (is |has )?(anyone |USER )?(still |been |now )?)sign off(?! .*timesheet)
      |(?<=(who|anyone|USER) (has )?)call (in|out|off)(?= DATE| at|$)
      |sign off (sick|work|with|by (the |a |his )?doctor)
    `,
    'sick',
  ],
  [compilePattern`not available`, 'unavailable'],
  [
    compilePattern`time off|annual( holiday)?(?! hours)|out of (the )?site`,
    'holiday',
  ],
  [
    compilePattern`(?<=did USER )holiday|(?<=(has USER|who|who has|anyone) )(left|gone home|went home)(?! to| (the|a|his) OTHER)(?<!(much|many) .*)`,
    'clock out',
  ],
];

const ATTENDANCE_REWRITES: Rewrite[] = [
  [compilePattern`time (sheet|sheets|card)`, 'timesheet'],
  [compilePattern`sign off|(my|an|to) ok|to does list`, 'approve'],
  [
    compilePattern`
      (sign|check|reported) (in|into)(?! (DATE|sick|the))(?<!(incident|refusal|hours) .*)
      |(sign|check) in(?= DATE)(?<!(contract|policy|document).*)
      |clock (on|into)(?! DATE)|(?<=(who is|USER|anyone) )reported on(?! DATE)|made an arrive|any sign of|roll call
    `,
    'clock in',
  ],
  [
    compilePattern`(back (from|off)|gone (for|on|to)|(out|away|off) (for|at|on)|at|taking|has) (a |his |him )?(break|lunch)(?! from)`,
    'on break',
  ],
  [
    compilePattern`clock up|time (reported|clock|spent)|(?<=much )time(?= (did|has))`,
    'hours',
  ],
  [
    compilePattern`(on|does|doing|work|the|shift or|shift and) (a |the )?(lates|late)( shift)?(?! (staff|list|arrive|ones|report|start))|late (shift|finish|night)`,
    '$1 evening shift',
  ],
  [
    compilePattern`no (call no )?show|on time|absent without \S+|unauthorised absent|non attendance`,
    'late',
  ],
];

const ROTA_REWRITES: Rewrite[] = [
  [compilePattern`line up|duty manager`, 'rota'],
  [compilePattern`(?<=(anything|shift|what|still) )need rota`, 'unfilled'],
  [compilePattern`lock up`, 'close'],
  [
    compilePattern`knock off|(?<=(time|when) (does|will) USER )get off`,
    'finish',
  ],
  [compilePattern`out(?= on the site)`, ''],
  [
    compilePattern`(want|after|look for|asked for|up for) (some |any |an )?(extra|more) (hours|shift)`,
    'available',
  ],
  [
    compilePattern`(an? |another )?(extra|spare) (OTHER of )?(hands|staff)|back up(?= for)`,
    'replace',
  ],
  [
    compilePattern`OTHER in(?= for USER)|(step|stand) in|fill in(?! DATE$)|(?<=can )(fill|OTHER) in|help (me |us )?out|(?<=(can|to) )take over`,
    'cover',
  ],
  [
    compilePattern`(short|under) (covered|OTHER|of staff|on staff)|(?<=we )(a|\d) staff (down|short)|up for grabs|(?<!anyone |who is )going spare`,
    'unfilled',
  ],
];

const IDIOM_REWRITES: Rewrite[] = [
  [compilePattern`[,-]`, ''],
  [compilePattern`he`, 'USER'],
  [
    compilePattern`right now|(at|right) (the|this) (moment|minute|second)|at present|as we OTHER`,
    'now',
  ],
  [
    compilePattern`(it is )?(for|before|ahead of) (i (run|does) )?(the )?pay( run)?|(?<=many hours )(should i|does i|to) pay|pay(?= holiday)`,
    '',
  ],
  [
    compilePattern`near (miss|misses)|challenge 25|(id|underage) (check|sale|challenge)(?! .*(expire|due))`,
    'incident',
  ],
  [compilePattern`turn (\S+ )?away|knock back|refused (to )?serve`, 'refusal'],
  // Fragments omit the subject, or put it last.
  [compilePattern`^((?:SITE |DATE )+)who$`, 'who is on $1'],
  [
    compilePattern`^(?=\S+ )((SITE|now|still) )*(in|on|work|here)( (site|duty|shift|at|on|now|DATE|SITE))*$`,
    'who is $&',
  ],
  ...HOMOPHONE_REWRITES,
  ...DOCUMENT_REWRITES,
  ...ABSENCE_REWRITES,
  ...ATTENDANCE_REWRITES,
  ...ROTA_REWRITES,
];

/** Reduces each idiom to one keyword, so that its parts ("off", "late", "sign") match no other rule. */
export function reduceIdioms(text: string): string {
  return applyRewrites(text, IDIOM_REWRITES);
}
