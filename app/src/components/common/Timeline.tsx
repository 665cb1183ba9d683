import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
  type Tone,
} from '@/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface TimelineItem {
  title: string;
  /** Usually the time. */
  caption?: string;
  description?: string;
  tone?: Tone;
  /** Draws a hollow marker, for a step that has not happened. */
  isPending?: boolean;
  trailing?: ReactNode;
}

export function Timeline({ items }: { items: TimelineItem[] }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View role="list">
      {items.map(
        (
          {
            title,
            caption,
            description,
            tone = 'primary',
            isPending,
            trailing,
          },
          index,
        ) => {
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
                    !isPending && { backgroundColor: accent },
                  ]}
                />
                {hasNextItem && <View style={styles.connector} />}
              </View>
              <Column gap={2} fill style={hasNextItem && styles.spacedContent}>
                <Text variant="label" weight="semibold">
                  {title}
                </Text>
                {description ? (
                  <Text variant="small">{description}</Text>
                ) : null}
                {caption ? (
                  <Text variant="caption" color="secondary">
                    {caption}
                  </Text>
                ) : null}
              </Column>
              {trailing}
            </Row>
          );
        },
      )}
    </View>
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
