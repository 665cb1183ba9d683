import {
  findCurrentOrNextShift,
  formatBreak,
  type RotaSummary,
} from '@shiftlark/domain/rota';
import {
  formatDuration,
  formatTimeRange,
  toLocalDate,
  toLocalTime,
} from '@shiftlark/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { DeviceClock } from '@/hooks/clock/useClockState';
import { useSession } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { describeShiftTiming } from '@/services/home/shift-timing';
import { spacing } from '@/theme';
import { CLOCK_STATE_PILLS } from '../clock/clock-presentation';
import {
  Button,
  Card,
  Column,
  IconText,
  Row,
  StatusPill,
  Text,
} from '../common';

interface TodayCardProps {
  rota: RotaSummary;
  clock: DeviceClock;
}

export function TodayCard({
  rota,
  clock: { now, state, workPeriod, workedMin, isLoaded },
}: TodayCardProps) {
  const { org, sites } = useSession();
  const shift = findCurrentOrNextShift(rota.shifts, now);
  const timing =
    shift && describeShiftTiming(shift, now, org.timezone, state !== 'out');
  const site = sites.find(({ id }) => id === shift?.siteId);
  const pill = CLOCK_STATE_PILLS[state];
  const isRotaOutdated = toLocalDate(now, org.timezone) > rota.range.endDate;

  return (
    <Card
      testID="today-card"
      tone={state === 'out' ? 'primary' : pill.tone}
      onPress={
        shift && (() => openScreen('ShiftDetail', { shiftId: shift.id }))
      }
      footer={
        <Button
          fill
          label="Open Clock"
          icon={Clock}
          onPress={() => openScreen('Clock')}
        />
      }
    >
      <Row justify="space-between" wrap>
        <Text variant="label" weight="semibold" color="secondary">
          {timing?.heading ?? 'Next shift'}
        </Text>
        {isLoaded && <StatusPill {...pill} />}
      </Row>
      {shift ? (
        <>
          <Column gap={0}>
            <Text variant="display" isTabular>
              {formatTimeRange(shift, org.timezone)}
            </Text>
            <Text variant="heading" color="primary">
              {timing?.timingText}
            </Text>
          </Column>
          <Row wrap style={{ columnGap: spacing.card }}>
            {site && <IconText icon={MapPin}>{site.name}</IconText>}
            <IconText icon={Coffee}>{formatBreak(shift.breakMin)}</IconText>
          </Row>
          {shift.note ? <IconText icon={Info}>{shift.note}</IconText> : null}
        </>
      ) : (
        <Column gap={spacing.xs}>
          <Text variant="figure">
            {isRotaOutdated ? 'Rota not up to date' : 'No shifts coming up'}
          </Text>
          <Text variant="small" color="secondary">
            {isRotaOutdated
              ? 'Connect to get your latest shifts.'
              : 'We’ll let you know when your rota is published.'}
          </Text>
        </Column>
      )}
      {workPeriod && (
        <IconText icon={Clock} color={pill.tone}>
          In since {toLocalTime(workPeriod.clockInAt, org.timezone)} ·{' '}
          {formatDuration(workedMin)} worked
        </IconText>
      )}
    </Card>
  );
}
