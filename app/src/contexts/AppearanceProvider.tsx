import { StatusBar } from 'expo-status-bar';
import {
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import {
  appearanceStore,
  restoreAppearance,
} from '@/services/settings/appearance';
import { darkTheme, FontScaleContext, lightTheme, ThemeContext } from '@/theme';
import { createPaperTheme } from '@/theme/paper-theme';
import { PaperIcon } from '@/theme/PaperIcon';
import { useAdapters } from './AdaptersProvider';

const PAPER_SETTINGS = { icon: PaperIcon };

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { setSystemAppearance } = useAdapters();
  const appearance = useSyncExternalStore(
    appearanceStore.subscribe,
    appearanceStore.getState,
  );
  const { fontScale } = useWindowDimensions();
  const systemScheme = useColorScheme();
  const theme =
    (appearance === 'system' ? systemScheme : appearance) === 'dark'
      ? darkTheme
      : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    if (appearance) setSystemAppearance(appearance);
    else void restoreAppearance();
  }, [appearance, setSystemAppearance]);

  if (!appearance) return null;
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      </PaperProvider>
    </ThemeContext>
  );
}
