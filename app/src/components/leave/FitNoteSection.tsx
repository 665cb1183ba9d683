import {
  getFitNoteDueDate,
  isFitNoteDue,
  SELF_CERTIFICATION_DAY_COUNT,
  type SicknessReport,
} from '@shiftlark/domain/leave';
import { formatDate } from '@shiftlark/domain/time';
import { Button, Card, Notice, Section } from '@/components/common';
import { AttachmentField } from '@/components/files/AttachmentField';
import { FileThumbnails } from '@/components/files/FileThumbnails';
import { useToday } from '@/hooks/common';
import { useAttachments } from '@/hooks/files/useAttachments';
import {
  useAttachFitNotes,
  useFitNoteUrlGetter,
} from '@/hooks/leave/useSickness';
import { spacing } from '@/theme';

export function FitNoteSection({ report }: { report: SicknessReport }) {
  const isDue = isFitNoteDue(report, useToday());
  const attachments = useAttachments({ maxCount: 1 });
  const attachFitNotes = useAttachFitNotes(report.id, attachments);
  const getFileUrl = useFitNoteUrlGetter(report.id);
  const hasFitNote = report.fitNotes.length > 0;
  const isSelfCertified = !isDue && !hasFitNote;
  if (isSelfCertified && report.status === 'closed') return null;

  return (
    <Section title="Fit note">
      <Card gap={spacing.md}>
        {isDue && (
          <Notice
            tone="warning"
            title="Fit note needed"
            message={`Sickness of more than ${SELF_CERTIFICATION_DAY_COUNT} days in a row needs one from a GP or hospital.`}
          />
        )}
        {hasFitNote && (
          <FileThumbnails
            files={report.fitNotes}
            title="Fit note"
            getFileUrl={getFileUrl}
          />
        )}
        <AttachmentField
          attachments={attachments}
          label={hasFitNote ? 'Add another' : 'Add a photo or PDF'}
          hint={
            isSelfCertified
              ? `Only needed if still off sick on ${formatDate(getFitNoteDueDate(report))}.`
              : undefined
          }
        />
        {attachments.items.length > 0 && (
          <Button
            label="Attach fit note"
            isLoading={attachFitNotes.isPending}
            onPress={() => attachFitNotes.mutate()}
          />
        )}
      </Card>
    </Section>
  );
}
