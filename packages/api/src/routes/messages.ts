import {
  counterSchema,
  cursorSchema,
  idSchema,
  uuidSchema,
  type Page,
  type UserSummary,
} from '@shiftlark/domain/common';
import {
  announcementSchema,
  messageBodySchema,
  type Announcement,
  type AnnouncementRecipient,
  type AnnouncementView,
  type Conversation,
  type Message,
  type ThreadListItem,
} from '@shiftlark/domain/messages';
import { object, string } from 'yup';
import { declareResponse, type RouteTable } from '../route';

const threadInput = object({ threadId: idSchema.required() });
const announcementInput = object({ announcementId: idSchema.required() });

export const messagesRoutes = {
  listMessageContacts: {
    method: 'GET',
    path: '/message-contacts',
    role: 'employee',
    input: object({}),
    response: declareResponse<UserSummary[]>(),
  },
  listThreads: {
    method: 'GET',
    path: '/threads',
    role: 'employee',
    input: object({ cursor: cursorSchema }),
    response: declareResponse<Page<ThreadListItem>>(),
  },
  /** Returns the newest page of messages between the two exclusive bounds. */
  getConversation: {
    method: 'GET',
    path: '/threads/:threadId',
    role: 'employee',
    input: threadInput.shape({
      afterSequenceNumber: counterSchema,
      beforeSequenceNumber: counterSchema,
    }),
    response: declareResponse<Conversation>(),
  },
  sendMessage: {
    method: 'POST',
    path: '/threads/:threadId/messages',
    role: 'employee',
    hourlyRateLimit: 600,
    input: threadInput.shape({
      id: uuidSchema.required(),
      body: messageBodySchema,
    }),
    response: declareResponse<Message>(),
  },
  markThreadRead: {
    method: 'POST',
    path: '/threads/:threadId/read',
    role: 'employee',
    input: threadInput.shape({
      sequenceNumber: counterSchema.required(),
    }),
    response: declareResponse(),
  },
  listAnnouncements: {
    method: 'GET',
    path: '/announcements',
    role: 'employee',
    input: object({ cursor: cursorSchema }),
    response: declareResponse<Page<AnnouncementView>>(),
  },
  postAnnouncement: {
    method: 'POST',
    path: '/announcements',
    role: 'manager',
    hourlyRateLimit: 30,
    input: announcementSchema.shape({ id: uuidSchema.required() }),
    response: declareResponse<Announcement>(),
  },
  getAnnouncement: {
    method: 'GET',
    path: '/announcements/:announcementId',
    role: 'employee',
    input: announcementInput,
    response: declareResponse<AnnouncementView>(),
  },
  deleteAnnouncement: {
    method: 'DELETE',
    path: '/announcements/:announcementId',
    role: 'manager',
    input: announcementInput,
    response: declareResponse(),
  },
  markAnnouncementRead: {
    method: 'POST',
    path: '/announcements/:announcementId/read',
    role: 'employee',
    input: announcementInput,
    response: declareResponse(),
  },
  listAnnouncementRecipients: {
    method: 'GET',
    path: '/announcements/:announcementId/recipients',
    role: 'manager',
    input: announcementInput.shape({
      status: string()
        .oneOf(['read', 'unread'] as const)
        .required(),
      cursor: cursorSchema,
    }),
    response: declareResponse<
      Page<AnnouncementRecipient> & { readCount: number; unreadCount: number }
    >(),
  },
} satisfies RouteTable;
