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

  function renderTile({ label, value, tone, icon, onPress }: SummaryTile) {
    const hasIcon = icon && !isCompact;
    const valueText = (
      <Text
        variant={isCompact ? 'heading' : 'figure'}
        weight="bold"
        color={hasIcon ? 'default' : tone}
        align="center"
        maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
    );
    return (
      <Card
        key={label}
        testID={`tile-${label}`}
        onPress={onPress}
        accessibilityLabel={`${label}: ${value}`}
        gap={2}
        style={styles.tile}
      >
        {hasIcon ? (
          <Row gap={6}>
            <Icon icon={icon} color={tone} size={18} />
            {valueText}
          </Row>
        ) : (
          valueText
        )}
        <Text
          variant="caption"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {label}
        </Text>
      </Card>
    );
  }

  return (
    <Column gap={spacing.sm}>
      {splitIntoChunks(tiles, columnCount).map((rowTiles, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {rowTiles.map(renderTile)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  value: { flexShrink: 1 },
});
