import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import type { FieldValues } from 'react-hook-form';
import { Field, TextField, type FieldBinding } from '../common/FormFields';

export function EmailField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
) {
  return (
    <TextField
      {...binding}
      label="Email"
      size="md"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values> & PasswordInputProps) {
  return (
    <Field control={control} name={name}>
      {(field) => <PasswordInput size="md" {...props} {...field} />}
    </Field>
  );
}
