import {
  buildHoursSeries,
  formatHours,
  type HoursReport,
} from '@shiftlark/domain/analytics';
import type { DateRange } from '@shiftlark/domain/time';
import { Card, Column, SummaryTiles, Text } from '@/components/common';
import { spacing } from '@/theme';
import { HOURS_STATUSES } from './hours-statuses';
import { HoursChart } from './HoursChart';

interface HoursSummaryProps {
  report: HoursReport;
  range: DateRange;
}

export function HoursSummary({
  report: { totals, dates },
  range,
}: HoursSummaryProps) {
  return (
    <Column gap={spacing.sm}>
      <Card gap={spacing.md} testID="hours-summary">
        <Column gap={0}>
          <Text variant="title" isTabular>
            {formatHours(totals.workedMin)}
          </Text>
          <Text variant="small" color="secondary">
            worked, against {formatHours(totals.scheduledMin)} scheduled
          </Text>
        </Column>
        <HoursChart series={buildHoursSeries(dates, range)} />
      </Card>
      <SummaryTiles
        tiles={HOURS_STATUSES.map(({ field, label, tone }) => ({
          label,
          tone: totals[field] > 0 ? tone : undefined,
          value: formatHours(totals[field]),
        }))}
      />
    </Column>
  );
}
