import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { credentialsSchema } from '@shiftlark/domain/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { EMAIL_INPUT_PROPS } from '@/components/auth/input-props';
import { Button, Notice, TextField } from '@/components/common';
import { useSessionService } from '@/contexts/SessionProvider';
import { useFormSubmit, useSchemaForm } from '@/hooks/common';
import type { SignedOutScreenParams } from './SignInScreen';

const resetRequestSchema = credentialsSchema.pick(['email']);

export function ForgotPasswordScreen({
  navigation,
  route,
}: NativeStackScreenProps<SignedOutScreenParams, 'ForgotPassword'>) {
  const sessionService = useSessionService();
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const form = useSchemaForm(resetRequestSchema, route.params);
  const { submitForm, isSubmitting, errorText } = useFormSubmit(
    form,
    async ({ email }) => {
      await sessionService.requestPasswordReset(email);
      setSubmittedEmail(email);
    },
  );
  const backButtonProps = {
    label: 'Back to sign-in',
    onPress: () => navigation.goBack(),
  };

  if (submittedEmail) {
    return (
      <AuthLayout
        heading={{ icon: Mail, title: 'Check your email' }}
        message={`If ${submittedEmail} has an account, we’ve sent it a link to set a new password. Look in your junk folder too.`}
      >
        <Button {...backButtonProps} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      heading={{ icon: KeyRound, title: 'Reset your password' }}
      message="Enter the email your employer has for you, and we’ll send you a link."
    >
      <TextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {errorText && <Notice tone="danger" message={errorText} />}
      <Button label="Send link" onPress={submitForm} isLoading={isSubmitting} />
      <Button {...backButtonProps} variant="text" size="small" />
    </AuthLayout>
  );
}
