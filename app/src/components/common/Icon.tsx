import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  memoizeStyle,
  radii,
  useTheme,
  useTintStyles,
  type Tone,
} from '@/theme';
import { getContentColor, type ContentColor } from './Text';

interface IconProps {
  icon: LucideIcon;
  color?: ContentColor;
  size?: number;
  style?: ViewStyle;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'secondary',
  size = 20,
  style,
}: IconProps) {
  return (
    <Glyph
      color={getContentColor(useTheme(), color)}
      size={size}
      style={[styles.glyph, style]}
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
  return (
    <View style={[getTileStyle(size, isRound), useTintStyles()[tone]]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
});

const getTileStyle = memoizeStyle((size: number, isRound?: boolean) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: isRound ? radii.pill : radii.control,
}));

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
