import type { HandlerTable } from '../http/handler';
import {
  deleteAnnouncement,
  markAnnouncementRead,
  postAnnouncement,
} from './announcement-commands';
import {
  getAnnouncement,
  listAnnouncementRecipients,
  listAnnouncements,
} from './announcement-queries';
import { markThreadRead, sendMessage } from './thread-commands';
import {
  getConversation,
  listMessageContacts,
  listThreads,
} from './thread-queries';

export const messagesHandlers = {
  listMessageContacts,
  listThreads,
  getConversation,
  sendMessage,
  markThreadRead,
  listAnnouncements,
  postAnnouncement,
  getAnnouncement,
  deleteAnnouncement,
  markAnnouncementRead,
  listAnnouncementRecipients,
} satisfies HandlerTable;
