import { useNotificationEffects } from '@/hooks/notifications/useNotificationEffects';
import { NotificationSettingsScreen } from '@/screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { unregisterPush } from '@/services/notifications/push-registration';
import type { AreaDefinition } from '../area-definition';

export const notificationsArea: AreaDefinition = {
  screens: {
    Notifications: { component: NotificationsScreen, path: 'notifications' },
    NotificationSettings: {
      component: NotificationSettingsScreen,
      path: 'notifications/settings',
    },
  },
  useSignedInEffects: useNotificationEffects,
  cleanUpSession: unregisterPush,
};
