import { toLocalDate, type Instant } from '@shiftlark/domain/time';
import { View } from 'react-native';
import { Row, Text } from '@/components/common';
import { useTimestampFormat, useTimezone } from '@/hooks/common';
import { createThemedStyles, spacing } from '@/theme';

interface DaySeparatorProps {
  at: Instant;
  /** The time of the preceding message. Nothing is rendered if it is on the same day. */
  previousAt?: Instant;
}

export function DaySeparator({ at, previousAt }: DaySeparatorProps) {
  const styles = useStyles();
  const timezone = useTimezone();
  const { formatDay } = useTimestampFormat();
  if (
    previousAt &&
    toLocalDate(previousAt, timezone) === toLocalDate(at, timezone)
  )
    return null;
  return (
    <Row gap={spacing.md} style={styles.separator}>
      <View style={styles.line} />
      <Text variant="caption" color="secondary">
        {formatDay(at)}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: { paddingTop: spacing.sm, paddingBottom: spacing.card },
  line: { flex: 1, height: 1, backgroundColor: colors.outline },
}));
