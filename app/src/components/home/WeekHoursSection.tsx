import { formatCount } from '@shiftlark/domain/common';
import type { HomeSummary } from '@shiftlark/domain/home';
import {
  formatDateRange,
  formatDayMonth,
  formatDuration,
  getWeekRange,
} from '@shiftlark/domain/time';
import type { DeviceClock } from '@/hooks/clock/useClockState';
import { useTimezone, useToday } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { calculateWeekHours } from '@/services/home/week-hours';
import { Card, ProgressBar, Row, Section, Text } from '../common';

interface WeekHoursSectionProps {
  home: HomeSummary;
  clock: DeviceClock;
}

export function WeekHoursSection({
  home,
  clock: { workPeriod, workedMin, data },
}: WeekHoursSectionProps) {
  const today = useToday();
  const timezone = useTimezone();
  const hours = calculateWeekHours({
    home,
    runningPeriod: workPeriod && { ...workPeriod, workedMin },
    today,
    timezone,
  });
  const hasUnsentHours = data.queuedEvents.some(({ type }) => type === 'out');

  return (
    <Section
      title="This week"
      detail={formatDateRange(getWeekRange(today), formatDayMonth)}
    >
      <Card onPress={() => openScreen('Timesheet')}>
        {hours && (
          <>
            <Row gap={6} align="baseline" wrap>
              <Text variant="figure">
                {hours.workedMin > 0 ? formatDuration(hours.workedMin) : '0h'}
              </Text>
              <Text variant="small" color="secondary">
                worked so far
              </Text>
            </Row>
            <ProgressBar
              label="Share of this week’s hours worked"
              fraction={hours.workedMin / hours.scheduledMin}
            />
            <Text variant="small" color="secondary">
              {hours.shiftCount > 0
                ? `${formatDuration(hours.scheduledMin)} scheduled over ${formatCount(hours.shiftCount, 'shift')}`
                : 'No shifts this week'}
            </Text>
          </>
        )}
        {!hours && (
          <Text variant="small" color="secondary">
            This week’s hours will show once you’re connected.
          </Text>
        )}
        {hours && hasUnsentHours && (
          <Text variant="small" color="warning">
            Hours that are still to send aren’t counted yet.
          </Text>
        )}
      </Card>
    </Section>
  );
}
