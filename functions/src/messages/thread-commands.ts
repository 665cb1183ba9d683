import { ApiError } from '@shiftlark/api';
import {
  applyReadReceipt,
  createPreview,
  getParticipant,
} from '@shiftlark/domain/messages';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { createNotFoundError, findRecord, listRecords } from '../db/read';
import type { Handler } from '../http/handler';
import { setNotificationsRead } from '../notifications/mark-read';
import { createNotification } from '../notifications/notify-users';
import { publishChange } from '../notifications/publish-change';
import { getOwnThread } from './thread-queries';

function incrementUnreadCount(
  { db }: RequestContext,
  transaction: Transaction,
  userId: string,
  increment: number,
): void {
  transaction.set(
    db.messageCounters.doc(userId),
    { unreadCount: FieldValue.increment(increment) },
    { merge: true },
  );
}

export const sendMessage: Handler<'sendMessage'> = (
  context,
  { id, threadId, body },
) =>
  context.db.runTransaction(async (transaction) => {
    const { db, user, now } = context;
    const [{ thread, peer, canSend }, existingMessage] = await Promise.all([
      getOwnThread(context, threadId, transaction),
      findRecord(db.messages.doc(id), transaction),
    ]);
    if (existingMessage) {
      if (
        existingMessage.senderId !== user.id ||
        existingMessage.threadId !== threadId
      )
        throw createNotFoundError();
      return applyReadReceipt(existingMessage, thread);
    }
    if (!canSend) {
      throw new ApiError(
        'recipient_unavailable',
        `User ${peer.id} is not a current manager or team member of the caller`,
        { recipientName: peer.name },
      );
    }

    const recipient = getParticipant(thread, peer.id);
    const unreadCount = recipient.unreadCount + 1;
    if (recipient.notificationId)
      transaction.delete(db.notifications.doc(recipient.notificationId));
    const notificationId = createNotification(context, transaction, peer.id, {
      category: 'messages',
      title: user.name,
      body:
        unreadCount === 1
          ? 'Sent you a message'
          : `Sent you ${unreadCount} messages`,
      link: { screen: 'Thread', params: { threadId } },
      areas: ['messages'],
    });

    const message = {
      id,
      threadId,
      sequenceNumber: thread.messageCount + 1,
      senderId: user.id,
      body,
      sentAt: now,
    };
    transaction.create(db.messages.doc(id), message);
    transaction.set(db.messageThreads.doc(threadId), {
      ...thread,
      participants: {
        ...thread.participants,
        [peer.id]: { ...recipient, unreadCount, notificationId },
      },
      messageCount: message.sequenceNumber,
      lastAt: now,
      lastSenderId: user.id,
      lastPreview: createPreview(body),
    });
    incrementUnreadCount(context, transaction, peer.id, 1);
    publishChange(context, transaction, ['messages', 'notifications'], {
      userIds: thread.participantIds,
    });
    return { ...message, readAt: null };
  });

export const markThreadRead: Handler<'markThreadRead'> = (
  context,
  { threadId, sequenceNumber },
) =>
  context.db.runTransaction(async (transaction) => {
    const { db, user, now } = context;
    const { thread } = await getOwnThread(context, threadId, transaction);
    const reader = getParticipant(thread, user.id);
    const readSequenceNumber = Math.min(sequenceNumber, thread.messageCount);
    if (
      reader.unreadCount === 0 ||
      readSequenceNumber <= reader.readSequenceNumber
    )
      return;

    // Messages that arrived after the device loaded the thread stay unread.
    const laterMessages =
      readSequenceNumber < thread.messageCount
        ? await listRecords(
            db.messages
              .where('threadId', '==', threadId)
              .where('sequenceNumber', '>', readSequenceNumber)
              .orderBy('sequenceNumber', 'desc'),
            transaction,
          )
        : [];
    const unreadCount = laterMessages.filter(
      ({ senderId }) => senderId !== user.id,
    ).length;

    transaction.update(db.messageThreads.doc(threadId), {
      participants: {
        ...thread.participants,
        [user.id]: { ...reader, unreadCount, readSequenceNumber, readAt: now },
      },
    });
    incrementUnreadCount(
      context,
      transaction,
      user.id,
      unreadCount - reader.unreadCount,
    );
    if (unreadCount === 0 && reader.notificationId)
      setNotificationsRead(context, transaction, [reader.notificationId]);
    publishChange(context, transaction, ['messages'], {
      userIds: thread.participantIds,
    });
  });
