import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import {
  Button,
  formatBadgeCount,
  IconButton,
  IconTile,
  QueryList,
  Row,
  Screen,
  Text,
} from '@/components/common';
import { InboxCard } from '@/components/messages/InboxCard';
import { CATEGORY_DISPLAYS } from '@/components/notifications/categories';
import { useHome } from '@/hooks/home/useHome';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useOpenNotification,
} from '@/hooks/notifications/useNotifications';
import { openScreen } from '@/services/common';
import { spacing } from '@/theme';

export function NotificationsScreen() {
  const query = useNotifications();
  const unreadCount = useHome().data?.unreadNotificationCount ?? 0;
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();

  return (
    <Screen
      title="Notifications"
      actions={
        <IconButton
          icon={Settings}
          label="Notification settings"
          onPress={() => openScreen('NotificationSettings')}
        />
      }
      toolbar={
        unreadCount > 0 &&
        !query.isLoadingError && (
          <Row justify="space-between" wrap>
            <Text variant="label" color="secondary">
              {formatBadgeCount(unreadCount)} unread
            </Text>
            <Button
              variant="tonal"
              size="small"
              label="Mark all as read"
              isLoading={markAllRead.isPending}
              onPress={() => markAllRead.mutate()}
            />
          </Row>
        )
      }
    >
      <QueryList
        query={query}
        items={query.data}
        gap={spacing.sm}
        empty={{
          icon: Bell,
          title: 'No notifications yet',
          message: 'New shifts, decisions and reminders will appear here.',
        }}
        initialRowCount={8}
        renderItem={({
          id,
          category,
          title,
          body,
          link,
          areas,
          createdAt,
          readAt,
        }) => (
          <InboxCard
            leading={
              <IconTile {...CATEGORY_DISPLAYS[category]} size={40} isRound />
            }
            title={title}
            preview={body}
            maxLineCount={0}
            at={createdAt}
            isUnread={!readAt}
            onPress={() =>
              openNotification(
                readAt ? { link } : { link, areas, notificationId: id },
              )
            }
          />
        )}
      />
    </Screen>
  );
}
