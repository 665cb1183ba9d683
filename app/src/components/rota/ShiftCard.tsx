import {
  formatBreak,
  getScheduledMinutes,
  type Shift,
} from '@shiftlark/domain/rota';
import {
  formatDate,
  formatDuration,
  formatTimeRange,
  formatWeekday,
  toLocalDate,
} from '@shiftlark/domain/time';
import type { ReactNode } from 'react';
import { Card, Column, Row, StatusPill, Text } from '@/components/common';
import { useSiteName, useTimezone } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { getShiftStatus } from './shift-status';

interface ShiftCardProps {
  shift: Shift;
  /** The line above the times. It defaults to the date; `null` omits it. */
  title?: string | null;
  /** Defaults to opening Shift Detail. */
  onPress?: () => unknown;
  footer?: ReactNode;
  children?: ReactNode;
}

export function ShiftCard({
  shift,
  title,
  onPress,
  footer,
  children,
}: ShiftCardProps) {
  const timezone = useTimezone();
  const { tone, label } = getShiftStatus(shift);
  const date = toLocalDate(shift.start, timezone);
  const endDate = toLocalDate(shift.end, timezone);
  const details = [
    useSiteName(shift.siteId),
    formatBreak(shift.breakMin),
    endDate !== date && `ends\u00a0${formatWeekday(endDate).slice(0, 3)}`,
  ];
  return (
    <Card
      testID="shift-card"
      tone={tone}
      footer={footer}
      onPress={
        onPress ?? (() => openScreen('ShiftDetail', { shiftId: shift.id }))
      }
    >
      <Column gap={2}>
        {title !== null && (
          <Text variant="label">{title ?? formatDate(date)}</Text>
        )}
        <Row justify="space-between" wrap>
          <Text variant="section" isTabular>
            {formatTimeRange(shift, timezone)}
          </Text>
          <Text variant="label" color="secondary">
            {formatDuration(getScheduledMinutes(shift))}
          </Text>
        </Row>
        <Row justify="space-between" wrap>
          <Text variant="small" color="secondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
          {label && shift.status !== 'open' && (
            <StatusPill tone={tone} label={label} />
          )}
        </Row>
      </Column>
      {children}
    </Card>
  );
}
