import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PrivacyCover } from '@/components/auth/PrivacyCover';
import { IsLockedContext, LockServiceContext } from '@/contexts/lock';
import { useLockLifecycle } from '@/hooks/auth/useLockLifecycle';
import { EnrolmentScreen } from '@/screens/auth/EnrolmentScreen';
import { UnlockScreen } from '@/screens/auth/UnlockScreen';

/** Hides `children` while locked. They stay mounted, so that typed input survives and the clock queue keeps sending. */
export function LockGate({ children }: { children: ReactNode }) {
  const { lockService, status, isEnabled } = useLockLifecycle();
  if (status === 'restoring') return null;
  const isLocked = status !== 'unlocked';
  return (
    <LockServiceContext value={lockService}>
      <IsLockedContext value={isLocked}>
        <View
          collapsable={false}
          aria-hidden={isLocked}
          style={isLocked ? styles.hidden : styles.visible}
        >
          {children}
        </View>
        {status === 'locked' && <UnlockScreen />}
        {status === 'enrolment' && <EnrolmentScreen />}
        {isEnabled && <PrivacyCover />}
      </IsLockedContext>
    </LockServiceContext>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // On iOS, `display: 'none'` destroys the native views, with their scroll positions and any open PDF.
  hidden:
    Platform.OS === 'ios'
      ? { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' }
      : { display: 'none' },
});
