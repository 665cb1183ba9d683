import { yupResolver } from '@hookform/resolvers/yup';
import { Button, Group } from '@mantine/core';
import {
  MANAGER_CODE_LIFETIME_MIN,
  managerCodeSchema,
} from '@shiftlark/domain/auth';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { AuthCard } from '../../components/auth/AuthCard';
import { AuthForm } from '../../components/auth/AuthForm';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { TextField } from '../../components/common/FormFields';
import { useServices } from '../../contexts/services-context';
import { useAuthAction, useSignOut } from '../../hooks/auth/useAuthState';
import { showSuccess, useAction } from '../../hooks/common/useAction';

export function TwoStepPage() {
  const { authClient } = useServices();
  const signOut = useSignOut();
  const form = useForm({
    resolver: yupResolver(managerCodeSchema),
    defaultValues: { code: '' },
  });
  const verifyCode = useAuthAction(({ code }: { code: string }) =>
    authClient.verifyManagerCode(code),
  );
  const { mutate: sendCode, ...delivery } = useAction(() =>
    authClient.sendManagerCode(),
  );
  useEffect(() => sendCode(), [sendCode]);

  function resendCode(): void {
    form.reset();
    verifyCode.reset();
    sendCode(undefined, { onSuccess: () => showSuccess('New code sent') });
  }

  return (
    <AuthCard
      title="Check your email"
      description={`Enter the code sent to ${delivery.data?.maskedEmail ?? 'your email address'}. It lasts ${MANAGER_CODE_LIFETIME_MIN} minutes.`}
    >
      <ErrorAlert error={delivery.error} />
      <AuthForm form={form} action={verifyCode} submitLabel="Verify">
        <TextField
          control={form.control}
          name="code"
          label="6-digit code"
          size="md"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </AuthForm>
      <Group grow gap={0}>
        <Button
          variant="subtle"
          px={0}
          loading={delivery.isPending}
          onClick={resendCode}
        >
          Send a new code
        </Button>
        <Button variant="subtle" px={0} onClick={signOut}>
          Back to sign in
        </Button>
      </Group>
    </AuthCard>
  );
}
