import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';
import { Card } from './Card';
import { Column } from './Layout';

export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card
          key={index}
          gap={spacing.md}
          style={{ opacity: 1 - index / (cardCount + 1) }}
        >
          <View style={[styles.line, styles.title]} />
          <View style={styles.line} />
          <View style={[styles.line, styles.caption]} />
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    width: '80%',
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  title: { width: '45%', height: 16, backgroundColor: colors.outline },
  caption: { width: '30%' },
}));
