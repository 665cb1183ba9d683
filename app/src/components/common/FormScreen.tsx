import { useNavigation, usePreventRemove } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRef } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useFormSubmit, useIsOnline } from '@/hooks/common';
import { requestConfirmation } from '@/services/common';
import { Button } from './Button';
import { Notice } from './Notice';
import { ScrollScreen, type ScreenLayoutProps } from './Screen';

interface FormScreenProps<Values extends FieldValues, Result> extends Omit<
  ScreenLayoutProps,
  'fab'
> {
  form: UseFormReturn<Values>;
  submitLabel: string;
  /** A rejection is shown above the button. Resolving to `false` keeps the form open without an error. */
  onSubmit: (values: Values) => Promise<Result | false>;
  /** Defaults to going back. */
  onSuccess?: (result: Result) => void;
  isSubmitDisabled?: boolean;
  /** Overrides the form's dirty state as the condition for the discard confirmation. */
  hasUnsavedChanges?: boolean;
  /** Follows the notice that the device is offline. */
  offlineAdvice?: string;
}

/** A scrolling form with a fixed submit button, which asks before discarding input. */
export function FormScreen<Values extends FieldValues, Result>({
  form,
  submitLabel,
  onSubmit,
  onSuccess,
  isSubmitDisabled,
  hasUnsavedChanges,
  offlineAdvice = 'You can still fill it in.',
  footer,
  children,
  ...screenProps
}: FormScreenProps<Values, Result>) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isDirty, errors } = useFormState({ control: form.control });
  const isSaved = useRef(false);
  const { submitForm, isSubmitting, errorText } = useFormSubmit(
    form,
    async (values) => {
      const result = await onSubmit(values);
      if (result === false) return;
      isSaved.current = true;
      // The user can leave while the request is in flight.
      if (!navigation.isFocused()) return;
      if (onSuccess) onSuccess(result);
      else navigation.goBack();
    },
  );

  usePreventRemove(hasUnsavedChanges ?? isDirty, ({ data }) => {
    if (isSaved.current) return navigation.dispatch(data.action);
    void requestConfirmation({
      title: 'Discard changes?',
      message: 'What you’ve entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((confirmation) => confirmation && navigation.dispatch(data.action));
  });

  const noticeText =
    errorText ??
    (Object.keys(errors).length > 0 ? 'Check the highlighted details.' : null);
  return (
    <ScrollScreen
      {...screenProps}
      footer={
        <>
          {noticeText && <Notice tone="danger" message={noticeText} />}
          {footer}
          <Button
            label={submitLabel}
            onPress={submitForm}
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled}
          />
        </>
      }
    >
      {!isOnline && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message={`You’re offline, so this can’t be sent yet. ${offlineAdvice}`}
        />
      )}
      {children}
    </ScrollScreen>
  );
}
