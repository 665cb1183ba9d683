import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { createThemedStyles, spacing } from '@/theme';

interface MessageBubbleProps {
  isOwn: boolean;
  text: string;
  /** Fills the row, for content such as a table. */
  isWide?: boolean;
  /** Rendered inside the bubble, below the text. */
  children?: ReactNode;
}

export function MessageBubble({
  isOwn,
  text,
  isWide,
  children,
}: MessageBubbleProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.outgoing : styles.incoming,
        isWide && styles.wide,
      ]}
    >
      <Text selectable color={isOwn ? 'onFill' : 'default'}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '84%',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 18,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 6,
    backgroundColor: colors.primaryFill,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  wide: { alignSelf: 'stretch', maxWidth: '100%' },
}));
