import { hasErrorCode } from '@shiftlark/api';
import {
  MANAGER_CODE_LIFETIME_MIN,
  managerCodeSchema,
} from '@shiftlark/domain/auth';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button, Column, Notice, TextField } from '@/components/common';
import { useSessionService } from '@/contexts/SessionProvider';
import { useCodeSender } from '@/hooks/auth/useCodeSender';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useFormSubmit, useSchemaForm } from '@/hooks/common';
import type { SentCode } from '@/services/auth/stored-session';
import { fonts } from '@/theme';

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function ManagerCodeScreen({ sentCode }: { sentCode: SentCode | null }) {
  const sessionService = useSessionService();
  const sender = useCodeSender(sentCode);
  const { signOut, isPending: isSigningOut } = useSignOut({
    asksConfirmation: false,
  });
  const form = useSchemaForm(managerCodeSchema, { code: '' });
  const { submitForm, isSubmitting, error, errorText, clearError } =
    useFormSubmit(form, ({ code }) => sessionService.verifyManagerCode(code));
  const needsNewCode = hasErrorCode(error, 'code_blocked', 'code_expired');
  const noticeText = errorText ?? sender.errorText;

  function requestNewCode() {
    form.reset();
    clearError();
    sender.sendCode();
  }

  return (
    <AuthLayout
      heading={{ icon: ShieldCheck, title: 'Enter your code' }}
      message={
        sentCode
          ? `We’ve emailed a code to ${sentCode.maskedEmail}. It lasts ${MANAGER_CODE_LIFETIME_MIN} minutes.`
          : 'To keep your team’s details safe, we email you a code when you sign in.'
      }
    >
      <TextField
        control={form.control}
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        disabled={needsNewCode}
        onSubmitEditing={submitForm}
        contentStyle={styles.code}
      />
      {noticeText && <Notice tone="danger" message={noticeText} />}
      {sender.isRateLimited && !noticeText && (
        <Notice message="We sent you a code recently. Enter it if you haven’t used it, or ask for a new one below." />
      )}
      <Button
        label="Verify"
        onPress={submitForm}
        isLoading={isSubmitting}
        isDisabled={needsNewCode}
      />
      <Column gap={4}>
        <Button
          label={
            sender.remainingSeconds > 0
              ? `Send a new code in ${formatCountdown(sender.remainingSeconds)}`
              : 'Send a new code'
          }
          variant={needsNewCode ? 'tonal' : 'text'}
          size="small"
          onPress={requestNewCode}
          isLoading={sender.isSending}
          isDisabled={sender.remainingSeconds > 0}
        />
        <Button
          label="Use another account"
          variant="text"
          size="small"
          onPress={signOut}
          isLoading={isSigningOut}
        />
      </Column>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.semibold,
    fontSize: 22,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
