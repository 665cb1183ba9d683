import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { navigateToLink, openLink, pendingLinkStore } from '@/services/common';
import { parseDeepLink } from './deep-links';
import { screenEntries, type ScreenMap } from './screen-registry';

const LINK_CONFIG = {
  screens: Object.fromEntries(
    screenEntries.flatMap(([name, { path }]) =>
      path ? [[name, path] as const] : [],
    ),
  ),
};

function openUrl(url: string | null): void {
  const link = url && parseDeepLink(url, LINK_CONFIG);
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
  useEffect(() => {
    if (!canNavigate) return;
    function openPendingLink() {
      const link = pendingLinkStore.getState();
      if (!link) return;
      pendingLinkStore.setState(null);
      if (screens.has(link.screen)) navigateToLink(link);
    }
    openPendingLink();
    return pendingLinkStore.subscribe(openPendingLink);
  }, [canNavigate, screens]);
}
