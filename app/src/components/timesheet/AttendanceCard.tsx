import { ABSENCE_TYPE_LABELS } from '@shiftlark/domain/leave';
import { createThreadId } from '@shiftlark/domain/messages';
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
import { memo } from 'react';
import {
  Avatar,
  Button,
  Card,
  Column,
  Row,
  StatusPill,
  Text,
} from '@/components/common';
import { openAbsence } from '@/components/leave/absence-rows';
import { useSession } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { spacing, type Tone } from '@/theme';

const ACTION_PROPS = {
  size: 'small',
  variant: 'outlined',
  style: { flexGrow: 1 },
} as const;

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

export const AttendanceCard = memo(function AttendanceCard({
  row,
  now,
}: AttendanceCardProps) {
  const { user, org, sites } = useSession();
  const { userId, workPeriod, absence } = row;
  const { detail, ...pill } = describeRow(row, now, org.timezone);
  const siteName =
    workPeriod?.siteName ??
    sites.find(({ id }) => row.siteIds.includes(id))?.name;
  const date = toLocalDate(workPeriod?.clockInAt ?? now, org.timezone);
  return (
    <Card
      testID="attendance-row"
      tone={pill.tone}
      onPress={() =>
        absence
          ? openAbsence(absence)
          : openScreen('Timesheet', { userId, date })
      }
      footer={
        row.status === 'late' &&
        userId !== user.id && (
          <>
            <Button
              {...ACTION_PROPS}
              label="Message"
              onPress={() =>
                openScreen('Thread', {
                  threadId: createThreadId(user.id, userId),
                })
              }
            />
            <Button
              {...ACTION_PROPS}
              label="Record sickness"
              onPress={() => openScreen('NewSicknessReport', { userId })}
            />
          </>
        )
      }
    >
      <Row gap={spacing.md}>
        <Avatar name={row.userName} size={40} />
        <Column gap={0} fill>
          <Row align="flex-start">
            <Text variant="heading" fill>
              {row.userName}
            </Text>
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
});
