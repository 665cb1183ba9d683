import { View } from 'react-native';
import { createThemedStyles, radii, useAccentStyles, type Tone } from '@/theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'primary',
}: ProgressBarProps) {
  const styles = useStyles();
  const accentStyle = useAccentStyles()[tone];
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, accentStyle, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
}));
