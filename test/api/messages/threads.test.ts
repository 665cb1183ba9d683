import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import {
  createLongThread,
  createMessagingPair,
  sendTestMessage,
} from '../../support/messages';

const createPair = async () => createMessagingPair(await server.createOrg());
const getUnreadCount = async (user) =>
  (await user.api.getHome()).messages.unreadMessageCount;

describe('sending', () => {
  test('a message reaches the thread, the unread count and one notification without its content', async () => {
    const { org, manager, employee, threadId } = await createPair();
    await sendTestMessage(employee, manager, 'I have a migraine');
    await sendTestMessage(employee, manager, '  Będę później\n<b>=1+1</b> ');

    const { items } = await manager.api.listThreads();
    expect(items).toMatchObject([
      { id: threadId, lastPreview: 'Będę później <b>=1+1</b>' },
    ]);
    expect(items[0].peer).toEqual({ id: employee.id, name: 'Amy Lee' });
    expect(
      (await manager.api.getConversation({ threadId })).messages.map(
        ({ body }) => body,
      ),
    ).toEqual(['I have a migraine', 'Będę później\n<b>=1+1</b>']);
    expect([
      await getUnreadCount(manager),
      await getUnreadCount(employee),
    ]).toEqual([2, 0]);
    expect(await org.listNotifications(manager)).toMatchObject([
      {
        title: 'Amy Lee',
        body: 'Sent you 2 messages',
        link: { screen: 'Thread', params: { threadId } },
      },
    ]);
  });

  test('a thread without messages opens empty and is not listed', async () => {
    const { employee, threadId } = await createPair();
    expect(await employee.api.getConversation({ threadId })).toMatchObject({
      canSend: true,
      messages: [],
    });
    expect((await employee.api.listThreads()).items).toEqual([]);
  });

  test('a retry stores one message, and its id cannot be reused by the recipient', async () => {
    const { manager, employee, threadId } = await createPair();
    const input = { id: randomUUID(), threadId, body: 'Running late' };
    expect(await employee.api.sendMessage(input)).toEqual(
      await employee.api.sendMessage(input),
    );
    expect(await getUnreadCount(manager)).toBe(1);
    await expectApiError(
      manager.api.sendMessage({ ...input, body: 'Edited' }),
      'not_found',
    );
  });

  test('concurrent first messages share one thread', async () => {
    const { manager, employee } = await createPair();
    const messages = await Promise.all([
      sendTestMessage(employee, manager),
      sendTestMessage(manager, employee),
    ]);
    expect(messages.map(({ sequenceNumber }) => sequenceNumber).sort()).toEqual(
      [1, 2],
    );
    expect([
      await getUnreadCount(manager),
      await getUnreadCount(employee),
    ]).toEqual([1, 1]);
  });

  test('a body must have 1 to 4,000 characters', async () => {
    const { manager, employee } = await createPair();
    await sendTestMessage(employee, manager, 'a'.repeat(4000));
    await expectApiError(
      sendTestMessage(employee, manager, 'a'.repeat(4001)),
      'invalid_input',
      { reason: 'Use 4,000 characters or fewer' },
    );
    await expectApiError(
      sendTestMessage(employee, manager, ' \n '),
      'invalid_input',
    );
  });
});

describe('read receipts', () => {
  test('a receipt covers only the messages that the device had loaded', async () => {
    const { org, manager, employee, threadId } = await createPair();
    await sendTestMessage(employee, manager);
    await sendTestMessage(employee, manager);
    await sendTestMessage(manager, employee);
    server.advanceMinutes(5);

    await manager.api.markThreadRead({ threadId, sequenceNumber: 1 });
    const { messages } = await employee.api.getConversation({ threadId });
    expect(messages.map(({ readAt }) => readAt)).toEqual([
      server.getCurrentTime(),
      null,
      null,
    ]);
    expect(await getUnreadCount(manager)).toBe(1);
    expect(await org.listNotifications(manager)).toMatchObject([
      { readAt: null },
    ]);

    await manager.api.markThreadRead({ threadId, sequenceNumber: 3 });
    await manager.api.markThreadRead({ threadId, sequenceNumber: 1 });
    expect(await getUnreadCount(manager)).toBe(0);
    expect(await org.listNotifications(manager)).toMatchObject([
      { readAt: server.getCurrentTime() },
    ]);
  });

  test('a receipt beyond the last message does not cover later ones', async () => {
    const { manager, employee, threadId } = await createPair();
    await sendTestMessage(employee, manager);
    await manager.api.markThreadRead({ threadId, sequenceNumber: 99 });
    await sendTestMessage(employee, manager);
    expect(
      (await employee.api.getConversation({ threadId, afterSequenceNumber: 1 }))
        .messages,
    ).toMatchObject([{ sequenceNumber: 2, readAt: null }]);
  });
});

