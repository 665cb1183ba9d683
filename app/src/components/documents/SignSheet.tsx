import {
  signatureSchema,
  type UserDocument,
} from '@shiftlark/domain/documents';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  BottomSheet,
  Button,
  FieldFrame,
  Notice,
  Text,
  TextField,
} from '@/components/common';
import { useFormSubmit, useKeyboardTop, useSchemaForm } from '@/hooks/common';
import { useSignDocument } from '@/hooks/documents/useDocuments';
import { SignaturePad } from './SignaturePad';

export function SignSheet({
  document,
  onClose,
}: {
  document: UserDocument;
  onClose: () => void;
}) {
  const form = useSchemaForm(signatureSchema, {
    signedName: '',
    strokePath: null,
  });
  const { field: strokeField, fieldState } = useController({
    control: form.control,
    name: 'strokePath',
  });
  const signDocument = useSignDocument();
  const { submitForm, isSubmitting, errorText } = useFormSubmit(
    form,
    (values) =>
      signDocument
        .mutateAsync({ ...values, documentId: document.id })
        .then(onClose),
  );
  const isKeyboardVisible = useKeyboardTop() !== undefined;

  // The pad is in the footer, because a scroll view would intercept its vertical strokes.
  const footer = isKeyboardVisible ? (
    <Button label="Next" onPress={() => Keyboard.dismiss()} />
  ) : (
    <>
      <FieldFrame
        label="Draw your signature"
        isOptional
        errorText={fieldState.error?.message}
      >
        <SignaturePad
          value={strokeField.value}
          onChange={strokeField.onChange}
        />
      </FieldFrame>
      {errorText && <Notice tone="danger" message={errorText} />}
      <Button
        label="Confirm and sign"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <BottomSheet
      title={`Sign this ${document.kind}`}
      subtitle={document.title}
      onClose={onClose}
      footer={footer}
    >
      <Text variant="small" color="secondary">
        By confirming, you agree that you’ve read this {document.kind} and are
        signing it electronically. You can’t undo this.
      </Text>
      <TextField
        control={form.control}
        name="signedName"
        label="Your full name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
