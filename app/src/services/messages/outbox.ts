import { formatCount } from '@shiftlark/domain/common';
import type { Message } from '@shiftlark/domain/messages';
import { Mutex } from 'async-mutex';
import { createStore } from '../common/store';
import { createVersionedStorage } from '../common/versioned-storage';

export type OutgoingMessage = Omit<Message, 'sequenceNumber' | 'readAt'>;

export interface OutboxEntry extends OutgoingMessage {
  status: 'sending' | 'failed';
}

const storage = createVersionedStorage<OutboxEntry[]>({
  key: 'message-outbox',
  version: 1,
});
const sendMutex = new Mutex();

/** The signed-in user's messages that the server has not confirmed, oldest first. */
export const outboxStore = createStore<OutboxEntry[]>([]);

/** Unsent composer text by conversation; it lasts until sign-out or exit. */
export const draftsByKey = new Map<string, string>();

function updateOutbox(
  getNextEntries: (entries: OutboxEntry[]) => OutboxEntry[],
): void {
  const entries = getNextEntries(outboxStore.getState());
  outboxStore.setState(entries);
  // After a failed write the entries remain available until the app exits.
  storage.writeValue(entries).catch(() => undefined);
}

function hasOutboxEntry(messageId: string): boolean {
  return outboxStore.getState().some(({ id }) => id === messageId);
}

/** A message that was in flight when the app exited is restored as failed. */
export async function restoreOutbox(userId: string): Promise<void> {
  const stored = (await storage.readValue().catch(() => null)) ?? [];
  const restored = stored.filter(
    ({ id, senderId }) => senderId === userId && !hasOutboxEntry(id),
  );
  if (restored.length > 0)
    updateOutbox((entries) => [
      ...restored.map((entry) => ({ ...entry, status: 'failed' as const })),
      ...entries,
    ]);
}

export function removeOutboxEntry(messageId: string): void {
  updateOutbox((entries) => entries.filter(({ id }) => id !== messageId));
}

/** Appends `message` and calls `sendRequest` after the earlier sends. On a rejection the entry stays, as failed. */
export async function enqueueMessage(
  message: OutgoingMessage,
  sendRequest: () => Promise<void>,
): Promise<void> {
  updateOutbox((entries) => [
    ...entries.filter(({ id }) => id !== message.id),
    { ...message, status: 'sending' },
  ]);
  try {
    await sendMutex.runExclusive(sendRequest);
    removeOutboxEntry(message.id);
  } catch (error) {
    updateOutbox((entries) =>
      entries.map((entry) =>
        entry.id === message.id ? { ...entry, status: 'failed' } : entry,
      ),
    );
    throw error;
  }
}

export function getOutboxWarning(): Promise<string | null> {
  const entryCount = outboxStore.getState().length;
  return Promise.resolve(
    entryCount > 0
      ? `Signing out deletes ${formatCount(entryCount, 'unsent message')}.`
      : null,
  );
}

export function clearOutbox(): Promise<void> {
  draftsByKey.clear();
  outboxStore.setState([]);
  return storage.removeValue();
}
