import { Button, Drawer, Group, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { ConfirmDialog } from './ConfirmDialog';
import { ErrorAlert } from './ErrorAlert';
import { NavigationGuard } from './NavigationGuard';

interface FormDrawerProps<Values extends FieldValues, ValidValues> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values, unknown, ValidValues>;
  /** The mutation that `onSubmit` starts. */
  action: { isPending: boolean; error: unknown };
  onSubmit: (values: ValidValues) => void;
  onClose: () => void;
  children: ReactNode;
}

const DRAWER_STYLES = {
  content: { display: 'flex', flexDirection: 'column' },
  header: { flexShrink: 0 },
  body: {
    display: 'grid',
    gridTemplateColumns: '100%',
    flex: 1,
    paddingBottom: 0,
  },
} as const;

export function FormDrawer<Values extends FieldValues, ValidValues>({
  title,
  submitLabel,
  form,
  action,
  onSubmit,
  onClose,
  children,
}: FormDrawerProps<Values, ValidValues>) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty } = form.formState;
  const requestClose = () =>
    isDirty ? setIsConfirmingDiscard(true) : onClose();

  return (
    <Drawer
      opened
      title={title}
      onClose={requestClose}
      closeOnEscape={!isConfirmingDiscard}
      styles={DRAWER_STYLES}
    >
      <Stack
        component="form"
        justify="space-between"
        onSubmit={(event) => void form.handleSubmit(onSubmit)(event)}
      >
        <FormProvider {...form}>
          <Stack>{children}</Stack>
        </FormProvider>
        <Stack
          className="sticky-actions"
          bg="var(--mantine-color-body)"
          gap="sm"
          py="md"
          px="lg"
          mx="-lg"
        >
          <ErrorAlert error={action.error} />
          <Group justify="flex-end" gap="sm">
            <Button variant="default" onClick={requestClose}>
              Cancel
            </Button>
            <Button type="submit" loading={action.isPending}>
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </Stack>
      {isDirty && <NavigationGuard />}
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your changes?"
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        >
          What you’ve entered hasn’t been saved.
        </ConfirmDialog>
      )}
    </Drawer>
  );
}
