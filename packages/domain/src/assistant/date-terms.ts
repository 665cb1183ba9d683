import { addMonths, type DateRange, type LocalDate } from '../time';
import { DATE_EXPRESSIONS } from './date-expressions';
import { getOffset, type DateContext } from './date-resolvers';
import { MONTHS } from './lexicon';
import {
  applyRewrites,
  compilePattern,
  DAY,
  MONTH,
  UNIT,
  WEEKDAY,
  type Rewrite,
} from './patterns';

const DAY_PART = '(?:morning|afternoon|evening|eve|night|lunch)';

const ORDINAL_REWRITES = Object.entries({
  first: '1st',
  second: '2nd',
  third: '3rd',
}).map(([word, ordinal]): Rewrite => [
  compilePattern`(?<=the |${MONTH} )${word}|${word}(?= (?:of|${MONTH}|week|weekend|quarter))`,
  ordinal,
]);

/** Reduces alternative phrasings to the ones in `DATE_EXPRESSIONS`. */
const DATE_REWRITES: Rewrite[] = [
  ...ORDINAL_REWRITES,
  [compilePattern`may(?= (?:i|we|be|has|need))`, 'can'],
  [compilePattern`(?:the )?previous`, 'last'],
  [compilePattern`valentine(?: day)?`, '14 february'],
  [compilePattern`halloween`, '31 october'],
  [compilePattern`bonfire night`, '5 november'],
  // The leave year need not be the calendar year.
  [
    compilePattern`(?<=(?:left|to use|to take|to book)(?: up)? )(?:before|by) (?:the )?(?:year end|end of (?:the )?year)`,
    '',
  ],
  [compilePattern`christmas eve`, '24 december'],
  [compilePattern`christmas week`, 'week of 25 december'],
  [compilePattern`over christmas(?! day)`, '24 december to 26 december'],
  [compilePattern`christmas(?: day)?`, '25 december'],
  [compilePattern`boxing day`, '26 december'],
  [compilePattern`new year eve`, '31 december'],
  [compilePattern`in the new year`, 'in january'],
  [compilePattern`new year(?: day)?`, '1 january'],
  [compilePattern`last (?:night|evening)`, 'yesterday'],
  // The canonical form of "am" is "is".
  [compilePattern`this (?:${DAY_PART}|is(?= ,|$| at))`, 'today'],
  [
    compilePattern`(${WEEKDAY}|today|tomorrow|yesterday) (?:${DAY_PART}|is(?= ,|$| at))`,
    '$1',
  ],
  [
    compilePattern`(?:this |the )?(?:come|upcoming) (${WEEKDAY}|weekend)`,
    'this $1',
  ],
  [
    compilePattern`(?:this |the )?(?:come|upcoming) (?=\d|${UNIT})(\S+)`,
    'the next $2',
  ],
  [compilePattern`the week after(?! next)`, 'week after next'],
  [compilePattern`the week before(?! last)`, 'week before last'],
  [compilePattern`(?:the )?week ahead`, 'the next week'],
  [
    compilePattern`(?:this )?past (${WEEKDAY}|weekend)|(${WEEKDAY}) (?:just )?gone`,
    'last $1$2',
  ],
  [compilePattern`(?:a )?(\d+) of ${UNIT}|a (\d+) ${UNIT}`, '$1$3 $2$4'],
  [compilePattern`(?:a )?few ${UNIT}`, '3 $1'],
  [
    compilePattern`(?<=in |within )a ${UNIT}|a ${UNIT}(?= (?:ago|on|from|today|tomorrow))`,
    '1 $1$2',
  ],
  [
    compilePattern`(?:the )?(1st|2nd|3rd|last) (week|weekend) (?:of|in)(?= ${MONTH}| \w+ month)`,
    '$1_$2',
  ],
  [
    compilePattern`(?:the last|(?:the |this )?past) ${UNIT}|last (fortnight)`,
    'last 1 $1$2',
  ],
  [compilePattern`the next ${UNIT}|(?:next|this) (fortnight)`, 'next 1 $1$2'],
  [compilePattern`past(?= \d)`, 'last'],
  [
    compilePattern`within(?= \d)|(expire|run out|due)(?: in)?(?= \d+ ${UNIT}(?! ago))`,
    '$1 in next',
  ],
  [compilePattern`(?:the |this )?(week|month|year) to date`, 'since this $1'],
  [
    compilePattern`(?<=(?:\d|\d\w\w|${MONTH}|${WEEKDAY}) )to (?:date|now)`,
    'to today',
  ],
  [compilePattern`(?:the )?month of(?= ${MONTH})`, ''],
  [
    compilePattern`(?:the )?(week|weekend) (?:commencing|of|ending|from(?= (?:the )?\d))(?: on)?`,
    '$1_of',
  ],
  [compilePattern`(end|rest|start) of (week|month|year)`, '$1 of this $2'],
  [compilePattern`(month|year) end`, 'end of this $1'],
  [compilePattern`all (week|month|year)`, 'this $1'],
  [
    compilePattern`USER (week|weekend|month)(?= look| like)`,
    'USER rota this $1',
  ],
  [compilePattern`(${WEEKDAY}|tomorrow) week`, '1 week on $1'],
  [
    compilePattern`((?:this|next|last) week) (?:, )?(?:on |from )?(${WEEKDAY}(?: (?:to |and |- )?${WEEKDAY})?)`,
    '$2 $1',
  ],
  [compilePattern`(${MONTH}) the (${DAY})`, '$1 $2'],
  [compilePattern`(?<=on the |${WEEKDAY} the )(\d\d?)(?! \d| -| to)`, '$1th'],
  [
    compilePattern`(?<!${DAY} (?:of )?)(${MONTH}) (${DAY}) (?:to|and|-) (${DAY})(?! ${MONTH})`,
    '$2 $1 to $3 $1',
  ],
  [compilePattern`(\d\d?) (?:to|-) (\d\d?)(/\d\d?(?:/\d+)?)`, '$1$3 to $2$3'],
];

