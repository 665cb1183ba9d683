import { useState } from 'react';
import { useLockService } from '@/contexts/lock';
import { useStore } from '../common';
import { useMirrorPreferences } from '../settings/usePreferences';

export function useLockSetting() {
  const lockService = useLockService();
  const { isEnabled, biometricKind } = useStore(lockService);
  const mirrorPreferences = useMirrorPreferences();
  const [hasFailed, setHasFailed] = useState(false);

  async function setLockEnabled(faceIdEnabled: boolean): Promise<void> {
    const result = await lockService
      .setLockEnabled(faceIdEnabled)
      .catch(() => 'failure');
    setHasFailed(result === 'failure' || result === 'unavailable');
    if (result === 'success') mirrorPreferences({ faceIdEnabled });
  }

  return { isEnabled, biometricKind, setLockEnabled, hasFailed };
}
