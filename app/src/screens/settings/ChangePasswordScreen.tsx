import { hasErrorCode } from '@shiftlark/api';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@shiftlark/domain/auth';
import { requiresTwoStep } from '@shiftlark/domain/org';
import { object, ref, string, type InferType } from 'yup';
import { createNextFieldProps } from '@/components/auth/input-props';
import { Card, FormScreen, Notice, PasswordField } from '@/components/common';
import { useSessionService } from '@/contexts/SessionProvider';
import { useApiMutation, useSchemaForm, useSession } from '@/hooks/common';
import { spacing } from '@/theme';

const passwordChangeSchema = object({
  currentPassword: string().required('Enter your current password'),
  newPassword: newPasswordSchema.test(
    'changed',
    'Enter a password you aren’t using now',
    (password, context) =>
      !password || password !== context.resolve(ref('currentPassword')),
  ),
});

type PasswordChange = InferType<typeof passwordChangeSchema>;

export function ChangePasswordScreen() {
  const sessionService = useSessionService();
  const { user } = useSession();
  const form = useSchemaForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const passwordChange = useApiMutation({
    mutationFn: ({ currentPassword, newPassword }: PasswordChange) =>
      sessionService.changePassword(currentPassword, newPassword),
    areas: ['auth'],
    successText: 'Password changed',
  });

  function handleError(error: unknown): false {
    if (!hasErrorCode(error, 'invalid_credentials')) throw error;
    form.setError(
      'currentPassword',
      { message: 'That isn’t your current password' },
      { shouldFocus: true },
    );
    return false;
  }

  return (
    <FormScreen
      title="Change password"
      form={form}
      submitLabel="Save password"
      onSubmit={(values) =>
        passwordChange.mutateAsync(values).catch(handleError)
      }
    >
      <Card gap={spacing.card}>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          {...createNextFieldProps(() => form.setFocus('newPassword'))}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
          autoComplete="new-password"
        />
      </Card>
      <Notice
        message={`You’ll be signed out on your other devices.${requiresTwoStep(user) ? ' We’ll email you a code to carry on here.' : ''}`}
      />
    </FormScreen>
  );
}
