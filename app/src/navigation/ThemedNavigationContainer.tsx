import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { navigationRef } from '@/services/common';
import { useTheme } from '@/theme';

export function ThemedNavigationContainer({
  onReady,
  children,
}: {
  onReady?: () => void;
  children: ReactNode;
}) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, ...colors, card: colors.surface },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      {children}
    </NavigationContainer>
  );
}
