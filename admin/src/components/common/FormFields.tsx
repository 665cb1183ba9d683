import {
  NativeSelect,
  NumberInput,
  Switch,
  TextInput,
  type NativeSelectProps,
  type NumberInputProps,
  type SwitchProps,
  type TextInputProps,
} from '@mantine/core';
import { formatDateWithYear, isValidDate } from '@shiftlark/domain/time';
import type { ReactNode } from 'react';
import {
  useController,
  useWatch,
  type Control,
  type ControllerRenderProps,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

export interface FieldBinding<
  Values extends FieldValues,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  control: Control<Values>;
  name: Name;
}

interface FieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends FieldBinding<Values, Name> {
  children: (
    inputProps: ControllerRenderProps<Values, Name> & {
      error: string | undefined;
    },
  ) => ReactNode;
}

/** Binds any Mantine input to a form field. */
export function Field<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({ children, ...binding }: FieldProps<Values, Name>) {
  const { field, fieldState } = useController(binding);
  // The error of an array field is a sparse array of its elements' errors.
  const errors: (FieldError | undefined)[] = [fieldState.error].flat();
  return children({ ...field, error: errors.find(Boolean)?.message });
}

/** With `isNullable`, an empty input stores `null`. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  isNullable,
  ...props
}: FieldBinding<Values> & TextInputProps & { isNullable?: boolean }) {
  return (
    <Field control={control} name={name}>
      {(field) => (
        <TextInput
          {...props}
          {...field}
          value={field.value ?? ''}
          onChange={({ target }) =>
            field.onChange(isNullable ? target.value || null : target.value)
          }
        />
      )}
    </Field>
  );
}

/**
 * The browser's own validation blocks submission while a date is incomplete. The value
 * is repeated in words, because a browser with a US locale puts the month first.
 */
export function DateField<Values extends FieldValues>(
  props: FieldBinding<Values> & TextInputProps,
) {
  const date = String(useWatch({ control: props.control, name: props.name }));
  const description = isValidDate(date) ? (
    <>
      {formatDateWithYear(date)}
      {props.description && ' · '}
      {props.description}
    </>
  ) : (
    props.description
  );
  return (
    <TextField
      {...props}
      description={description}
      type="date"
      max="2199-12-31"
      isNullable
    />
  );
}

/** An empty input stores `null`. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values> & NumberInputProps) {
  return (
    <Field control={control} name={name}>
      {(field) => (
        <NumberInput
          hideControls
          {...props}
          {...field}
          value={field.value ?? ''}
          onChange={(value) => field.onChange(value === '' ? null : value)}
        />
      )}
    </Field>
  );
}

/** The option whose value is empty stores `null`. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values> & NativeSelectProps) {
  return (
    <Field control={control} name={name}>
      {(field) => (
        <NativeSelect
          {...props}
          {...field}
          value={field.value ?? ''}
          onChange={({ target }) => field.onChange(target.value || null)}
        />
      )}
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values> & SwitchProps) {
  return (
    <Field control={control} name={name}>
      {({ value, ...field }) => (
        <Switch {...props} {...field} checked={value} />
      )}
    </Field>
  );
}
