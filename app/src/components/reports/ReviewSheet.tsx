import {
  reportReviewSchema,
  type Report,
  type ReportReview,
} from '@shiftlark/domain/reports';
import { FormSheet, TextField } from '@/components/common';
import { useSchemaForm } from '@/hooks/common';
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

  if (!status) return null;
  return (
    <FormSheet
      title={REVIEW_ACTION_LABELS[status]}
      onClose={onClose}
      form={form}
      submitLabel="Confirm"
      onSubmit={async ({ note }) => {
        await reviewReport.mutateAsync({ reportId: report.id, status, note });
        form.reset();
      }}
    >
      <TextField
        control={form.control}
        name="note"
        label="Note"
        hint={`${report.userName} will see this.`}
        multiline
        isOptional
      />
    </FormSheet>
  );
}
