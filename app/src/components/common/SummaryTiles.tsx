import { splitIntoChunks } from '@shiftlark/domain/common';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import {
  LARGE_TEXT_FONT_SCALE,
  MAX_CONTROL_FONT_SCALE,
  spacing,
  type Tone,
} from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface SummaryTile {
  label: string;
  value: string | number;
  /** The colour of the icon, or of the value if there is no icon. */
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => unknown;
}

interface SummaryTilesProps {
  tiles: SummaryTile[];
  columnCount?: number;
}

export function SummaryTiles({
  tiles,
  columnCount = tiles.length === 4 ? 2 : 3,
}: SummaryTilesProps) {
  const isCompact =
    Math.min(columnCount, tiles.length) > 2 &&
    tiles.some(({ value }) => String(value).length > 6);
  return (
    <Column gap={spacing.sm}>
      {splitIntoChunks(tiles, columnCount).map((rowTiles, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {rowTiles.map(({ label, value, tone, icon, onPress }) => (
            <Card
              key={label}
              testID={`tile-${label}`}
              onPress={onPress}
              accessibilityLabel={`${label}: ${value}`}
              gap={2}
              style={styles.tile}
              contentStyle={styles.content}
            >
              <Row gap={6}>
                {icon && !isCompact && (
                  <Icon icon={icon} color={tone} size={18} />
                )}
                <Text
                  variant={isCompact ? 'heading' : 'figure'}
                  weight="bold"
                  color={icon && !isCompact ? 'default' : tone}
                  align="center"
                  maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
                  style={styles.value}
                >
                  {value}
                </Text>
              </Row>
              <Text
                variant="caption"
                color="secondary"
                align="center"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {label}
              </Text>
            </Card>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  content: {
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  value: { flexShrink: 1 },
});
