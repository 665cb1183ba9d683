import { Input } from '@mantine/core';
import { getErrorText } from '@shiftlark/api';
import { policySchema } from '@shiftlark/domain/documents';
import { useFormContext } from 'react-hook-form';
import { mixed, type InferType } from 'yup';
import { findPdfViolation } from '../../services/documents/upload-pdf';
import { FileDropzone } from '../common/FileDropzone';
import { Field, SwitchField, TextField } from '../common/FormFields';
import type { ReactNode } from 'react';

export const documentFormSchema = policySchema
  .pick(['id', 'title', 'requiresSignature'])
  .shape({
    file: mixed<File>()
      .required('Choose a PDF')
      .test('pdf', (file: File | undefined, { createError }) => {
        const violation = file && findPdfViolation(file);
        return !violation || createError({ message: getErrorText(violation) });
      }),
  });

/** The fields of `documentFormSchema`, around the recipient fields in `children`. */
export function DocumentFields({ children }: { children: ReactNode }) {
  const { control, getValues, setValue } =
    useFormContext<InferType<typeof documentFormSchema>>();
  return (
    <>
      <Field control={control} name="file">
        {({ value, onChange, error }) => (
          <Input.Wrapper error={error}>
            <FileDropzone
              accept=".pdf"
              title={value ? value.name : 'Drop a PDF here, or choose one'}
              hint={value ? 'Click to choose a different file' : 'Up to 10 MB'}
              onSelect={([file]) => {
                onChange(file);
                if (!getValues('title'))
                  setValue(
                    'title',
                    file.name.replace(/\.pdf$/i, '').replaceAll('_', ' '),
                    { shouldValidate: true, shouldDirty: true },
                  );
              }}
            />
          </Input.Wrapper>
        )}
      </Field>
      <TextField control={control} name="title" label="Name that staff see" />
      {children}
      <SwitchField
        control={control}
        name="requiresSignature"
        label="Ask for a signature"
        description="They read to the end, then sign in the app."
      />
    </>
  );
}
