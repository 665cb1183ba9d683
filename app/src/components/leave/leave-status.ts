import type { LeaveStatus } from '@shiftlark/domain/leave';
import type { Tone } from '@/theme';

export const LEAVE_STATUS_PILLS: Record<
  LeaveStatus,
  { label: string; tone: Tone }
> = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};
