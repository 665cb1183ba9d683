import {
  ABSENCE_TYPE_LABELS,
  formatAbsencePeriod,
  type Absence,
  type TeamAbsence,
} from '@shiftlark/domain/leave';
import type { LocalDate } from '@shiftlark/domain/time';
import { Avatar, type ListRowProps } from '@/components/common';
import { openScreen } from '@/services/common';
import type { Tone } from '@/theme';

export function getAbsenceTone({ kind, isPending }: TeamAbsence): Tone {
  if (isPending) return 'warning';
  return kind === 'leave' ? 'pink' : 'primary';
}

export function openAbsence({ id, kind }: Absence): void {
  if (kind === 'leave') openScreen('LeaveRequest', { requestId: id });
  else openScreen('SicknessReport', { reportId: id });
}

export function toAbsenceRow(
  absence: TeamAbsence,
  today: LocalDate,
): ListRowProps {
  const { type, userName, isPending } = absence;
  return {
    title: userName,
    description: `${ABSENCE_TYPE_LABELS[type]}${isPending ? ' (pending)' : ''}\n${formatAbsencePeriod(absence, today)}`,
    leading: <Avatar name={userName} />,
    onPress: () => openAbsence(absence),
  };
}
