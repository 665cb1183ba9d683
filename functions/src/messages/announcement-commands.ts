import {
  normalizeSearchText,
  removeDuplicates,
  splitIntoChunks,
} from '@shiftlark/domain/common';
import type { Announcement } from '@shiftlark/domain/messages';
import type { User } from '@shiftlark/domain/org';
import type { RequestContext } from '../context';
import {
  createNotFoundError,
  findRecord,
  getRecord,
  listRecords,
  listRecordsByIds,
} from '../db/read';
import type { Handler } from '../http/handler';
import { setNotificationsRead } from '../notifications/mark-read';
import { createNotification } from '../notifications/notify-users';
import { publishChange } from '../notifications/publish-change';
import { listCurrentUsers, resolveSiteIds } from '../org/team';
import { writeAuditRecord } from '../org/write-audit-record';
import { assertRetryUnchanged } from '../retries';
import {
  createReceiptId,
  getSiteAnnouncement,
  queryReceipts,
} from './announcement-queries';

/** Recipients per transaction; it keeps each commit well below Firestore's size limit. */
const CHUNK_SIZE = 200;

/** Writes a receipt and a notification for each of `recipients` that has none, so a retry completes a partial delivery. */
function deliverAnnouncement(
  context: RequestContext,
  announcement: Announcement,
  recipients: User[],
): Promise<void> {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const receipts = await listRecordsByIds(
      db.announcementReceipts,
      recipients.map(({ id }) => createReceiptId(announcement.id, id)),
      transaction,
    );
    const deliveredUserIds = new Set(receipts.map(({ userId }) => userId));
    for (const recipient of recipients.filter(
      ({ id }) => !deliveredUserIds.has(id),
    )) {
      const id = createReceiptId(announcement.id, recipient.id);
      transaction.create(db.announcementReceipts.doc(id), {
        id,
        announcementId: announcement.id,
        userId: recipient.id,
        sortKey: normalizeSearchText(recipient.name),
        siteIds: recipient.siteIds.filter((siteId) =>
          announcement.siteIds.includes(siteId),
        ),
        isRead: false,
        readAt: null,
        notificationId: createNotification(context, transaction, recipient.id, {
          category: 'announcements',
          title: 'New announcement',
          body: `${announcement.authorName} posted to your team`,
          link: {
            screen: 'Announcement',
            params: { announcementId: announcement.id },
          },
          areas: ['messages'],
        }),
      });
    }
    publishChange(context, transaction, ['messages', 'notifications'], {
      siteIds: announcement.siteIds,
    });
  });
}

export const postAnnouncement: Handler<'postAnnouncement'> = async (
  context,
  input,
) => {
  const { db, org, user, now } = context;
  const siteIds = removeDuplicates(input.siteIds).flatMap((siteId) =>
    resolveSiteIds(context, siteId),
  );
  const reference = db.announcements.doc(input.id);
  const siteUsers = await listCurrentUsers(context, siteIds);
  const recipients = siteUsers.filter((siteUser) => siteUser.id !== user.id);

  const announcement = await db.runTransaction(async (transaction) => {
    const stored = await findRecord(reference, transaction);
    if (stored) return stored;
    const created = {
      ...input,
      siteIds,
      orgId: org.id,
      authorId: user.id,
      authorName: user.name,
      publishedAt: now,
      recipientCount: recipients.length,
    };
    transaction.create(reference, created);
    writeAuditRecord(context, transaction, {
      action: 'announcement_posted',
      recordId: input.id,
      summary: `${user.name} posted an announcement`,
      userIds: [],
    });
    return created;
  });
  if (announcement.authorId !== user.id) throw createNotFoundError();
  assertRetryUnchanged(announcement, { ...input, siteIds });

  await Promise.all(
    splitIntoChunks(recipients, CHUNK_SIZE).map((chunk) =>
      deliverAnnouncement(context, announcement, chunk),
    ),
  );
  return announcement;
};

export const markAnnouncementRead: Handler<'markAnnouncementRead'> = async (
  context,
  { announcementId },
) => {
  const { db, user, now } = context;
  await getSiteAnnouncement(context, announcementId);
  const reference = db.announcementReceipts.doc(
    createReceiptId(announcementId, user.id),
  );
  await db.runTransaction(async (transaction) => {
    const receipt = await findRecord(reference, transaction);
    if (!receipt || receipt.isRead) return;
    transaction.update(reference, { isRead: true, readAt: now });
    setNotificationsRead(context, transaction, [receipt.notificationId]);
    publishChange(context, transaction, ['messages'], {
      userIds: [user.id],
      managerSiteIds: receipt.siteIds,
    });
  });
};

/** Deletes the announcement with its last receipts, so a retry completes a partial deletion. */
export const deleteAnnouncement: Handler<'deleteAnnouncement'> = async (
  context,
  { announcementId },
) => {
  const { db, user } = context;
  const reference = db.announcements.doc(announcementId);
  let isDeleted = false;
  while (!isDeleted) {
    isDeleted = await db.runTransaction(async (transaction) => {
      const { siteIds } = await getRecord(
        reference,
        ({ authorId }) => authorId === user.id,
        transaction,
      );
      const receipts = await listRecords(
        queryReceipts(context, announcementId).limit(CHUNK_SIZE),
        transaction,
      );
      for (const { id, notificationId } of receipts) {
        transaction.delete(db.announcementReceipts.doc(id));
        transaction.delete(db.notifications.doc(notificationId));
      }
      if (receipts.length === CHUNK_SIZE) return false;
      transaction.delete(reference);
      writeAuditRecord(context, transaction, {
        action: 'announcement_deleted',
        recordId: announcementId,
        summary: `${user.name} deleted an announcement`,
        userIds: [],
      });
      publishChange(context, transaction, ['messages', 'notifications'], {
        siteIds,
      });
      return true;
    });
  }
};
