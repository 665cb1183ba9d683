import { getErrorText } from '@shiftlark/api';
import { useRef, useState } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

/** Submits `form` at most once at a time, and exposes a rejection of `onSubmit` in the user's words. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => unknown,
) {
  const { isSubmitting } = useFormState({ control: form.control });
  const [error, setError] = useState<unknown>(null);
  // `isSubmitting` changes only at the next render, which a double tap can precede.
  const isInFlight = useRef(false);

  function submitForm(): void {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setError(null);
    void form
      .handleSubmit((values) => onSubmit(values))()
      .catch(setError)
      .finally(() => (isInFlight.current = false));
  }

  return {
    submitForm,
    isSubmitting,
    error,
    errorText: error ? getErrorText(error) : null,
    clearError: () => setError(null),
  };
}
