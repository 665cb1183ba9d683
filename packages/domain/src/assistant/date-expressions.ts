import {
  addDays,
  addMonths,
  BANK_HOLIDAY_RANGE,
  isValidDate,
  listBankHolidays,
  type DateRange,
} from '../time';
import {
  getOffset,
  getWeekdayDate,
  joinDateParts,
  resolveAnnualPeriod,
  resolveCalendarDate,
  resolveWeekday,
  selectModifiedOccurrence,
  type DateContext,
} from './date-resolvers';
import { MONTHS, WEEKDAYS } from './lexicon';
import { compilePattern, DAY, MONTH, UNIT, WEEKDAY } from './patterns';
import { addUnits, getPeriod, selectOccurrence, toDayRange } from './periods';

export interface DateExpression {
  pattern: RegExp;
  /** 0 recurs every week or month, 1 every year, and 2 does not recur. */
  specificity: 0 | 1 | 2;
  /** Receives the capture groups. Returns `undefined` if the date does not exist. */
  resolveRange: (
    groups: string[],
    context: DateContext,
  ) => DateRange | undefined;
}

const DAY_PREFIX = `(?:${WEEKDAY} (?:, )?)?(?:the )?`;
const YEAR = String.raw`20\d\d`;
const PERIOD = '(weekend|week|month|quarter|year)';

const EASTER_OFFSETS: Record<string, number> = {
  'good friday': 0,
  'easter saturday': 1,
  'easter sunday': 2,
  'easter monday': 3,
};

