import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '@/theme';
import { getContentColor, type ContentColor } from './Text';

interface IconProps {
  icon: LucideIcon;
  color?: ContentColor;
  size?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'secondary',
  size = 20,
}: IconProps) {
  return (
    <Glyph
      color={getContentColor(useTheme(), color)}
      size={size}
      style={styles.glyph}
    />
  );
});

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  isRound,
}: IconTileProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          backgroundColor,
          borderRadius: isRound ? radii.pill : radii.control,
        },
      ]}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
});

const styles = StyleSheet.create({
  glyph: { flexShrink: 0 },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
