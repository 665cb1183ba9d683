import {
  DOCUMENT_KIND_LABELS,
  recordedCheckSchema,
  type UserDocument,
} from '@shiftlark/domain/documents';
import { DateField, FormSheet, Text } from '@/components/common';
import { useSchemaForm } from '@/hooks/common';
import { useMarkDocumentChecked } from '@/hooks/compliance/useCompliance';

const expirySchema = recordedCheckSchema.pick(['expiresAt']);

export function CheckSheet({
  document,
  onClose,
}: {
  document: UserDocument;
  onClose: () => void;
}) {
  const form = useSchemaForm(expirySchema, { expiresAt: document.expiresAt });
  const markChecked = useMarkDocumentChecked();
  return (
    <FormSheet
      title="Mark as checked"
      subtitle={`${DOCUMENT_KIND_LABELS[document.kind]} · ${document.title}`}
      onClose={onClose}
      form={form}
      submitLabel="Confirm check"
      onSubmit={(values) =>
        markChecked.mutateAsync({ ...values, documentId: document.id })
      }
    >
      <DateField
        control={form.control}
        name="expiresAt"
        label="Expiry date"
        hint="Make sure this matches the document."
        isOptional
      />
      <Text variant="small" color="secondary">
        Your name and today’s date are recorded with the check. After that, the
        document can’t be deleted.
      </Text>
    </FormSheet>
  );
}
