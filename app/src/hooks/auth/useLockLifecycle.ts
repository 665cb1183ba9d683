import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSignedInState } from '@/contexts/SessionProvider';
import { createLockService } from '@/services/auth/lock-service';
import { useAdapters, useStore } from '../common';

/** Creates the signed-in user's lock service, and connects it to the app state and the app switcher. */
export function useLockLifecycle() {
  const adapters = useAdapters();
  const { session, isRestored } = useSignedInState();
  const [lockService] = useState(() =>
    createLockService(adapters, session.user.id),
  );
  const { status, isEnabled } = useStore(lockService);

  useEffect(() => {
    void lockService.restoreState(isRestored);
    return focusManager.subscribe((isForeground) =>
      lockService.handleForegroundChange(isForeground),
    );
  }, [lockService, isRestored]);

  useEffect(() => {
    if (!isEnabled) return;
    const setPrivacy = (isPrivate: boolean) =>
      void adapters.setAppSwitcherPrivacy(isPrivate).catch(() => undefined);
    setPrivacy(true);
    return () => setPrivacy(false);
  }, [adapters, isEnabled]);

  return { lockService, status, isEnabled };
}
