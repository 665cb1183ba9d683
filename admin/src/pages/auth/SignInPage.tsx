import { yupResolver } from '@hookform/resolvers/yup';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Credentials } from '@shiftlark/api';
import { credentialsSchema } from '@shiftlark/domain/auth';
import { useForm } from 'react-hook-form';
import { useLocation } from 'react-router';
import { AuthCard } from '../../components/auth/AuthCard';
import { EmailField, PasswordField } from '../../components/auth/AuthFields';
import { AuthForm } from '../../components/auth/AuthForm';
import { PasswordLinkRequest } from '../../components/auth/PasswordLinkRequest';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { TextField } from '../../components/common/FormFields';
import { useServices } from '../../contexts/services-context';
import { useAuthAction } from '../../hooks/auth/useAuthState';

/** `sessionError` is the reason that the previous session ended. */
export function SignInPage({ sessionError }: { sessionError: unknown }) {
  const { authClient } = useServices();
  const [isRequestingLink, linkRequest] = useDisclosure();
  const knownCredentials = useLocation().state as Partial<Credentials> | null;
  const form = useForm({
    resolver: yupResolver(credentialsSchema),
    defaultValues: {
      orgCode: '',
      email: '',
      password: '',
      ...knownCredentials,
    },
  });
  const signIn = useAuthAction((credentials: Credentials) =>
    authClient.signIn(credentials),
  );

  if (isRequestingLink) {
    return (
      <AuthCard
        title="Reset your password"
        description="We’ll email you a link to choose a new one."
      >
        <PasswordLinkRequest />
        <Button variant="subtle" onClick={linkRequest.close}>
          Back to sign in
        </Button>
      </AuthCard>
    );
  }
  return (
    <AuthCard
      title="Employer console"
      description="For admins. Staff and managers sign in with the Shiftlark app."
    >
      <ErrorAlert error={signIn.isIdle && sessionError} />
      <AuthForm form={form} action={signIn} submitLabel="Sign in">
        <TextField
          control={form.control}
          name="orgCode"
          label="Organisation code"
          size="md"
          autoCapitalize="none"
        />
        <EmailField control={form.control} name="email" />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          autoComplete="current-password"
        />
      </AuthForm>
      <Button variant="subtle" onClick={linkRequest.open}>
        Forgotten your password?
      </Button>
    </AuthCard>
  );
}
