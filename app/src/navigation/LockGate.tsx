import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
        <View style={isLocked ? styles.hidden : styles.visible}>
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
  hidden: { display: 'none' },
});
