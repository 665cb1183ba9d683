import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addMessages,
  createPreview,
  createThreadId,
  findPeerId,
  mergeConversation,
} from './threads';

const PAGE_SIZE = 5;

function createMessage(sequenceNumber) {
  return {
    id: `m${sequenceNumber}`,
    sequenceNumber,
    senderId: 'amy',
    readAt: null,
  };
}

/** Returns what the server answers for a thread of `messageCount` messages. */
function createResponse(
  messageCount,
  afterSequenceNumber = 0,
  participants = {},
) {
  const messages = Array.from({ length: messageCount }, (_, index) =>
    createMessage(index + 1),
  );
  return {
    thread: { participantIds: ['amy', 'ben'], participants, messageCount },
    messages: messages.slice(afterSequenceNumber).slice(-PAGE_SIZE),
  };
}

test('both users derive the same thread id, and each other from it', () => {
  const threadId = createThreadId('zoe_1', 'Amy');
  expect(createThreadId('Amy', 'zoe_1')).toBe(threadId);
  expect([findPeerId(threadId, 'Amy'), findPeerId(threadId, 'zoe_1')]).toEqual([
    'zoe_1',
    'Amy',
  ]);
});

test.each([
  'ben_cat',
  'amy_amy',
  'ben_amy',
  'amy_',
  'amy',
  'amyx_ben',
  'amy___x__',
])('%s is not a thread of amy', (threadId) => {
  expect(findPeerId(threadId, 'amy')).toBeUndefined();
});

test('a preview never splits a surrogate pair', () => {
  expect(createPreview(`a${'👍'.repeat(200)}`)).toBe(`a${'👍'.repeat(119)}`);
});

test('merged history is consecutive and ends at the newest message', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(2 * PAGE_SIZE), { minLength: 1 }),
      (arrivalCounts) => {
        let cached;
        for (const arrivalCount of arrivalCounts) {
          const cachedCount = cached?.thread.messageCount ?? 0;
          cached = mergeConversation(
            cached,
            createResponse(cachedCount + arrivalCount, cachedCount),
          );
        }
        const { messages, thread } = cached;
        expect(messages.length).toBeGreaterThanOrEqual(
          Math.min(thread.messageCount, PAGE_SIZE),
        );
        expect(messages.map(({ sequenceNumber }) => sequenceNumber)).toEqual(
          messages.map(
            (_, index) => thread.messageCount - messages.length + index + 1,
          ),
        );
      },
    ),
    { seed: 1 },
  );
});

test('a message that crossed with a sent one is inserted before it', () => {
  const cached = addMessages(createResponse(2), [createMessage(4)]);
  expect(
    mergeConversation(cached, createResponse(4, 2)).messages.map(
      ({ id }) => id,
    ),
  ).toEqual(['m1', 'm2', 'm3', 'm4']);
});

test('a new read receipt applies to cached messages', () => {
  const readAt = '2027-01-11T09:00:00.000Z';
  const { messages } = mergeConversation(
    createResponse(2),
    createResponse(2, 2, { ben: { readSequenceNumber: 1, readAt } }),
  );
  expect(messages.map((message) => message.readAt)).toEqual([readAt, null]);
});
