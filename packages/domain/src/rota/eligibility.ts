import { hasEmploymentEnded, type User } from '../org';
import { toLocalDate } from '../time';
import type { ShiftSummary } from './types';

export interface EligibilityViolation {
  code: 'shift_user_not_at_site' | 'shift_outside_employment';
  details: { userName: string };
}

/** Staff work only at their own sites, and only between their employment dates. */
export function findEligibilityViolation(
  user: User,
  shift: Pick<ShiftSummary, 'siteId' | 'start'>,
  timezone: string,
): EligibilityViolation | null {
  const details = { userName: user.name };
  if (user.status !== 'active' || !user.siteIds.includes(shift.siteId)) {
    return { code: 'shift_user_not_at_site', details };
  }
  const date = toLocalDate(shift.start, timezone);
  if (
    hasEmploymentEnded(user, date) ||
    date < (user.employmentStartDate ?? date)
  ) {
    return { code: 'shift_outside_employment', details };
  }
  return null;
}
