import type {
  Announcement,
  Message,
  MessageThread,
} from '@shiftlark/domain/messages';
import type { Instant } from '@shiftlark/domain/time';
import { declareCollection } from './declare-collection';

/** One recipient's copy of an announcement. Its id is `{announcementId}_{userId}`. */
export interface AnnouncementReceipt {
  id: string;
  announcementId: string;
  userId: string;
  /** The normalised name at publication; it orders the recipient list. */
  sortKey: string;
  /** The recipient's sites that the announcement was posted to. */
  siteIds: string[];
  notificationId: string;
  /** Equals `readAt !== null`; queries filter on it by equality. */
  isRead: boolean;
  readAt: Instant | null;
}

export const messagesCollections = {
  announcementReceipts: declareCollection<AnnouncementReceipt>(),
  announcements: declareCollection<Announcement>(),
  /** Keyed by user id: the sum of the user's `unreadCount` over all threads. */
  messageCounters: declareCollection<{ unreadCount: number }>(),
  messages: declareCollection<Omit<Message, 'readAt'>>(),
  messageThreads: declareCollection<MessageThread>(),
};
