import { formatDays, type LeaveBalance } from '@shiftlark/domain/leave';
import { formatDateRange, formatDateWithYear } from '@shiftlark/domain/time';
import { View } from 'react-native';
import {
  Card,
  Column,
  DetailRow,
  LegendItem,
  Row,
  StatusPill,
  Text,
} from '@/components/common';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
  type Tone,
} from '@/theme';

interface Figure {
  label: string;
  days: number;
  tone?: Tone;
}

interface BalanceCardProps {
  balance: LeaveBalance;
}

export function BalanceCard({ balance }: BalanceCardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const {
    remainingDays,
    pendingDays,
    carryOverDays,
    bankHolidayDays,
    priorTakenDays,
  } = balance;
  const usedFigures: Figure[] = [
    { label: 'Taken', days: balance.takenDays, tone: 'pink' },
    { label: 'Booked', days: balance.bookedDays, tone: 'success' },
  ];
  const figures: Figure[] = [
    { label: 'Entitlement', days: balance.entitlementDays },
    ...usedFigures,
  ];
  const segments: Figure[] = [
    ...usedFigures,
    { label: 'Pending', days: pendingDays, tone: 'warning' },
    { label: 'Available', days: remainingDays - pendingDays },
  ];

  return (
    <Card gap={spacing.md} testID="leave-balance">
      <Column gap={2}>
        <Text variant="small" color="secondary">
          {formatDateRange(balance, formatDateWithYear)}
        </Text>
        <Row justify="space-between" wrap>
          <Text weight="medium">
            <Text variant="display">{remainingDays}</Text>{' '}
            {remainingDays === 1 ? 'day' : 'days'} remaining
          </Text>
          {pendingDays > 0 && (
            <StatusPill tone="warning" label={`${pendingDays} pending`} />
          )}
        </Row>
      </Column>
      <Row gap={2} align="stretch" aria-hidden style={styles.bar}>
        {segments
          .filter(({ days }) => days > 0)
          .map(({ label, days, tone }) => (
            <View
              key={label}
              style={{
                flex: days,
                backgroundColor: tone && tones[tone].accent,
              }}
            />
          ))}
      </Row>
      <Row align="stretch" wrap>
        {figures.map(({ label, days, tone }) => (
          <View
            key={label}
            accessible
            testID={`tile-${label}`}
            style={styles.tile}
          >
            <Text variant="figure">{days}</Text>
            <LegendItem label={label} tone={tone} />
          </View>
        ))}
      </Row>
      {[carryOverDays, bankHolidayDays, priorTakenDays].some(Boolean) && (
        <View>
          <DetailRow
            label="Allowance"
            value={formatDays(balance.allowanceDays)}
          />
          {carryOverDays !== 0 && (
            <DetailRow label="Carried over" value={formatDays(carryOverDays)} />
          )}
          {bankHolidayDays > 0 && (
            <DetailRow
              label="Less bank holidays"
              value={formatDays(bankHolidayDays)}
            />
          )}
          {priorTakenDays > 0 && (
            <DetailRow
              label="Taken before Shiftlark"
              value={formatDays(priorTakenDays)}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
