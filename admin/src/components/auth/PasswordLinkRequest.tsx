import { yupResolver } from '@hookform/resolvers/yup';
import { Alert } from '@mantine/core';
import { credentialsSchema } from '@shiftlark/domain/auth';
import { MailCheck } from 'lucide-react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../contexts/services-context';
import { useAction } from '../../hooks/common/useAction';
import { EmailField } from './AuthFields';
import { AuthForm } from './AuthForm';

export function PasswordLinkRequest() {
  const { authClient } = useServices();
  const form = useForm({
    resolver: yupResolver(credentialsSchema.pick(['email'])),
    defaultValues: { email: '' },
  });
  const requestLink = useAction(({ email }: { email: string }) =>
    authClient.requestPasswordReset(email),
  );

  return (
    <AuthForm
      form={form}
      action={requestLink}
      submitLabel="Email me a new link"
    >
      <EmailField control={form.control} name="email" />
      {requestLink.isSuccess && (
        <Alert color="green" icon={<MailCheck />}>
          If {requestLink.variables.email} has a Shiftlark account, a new link
          is on its way. Check your junk mail too.
        </Alert>
      )}
    </AuthForm>
  );
}
