import {
  formatDate,
  formatDuration,
  toLocalTime,
} from '@shiftlark/domain/time';
import type { TimesheetEntry } from '@shiftlark/domain/timesheet';
import { Card, Column, Row, StatusPill, Text } from '@/components/common';
import { useTimezone } from '@/hooks/common';
import { spacing } from '@/theme';
import { getStatusPill } from './entry-labels';
import { EntryFlags } from './EntryFlags';

interface EntryCardProps {
  entry: TimesheetEntry;
  onPress?: () => void;
}

export function EntryCard({ entry, onPress }: EntryCardProps) {
  const timezone = useTimezone();
  const { start, end } = entry;
  const pill = getStatusPill(entry);
  const figures = [
    { label: 'In', value: toLocalTime(start, timezone) },
    { label: 'Out', value: end && toLocalTime(end, timezone) },
    { label: 'Break', value: end && formatDuration(entry.breakMin) },
    {
      label: 'Worked',
      value:
        entry.status === 'running' ? null : formatDuration(entry.workedMin),
      isTotal: true,
    },
  ];
  return (
    <Card
      testID="timesheet-entry"
      tone={pill.tone}
      onPress={onPress}
      gap={spacing.md}
    >
      <Row align="flex-start">
        <Column gap={0} fill>
          <Text variant="heading">{formatDate(entry.date)}</Text>
          <Text variant="small" color="secondary">
            {entry.siteName}
          </Text>
        </Column>
        <StatusPill {...pill} />
      </Row>
      <Row align="flex-start">
        {figures.map(({ label, value, isTotal }) => (
          <Column key={label} gap={0} style={{ flex: isTotal ? 1.35 : 1 }}>
            <Text
              variant="caption"
              color="secondary"
              align={isTotal ? 'right' : undefined}
            >
              {label}
            </Text>
            <Text
              isTabular
              weight={isTotal ? 'bold' : 'medium'}
              align={isTotal ? 'right' : undefined}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value ?? '–'}
            </Text>
          </Column>
        ))}
      </Row>
      <EntryFlags entry={entry} />
    </Card>
  );
}
