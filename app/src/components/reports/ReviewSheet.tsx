import {
  reportReviewSchema,
  type Report,
  type ReportReview,
} from '@shiftlark/domain/reports';
import { BottomSheet, Button, Notice, TextField } from '@/components/common';
import { useFormSubmit, useSchemaForm } from '@/hooks/common';
import { useReviewReport } from '@/hooks/reports/useReports';

export const REVIEW_ACTION_LABELS = {
  reviewed: 'Mark reviewed',
  closed: 'Close report',
};

const noteFormSchema = reportReviewSchema.pick(['note']);

interface ReviewSheetProps {
  report: Report;
  /** `null` hides the sheet and keeps the typed note. */
  status: ReportReview['status'] | null;
  onClose: () => void;
}

export function ReviewSheet({ report, status, onClose }: ReviewSheetProps) {
  const form = useSchemaForm(noteFormSchema, { note: '' });
  const reviewReport = useReviewReport();
  const { submitForm, isSubmitting, errorText } = useFormSubmit(
    form,
    async ({ note }) => {
      if (status)
        await reviewReport.mutateAsync({ reportId: report.id, status, note });
      form.reset();
      onClose();
    },
  );

  if (!status) return null;
  return (
    <BottomSheet
      title={REVIEW_ACTION_LABELS[status]}
      onClose={onClose}
      footer={
        <Button label="Confirm" isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <TextField
        control={form.control}
        name="note"
        label="Note"
        hint={`${report.userName} will see this.`}
        multiline
        isOptional
      />
      {errorText && <Notice tone="danger" message={errorText} />}
    </BottomSheet>
  );
}
