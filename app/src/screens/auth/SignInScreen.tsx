import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { hasErrorCode } from '@shiftlark/api';
import { credentialsSchema } from '@shiftlark/domain/auth';
import Building from 'lucide-react-native/icons/building';
import Lock from 'lucide-react-native/icons/lock';
import { AuthLayout } from '@/components/auth/AuthLayout';
import {
  createNextFieldProps,
  EMAIL_INPUT_PROPS,
} from '@/components/auth/input-props';
import {
  Button,
  Column,
  Notice,
  PasswordField,
  Text,
  TextField,
} from '@/components/common';
import { useSessionService } from '@/contexts/SessionProvider';
import { useFormSubmit, useSchemaForm } from '@/hooks/common';
import { spacing } from '@/theme';

export type SignedOutScreenParams = {
  SignIn: { notices: string[] };
  ForgotPassword: { email: string };
};

export function SignInScreen({
  navigation,
  route,
}: NativeStackScreenProps<SignedOutScreenParams, 'SignIn'>) {
  const sessionService = useSessionService();
  const form = useSchemaForm(credentialsSchema, {
    orgCode: '',
    email: '',
    password: '',
  });
  const { submitForm, isSubmitting, error, errorText } = useFormSubmit(
    form,
    (credentials) => sessionService.signIn(credentials),
  );
  const isRetryable = hasErrorCode(error, 'timeout', 'network_unreachable');

  return (
    <AuthLayout message="Your shifts, hours and time off">
      {route.params.notices.map((notice) => (
        <Notice key={notice} tone="warning" message={notice} />
      ))}
      <TextField
        control={form.control}
        name="orgCode"
        label="Organisation code"
        icon={Building}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        {...createNextFieldProps(() => form.setFocus('email'))}
      />
      <TextField
        control={form.control}
        name="email"
        {...EMAIL_INPUT_PROPS}
        {...createNextFieldProps(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        icon={Lock}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorText && (
        <Notice
          tone="danger"
          message={errorText}
          action={
            isRetryable ? { label: 'Retry', onPress: submitForm } : undefined
          }
        />
      )}
      <Column gap={spacing.sm}>
        <Button label="Sign in" onPress={submitForm} isLoading={isSubmitting} />
        <Button
          label="Forgotten your password?"
          variant="text"
          size="small"
          onPress={() =>
            navigation.navigate('ForgotPassword', {
              email: form.getValues('email'),
            })
          }
        />
      </Column>
      <Text variant="caption" weight="regular" color="secondary" align="center">
        New here? Your employer’s invitation email has your organisation code
        and a link to set your password.
      </Text>
    </AuthLayout>
  );
}
