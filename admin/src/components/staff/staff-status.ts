import { hasEmploymentEnded, type StaffMember } from '@shiftlark/domain/org';
import type { LocalDate } from '@shiftlark/domain/time';

export const STAFF_STATUSES = {
  joined: { label: 'Joined', color: 'green' },
  invited: { label: 'Invited', color: 'blue' },
  uninvited: { label: 'Invitation not sent', color: 'yellow' },
  left: { label: 'Left', color: 'gray' },
  deactivated: { label: 'Deactivated', color: 'red' },
};

export function getStaffStatus(
  member: StaffMember,
  today: LocalDate,
): keyof typeof STAFF_STATUSES {
  if (member.status === 'deactivated') return 'deactivated';
  if (hasEmploymentEnded(member, today)) return 'left';
  if (member.hasJoined) return 'joined';
  return member.invitedAt ? 'invited' : 'uninvited';
}
