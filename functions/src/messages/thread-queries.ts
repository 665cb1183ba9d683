import { indexById, sortByName, toUserSummary } from '@shiftlark/domain/common';
import {
  applyReadReceipt,
  canMessageUser,
  findPeerId,
  type MessageThread,
} from '@shiftlark/domain/messages';
import type { User } from '@shiftlark/domain/org';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { listPage } from '../db/pagination';
import {
  createNotFoundError,
  findRecord,
  listRecords,
  listRecordsByIds,
} from '../db/read';
import type { Handler } from '../http/handler';
import { listCurrentUsers, listSiteManagers } from '../org/team';

const MESSAGE_PAGE_SIZE = 30;

/**
 * Returns one of the caller's threads. A thread is stored with its first message;
 * before that, it is empty for users who can message each other and `not_found` for others.
 */
export async function getOwnThread(
  { db, user, now, today }: RequestContext,
  threadId: string,
  transaction?: Transaction,
): Promise<{ thread: MessageThread; peer: User; canSend: boolean }> {
  const peerId = findPeerId(threadId, user.id);
  if (!peerId) throw createNotFoundError();
  const [peer, storedThread] = await Promise.all([
    findRecord(db.users.doc(peerId)),
    findRecord(db.messageThreads.doc(threadId), transaction),
  ]);
  if (!peer) throw createNotFoundError();
  const canSend = canMessageUser(user, peer, today);
  if (!(storedThread?.participantIds.includes(user.id) ?? canSend))
    throw createNotFoundError();
  const thread = storedThread ?? {
    id: threadId,
    participantIds: [user.id, peerId],
    participants: {},
    messageCount: 0,
    lastAt: now,
    lastSenderId: null,
    lastPreview: '',
  };
  return { thread, peer, canSend };
}

export const listMessageContacts: Handler<'listMessageContacts'> = async (
  context,
) => {
  const { user, today } = context;
  const candidates = await (
    user.role === 'manager' ? listCurrentUsers : listSiteManagers
  )(context, user.siteIds);
  const contacts = candidates
    .filter((candidate) => canMessageUser(user, candidate, today))
    .map(toUserSummary);
  return sortByName(contacts, ({ name }) => name);
};

export const listThreads: Handler<'listThreads'> = async (
  { db, user },
  { cursor },
) => {
  const page = await listPage(
    db.messageThreads.where('participantIds', 'array-contains', user.id),
    { orderField: 'lastAt', cursor },
  );
  const getPeerId = ({ id }: MessageThread) =>
    findPeerId(id, user.id) ?? user.id;
  const peersById = indexById(
    await listRecordsByIds(db.users, page.items.map(getPeerId)),
  );
  return {
    ...page,
    items: page.items.flatMap((thread) => {
      const peer = peersById.get(getPeerId(thread));
      return peer ? { ...thread, peer: toUserSummary(peer) } : [];
    }),
  };
};

export const getConversation: Handler<'getConversation'> = async (
  context,
  { threadId, afterSequenceNumber = 0, beforeSequenceNumber = Infinity },
) => {
  const { thread, peer, canSend } = await getOwnThread(context, threadId);
  const messages = await listRecords(
    context.db.messages
      .where('threadId', '==', threadId)
      .where('sequenceNumber', '>', afterSequenceNumber)
      // Excludes a message that was sent after `thread` was read, so that the two agree.
      .where(
        'sequenceNumber',
        '<',
        Math.min(beforeSequenceNumber, thread.messageCount + 1),
      )
      .orderBy('sequenceNumber', 'desc')
      .limit(MESSAGE_PAGE_SIZE),
  );
  return {
    thread: { ...thread, peer: toUserSummary(peer) },
    canSend,
    messages: messages
      .reverse()
      .map((message) => applyReadReceipt(message, thread)),
  };
};
