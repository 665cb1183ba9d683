import {
  normalizeSearchText,
  removeDuplicates,
} from '@shiftlark/domain/common';
import type { LeaveAdjustment, Site, UserProfile } from '@shiftlark/domain/org';
import type { LocalDate } from '@shiftlark/domain/time';
import type { ColumnName } from './columns';
import { classifyDateOrder, parseUkDate } from './parse-date';
import { parseWorkingPattern } from './parse-working-pattern';
import { SAVE_AGAIN_ADVICE } from './read-spreadsheet';

export type RowValues = Partial<
  UserProfile &
    Omit<LeaveAdjustment, 'year'> & { firstName: string; lastName: string }
>;

export interface CellContext {
  /** Keyed by `normalizeSearchText(site.name)`. */
  sitesByName: Map<string, Pick<Site, 'id'>>;
  today: LocalDate;
  /** Whether any date in the file is valid only as month/day/year. */
  hasMonthFirstDates: boolean;
}

/** Parses a non-empty cell. A string result is the problem, in the user's words. */
type CellParser = (text: string, context: CellContext) => RowValues | string;

export const DATE_COLUMN_NAMES = [
  'employmentStartDate',
  'employmentEndDate',
  'dateOfBirth',
] as const;

/** A letter that a legacy encoding replaced with `?`, or UTF-8 that was decoded as Windows-1252. */
const CORRUPTED_LETTER = /[?\uFFFD]|[ÂÃÄÅØÙ][\u0080-\u00BF‚„†‡ˆ‰€™›…]|â€/;

function createNameParser(
  field: 'name' | 'firstName' | 'lastName',
): CellParser {
  return (text) =>
    CORRUPTED_LETTER.test(text)
      ? `Some letters of “${text}” were lost when the file was saved. Type the name again. ${SAVE_AGAIN_ADVICE}`
      : { [field]: text };
}

function createChoiceParser(
  choices: [RegExp, RowValues][],
  advice: string,
): CellParser {
  return (text) =>
    choices.find(([pattern]) => pattern.test(text))?.[1] ??
    `Change “${text}” to ${advice}`;
}

function createDateParser(
  field: (typeof DATE_COLUMN_NAMES)[number],
  maxYearsAhead: number,
): CellParser {
  return (text, { today, hasMonthFirstDates }) => {
    if (hasMonthFirstDates && classifyDateOrder(text)) {
      return classifyDateOrder(text) === 'month-first'
        ? `“${text}” has the month first. Use day/month/year, such as 31/12/2026`
        : `“${text}” could be read two ways, because another date in this file has the month first`;
    }
    if (/^\d{5}$/.test(text))
      return `“${text}” is a number. Format the column as Date and save again`;
    const date = parseUkDate(text, Number(today.slice(0, 4)) + maxYearsAhead);
    return date
      ? { [field]: date }
      : `“${text}” isn’t a date. Use day/month/year, such as 31/12/2026`;
  };
}

function createDayCountParser(
  field: 'entitlementDays' | 'carryOverDays' | 'takenDays',
): CellParser {
  return (text) => {
    // Three digits after a comma could be a thousands group.
    const digits = /^\+?(\d+|\d*\.\d+|\d+,\d\d?)(?: ?days?)?$/i.exec(text)?.[1];
    return digits
      ? { [field]: Number(digits.replace(',', '.')) }
      : `Change “${text}” to a number of days, such as 22.5`;
  };
}

const parseSites: CellParser = (text, { sitesByName }) => {
  const findSiteId = (name: string) =>
    sitesByName.get(normalizeSearchText(name))?.id;
  const splitUnlessSite = (name: string, separator: RegExp) =>
    findSiteId(name) ? [name] : name.split(separator);
  const names = splitUnlessSite(text, /[;|]/)
    .flatMap((name) => splitUnlessSite(name, /[,/]/))
    .filter((name) => name.trim());
  const unknownName = names.find((name) => !findSiteId(name));
  if (unknownName) return `You have no site called “${unknownName.trim()}”`;
  return {
    siteIds: removeDuplicates(names.flatMap((name) => findSiteId(name) ?? [])),
  };
};

export const CELL_PARSERS: Record<ColumnName, CellParser> = {
  name: createNameParser('name'),
  firstName: createNameParser('firstName'),
  lastName: createNameParser('lastName'),
  email: (text) => ({
    email: text.replace(/^mailto:|^[^<]*<(?=[^<]*>$)|>$/gi, '').toLowerCase(),
  }),
  role: createChoiceParser(
    [
      [/^(employee|staff|worker|team member)$/i, { role: 'employee' }],
      [/^manager$/i, { role: 'manager' }],
    ],
    'Employee or Manager',
  ),
  siteIds: parseSites,
  payrollNumber: (text) =>
    /^\d([.,]\d+)?e\+\d+$/i.test(text)
      ? `Your spreadsheet shortened this number to “${text}”. Format the column as Text and type it again`
      : { payrollNumber: text.replace(/^(\d+)\.00?$/, '$1') },
  workingDays: (text) =>
    parseWorkingPattern(text) ??
    `Change “${text}” to days such as “Mon-Fri” or “Tue, Sat”, or to “Variable 3” for any 3 days a week`,
  employmentStartDate: createDateParser('employmentStartDate', 10),
  employmentEndDate: createDateParser('employmentEndDate', 70),
  dateOfBirth: createDateParser('dateOfBirth', 0),
  region: createChoiceParser(
    [
      [
        /^(england|wales|england[ -](and|&)[ -]wales)$/i,
        { region: 'england-and-wales' },
      ],
      [/^scotland$/i, { region: 'scotland' }],
      [
        /^(northern[ -]ireland|n\.? ?ireland|ni)$/i,
        { region: 'northern-ireland' },
      ],
    ],
    'England, Wales, Scotland or Northern Ireland',
  ),
  hasWeeklyHoursOptOut: createChoiceParser(
    [
      [/^(yes|y|true|1|opted out)$/i, { hasWeeklyHoursOptOut: true }],
      [/^(no|n|false|0)$/i, { hasWeeklyHoursOptOut: false }],
    ],
    'Yes or No',
  ),
  entitlementDays: createDayCountParser('entitlementDays'),
  carryOverDays: createDayCountParser('carryOverDays'),
  takenDays: createDayCountParser('takenDays'),
};
