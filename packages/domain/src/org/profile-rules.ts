import { addMonths, type LocalDate } from '../time';
import type { User, UserProfile } from './types';

const MIN_WORKING_AGE_YEARS = 13;

export interface ProfileViolation {
  code: 'site_required' | 'employment_dates_reversed' | 'date_of_birth_invalid';
  field: 'siteIds' | 'employmentEndDate' | 'dateOfBirth';
}

/** Checks the rules that involve several fields or the current date. */
export function findProfileViolations(
  profile: UserProfile,
  today: LocalDate,
): ProfileViolation[] {
  const {
    isAdmin,
    siteIds,
    employmentStartDate,
    employmentEndDate,
    dateOfBirth,
  } = profile;
  const violations: ProfileViolation[] = [];
  if (!isAdmin && siteIds.length === 0)
    violations.push({ code: 'site_required', field: 'siteIds' });
  if (
    employmentStartDate &&
    employmentEndDate &&
    employmentEndDate < employmentStartDate
  ) {
    violations.push({
      code: 'employment_dates_reversed',
      field: 'employmentEndDate',
    });
  }
  if (
    dateOfBirth &&
    dateOfBirth > addMonths(today, -12 * MIN_WORKING_AGE_YEARS)
  ) {
    violations.push({ code: 'date_of_birth_invalid', field: 'dateOfBirth' });
  }
  return violations;
}

/** String comparison makes someone born on 29 February 18 on 1 March. Without `dateOfBirth`, the user is an adult. */
export function isUnder18(
  dateOfBirth: LocalDate | null,
  date: LocalDate,
): boolean {
  return (
    dateOfBirth !== null &&
    date < `${Number(dateOfBirth.slice(0, 4)) + 18}${dateOfBirth.slice(4)}`
  );
}

/** An organisation always keeps one such admin, because access to the console ends after a leaving date. */
export function isPermanentAdmin(user: User): boolean {
  return (
    user.isAdmin && user.status === 'active' && user.employmentEndDate === null
  );
}

/** Payroll numbers that differ only in letter case, spaces or leading zeros are equal, because spreadsheets drop leading zeros. */
export function normalizePayrollNumber(payrollNumber: string): string {
  return payrollNumber.toLowerCase().replace(/\s|^0+(?=.)/g, '');
}

/** Returns the fields of `next` whose values differ from those of `previous`. */
export function pickChangedFields<Fields extends object>(
  previous: Fields,
  next: Partial<Fields>,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(next).filter(
      ([key, value]) => !isDeepEqual(previous[key as keyof Fields], value),
    ),
  ) as Partial<Fields>;
}

function isDeepEqual(first: unknown, second: unknown): boolean {
  if (
    !first ||
    !second ||
    typeof first !== 'object' ||
    typeof second !== 'object'
  )
    return first === second;
  return (
    Object.keys(first).length === Object.keys(second).length &&
    Object.keys(pickChangedFields(first, second)).length === 0
  );
}
