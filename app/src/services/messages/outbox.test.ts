import { beforeEach, expect, test, vi } from 'vitest';
import {
  clearOutbox,
  enqueueMessage,
  getOutboxWarning,
  outboxStore,
  restoreOutbox,
} from './outbox';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../test/support/async-storage-fake'),
);

const createMessage = (id) => ({
  id,
  threadId: 'amy_ben',
  senderId: 'amy',
  body: id,
});

beforeEach(clearOutbox);

test('messages appear at once and are sent in order; a failure blocks no later one', async () => {
  const events = [];
  const results = Promise.allSettled([
    enqueueMessage(createMessage('first'), async () => {
      await new Promise((resolve) => setTimeout(resolve));
      events.push('first');
      throw new Error('The network is unreachable');
    }),
    enqueueMessage(
      createMessage('second'),
      async () => void events.push('second'),
    ),
  ]);
  expect(outboxStore.getState()).toMatchObject([
    { status: 'sending' },
    { status: 'sending' },
  ]);
  await results;
  expect(events).toEqual(['first', 'second']);
  expect(outboxStore.getState()).toMatchObject([
    { id: 'first', status: 'failed' },
  ]);
  expect(await getOutboxWarning()).toBe(
    'Signing out deletes 1 unsent message.',
  );
});

test('a message that was in flight at exit is restored as failed, for its sender only', () =>
  enqueueMessage(createMessage('first'), async () => {
    outboxStore.setState([]);
    await restoreOutbox('ben');
    expect(outboxStore.getState()).toEqual([]);
    await restoreOutbox('amy');
    expect(outboxStore.getState()).toMatchObject([
      { id: 'first', status: 'failed' },
    ]);
  }));
