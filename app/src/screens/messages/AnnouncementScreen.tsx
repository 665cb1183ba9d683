import CheckCheck from 'lucide-react-native/icons/check-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import {
  Card,
  Column,
  IconText,
  ListGroup,
  ListRow,
  PersonHeading,
  QueryView,
  ScrollScreen,
  Text,
} from '@/components/common';
import { useSession, useTimestampFormat } from '@/hooks/common';
import {
  useAnnouncement,
  useDeleteAnnouncement,
} from '@/hooks/messages/useAnnouncements';
import {
  closeScreen,
  openScreen,
  requestConfirmation,
  type ScreenProps,
} from '@/services/common';
import { spacing } from '@/theme';

export function AnnouncementScreen({ route }: ScreenProps<'Announcement'>) {
  const { announcementId } = route.params;
  const { user, sites } = useSession();
  const query = useAnnouncement(announcementId);
  const deleteAnnouncement = useDeleteAnnouncement();
  const { formatDayAndTime } = useTimestampFormat();

  async function confirmDeletion() {
    const confirmation = await requestConfirmation({
      title: 'Delete this announcement?',
      message: 'It will be removed for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (confirmation)
      deleteAnnouncement.mutate({ announcementId }, { onSuccess: closeScreen });
  }

  return (
    <ScrollScreen title="Announcement" onRefresh={query.refetch}>
      <QueryView query={query}>
        {({
          title,
          body,
          authorId,
          authorName,
          siteIds,
          publishedAt,
          readCount,
          recipientCount,
        }) => (
          <>
            <Card gap={spacing.card}>
              <PersonHeading
                name={authorName}
                detail={formatDayAndTime(publishedAt)}
              />
              <Column gap={spacing.sm}>
                <Text variant="figure" role="heading" aria-level={2}>
                  {title}
                </Text>
                <Text selectable>{body}</Text>
              </Column>
              <IconText icon={MapPin}>
                {sites
                  .flatMap(({ id, name }) => (siteIds.includes(id) ? name : []))
                  .join(', ')}
              </IconText>
            </Card>
            <ListGroup>
              {user.role === 'manager' && (
                <ListRow
                  title="See who has read it"
                  description={
                    readCount === null
                      ? undefined
                      : `Read by ${readCount} of ${recipientCount}`
                  }
                  icon={CheckCheck}
                  tone="success"
                  onPress={() =>
                    openScreen('AnnouncementRecipients', { announcementId })
                  }
                />
              )}
              {user.role === 'manager' && authorId === user.id && (
                <ListRow
                  isDestructive
                  title="Delete announcement"
                  icon={Trash}
                  onPress={confirmDeletion}
                />
              )}
            </ListGroup>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
