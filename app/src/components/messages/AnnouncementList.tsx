import { createPreview } from '@shiftlark/domain/messages';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { memo } from 'react';
import { IconTile, QueryList } from '@/components/common';
import { useSession } from '@/hooks/common';
import { useAnnouncements } from '@/hooks/messages/useAnnouncements';
import { openScreen } from '@/services/common';
import { spacing } from '@/theme';
import { InboxCard } from './InboxCard';

export const AnnouncementList = memo(function AnnouncementList() {
  const isManager = useSession().user.role === 'manager';
  const query = useAnnouncements();
  return (
    <QueryList
      query={query}
      items={query.data}
      gap={spacing.sm}
      empty={{
        icon: Megaphone,
        tone: 'violet',
        title: 'No announcements yet',
        message: isManager
          ? 'Post news to your sites and see who has read it.'
          : 'News from your managers will appear here.',
      }}
      renderItem={({
        id,
        title,
        body,
        authorName,
        publishedAt,
        isUnread,
        readCount,
        recipientCount,
      }) => (
        <InboxCard
          leading={<IconTile icon={Megaphone} tone="violet" isRound />}
          title={title}
          preview={createPreview(body)}
          caption={
            readCount === null
              ? authorName
              : `Read by ${readCount} of ${recipientCount}`
          }
          at={publishedAt}
          isUnread={isUnread}
          onPress={() => openScreen('Announcement', { announcementId: id })}
        />
      )}
    />
  );
});
