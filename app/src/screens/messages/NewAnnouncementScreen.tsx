import { announcementSchema } from '@shiftlark/domain/messages';
import { Card, ChipsField, FormScreen, TextField } from '@/components/common';
import { useSchemaForm, useSession, useUuid } from '@/hooks/common';
import { usePostAnnouncement } from '@/hooks/messages/useAnnouncements';
import { spacing } from '@/theme';

export function NewAnnouncementScreen() {
  const { user, sites } = useSession();
  const id = useUuid();
  const form = useSchemaForm(announcementSchema, {
    title: '',
    body: '',
    siteIds: user.siteIds,
  });
  const postAnnouncement = usePostAnnouncement();

  return (
    <FormScreen
      title="New announcement"
      form={form}
      submitLabel="Post announcement"
      onSubmit={(values) => postAnnouncement.mutateAsync({ ...values, id })}
    >
      <Card gap={spacing.card}>
        <TextField control={form.control} name="title" label="Title" />
        <TextField
          control={form.control}
          name="body"
          label="Message"
          multiline
          numberOfLines={8}
        />
      </Card>
      <Card>
        <ChipsField
          isMultiple
          control={form.control}
          name="siteIds"
          label="Post to"
          hint="Everyone who works there will be notified."
          options={sites.map((site) => ({ value: site.id, label: site.name }))}
        />
      </Card>
    </FormScreen>
  );
}
