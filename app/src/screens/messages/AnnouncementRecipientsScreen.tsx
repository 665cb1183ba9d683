import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import {
  Avatar,
  Card,
  ListRowCard,
  ProgressBar,
  QueryList,
  Screen,
  SegmentedTabs,
  Text,
} from '@/components/common';
import { useTimestampFormat } from '@/hooks/common';
import {
  useAnnouncementRecipients,
  type RecipientStatus,
} from '@/hooks/messages/useAnnouncements';
import type { ScreenProps } from '@/services/common';
import { spacing } from '@/theme';

const STATUS_OPTIONS = [
  { value: 'read', label: 'Read' },
  { value: 'unread', label: 'Not read yet' },
] as const;

function ReadProgress({
  readCount,
  unreadCount,
}: {
  readCount: number;
  unreadCount: number;
}) {
  const totalCount = readCount + unreadCount;
  const label = `Read by ${readCount} of ${totalCount} in your team`;
  return (
    <Card gap={spacing.md}>
      <Text variant="heading">{label}</Text>
      <ProgressBar
        label={label}
        fraction={readCount / totalCount}
        tone="success"
      />
    </Card>
  );
}

export function AnnouncementRecipientsScreen({
  route,
}: ScreenProps<'AnnouncementRecipients'>) {
  const [status, setStatus] = useState<RecipientStatus>('read');
  const query = useAnnouncementRecipients(route.params.announcementId, status);
  const { formatDayAndTime } = useTimestampFormat();
  const totals = query.data?.pages[0];

  return (
    <Screen
      title="Who has read it"
      toolbar={
        <SegmentedTabs
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <QueryList
        query={query}
        items={query.data?.pages.flatMap(({ items }) => items)}
        gap={spacing.sm}
        header={totals && <ReadProgress {...totals} />}
        empty={{
          icon: CheckCheck,
          title:
            status === 'read'
              ? 'Nobody has read it yet'
              : 'Everyone has read it',
        }}
        initialRowCount={9}
        renderItem={({ name, readAt }) => (
          <ListRowCard
            title={name}
            description={readAt ? formatDayAndTime(readAt) : undefined}
            leading={<Avatar name={name} size={36} />}
          />
        )}
      />
    </Screen>
  );
}
