import {
  DOCUMENT_KIND_LABELS,
  PERSONAL_KINDS,
  personalDocumentSchema,
} from '@shiftlark/domain/documents';
import { useFormState } from 'react-hook-form';
import {
  Card,
  ChipsField,
  DateField,
  FormScreen,
  Text,
  TextField,
} from '@/components/common';
import { AttachmentField } from '@/components/files/AttachmentField';
import { useSchemaForm, useUuid } from '@/hooks/common';
import { useAddDocument } from '@/hooks/documents/useDocuments';
import { useAttachments } from '@/hooks/files/useAttachments';
import type { ScreenProps } from '@/services/common';
import { spacing } from '@/theme';

const KIND_OPTIONS = PERSONAL_KINDS.map((value) => ({
  value,
  label: DOCUMENT_KIND_LABELS[value],
}));
const DEFAULT_TITLES = {
  right_to_work: 'Proof of right to work',
  dbs: 'DBS certificate',
  other: '',
};

export function AddDocumentScreen({ route }: ScreenProps<'AddDocument'>) {
  const { kind, title } = route.params ?? {};
  const id = useUuid();
  const form = useSchemaForm(personalDocumentSchema, {
    kind,
    title: title ?? DEFAULT_TITLES[kind ?? 'other'],
    expiresAt: null,
  });
  const { isDirty, isSubmitted } = useFormState({ control: form.control });
  const attachments = useAttachments({ maxCount: 1 });
  const addDocument = useAddDocument();
  const hasFile = attachments.items.length > 0;

  function applyDefaultTitle(nextKind: keyof typeof DEFAULT_TITLES) {
    const isDefault = Object.values(DEFAULT_TITLES).includes(
      form.getValues('title'),
    );
    if (isDefault)
      form.setValue('title', DEFAULT_TITLES[nextKind], {
        shouldValidate: isSubmitted,
      });
  }

  return (
    <FormScreen
      title="Add document"
      form={form}
      submitLabel="Save document"
      hasUnsavedChanges={isDirty || hasFile}
      onSubmit={async (values) => {
        const [uploadId] = await attachments.completeUploads();
        return (
          uploadId !== undefined &&
          addDocument.mutateAsync({ ...values, id, uploadId })
        );
      }}
    >
      <Card>
        <AttachmentField
          attachments={attachments}
          label="Photo or file"
          hint="A clear photo, or a PDF up to 10 MB."
          errorText={
            isSubmitted && !hasFile ? 'Add a photo or a file' : undefined
          }
        />
      </Card>
      <Card gap={spacing.card}>
        <ChipsField
          control={form.control}
          name="kind"
          label="Type"
          options={KIND_OPTIONS}
          onChange={applyDefaultTitle}
        />
        <TextField
          control={form.control}
          name="title"
          label="Name"
          placeholder="For example, First aid certificate"
        />
        <DateField
          control={form.control}
          name="expiresAt"
          label="Expiry date"
          hint="We’ll remind you 30 days before."
          isOptional
        />
      </Card>
      <Text variant="small" color="secondary" align="center">
        Only you and your managers can see this.
      </Text>
    </FormScreen>
  );
}
