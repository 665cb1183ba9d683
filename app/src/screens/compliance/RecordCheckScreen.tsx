import {
  CHECK_KINDS,
  DOCUMENT_KIND_LABELS,
  recordedCheckSchema,
} from '@shiftlark/domain/documents';
import { useFormState, useWatch } from 'react-hook-form';
import {
  Card,
  ChipsField,
  DateField,
  FormScreen,
  Text,
} from '@/components/common';
import { AttachmentField } from '@/components/files/AttachmentField';
import { useSchemaForm, useUuid } from '@/hooks/common';
import { useRecordCheck } from '@/hooks/compliance/useCompliance';
import { useAttachments } from '@/hooks/files/useAttachments';
import type { ScreenProps } from '@/services/common';
import { spacing } from '@/theme';

const KIND_OPTIONS = CHECK_KINDS.map((value) => ({
  value,
  label: DOCUMENT_KIND_LABELS[value],
}));
const REVIEW_DATE_TEXTS = {
  label: 'Review date',
  hint: 'A DBS certificate has no official expiry. Choose when to check again.',
};
const EXPIRY_DATE_TEXTS = {
  label: 'Expiry date',
  hint: 'Leave this empty if there’s no time limit.',
};

export function RecordCheckScreen({
  route: { params },
}: ScreenProps<'RecordCheck'>) {
  const id = useUuid();
  const form = useSchemaForm(recordedCheckSchema, {
    kind: params.kind,
    expiresAt: null,
  });
  const { isDirty } = useFormState({ control: form.control });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const attachments = useAttachments({ maxCount: 1 });
  const recordCheck = useRecordCheck();
  return (
    <FormScreen
      title="Record check"
      subtitle={params.userName}
      form={form}
      submitLabel="Save check"
      hasUnsavedChanges={isDirty || attachments.items.length > 0}
      onSubmit={async (values) => {
        const [uploadId = null] = await attachments.completeUploads();
        return recordCheck.mutateAsync({
          ...values,
          id,
          userId: params.userId,
          uploadId,
        });
      }}
    >
      <Card gap={spacing.card}>
        <ChipsField
          control={form.control}
          name="kind"
          label="What did you check?"
          options={KIND_OPTIONS}
        />
        <DateField
          control={form.control}
          name="expiresAt"
          {...(kind === 'dbs' ? REVIEW_DATE_TEXTS : EXPIRY_DATE_TEXTS)}
          isOptional
        />
      </Card>
      <Card>
        <AttachmentField
          attachments={attachments}
          label="Copy of what you saw"
          isOptional
        />
      </Card>
      <Text variant="small" color="secondary" align="center">
        Your name and today’s date are recorded with the check.
      </Text>
    </FormScreen>
  );
}