/** In descending order of precedence. */
export const DATE_EXPRESSIONS: DateExpression[] = [
  {
    pattern: compilePattern`${DAY_PREFIX}(\d{4}-\d\d-\d\d|\d+/\d+/\d+|(?:${DAY} (?:of )?${MONTH}|${MONTH} ${DAY}(?: ,)?) ${YEAR})`,
    specificity: 2,
    resolveRange: resolveCalendarDate,
  },
  {
    pattern: compilePattern`${DAY_PREFIX}(\d+/\d+|${DAY} (?:of )?${MONTH}|${MONTH} ${DAY})`,
    specificity: 1,
    resolveRange: resolveCalendarDate,
  },
  {
    pattern: compilePattern`(?:(this|next|last) )?(good friday|easter(?: ${WEEKDAY}| weekend)?)`,
    specificity: 1,
    resolveRange([modifier, name = ''], context) {
      const occurrences = listBankHolidays(context.region, BANK_HOLIDAY_RANGE)
        .filter((holiday) => holiday.name === 'Good Friday')
        .map(({ date }) => ({
          startDate: addDays(date, EASTER_OFFSETS[name] ?? 0),
          endDate: addDays(date, EASTER_OFFSETS[name] ?? 3),
        }));
      return selectModifiedOccurrence(occurrences, modifier, context);
    },
  },
  {
    pattern: compilePattern`(?:(this|next|last) )?(?:(${MONTH}) )?bank holiday(?: monday)?`,
    specificity: 1,
    resolveRange([modifier, month], context) {
      const occurrences = listBankHolidays(context.region, BANK_HOLIDAY_RANGE)
        .filter(
          ({ date }) =>
            !month || MONTHS[Number(date.slice(5, 7)) - 1] === month,
        )
        .map(({ date }) => toDayRange(date));
      return selectModifiedOccurrence(occurrences, modifier, context);
    },
  },
  {
    pattern: compilePattern`(?:the )?([1-4])\w\w quarter(?: (?:of )?(${YEAR}))?`,
    specificity: 1,
    resolveRange: ([quarter, year], context) =>
      resolveAnnualPeriod(
        (candidateYear) =>
          getPeriod('quarter', `${candidateYear}-01-01`, Number(quarter) - 1),
        { year },
        context,
      ),
  },
  {
    pattern: compilePattern`(${WEEKDAY}) (?:of )?(this|next|last) week`,
    specificity: 2,
    resolveRange: ([weekday = '', modifier], { today }) =>
      toDayRange(getWeekdayDate(weekday, today, getOffset(modifier))),
  },
  {
    pattern: compilePattern`(?<!(?:this|next|last|the) )(?:(\d+) )?week (?:on |from )?(${WEEKDAY}|today|tomorrow|now)`,
    specificity: 2,
    resolveRange([count = '1', day = ''], { today }) {
      const date = WEEKDAYS.includes(day)
        ? resolveWeekday(day, { anchorDate: today, isPast: false })?.startDate
        : addDays(today, getOffset(day));
      return date
        ? toDayRange(addUnits(date, Number(count), 'week'))
        : undefined;
    },
  },
  {
    pattern: compilePattern`(?:the )?${PERIOD} (after next|before last|just gone|gone)`,
    specificity: 2,
    resolveRange: ([period = '', modifier], { today }) =>
      getPeriod(period, today, getOffset(modifier)),
  },
  {
    pattern: compilePattern`(?:the )?(next|last) (\d{1,3}) ${UNIT}`,
    specificity: 2,
    resolveRange([modifier, count, unit = ''], { today }) {
      const sign = getOffset(modifier);
      const bound = addDays(addUnits(today, sign * Number(count), unit), -sign);
      return sign > 0
        ? { startDate: today, endDate: bound }
        : { startDate: bound, endDate: today };
    },
  },
  {
    pattern: compilePattern`(\d{1,3}) ${UNIT} (?:ago|back)|in (\d{1,3}) ${UNIT}(?: time)?`,
    specificity: 2,
    resolveRange: ([pastCount, pastUnit, count, unit = ''], { today }) =>
      getPeriod(
        pastUnit ?? unit,
        today,
        pastUnit ? -Number(pastCount) : Number(count),
      ),
  },
  {
    pattern: compilePattern`(?:the )?(day after tomorrow|day before yesterday)|(today|tomorrow|yesterday)`,
    specificity: 2,
    resolveRange: ([phrase, word], { today }) =>
      toDayRange(addDays(today, getOffset(phrase ?? word))),
  },
  {
    pattern: compilePattern`(?<!(?:next|last|a|long) )(?:the |this )?weekend`,
    specificity: 0,
    resolveRange: (_, context) =>
      selectOccurrence(
        [-1, 0].map((offset) =>
          getPeriod('weekend', context.anchorDate, offset),
        ),
        context,
      ),
  },
  {
    pattern: compilePattern`(this|next|last|the) ${PERIOD}`,
    specificity: 2,
    resolveRange: ([modifier, period = ''], { today }) =>
      getPeriod(period, today, getOffset(modifier)),
  },
  {
    pattern: compilePattern`${DAY_PREFIX}(\d\d?)(?:st|nd|rd|th)(?! (?:thing|shift|in|aid|1|staff|to (?:arrive|clock|start)|OTHER)(?!\S))`,
    specificity: 0,
    resolveRange: ([day = ''], context) =>
      selectOccurrence(
        [-2, -1, 0, 1, 2]
          .map((offset) =>
            joinDateParts(
              addMonths(context.anchorDate, offset).slice(0, 7),
              day,
            ),
          )
          .filter(isValidDate)
          .map(toDayRange),
        context,
      ),
  },
  {
    pattern: compilePattern`(?:(this|next|last) )?(${WEEKDAY})`,
    specificity: 0,
    resolveRange([modifier, weekday = ''], context) {
      const { today, isPast } = context;
      if (modifier === 'next')
        return toDayRange(getWeekdayDate(weekday, today, 1));
      if (modifier === 'last')
        return resolveWeekday(weekday, { anchorDate: today, isPast: true });
      return resolveWeekday(
        weekday,
        modifier && isPast
          ? { anchorDate: addDays(today, 1), isPast }
          : context,
      );
    },
  },
  {
    pattern: compilePattern`(?:(this|next|last) )?(${MONTH})(?: (${YEAR}))?`,
    specificity: 1,
    resolveRange: ([modifier, month = '', year], context) =>
      resolveAnnualPeriod(
        (candidateYear) =>
          getPeriod('month', `${candidateYear}-01-01`, MONTHS.indexOf(month)),
        { modifier, year },
        context,
      ),
  },
  {
    pattern: compilePattern`(?<!at )(${YEAR})`,
    specificity: 2,
    resolveRange: ([year]) => getPeriod('year', `${year}-01-01`, 0),
  },
  {
    // These periods have no fixed dates, or are outside the vocabulary.
    pattern: compilePattern`(?:the |this |next |last )?(?:half term|(?<=(?:next|last) )\d+ OTHER|(?<=on )OTHER day|spring|summer|autumn|winter)`,
    specificity: 1,
    resolveRange: () => undefined,
  },
];
