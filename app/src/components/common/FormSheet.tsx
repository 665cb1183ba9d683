import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useFormSubmit } from '@/hooks/common';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values>;
  submitLabel: string;
  /** The sheet closes when it resolves, and shows a rejection above the button. */
  onSubmit: (values: Values) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  ...sheetProps
}: FormSheetProps<Values>) {
  const { submitForm, isSubmitting, errorText } = useFormSubmit(
    form,
    (values) => onSubmit(values).then(sheetProps.onClose),
  );
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          {errorText && <Notice tone="danger" message={errorText} />}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    />
  );
}
