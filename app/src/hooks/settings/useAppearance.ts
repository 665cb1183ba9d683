import type { Appearance } from '@shiftlark/domain/settings';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '@/contexts/AdaptersProvider';
import { useSignedInState } from '@/contexts/SessionProvider';
import { showError } from '@/services/common';
import {
  appearanceStore,
  saveAppearance,
} from '@/services/settings/appearance';
import { fetchPreferences } from '@/services/settings/preferences';
import { useStore } from '../common';
import { useMirrorPreferences } from './usePreferences';

export function useAppearance() {
  const mirrorPreferences = useMirrorPreferences();
  function setAppearance(appearance: Appearance): void {
    saveAppearance(appearance).catch(showError);
    mirrorPreferences({ appearance });
  }
  return { appearance: useStore(appearanceStore) ?? 'system', setAppearance };
}

/** Applies the account's stored appearance after a password sign-in. A relaunch makes no request. */
export function useAppearanceSync(): void {
  const { firestore } = useDependencies();
  const { session, isRestored } = useSignedInState();
  const applyStoredAppearance = useEffectEvent(async () => {
    const initialAppearance = appearanceStore.getState();
    const { appearance } = await fetchPreferences(firestore, session.user);
    if (appearanceStore.getState() === initialAppearance)
      await saveAppearance(appearance);
  });

  useEffect(() => {
    if (!isRestored) applyStoredAppearance().catch(() => undefined);
  }, [isRestored]);
}
