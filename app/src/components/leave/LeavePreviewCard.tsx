import {
  formatDays,
  formatLeaveYear,
  roundDays,
} from '@shiftlark/domain/leave';
import { formatDate } from '@shiftlark/domain/time';
import Flag from 'lucide-react-native/icons/flag';
import { Card, Column, DetailRow, IconText, Text } from '@/components/common';
import type { LeavePreview } from '@/hooks/leave/useLeavePreview';
import { spacing } from '@/theme';
import { ShiftsFact, ZeroDaysFact } from './LeaveFacts';

interface LeavePreviewCardProps {
  preview: LeavePreview;
  isBlocked: boolean;
}

export function LeavePreviewCard({
  preview,
  isBlocked,
}: LeavePreviewCardProps) {
  const { balanceChanges, bankHolidays, shifts } = preview;
  return (
    <Card
      tone={isBlocked ? 'danger' : 'primary'}
      gap={spacing.md}
      testID="leave-preview"
    >
      <Text variant="figure" accessibilityLiveRegion="polite">
        {formatDays(preview.days)} counted
      </Text>
      <ZeroDaysFact days={preview.days} />
      {bankHolidays.map(({ date, name }) => (
        <IconText key={date} icon={Flag}>
          {name} ({formatDate(date)}) isn’t counted
        </IconText>
      ))}
      {balanceChanges.map(({ balance, days }) => {
        const daysAfter = roundDays(
          balance.remainingDays - balance.pendingDays - days,
        );
        return (
          <Column key={balance.year} gap={0}>
            <DetailRow
              label={`Remaining in ${formatLeaveYear(balance)}`}
              value={formatDays(balance.remainingDays)}
            />
            {balance.pendingDays > 0 && (
              <DetailRow
                label="Already requested"
                value={formatDays(balance.pendingDays)}
              />
            )}
            <DetailRow
              label={daysAfter < 0 ? 'Short by' : 'Left after this'}
              value={formatDays(Math.abs(daysAfter))}
              color={daysAfter < 0 ? 'danger' : 'success'}
            />
          </Column>
        );
      })}
      {balanceChanges.length === 0 && (
        <Text variant="small" color="secondary">
          This doesn’t use any holiday.
        </Text>
      )}
      {shifts.length > 0 && <ShiftsFact shifts={shifts} />}
    </Card>
  );
}
