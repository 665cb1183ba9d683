import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Adapters, AppDependencies } from '@/adapters/types';
import { createRequiredContext } from './required-context';

export const [DependenciesContext, useDependencies] =
  createRequiredContext<AppDependencies>('DependenciesContext');

export function useAdapters(): Adapters {
  return useDependencies().adapters;
}

interface AdaptersProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Provides `dependencies`, and reports connectivity and app state to TanStack Query. */
export function AdaptersProvider({
  dependencies,
  children,
}: AdaptersProviderProps) {
  const { connectivityMonitor } = dependencies.adapters;

  useEffect(() => {
    onlineManager.setEventListener((setOnline) =>
      connectivityMonitor.subscribe(setOnline),
    );
    focusManager.setEventListener((setFocused) => {
      // The system can launch the app in the background.
      setFocused(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state !== 'background'),
      );
      return () => subscription.remove();
    });
  }, [connectivityMonitor]);

  return (
    <DependenciesContext value={dependencies}>{children}</DependenciesContext>
  );
}
