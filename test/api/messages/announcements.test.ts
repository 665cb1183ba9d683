import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import {
  createMessagingPair,
  postTestAnnouncement,
} from '../../support/messages';

const createPair = async () => createMessagingPair(await server.createOrg());
const getUnreadCount = async (user) =>
  (await user.api.getHome()).messages.unreadAnnouncementCount;

test('posting twice with one id notifies each member of the site once, without the content', async () => {
  const { org, manager, employee } = await createPair();
  const id = randomUUID();
  await postTestAnnouncement(manager, { id });
  await postTestAnnouncement(manager, { id });
  await expectApiError(
    postTestAnnouncement(manager, { id, title: 'Edited' }),
    'already_sent',
  );

  expect((await employee.api.listAnnouncements()).items).toMatchObject([
    {
      id,
      title: 'Fire drill',
      authorName: manager.name,
      isUnread: true,
      readCount: null,
    },
  ]);
  expect([
    await getUnreadCount(employee),
    await getUnreadCount(manager),
  ]).toEqual([1, 0]);
  expect(await org.listNotifications(employee)).toMatchObject([
    { title: 'New announcement', body: 'Helen Marsden posted to your team' },
  ]);
});

test('the author sees who has read it, and when they first did', async () => {
  const { org, manager, employee } = await createPair();
  const colleague = await org.createEmployee();
  const { id: announcementId } = await postTestAnnouncement(manager);
  const readAt = server.getCurrentTime();
  await employee.api.markAnnouncementRead({ announcementId });
  server.advanceMinutes(10);
  await employee.api.markAnnouncementRead({ announcementId });

  expect(await manager.api.getAnnouncement({ announcementId })).toMatchObject({
    readCount: 1,
    recipientCount: 2,
  });
  expect(
    await manager.api.listAnnouncementRecipients({
      announcementId,
      status: 'read',
    }),
  ).toEqual({
    items: [{ id: employee.id, name: employee.name, readAt }],
    nextCursor: null,
    readCount: 1,
    unreadCount: 1,
  });
  expect(
    (
      await manager.api.listAnnouncementRecipients({
        announcementId,
        status: 'unread',
      })
    ).items,
  ).toMatchObject([{ id: colleague.id }]);
  expect(await getUnreadCount(employee)).toBe(0);
  expect(await org.listNotifications(employee)).toMatchObject([{ readAt }]);
});

test('a later starter can read it, and a user who moves away no longer counts it as unread', async () => {
  const { org, manager, employee } = await createPair();
  const { id: announcementId } = await postTestAnnouncement(manager);
  const starter = await org.createEmployee();
  await starter.api.markAnnouncementRead({ announcementId });
  expect((await starter.api.listAnnouncements()).items).toMatchObject([
    { isUnread: false },
  ]);

  await org.db.users
    .doc(employee.id)
    .update({ siteIds: [(await org.createSite()).id] });
  expect(await getUnreadCount(employee)).toBe(0);
});

test('a manager of one of its sites sees only that site’s recipients and cannot delete it', async () => {
  const { org, manager, employee } = await createPair();
  const otherSite = await org.createSite();
  const author = await org.createManager({
    siteIds: [org.site.id, otherSite.id],
  });
  await org.createEmployee({ siteIds: [otherSite.id] });
  const { id: announcementId } = await postTestAnnouncement(author);

  const { items } = await manager.api.listAnnouncementRecipients({
    announcementId,
    status: 'unread',
  });
  expect(items.map(({ id }) => id)).toEqual([employee.id, manager.id]);
  await expectApiError(
    manager.api.deleteAnnouncement({ announcementId }),
    'not_found',
  );
});

test('another site and another organisation can neither read nor change it', async () => {
  const { org, manager } = await createPair();
  const { id: announcementId } = await postTestAnnouncement(manager);
  const otherManager = await org.createManager({
    siteIds: [(await org.createSite()).id],
  });
  const dataBefore = await org.readAllData();

  for (const outsider of [otherManager, (await createPair()).manager]) {
    expect((await outsider.api.listAnnouncements()).items).toEqual([]);
    for (const routeName of [
      'getAnnouncement',
      'markAnnouncementRead',
      'deleteAnnouncement',
    ]) {
      await expectApiError(
        outsider.api[routeName]({ announcementId }),
        'not_found',
      );
    }
    await expectApiError(
      outsider.api.listAnnouncementRecipients({
        announcementId,
        status: 'read',
      }),
      'not_found',
    );
    await expectApiError(
      postTestAnnouncement(outsider, { siteIds: [org.site.id] }),
      'not_found',
    );
  }
  await expectApiError(
    postTestAnnouncement(otherManager, { id: announcementId }),
    'not_found',
  );
  expect(await org.readAllData()).toEqual(dataBefore);
});

test('deleting it removes its unread count and its notifications', async () => {
  const { org, manager, employee } = await createPair();
  const { id: announcementId } = await postTestAnnouncement(manager);
  await manager.api.deleteAnnouncement({ announcementId });
  expect((await employee.api.listAnnouncements()).items).toEqual([]);
  expect(await getUnreadCount(employee)).toBe(0);
  expect(await org.listNotifications(employee)).toEqual([]);
});

test('an announcement to several transactions’ worth of staff is delivered, paged and deleted in full', async () => {
  const { org, manager, employee } = await createPair();
  const record = (await org.db.users.doc(employee.id).get()).data();
  const batch = org.db.users.firestore.batch();
  for (let index = 1; index < 250; index += 1)
    batch.set(org.db.users.doc(`user${index}`), {
      ...record,
      id: `user${index}`,
    });
  await batch.commit();
  const countNotifications = async () =>
    (await org.db.notifications.count().get()).data().count;

  const { id: announcementId } = await postTestAnnouncement(manager);
  expect(await countNotifications()).toBe(250);
  const { result, readCount } = await server.countOperations(() =>
    manager.api.listAnnouncementRecipients({
      announcementId,
      status: 'unread',
    }),
  );
  expect(result.unreadCount).toBe(250);
  expect(readCount).toBeLessThanOrEqual(2 * result.items.length + 10);
  await manager.api.deleteAnnouncement({ announcementId });
  expect(await countNotifications()).toBe(0);
});
