import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { useStore } from '@/hooks/common';
import { navigateToLink, openLink, pendingLinkStore } from '@/services/common';
import { parseDeepLink } from './deep-links';
import { screenEntries, type ScreenMap } from './screen-registry';

const PATHS_BY_SCREEN = Object.fromEntries(
  screenEntries.flatMap(([name, { path }]) =>
    path ? [[name, path] as const] : [],
  ),
);

function openUrl(url: string | null): void {
  const link = url && parseDeepLink(url, PATHS_BY_SCREEN);
  if (link) openLink(link);
}

export function useDeepLinkListener(): void {
  useEffect(() => {
    void getInitialURL().then(openUrl);
    const subscription = addEventListener('url', ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, []);
}

/** Opens the pending link as soon as `canNavigate` is true. */
export function usePendingLink(screens: ScreenMap, canNavigate: boolean): void {
  const link = useStore(pendingLinkStore);
  useEffect(() => {
    if (!link || !canNavigate) return;
    pendingLinkStore.setState(null);
    if (screens.has(link.screen)) navigateToLink(link);
  }, [link, canNavigate, screens]);
}
