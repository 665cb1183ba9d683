import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme, type Tone } from '@/theme';

const STROKE_WIDTH = 12;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1, clockwise from the top. */
  fraction: number;
  tone: Tone;
  children: ReactNode;
}

export function ProgressRing({
  size,
  fraction,
  tone,
  children,
}: ProgressRingProps) {
  const { colors, tones } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View style={[styles.content, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle
            {...circleProps}
            fill={colors.surface}
            stroke={tone === 'neutral' ? colors.outline : tones[tone].tint}
          />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={tones[tone].accent}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
