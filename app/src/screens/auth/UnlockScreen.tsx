import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { getBiometricTerms } from '@/components/auth/biometric-terms';
import { Button, Notice } from '@/components/common';
import { useLockService } from '@/contexts/lock';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useIsForeground, useStore } from '@/hooks/common';
import { MAX_UNLOCK_FAILURE_COUNT } from '@/services/auth/lock-service';

export function UnlockScreen() {
  const lockService = useLockService();
  const { biometricKind, failureCount } = useStore(lockService);
  const isForeground = useIsForeground();
  const { signOut, isPending } = useSignOut({ asksConfirmation: false });
  const { name, icon } = getBiometricTerms(biometricKind);
  const offersFallback = failureCount >= MAX_UNLOCK_FAILURE_COUNT;

  useEffect(() => {
    if (isForeground && !offersFallback)
      void lockService.unlockApp({ allowsPasscode: false });
  }, [isForeground, offersFallback, lockService]);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    // Android's back button must not navigate the hidden screens.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  if (offersFallback) {
    return (
      <AuthLayout message="Locked to keep your details private">
        <Notice
          tone="warning"
          message={`We couldn’t unlock with ${name}. Use your phone’s passcode, or sign in again.`}
        />
        <Button
          label="Use passcode"
          onPress={() => lockService.unlockApp({ allowsPasscode: true })}
        />
        <Button
          label="Sign in again"
          variant="outlined"
          onPress={signOut}
          isLoading={isPending}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout message="Locked to keep your details private">
      {failureCount > 0 && (
        <Notice tone="warning" message="That didn’t unlock it. Try again." />
      )}
      <Button
        label={`Unlock with ${name}`}
        icon={icon}
        onPress={() => lockService.unlockApp({ allowsPasscode: false })}
      />
    </AuthLayout>
  );
}
