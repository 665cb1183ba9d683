import { View } from 'react-native';
import { useIsForeground } from '@/hooks/common';
import { createThemedStyles } from '@/theme';
import { BrandMark } from './BrandMark';

/** Covers the app in the background, so that no frame of content is drawn on return before the lock applies. */
export function PrivacyCover() {
  const styles = useStyles();
  if (useIsForeground()) return null;
  return (
    <View testID="privacy-cover" style={styles.cover}>
      <BrandMark />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
