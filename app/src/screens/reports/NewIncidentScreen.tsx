import {
  incidentSchema,
  MAX_REPORT_PHOTO_COUNT,
} from '@shiftlark/domain/reports';
import { Card, FormScreen, TextField } from '@/components/common';
import { AttachmentField } from '@/components/files/AttachmentField';
import { OccurrenceCard } from '@/components/reports/OccurrenceCard';
import { useSchemaForm } from '@/hooks/common';
import { useAttachments } from '@/hooks/files/useAttachments';
import { occurrenceFields, useOccurrence } from '@/hooks/reports/useOccurrence';
import { useSubmitIncident } from '@/hooks/reports/useReports';
import { spacing } from '@/theme';

const formSchema = incidentSchema.shape(occurrenceFields);

export function NewIncidentScreen() {
  const { defaultValues, toSubmission } = useOccurrence();
  const form = useSchemaForm(formSchema, {
    ...defaultValues,
    location: '',
    description: '',
    peopleInvolved: '',
  });
  const attachments = useAttachments({ maxCount: MAX_REPORT_PHOTO_COUNT });
  const submitIncident = useSubmitIncident();
  const { control } = form;

  return (
    <FormScreen
      title="New incident"
      subtitle="In an emergency, call 999 first"
      form={form}
      submitLabel="Send report"
      hasUnsavedChanges={attachments.items.length > 0 || undefined}
      onSubmit={async (values) =>
        submitIncident.mutateAsync({
          ...toSubmission(values),
          uploadIds: await attachments.completeUploads(),
        })
      }
    >
      <OccurrenceCard control={control}>
        <TextField
          control={control}
          name="location"
          label="Place"
          placeholder="Kitchen, car park, till 2…"
        />
      </OccurrenceCard>
      <Card gap={spacing.card}>
        <TextField
          control={control}
          name="description"
          label="What happened"
          hint="Include any injury or damage, and what you did."
          multiline
        />
        <TextField
          control={control}
          name="peopleInvolved"
          label="People involved"
          isOptional
        />
      </Card>
      <Card>
        <AttachmentField
          attachments={attachments}
          label="Photos"
          format="photo"
          hint={`Up to ${MAX_REPORT_PHOTO_COUNT} photos.`}
          isOptional
        />
      </Card>
    </FormScreen>
  );
}
