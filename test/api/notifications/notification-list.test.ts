import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { createTestNotification } from '../../support/notifications';

const getUnreadCount = async (user) =>
  (await user.api.getHome()).unreadNotificationCount;

test('notifications are paged, newest first, and marked read singly or together', async () => {
  const org = await server.createOrg();
  const user = await org.createEmployee();
  await Promise.all(
    Array.from({ length: 31 }, () => createTestNotification(org, user)),
  );
  server.advanceMinutes(1);
  const notificationId = await createTestNotification(org, user);

  const firstPage = await user.api.listNotifications();
  const secondPage = await user.api.listNotifications({
    cursor: firstPage.nextCursor,
  });
  expect(firstPage.items[0].id).toBe(notificationId);
  expect(
    new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size,
  ).toBe(32);

  await user.api.markNotificationRead({ notificationId });
  expect(await getUnreadCount(user)).toBe(31);
  await user.api.markAllNotificationsRead();
  expect(await getUnreadCount(user)).toBe(0);
});

test('a notification is private to its user', async () => {
  const org = await server.createOrg();
  const user = await org.createEmployee();
  const notificationId = await createTestNotification(org, user);
  for (const { api } of [
    await org.createManager(),
    await (await server.createOrg()).createEmployee(),
  ]) {
    expect((await api.listNotifications()).items).toEqual([]);
    await expectApiError(
      api.markNotificationRead({ notificationId }),
      'not_found',
    );
    await api.markAllNotificationsRead();
  }
  expect(await getUnreadCount(user)).toBe(1);
});
