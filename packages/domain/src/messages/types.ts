import type { UserSummary } from '../common';
import type { Instant } from '../time';

export interface ThreadParticipant {
  unreadCount: number;
  /** The participant has read every message up to this one; 0 if none. */
  readSequenceNumber: number;
  readAt: Instant | null;
  /** The participant's one notification for this thread; each new message replaces it. */
  notificationId: string | null;
}

export interface MessageThread {
  /** See `createThreadId`. */
  id: string;
  participantIds: string[];
  participants: Record<string, ThreadParticipant>;
  messageCount: number;
  lastAt: Instant;
  lastSenderId: string | null;
  lastPreview: string;
}

export interface Message {
  id: string;
  threadId: string;
  /** Consecutive within the thread, from 1. */
  sequenceNumber: number;
  senderId: string;
  body: string;
  sentAt: Instant;
  /** Not stored: the time of the recipient's latest read receipt, if that covers the message. */
  readAt: Instant | null;
}

export interface ThreadListItem extends MessageThread {
  /** The participant who is not the caller. */
  peer: UserSummary;
}

export interface Conversation {
  thread: ThreadListItem;
  canSend: boolean;
  /** Oldest first. */
  messages: Message[];
}

export interface Announcement {
  id: string;
  orgId: string;
  authorId: string;
  authorName: string;
  siteIds: string[];
  title: string;
  body: string;
  publishedAt: Instant;
  /** The staff of `siteIds` at publication, without the author. */
  recipientCount: number;
}

export interface AnnouncementView extends Announcement {
  isUnread: boolean;
  /** `null` unless the caller is the author. */
  readCount: number | null;
}

export interface AnnouncementRecipient extends UserSummary {
  readAt: Instant | null;
}

export interface MessagesSummary {
  unreadMessageCount: number;
  unreadAnnouncementCount: number;
}
