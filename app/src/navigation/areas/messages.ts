import { useRestoreOutbox } from '@/hooks/messages/useOutbox';
import { AnnouncementRecipientsScreen } from '@/screens/messages/AnnouncementRecipientsScreen';
import { AnnouncementScreen } from '@/screens/messages/AnnouncementScreen';
import { MessagesScreen } from '@/screens/messages/MessagesScreen';
import { NewAnnouncementScreen } from '@/screens/messages/NewAnnouncementScreen';
import { NewThreadScreen } from '@/screens/messages/NewThreadScreen';
import { ThreadScreen } from '@/screens/messages/ThreadScreen';
import { clearOutbox, getOutboxWarning } from '@/services/messages/outbox';
import type { AreaDefinition } from '../area-definition';

declare global {
  interface AppScreenParams {
    NewThread: undefined;
    NewAnnouncement: undefined;
    AnnouncementRecipients: { announcementId: string };
  }
}

export const messagesArea: AreaDefinition = {
  screens: {
    Messages: { component: MessagesScreen, path: 'messages' },
    Thread: { component: ThreadScreen, path: 'messages/:threadId' },
    NewThread: { component: NewThreadScreen },
    Announcement: {
      component: AnnouncementScreen,
      path: 'announcements/:announcementId',
    },
    AnnouncementRecipients: {
      component: AnnouncementRecipientsScreen,
      role: 'manager',
    },
    NewAnnouncement: { component: NewAnnouncementScreen, role: 'manager' },
  },
  useSignedInEffects: useRestoreOutbox,
  prepareSignOut: getOutboxWarning,
  cleanUpSession: clearOutbox,
};
