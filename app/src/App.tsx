import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { AppDependencies } from '@/adapters/types';
import { AdaptersProvider } from '@/contexts/AdaptersProvider';
import { AppearanceProvider } from '@/contexts/AppearanceProvider';
import { SessionServiceContext } from '@/contexts/SessionProvider';
import { areas } from '@/navigation/areas';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createSessionService } from '@/services/auth/session-service';
import { createThemedStyles } from '@/theme';
import { fontAssets } from '@/theme/font-assets';

function AppContent() {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);
  return (
    <View style={styles.root}>
      <RootNavigator />
    </View>
  );
}

export function App(props: AppDependencies) {
  const [dependencies] = useState(props);
  const [sessionService] = useState(() =>
    createSessionService(dependencies, areas),
  );
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => void sessionService.restoreSession(), [sessionService]);

  return (
    <AdaptersProvider dependencies={dependencies}>
      <SessionServiceContext value={sessionService}>
        <AppearanceProvider>
          {(areFontsLoaded || fontError) && <AppContent />}
        </AppearanceProvider>
      </SessionServiceContext>
    </AdaptersProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
