import { randomUUID } from 'node:crypto';
import { splitIntoChunks } from '@shiftlark/domain/common';
import { createThreadId } from '@shiftlark/domain/messages';
import { addMinutes } from '@shiftlark/domain/time';
import { createManagedPair } from './org';

export async function createMessagingPair(org) {
  const { manager, employee } = await createManagedPair(org);
  return {
    org,
    manager,
    employee,
    threadId: createThreadId(manager.id, employee.id),
  };
}

export function sendTestMessage(sender, recipient, body = 'Hello') {
  return sender.api.sendMessage({
    id: randomUUID(),
    threadId: createThreadId(sender.id, recipient.id),
    body,
  });
}

export function postTestAnnouncement(manager, fields = {}) {
  return manager.api.postAnnouncement({
    id: randomUUID(),
    title: 'Fire drill',
    body: 'Meet in the car park at 10:00.',
    siteIds: manager.siteIds,
    ...fields,
  });
}

/** Stores a thread of `messageCount` unread messages, "Message 1" onwards, one minute apart. */
export async function createLongThread(org, sender, recipient, messageCount) {
  const { db, now } = org.createContext();
  const threadId = createThreadId(sender.id, recipient.id);
  const messages = Array.from({ length: messageCount }, (_, index) => ({
    id: randomUUID(),
    threadId,
    sequenceNumber: index + 1,
    senderId: sender.id,
    body: `Message ${index + 1}`,
    sentAt: addMinutes(now, index + 1 - messageCount),
  }));
  for (const chunk of splitIntoChunks(messages, 500)) {
    const batch = db.messages.firestore.batch();
    for (const message of chunk)
      batch.set(db.messages.doc(message.id), message);
    await batch.commit();
  }
  await db.messageCounters.doc(recipient.id).set({ unreadCount: messageCount });
  await db.messageThreads.doc(threadId).set({
    id: threadId,
    participantIds: [sender.id, recipient.id],
    participants: {
      [recipient.id]: {
        unreadCount: messageCount,
        readSequenceNumber: 0,
        readAt: null,
        notificationId: null,
      },
    },
    messageCount,
    lastAt: now,
    lastSenderId: sender.id,
    lastPreview: `Message ${messageCount}`,
  });
  return threadId;
}
