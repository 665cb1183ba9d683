import { yupResolver } from '@hookform/resolvers/yup';
import { TextInput } from '@mantine/core';
import { hasErrorCode } from '@shiftlark/api';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@shiftlark/domain/auth';
import { newOrgCodeSchema } from '@shiftlark/domain/org';
import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useSearchParams } from 'react-router';
import { object } from 'yup';
import { AuthCard } from '../../components/auth/AuthCard';
import { PasswordField } from '../../components/auth/AuthFields';
import { AuthForm } from '../../components/auth/AuthForm';
import { PasswordLinkRequest } from '../../components/auth/PasswordLinkRequest';
import { SignInInstructions } from '../../components/auth/SignInInstructions';
import { QueryView } from '../../components/common/QueryView';
import { useServices } from '../../contexts/services-context';
import { useAction } from '../../hooks/common/useAction';

const passwordFormSchema = object({ password: newPasswordSchema });

function SetPasswordSteps({
  oobCode,
  orgCode,
}: {
  oobCode: string;
  orgCode: string;
}) {
  const { authClient } = useServices();
  const form = useForm({
    resolver: yupResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const setPassword = useAction(({ password }: { password: string }) =>
    authClient.setPassword(oobCode, password),
  );
  const emailQuery = useQuery({
    queryKey: ['password-link', oobCode],
    queryFn: () => authClient.verifyPasswordLink(oobCode),
    enabled: oobCode !== '',
    refetchOnWindowFocus: false,
  });

  if (setPassword.isSuccess)
    return (
      <SignInInstructions orgCode={orgCode} email={emailQuery.data ?? ''} />
    );
  if (
    !oobCode ||
    hasErrorCode(
      emailQuery.error ?? setPassword.error,
      'password_link_invalid',
      'invalid_credentials',
    )
  ) {
    return (
      <AuthCard
        title="This link has expired"
        description="Each link works once, for a short time. If you’ve already chosen a password, just sign in with the Shiftlark app. Otherwise, get a new link here."
      >
        <PasswordLinkRequest />
      </AuthCard>
    );
  }
  return (
    <AuthCard
      title="Choose your password"
      description="You’ll use it to sign in to Shiftlark."
    >
      <QueryView query={emailQuery}>
        {(email) => (
          <AuthForm form={form} action={setPassword} submitLabel="Set password">
            <TextInput
              label="Email"
              size="md"
              variant="filled"
              autoComplete="username"
              value={email}
              readOnly
            />
            <PasswordField
              control={form.control}
              name="password"
              label="New password"
              autoComplete="new-password"
              description={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            />
          </AuthForm>
        )}
      </QueryView>
    </AuthCard>
  );
}

export function SetPasswordPage() {
  const [hashParameters] = useSearchParams();
  // Firebase's own emails put their parameters before the fragment of a custom action URL.
  const oobCode =
    hashParameters.get('oobCode') ??
    new URLSearchParams(location.search).get('oobCode') ??
    '';
  const orgCode = hashParameters.get('orgCode');
  return (
    <SetPasswordSteps
      key={oobCode}
      oobCode={oobCode}
      orgCode={newOrgCodeSchema.isValidSync(orgCode) ? orgCode : ''}
    />
  );
}
