import {
  formatDate,
  formatDuration,
  formatWeekday,
  toLocalDate,
  toLocalTime,
} from '@shiftlark/domain/time';
import type { TimesheetEntry } from '@shiftlark/domain/timesheet';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, StatusPill, Text } from '@/components/common';
import { useTimezone } from '@/hooks/common';
import { spacing, useIsLargeText } from '@/theme';
import { getStatusPill } from './entry-labels';
import { EntryFlags } from './EntryFlags';

interface EntryCardProps {
  entry: TimesheetEntry;
  onPress?: () => void;
}

export function EntryCard({ entry, onPress }: EntryCardProps) {
  const timezone = useTimezone();
  const isLargeText = useIsLargeText();
  const { start, end } = entry;
  const endDate = end ? toLocalDate(end, timezone) : entry.date;
  const pill = getStatusPill(entry);
  const figures = [
    { label: 'In', value: toLocalTime(start, timezone) },
    {
      label:
        endDate === entry.date
          ? 'Out'
          : `Out (${formatWeekday(endDate).slice(0, 3)})`,
      value: end && toLocalTime(end, timezone),
    },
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
      <Row align="flex-start" wrap={isLargeText}>
        {figures.map(({ label, value, isTotal }) => (
          <Column
            key={label}
            gap={0}
            style={
              isLargeText
                ? styles.halfWidthFigure
                : isTotal
                  ? styles.total
                  : styles.figure
            }
          >
            <Text
              variant="caption"
              color="secondary"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
            <Text
              isTabular
              weight={isTotal ? 'bold' : 'medium'}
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

const styles = StyleSheet.create({
  figure: { flex: 1 },
  total: { flex: 1.35, alignItems: 'flex-end' },
  halfWidthFigure: { width: '48%' },
});
