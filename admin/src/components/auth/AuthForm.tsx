import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { ErrorAlert } from '../common/ErrorAlert';

interface AuthFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  action: {
    mutate: (values: Values) => void;
    isPending: boolean;
    error: unknown;
  };
  submitLabel: string;
  children: ReactNode;
}

export function AuthForm<Values extends FieldValues>({
  form,
  action,
  submitLabel,
  children,
}: AuthFormProps<Values>) {
  return (
    <Stack
      component="form"
      onSubmit={(event) =>
        void form.handleSubmit((values) => action.mutate(values))(event)
      }
    >
      {children}
      <ErrorAlert error={action.error} />
      <Button type="submit" size="md" h={44} loading={action.isPending}>
        {submitLabel}
      </Button>
    </Stack>
  );
}
