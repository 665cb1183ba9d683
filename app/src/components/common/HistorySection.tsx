import type { Instant } from '@shiftlark/domain/time';
import { View } from 'react-native';
import { useTimestampFormat } from '@/hooks/common';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
  type Tone,
} from '@/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { Section } from './Section';
import { Text } from './Text';

export interface HistoryItem {
  title: string;
  /** Omitted for a step that has not happened, which has a hollow marker. */
  at?: Instant;
  description?: string;
  tone?: Tone;
}

export function HistorySection({ items }: { items: HistoryItem[] }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { formatDayAndTime } = useTimestampFormat();
  return (
    <Section title="History">
      <Card>
        <View role="list">
          {items.map(({ title, at, description, tone = 'primary' }, index) => {
            const hasNextItem = index < items.length - 1;
            const { accent } = tones[tone];
            return (
              <Row
                key={index}
                role="listitem"
                gap={spacing.md}
                align="flex-start"
              >
                <View style={styles.axis}>
                  <View
                    style={[
                      styles.marker,
                      { borderColor: accent },
                      at !== undefined && { backgroundColor: accent },
                    ]}
                  />
                  {hasNextItem && <View style={styles.connector} />}
                </View>
                <Column
                  gap={2}
                  fill
                  style={hasNextItem && styles.spacedContent}
                >
                  <Text variant="label" weight="semibold">
                    {title}
                  </Text>
                  {description ? (
                    <Text variant="small">{description}</Text>
                  ) : null}
                  {at ? (
                    <Text variant="caption" color="secondary">
                      {formatDayAndTime(at)}
                    </Text>
                  ) : null}
                </Column>
              </Row>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  axis: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  marker: { width: 12, height: 12, borderRadius: radii.pill, borderWidth: 2 },
  connector: { flex: 1, width: 2, backgroundColor: colors.outline },
  spacedContent: { paddingBottom: spacing.card },
}));
