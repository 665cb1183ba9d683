import { indexById, sortBy } from '../common';
import { isCurrentEmployee, sharesSite, type User } from '../org';
import type { LocalDate } from '../time';
import type {
  Conversation,
  Message,
  MessageThread,
  ThreadParticipant,
} from './types';

const PREVIEW_LENGTH = 120;

/** Two users have one thread, whichever of them writes first. */
export function createThreadId(
  firstUserId: string,
  secondUserId: string,
): string {
  return [firstUserId, secondUserId].sort().join('_');
}

/** Returns the other user of `threadId`, or `undefined` if it is not a thread of `userId`. */
export function findPeerId(
  threadId: string,
  userId: string,
): string | undefined {
  return [
    threadId.slice(userId.length + 1),
    threadId.slice(0, -userId.length - 1),
  ].find(
    (peerId) =>
      /^[a-z\d]/i.test(peerId) &&
      peerId !== userId &&
      createThreadId(userId, peerId) === threadId,
  );
}

/** Messages pass between a manager and a current member of their team. */
export function canMessageUser(
  sender: User,
  recipient: User,
  today: LocalDate,
): boolean {
  return (
    sender.id !== recipient.id &&
    (sender.role === 'manager' || recipient.role === 'manager') &&
    sharesSite(sender, recipient) &&
    isCurrentEmployee(recipient, today)
  );
}

export function getParticipant(
  { participants }: MessageThread,
  userId: string,
): ThreadParticipant {
  return (
    participants[userId] ?? {
      unreadCount: 0,
      readSequenceNumber: 0,
      readAt: null,
      notificationId: null,
    }
  );
}

/** Returns the start of `body` on one line, truncated between code points. */
export function createPreview(body: string): string {
  return [...body.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join('');
}

export function applyReadReceipt(
  message: Omit<Message, 'readAt'>,
  thread: MessageThread,
): Message {
  const recipientId =
    thread.participantIds.find((userId) => userId !== message.senderId) ?? '';
  const { readSequenceNumber, readAt } = getParticipant(thread, recipientId);
  return {
    ...message,
    readAt: message.sequenceNumber <= readSequenceNumber ? readAt : null,
  };
}

export function addMessages(
  conversation: Conversation,
  messages: Message[],
): Conversation {
  const distinctMessages = [
    ...indexById([...conversation.messages, ...messages]).values(),
  ];
  return {
    ...conversation,
    messages: sortBy(
      distinctMessages,
      ({ sequenceNumber }) => sequenceNumber,
    ).map((message) => applyReadReceipt(message, conversation.thread)),
  };
}

/** Appends `latest` to `cached`. If more than a page arrived between them, the cached messages are dropped, so that the history has no gap. */
export function mergeConversation(
  cached: Conversation | undefined,
  latest: Conversation,
): Conversation {
  const firstSequenceNumber = latest.messages[0]?.sequenceNumber ?? 0;
  return cached && firstSequenceNumber <= cached.thread.messageCount + 1
    ? addMessages(latest, cached.messages)
    : latest;
}
