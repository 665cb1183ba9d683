import { hasEmploymentEnded, type User } from '@shiftlark/domain/org';
import type { LocalDate } from '@shiftlark/domain/time';

/** Includes a user whose start date is in the future, because checks and signatures precede the first shift. */
export function isCurrentEmployee(user: User, today: LocalDate): boolean {
  return user.status === 'active' && !hasEmploymentEnded(user, today);
}
