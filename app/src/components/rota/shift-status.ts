import { hasSameContent, type Shift } from '@shiftlark/domain/rota';
import type { Tone } from '@/theme';

/** An unchanged published shift has no label. */
export function getShiftStatus(shift: Shift): { tone: Tone; label?: string } {
  if (shift.status === 'cancelled')
    return { tone: 'danger', label: 'Cancelled' };
  if (shift.status === 'draft') return { tone: 'neutral', label: 'Draft' };
  if (shift.status === 'open') return { tone: 'violet', label: 'Open' };
  return hasSameContent(shift, shift.publishedContent ?? shift)
    ? { tone: 'primary' }
    : { tone: 'warning', label: 'Changed' };
}
