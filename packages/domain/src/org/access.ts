import { toLocalDate, type LocalDate, type Region } from '../time';
import type { Org, User } from './types';

/** `employee` is satisfied by every user. `admin` is independent of `role`. */
export type RequiredRole = 'employee' | 'manager' | 'admin';

export function hasRole(
  user: Pick<User, 'role' | 'isAdmin'>,
  requiredRole: RequiredRole,
): boolean {
  if (requiredRole === 'admin') return user.isAdmin;
  return requiredRole === 'employee' || user.role === 'manager';
}

export function requiresTwoStep(user: Pick<User, 'role' | 'isAdmin'>): boolean {
  return user.role === 'manager' || user.isAdmin;
}

export function sharesSite(
  first: Pick<User, 'siteIds'>,
  second: Pick<User, 'siteIds'>,
): boolean {
  return first.siteIds.some((siteId) => second.siteIds.includes(siteId));
}

export function hasEmploymentEnded(
  user: Pick<User, 'employmentEndDate'>,
  today: LocalDate,
): boolean {
  return user.employmentEndDate !== null && user.employmentEndDate < today;
}

/** Returns the leaving date, or without one the date of deactivation. */
export function findLastEmploymentDate(
  { employmentEndDate, deactivatedAt }: User,
  timezone: string,
): LocalDate | null {
  return (
    employmentEndDate ?? (deactivatedAt && toLocalDate(deactivatedAt, timezone))
  );
}

/** Includes a user whose start date is in the future. */
export function isCurrentEmployee(user: User, today: LocalDate): boolean {
  return user.status === 'active' && !hasEmploymentEnded(user, today);
}

export function getUserRegion(
  user: Pick<User, 'region'>,
  org: Pick<Org, 'region'>,
): Region {
  return user.region ?? org.region;
}
