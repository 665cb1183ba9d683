import { getScheduledMinutes, type Shift } from '@shiftlark/domain/rota';
import {
  formatDuration,
  formatTimeRange,
  type LocalDate,
} from '@shiftlark/domain/time';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import {
  Card,
  Column,
  DayLabel,
  IconText,
  Row,
  Text,
} from '@/components/common';
import { useNow, useTimezone, useToday } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { createThemedStyles, radii, spacing, useIsLargeText } from '@/theme';
import { ShiftCard } from './ShiftCard';

export interface RotaDayProps {
  date: LocalDate;
  shifts: Shift[];
  bankHolidayName: string | undefined;
  absenceLabels: string[];
}

/** One line, so that the week's remaining shifts are visible without scrolling. */
function PastShiftRow({ shift }: { shift: Shift }) {
  const styles = useStyles();
  return (
    <Card
      style={styles.pastShift}
      onPress={() => openScreen('ShiftDetail', { shiftId: shift.id })}
    >
      <Row justify="space-between" wrap>
        <Text weight="medium" color="secondary" isTabular>
          {formatTimeRange(shift, useTimezone())}
        </Text>
        <Text variant="label" color="secondary">
          {formatDuration(getScheduledMinutes(shift))}
        </Text>
      </Row>
    </Card>
  );
}

export function RotaDay({
  date,
  shifts,
  bankHolidayName,
  absenceLabels,
}: RotaDayProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const isToday = date === useToday();
  return (
    <Column
      testID={`rota-day-${date}`}
      gap={spacing.sm}
      style={Boolean(bankHolidayName) && styles.bankHoliday}
    >
      {bankHolidayName ? (
        <IconText icon={Flag} color="warning">
          {bankHolidayName}
        </IconText>
      ) : null}
      <Row gap={spacing.md} align="flex-start">
        <View
          accessible
          aria-current={isToday ? 'date' : undefined}
          style={[
            styles.date,
            isLargeText && styles.wideDate,
            isToday && styles.today,
          ]}
        >
          <DayLabel date={date} color={isToday ? 'onFill' : 'default'} />
        </View>
        <Column gap={spacing.sm} fill>
          {absenceLabels.map((label) => (
            <View key={label} style={[styles.slot, styles.absence]}>
              <Text variant="label" color="pink">
                {label}
              </Text>
            </View>
          ))}
          {shifts.map((shift) =>
            shift.end <= now && !isToday ? (
              <PastShiftRow key={shift.id} shift={shift} />
            ) : (
              <ShiftCard key={shift.id} shift={shift} title={null} />
            ),
          )}
          {shifts.length + absenceLabels.length === 0 && (
            <View style={styles.slot}>
              <Text variant="small" color="neutral">
                No shift
              </Text>
            </View>
          )}
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  bankHoliday: {
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.group,
    backgroundColor: tones.warning.tint,
  },
  date: {
    minWidth: 44,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  wideDate: { minWidth: 56 },
  today: { backgroundColor: colors.primaryFill },
  slot: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.card + 2,
    borderRadius: radii.control,
  },
  pastShift: { paddingVertical: spacing.md },
  absence: { backgroundColor: tones.pink.tint },
}));
