import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { AppDependencies } from '@/adapters/types';
import { areas } from '@/navigation/areas';
import { App } from './App';

/** Must be called at module scope, where the system looks for background tasks. */
export function registerApp(dependencies: AppDependencies): void {
  void preventAutoHideAsync();
  for (const area of areas) area.defineBackgroundTasks?.(dependencies);
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App {...dependencies} />
    </SafeAreaProvider>
  ));
}
