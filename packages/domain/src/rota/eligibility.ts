import { hasEmploymentEnded } from '../org';
import { toLocalDate } from '../time';
import type { ScheduleUser, ShiftSummary } from './types';

export type EligibilityCode =
  'shift_user_not_at_site' | 'shift_outside_employment';

/** Staff work only at their own sites, and only between their employment dates. */
export function findEligibilityViolation(
  user: ScheduleUser,
  shift: Pick<ShiftSummary, 'siteId' | 'start'>,
  timezone: string,
): EligibilityCode | null {
  if (user.status !== 'active' || !user.siteIds.includes(shift.siteId))
    return 'shift_user_not_at_site';
  const date = toLocalDate(shift.start, timezone);
  return hasEmploymentEnded(user, date) ||
    date < (user.employmentStartDate ?? date)
    ? 'shift_outside_employment'
    : null;
}
