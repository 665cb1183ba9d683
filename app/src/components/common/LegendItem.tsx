import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '@/theme';
import { Row } from './Layout';
import { Text } from './Text';

interface LegendItemProps {
  label: string;
  tone?: Tone;
}

export function LegendItem({ label, tone }: LegendItemProps) {
  const { tones } = useTheme();
  return (
    <Row gap={spacing.xs}>
      {tone && (
        <View style={[styles.dot, { backgroundColor: tones[tone].accent }]} />
      )}
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
