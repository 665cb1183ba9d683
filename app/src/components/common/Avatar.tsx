import { sumBy } from '@shiftlark/domain/common';
import { memo } from 'react';
import { memoizeStyle, useTintStyles, type Tone } from '@/theme';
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
  return (
    <Text
      aria-hidden
      weight="semibold"
      color={tone}
      align="center"
      allowFontScaling={false}
      style={[getSizeStyle(size), useTintStyles()[tone]]}
    >
      {getInitials(name)}
    </Text>
  );
});

const getSizeStyle = memoizeStyle((size: number) => ({
  width: size,
  height: size,
  paddingVertical: size / 4,
  borderRadius: size / 2,
  fontSize: size * 0.36,
  lineHeight: size / 2,
}));
