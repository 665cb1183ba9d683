import { normalizeSearchText } from '@shiftlark/domain/common';

const PERSON = '(?:employees?|staff|staffmember|worker)?';

/** `pattern` matches a heading after `normalizeHeading`. */
export const COLUMNS = {
  name: {
    label: 'Name',
    pattern: `${PERSON}(?:full)?name|employee|staffmember`,
  },
  firstName: {
    label: 'First name',
    pattern: `${PERSON}(?:first|fore|given|christian)names?`,
  },
  lastName: { label: 'Surname', pattern: `${PERSON}(?:last|sur|family)name` },
  email: {
    label: 'Email',
    pattern: `${PERSON}(?:work|personal|home|contact)?email(?:address)?`,
  },
  role: { label: 'Role', pattern: '(?:app|user)?role|access(?:level)?' },
  siteIds: {
    label: 'Sites',
    pattern:
      '(?:work|home|main)?(?:site|location|workplace|branch|store)(?:s|es|name)?',
  },
  payrollNumber: {
    label: 'Payroll number',
    pattern:
      '(?:payroll|employee|emp|staff|works)(?:number|num|no|id|ref|reference|code)|payroll',
  },
  workingDays: {
    label: 'Working days',
    pattern:
      '(?:work|working|contracted|usual)(?:days|pattern)|daysworked|pattern|days(?:a|per)week',
  },
  employmentStartDate: {
    label: 'Start date',
    pattern:
      '(?:employment)?(?:start|starting|hire|join|joining)(?:date)?|(?:date)?(?:started|joined)|dateof(?:joining|hire)',
  },
  employmentEndDate: {
    label: 'Leaving date',
    pattern:
      '(?:employment)?(?:leaving|leave|leaver|end|finish|termination)date|dateleft|dateofleaving|lastday',
  },
  dateOfBirth: {
    label: 'Date of birth',
    pattern: 'dateofbirth|dob|birthdate|birthday',
  },
  region: { label: 'Region', pattern: '(?:bankholidays?)?region' },
  hasWeeklyHoursOptOut: {
    label: '48-hour opt-out',
    pattern:
      '(?:48(?:hours?|hrs?|h)(?:week)?|wt[dr]|workingtime)?opt(?:ed)?out',
  },
  entitlementDays: {
    label: 'Holiday entitlement',
    pattern:
      '(?:annual)?(?:holiday|leave)?(?:entitlement|allowance)(?:days)?|holidaydays|annualleave(?:days)?',
  },
  carryOverDays: {
    label: 'Days carried over',
    pattern:
      '(?:holiday|leave)?(?:days)?(?:carr(?:y|ied)(?:over|forward)|broughtforward)(?:days)?',
  },
  takenDays: {
    label: 'Days already taken',
    pattern: '(?:holidays?|leave)?(?:days)?(?:already)?(?:taken|used)(?:days)?',
  },
} as const;

export type ColumnName = keyof typeof COLUMNS;

const HEADING_EXPRESSIONS = Object.entries(COLUMNS).map(
  ([name, { pattern }]) =>
    [name as ColumnName, new RegExp(`^(?:${pattern})$`)] as const,
);

/** Removes punctuation, and a trailing date format or `required`. A unit such as `hours` is kept, and so prevents a match. */
function normalizeHeading(heading: string): string {
  return normalizeSearchText(heading)
    .replace('#', 'no')
    .replace(/[^a-z\d]/g, '')
    .replace(/(ddmmyy(yy)?|yyyymmdd|required|optional|yesno|yn)$/, '');
}

export function findColumnName(heading: string): ColumnName | undefined {
  const normalizedHeading = normalizeHeading(heading);
  return HEADING_EXPRESSIONS.find(([, expression]) =>
    expression.test(normalizedHeading),
  )?.[0];
}

export function isHeaderRow(cells: string[]): boolean {
  // The test of '@' excludes data rows without matching each of their cells.
  if (cells.some((cell) => cell.includes('@'))) return false;
  const names = cells.map(findColumnName);
  return (
    names.includes('email') &&
    (names.includes('name') ||
      (names.includes('firstName') && names.includes('lastName')))
  );
}
