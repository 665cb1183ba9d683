import { ABSENCE_TYPE_LABELS } from '@shiftlark/domain/leave';
import {
  diffMinutes,
  formatDate,
  formatDuration,
  formatTimeRange,
  toLocalDate,
  toLocalTime,
  type Instant,
} from '@shiftlark/domain/time';
import type { AttendanceRow } from '@shiftlark/domain/timesheet';
import {
  Avatar,
  Card,
  Column,
  Row,
  StatusPill,
  Text,
} from '@/components/common';
import { useSession } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { spacing, type Tone } from '@/theme';

interface AttendanceCardProps {
  row: AttendanceRow;
  now: Instant;
}

function describeRow(
  { workPeriod, shift, absence }: AttendanceRow,
  now: Instant,
  timezone: string,
): { label: string; tone: Tone; detail: string | null } {
  if (workPeriod) {
    const { breakStartedAt, clockInAt, isSelfReported } = workPeriod;
    if (breakStartedAt)
      return {
        label: 'On break',
        tone: 'warning',
        detail: `Break since ${toLocalTime(breakStartedAt, timezone)}`,
      };
    const suffix = isSelfReported
      ? 'entered by hand'
      : shift && `until ${toLocalTime(shift.end, timezone)}`;
    return {
      label: 'In',
      tone: 'success',
      detail: `Since ${toLocalTime(clockInAt, timezone)}${suffix ? `, ${suffix}` : ''}`,
    };
  }
  if (absence)
    return {
      label: ABSENCE_TYPE_LABELS[absence.type],
      tone: 'pink',
      detail: absence.endDate
        ? `Until ${formatDate(absence.endDate)}`
        : `Since ${formatDate(absence.startDate)}`,
    };
  return {
    label: 'Not in',
    tone: 'danger',
    detail:
      shift &&
      `${formatTimeRange(shift, timezone)}, ${formatDuration(diffMinutes(shift.start, now))} late`,
  };
}

export function AttendanceCard({ row, now }: AttendanceCardProps) {
  const { org, sites } = useSession();
  const { detail, ...pill } = describeRow(row, now, org.timezone);
  const siteName =
    row.workPeriod?.siteName ??
    sites.find(({ id }) => row.siteIds.includes(id))?.name;
  const date = toLocalDate(row.workPeriod?.clockInAt ?? now, org.timezone);
  return (
    <Card
      testID="attendance-row"
      tone={pill.tone}
      onPress={() => openScreen('Timesheet', { userId: row.userId, date })}
    >
      <Row gap={spacing.md}>
        <Avatar name={row.userName} />
        <Column gap={0} fill>
          <Row align="flex-start">
            <Column fill>
              <Text variant="heading">{row.userName}</Text>
            </Column>
            <StatusPill {...pill} />
          </Row>
          <Text variant="small" isTabular>
            {detail}
          </Text>
          <Text variant="small" color="secondary">
            {siteName}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
