import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { object, string } from 'yup';
import { Button, Notice, PasswordField, ScrollBody } from '@/components/common';
import { useFormSubmit, useSchemaForm } from '@/hooks/common';

export interface PasswordRequest {
  isRetry: boolean;
  submitPassword: (password: string) => void;
}

const passwordSchema = object({
  password: string().required('Enter the password'),
});

export function PasswordPrompt({ request }: { request: PasswordRequest }) {
  const form = useSchemaForm(passwordSchema, { password: '' });
  const { submitForm } = useFormSubmit(form, ({ password }) =>
    request.submitPassword(password),
  );

  useEffect(() => {
    if (request.isRetry)
      form.setError('password', {
        message: 'That password didn’t open the file. Try again.',
      });
  }, [form, request]);

  return (
    <ScrollBody>
      <Notice
        icon={Lock}
        title="This file has a password"
        message="It’s set by whoever made the file, and isn’t your Shiftlark password. For a payslip, ask your payroll team."
      />
      <PasswordField
        control={form.control}
        name="password"
        label="File password"
        autoComplete="off"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Open" onPress={submitForm} />
    </ScrollBody>
  );
}
