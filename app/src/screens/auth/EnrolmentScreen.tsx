import { AuthLayout } from '@/components/auth/AuthLayout';
import { getBiometricTerms } from '@/components/auth/biometric-terms';
import { Button, Notice } from '@/components/common';
import { useLockService } from '@/contexts/lock';
import { useLockSetting } from '@/hooks/auth/useLockSetting';
import { LOCK_TIMEOUT_MIN } from '@/services/auth/lock-service';

export function EnrolmentScreen() {
  const { skipEnrolment } = useLockService();
  const { biometricKind, setLockEnabled, hasFailed } = useLockSetting();
  const { name, icon } = getBiometricTerms(biometricKind);
  return (
    <AuthLayout
      heading={{ icon, title: `Unlock with ${name}?` }}
      message={`Keep your pay and messages private. Shiftlark will ask when you open it, and after ${LOCK_TIMEOUT_MIN} minutes away.`}
    >
      {hasFailed && (
        <Notice
          tone="danger"
          message="That didn’t work. Try again, or turn it on later in Settings."
        />
      )}
      <Button label={`Use ${name}`} onPress={() => setLockEnabled(true)} />
      <Button label="Not now" variant="text" onPress={skipEnrolment} />
    </AuthLayout>
  );
}
