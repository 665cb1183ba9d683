import { sumBy } from '@shiftlark/domain/common';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '@/theme';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = [
  'primary',
  'success',
  'violet',
  'pink',
  'warning',
];

function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map(([initial = '']) => initial);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

/** Decorative: the name must also appear as text. */
export const Avatar = memo(function Avatar({
  name,
  size = 44,
}: {
  name: string;
  size?: number;
}) {
  const tone =
    AVATAR_TONES[
      sumBy(name.split(''), (character) => character.charCodeAt(0)) %
        AVATAR_TONES.length
    ] ?? 'primary';
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      <Text
        weight="semibold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
