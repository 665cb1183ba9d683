import { sortBy } from '../common';
import {
  addDays,
  diffDays,
  getWeekday,
  isValidDate,
  type DateRange,
} from '../time';
import type { DateContext } from './date-resolvers';
import type { DateTerm } from './date-terms';
import { getPeriod } from './periods';

/** Applies a prefix such as "week commencing" or "first weekend of". */
function resolveTerm(
  { prefix, resolveRange }: DateTerm,
  context: DateContext,
): DateRange | undefined {
  const [, containingUnit] = /(week|weekend)_of$/.exec(prefix) ?? [];
  const [, position, unit] = /(\w+)_(week|weekend)$/.exec(prefix) ?? [];
  // The current week may be named by a day on either side of the anchor.
  const anchorDate = addDays(
    context.anchorDate,
    containingUnit ? (context.isPast ? 6 : -6) : 0,
  );
  const range = resolveRange({ ...context, anchorDate });
  if (!range || !isValidDate(range.startDate) || !isValidDate(range.endDate))
    return undefined;
  if (containingUnit) return getPeriod(containingUnit, range.startDate, 0);
  if (!position || !unit) return range;
  const firstWeekday = unit === 'week' ? 1 : 6;
  return position === 'last'
    ? getPeriod(
        unit,
        range.endDate,
        -Number(getWeekday(range.endDate) < firstWeekday),
      )
    : getPeriod(
        unit,
        range.startDate,
        parseInt(position) -
          Number(getWeekday(range.startDate) <= firstWeekday),
      );
}

/** Applies a prefix that makes today the other bound, such as "since" or "until". */
function resolveSingleTerm(
  term: DateTerm,
  context: DateContext,
): DateRange | undefined {
  const { today, isPast } = context;
  const prefix = term.prefix.replace(/ (the )?(start|commencing|end) of$/, '');
  const isSince =
    /\bsince$/.test(prefix) ||
    (isPast && /\bfrom (the )?(start|commencing) of$/.test(term.prefix));
  const range = resolveTerm(term, { ...context, isPast: isPast || isSince });
  if (!range) return undefined;
  if (isSince) return { startDate: range.startDate, endDate: today };
  if (/\bbefore$/.test(term.prefix) && range.startDate > today)
    return { startDate: today, endDate: addDays(range.startDate, -1) };
  // "Till" is a noun in "on the till", and ends its phrase in "what time is Sam on till".
  return /\b((?<!\b(the|on|work) )to|by|before|rest of|now and)$/.test(
    prefix,
  ) && range.endDate >= today
    ? { startDate: today, endDate: range.endDate }
    : range;
}

/** The more specific bound is resolved first, and anchors the other. */
function resolveBounds(
  first: DateTerm,
  last: DateTerm,
  context: DateContext,
): DateRange | undefined {
  const isEndFirst = last.specificity > first.specificity;
  const anchor = resolveTerm(isEndFirst ? last : first, context);
  const other =
    anchor &&
    resolveTerm(isEndFirst ? first : last, {
      ...context,
      anchorDate: anchor.startDate,
      isPast: isEndFirst,
    });
  if (!anchor || !other) return undefined;
  const [start, end] = isEndFirst ? [other, anchor] : [anchor, other];
  if (start.startDate <= end.endDate)
    return { startDate: start.startDate, endDate: end.endDate };
  return /^(and|or)/.test(last.prefix)
    ? { startDate: end.startDate, endDate: start.endDate }
    : undefined;
}

/** Returns `undefined` if `terms` is empty or names a date that does not exist. */
export function resolveDateRange(
  terms: DateTerm[],
  context: DateContext,
): DateRange | undefined {
  const [first, ...otherTerms] = terms;
  const last = otherTerms.at(-1);
  const isRange = otherTerms.every(({ prefix }) =>
    /^(,|(up |to )?to|and|or|-)?( on)?( (the )?end of)?$/.test(prefix),
  );
  if (first && last && isRange) return resolveBounds(first, last, context);
  // Of unconnected dates, those of the last clause apply, and the shortest of them.
  const clauseIndex = terms
    .map(({ prefix }) => /,|\bwho\b/.test(prefix))
    .lastIndexOf(true);
  return sortBy(
    terms
      .slice(Math.max(clauseIndex, 0))
      .flatMap((term) => resolveSingleTerm(term, context) ?? []),
    ({ startDate, endDate }) => diffDays(startDate, endDate),
  ).find(({ startDate, endDate }) => startDate <= endDate);
}
