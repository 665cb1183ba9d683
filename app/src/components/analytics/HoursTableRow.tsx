import { formatHours, type HoursRow } from '@shiftlark/domain/analytics';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii, spacing } from '@/theme';
import { HOURS_STATUSES } from './hours-statuses';

export interface HoursTableItem extends HoursRow {
  name: string;
  onPress?: () => void;
}

interface HoursTableRowProps {
  item: HoursTableItem;
  /** The heading of the first column. Only the first row has one, and renders the table's header. */
  heading: string | null;
  isLast: boolean;
}

const CHEVRON_SIZE = 16;

export function HoursTableRow({ item, heading, isLast }: HoursTableRowProps) {
  const styles = useStyles();
  const statuses = HOURS_STATUSES.filter(({ field }) => item[field] > 0);
  const cells = (
    <>
      <Column gap={2} fill>
        <Text variant="label">{item.name}</Text>
        {statuses.map(({ field, label, tone }) => (
          <Text key={field} variant="caption" color={tone} isTabular>
            {statuses.length === 1 ? 'All' : formatHours(item[field])}{' '}
            {label.toLowerCase()}
          </Text>
        ))}
      </Column>
      <Column gap={2}>
        <Text variant="label" weight="bold" align="right" isTabular>
          {formatHours(item.workedMin)}
        </Text>
        <Text variant="caption" color="secondary" align="right" isTabular>
          {item.scheduledMin > 0
            ? `of ${formatHours(item.scheduledMin)}`
            : 'Not scheduled'}
        </Text>
      </Column>
      <View style={styles.chevron}>
        {item.onPress && <Icon icon={ChevronRight} size={CHEVRON_SIZE} />}
      </View>
    </>
  );
  return (
    <View
      style={[
        styles.frame,
        heading !== null && styles.firstFrame,
        isLast && styles.lastFrame,
      ]}
    >
      {heading !== null && (
        <Row justify="space-between" style={styles.header}>
          <Text variant="caption" color="neutral">
            {heading}
          </Text>
          <Text variant="caption" color="neutral">
            Worked of scheduled
          </Text>
        </Row>
      )}
      {item.onPress ? (
        <Touchable onPress={item.onPress} style={styles.row}>
          {cells}
        </Touchable>
      ) : (
        <View style={styles.row}>{cells}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.group,
    borderTopRightRadius: radii.group,
  },
  lastFrame: {
    borderBottomLeftRadius: radii.group,
    borderBottomRightRadius: radii.group,
  },
  header: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.card,
    paddingRight: spacing.md + CHEVRON_SIZE + spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.card,
  },
  chevron: { width: CHEVRON_SIZE, paddingTop: 2 },
}));
