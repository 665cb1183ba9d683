import {
  buildHoursSeries,
  formatHours,
  type HoursReport,
} from '@shiftlark/domain/analytics';
import type { DateRange } from '@shiftlark/domain/time';
import { Card, Column, LegendItem, Row, Text } from '@/components/common';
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
      <Column gap={spacing.sm}>
        {HOURS_STATUSES.map(({ field, label, tone }) => (
          <Row
            key={field}
            accessible
            testID={`total-${label}`}
            justify="space-between"
          >
            <LegendItem label={label} tone={tone} />
            <Text variant="label" weight="semibold" isTabular>
              {formatHours(totals[field])}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