describe('scope', () => {
  test('employees reach their managers, and managers their team', async () => {
    const { org, manager, employee } = await createPair();
    const otherSite = await org.createSite();
    const colleague = await org.createEmployee({ name: 'Ben Hartley' });
    const otherManager = await org.createManager({ siteIds: [otherSite.id] });
    await org.createEmployee({ employmentEndDate: '2027-01-10' });

    expect(await employee.api.listMessageContacts()).toEqual([
      { id: manager.id, name: manager.name },
    ]);
    expect(
      (await manager.api.listMessageContacts()).map(({ name }) => name),
    ).toEqual(['Amy Lee', 'Ben Hartley']);
    for (const recipient of [colleague, otherManager, employee]) {
      await expectApiError(sendTestMessage(employee, recipient), 'not_found');
    }
  });

  test('only participants can read or write a thread', async () => {
    const { org, manager, employee, threadId } = await createPair();
    await sendTestMessage(employee, manager);
    const outsiders = [
      await org.createEmployee(),
      await org.createManager({ isAdmin: true }),
      (await createPair()).manager,
    ];
    const dataBefore = await org.readAllData();

    for (const { api } of outsiders) {
      await expectApiError(api.getConversation({ threadId }), 'not_found');
      await expectApiError(
        api.sendMessage({ id: randomUUID(), threadId, body: 'Hello' }),
        'not_found',
      );
      await expectApiError(
        api.markThreadRead({ threadId, sequenceNumber: 1 }),
        'not_found',
      );
      expect((await api.listThreads()).items).toEqual([]);
    }
    expect(await org.readAllData()).toEqual(dataBefore);
  });

  test.each([
    { status: 'deactivated' },
    { siteIds: [] },
    { employmentEndDate: '2027-01-10' },
  ])('the thread becomes read-only when the peer has %o', async (update) => {
    const { org, manager, employee, threadId } = await createPair();
    await sendTestMessage(employee, manager);
    await org.db.users.doc(employee.id).update(update);
    expect(await manager.api.getConversation({ threadId })).toMatchObject({
      canSend: false,
      messages: [{ body: 'Hello' }],
    });
    await expectApiError(
      sendTestMessage(manager, employee),
      'recipient_unavailable',
      { recipientName: 'Amy Lee' },
    );
  });
});

describe('history', () => {
  test('pages are consecutive', async () => {
    const { org, manager, employee } = await createPair();
    const threadId = await createLongThread(org, manager, employee, 50);
    const newest = await employee.api.getConversation({ threadId });
    const older = await employee.api.getConversation({
      threadId,
      beforeSequenceNumber: newest.messages[0].sequenceNumber,
    });
    expect(
      [...older.messages, ...newest.messages].map(
        ({ sequenceNumber }) => sequenceNumber,
      ),
    ).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
  });

  test('a 5,000-message thread opens with the same reads and writes as a 50-message one', async () => {
    const costs = [];
    for (const messageCount of [50, 5000]) {
      const { org, manager, employee } = await createPair();
      const threadId = await createLongThread(
        org,
        manager,
        employee,
        messageCount,
      );
      const { readCount, writeCount } = await server.countOperations(
        async () => {
          const { thread } = await employee.api.getConversation({ threadId });
          await employee.api.markThreadRead({
            threadId,
            sequenceNumber: thread.messageCount,
          });
        },
      );
      costs.push({ readCount, writeCount });
    }
    expect(costs).toEqual([{ readCount: 38, writeCount: 3 }, costs[0]]);
  }, 120_000);
});
