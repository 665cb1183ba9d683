import { StyleSheet, View } from 'react-native';
import { radii, spacing, useAccentStyles, type Tone } from '@/theme';
import { Row } from './Layout';
import { Text } from './Text';

interface LegendItemProps {
  label: string;
  tone?: Tone;
}

export function LegendItem({ label, tone }: LegendItemProps) {
  const accentStyles = useAccentStyles();
  return (
    <Row gap={spacing.xs}>
      {tone && <View style={[styles.dot, accentStyles[tone]]} />}
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