const DAY_RANGE = compilePattern`(?<!${MONTH} )(${DAY}) (?:to|and|or|-) (?:${WEEKDAY} )?(?:the )?(${DAY})(?: (?:of )?(${MONTH})|(?<=[a-z]))`;
const RELATIVE_MONTH = compilePattern`(?<=\d(?:st|nd|rd|th) )(?:of )?(this|next|last|the) month`;
const RELATIVE_YEAR = compilePattern`(?<=${MONTH} )(?:of )?(this|next|last) year`;

/** Gives both days of "1-5 Feb" their month, and makes "3rd of next month" and "May last year" absolute. */
function completeDays(text: string, today: LocalDate): string {
  return text
    .replace(
      RELATIVE_MONTH,
      (_, modifier: string) =>
        MONTHS[Number(addMonths(today, getOffset(modifier)).slice(5, 7)) - 1] ??
        '',
    )
    .replace(RELATIVE_YEAR, (_, modifier: string) =>
      addMonths(today, 12 * getOffset(modifier)).slice(0, 4),
    )
    .replace(DAY_RANGE, (_, start: string, end: string, month: string = '') => {
      const [startDay, endDay] = [parseInt(start), parseInt(end)];
      const startText =
        month && startDay <= endDay ? `${startDay} ${month}` : `${startDay}th`;
      return `${startText} to ${end} ${month}`.trim();
    });
}

export interface DateTerm {
  specificity: number;
  resolveRange: (context: DateContext) => DateRange | undefined;
  /** The text between the previous term and this one. */
  prefix: string;
}

/** Replaces each date expression of `canonicalText` with `DATE`, and returns the expressions in order. */
export function extractDateTerms(
  canonicalText: string,
  today: LocalDate,
): { text: string; terms: DateTerm[] } {
  const matches: Omit<DateTerm, 'prefix'>[] = [];
  let text = completeDays(applyRewrites(canonicalText, DATE_REWRITES), today);
  for (const { pattern, specificity, resolveRange } of DATE_EXPRESSIONS) {
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const groups = match.slice(1);
      text = text.replace(pattern, `#${matches.length}`);
      matches.push({
        specificity,
        resolveRange: (context) => resolveRange(groups, context),
      });
    }
  }
  return {
    text: text.replace(/(\w+_\w+ )?#\d+( ((to|and|or|-) )?#\d+)*/g, 'DATE'),
    terms: [...text.matchAll(/([^#]*)#(\d+)/g)].flatMap(
      ([, prefix = '', index]) => {
        const match = matches[Number(index)];
        return match ? { ...match, prefix: prefix.trim() } : [];
      },
    ),
  };
}
