import { indexById } from '@shiftlark/domain/common';
import type {
  Announcement,
  AnnouncementView,
} from '@shiftlark/domain/messages';
import { sharesSite } from '@shiftlark/domain/org';
import type { RequestContext } from '../context';
import { listPage } from '../db/pagination';
import {
  countRecords,
  findRecord,
  getRecord,
  listRecordsByIds,
} from '../db/read';
import type { Handler } from '../http/handler';

export function createReceiptId(
  announcementId: string,
  userId: string,
): string {
  return `${announcementId}_${userId}`;
}

export function queryReceipts({ db }: RequestContext, announcementId: string) {
  return db.announcementReceipts.where('announcementId', '==', announcementId);
}

export function getSiteAnnouncement(
  { db, user }: RequestContext,
  announcementId: string,
): Promise<Announcement> {
  return getRecord(db.announcements.doc(announcementId), (announcement) =>
    sharesSite(user, announcement),
  );
}

async function createAnnouncementView(
  context: RequestContext,
  announcement: Announcement,
): Promise<AnnouncementView> {
  const { db, user } = context;
  if (announcement.authorId === user.id) {
    const readCount = await countRecords(
      queryReceipts(context, announcement.id).where('isRead', '==', true),
    );
    return { ...announcement, isUnread: false, readCount };
  }
  // A user who joined the site after publication has no receipt.
  const receipt = await findRecord(
    db.announcementReceipts.doc(createReceiptId(announcement.id, user.id)),
  );
  return {
    ...announcement,
    isUnread: receipt?.isRead === false,
    readCount: null,
  };
}

export const listAnnouncements: Handler<'listAnnouncements'> = async (
  context,
  { cursor },
) => {
  const { db, user } = context;
  if (user.siteIds.length === 0) return { items: [], nextCursor: null };
  const page = await listPage(
    db.announcements.where('siteIds', 'array-contains-any', user.siteIds),
    { orderField: 'publishedAt', cursor },
  );
  return {
    ...page,
    items: await Promise.all(
      page.items.map((announcement) =>
        createAnnouncementView(context, announcement),
      ),
    ),
  };
};

export const getAnnouncement: Handler<'getAnnouncement'> = async (
  context,
  { announcementId },
) =>
  createAnnouncementView(
    context,
    await getSiteAnnouncement(context, announcementId),
  );

/** Lists only the recipients at the caller's sites. */
export const listAnnouncementRecipients: Handler<
  'listAnnouncementRecipients'
> = async (context, { announcementId, status, cursor }) => {
  await getSiteAnnouncement(context, announcementId);
  const queryByStatus = (isRead: boolean) =>
    queryReceipts(context, announcementId)
      .where('siteIds', 'array-contains-any', context.user.siteIds)
      .where('isRead', '==', isRead);
  const [page, readCount, unreadCount] = await Promise.all([
    listPage(queryByStatus(status === 'read'), {
      orderField: 'sortKey',
      direction: 'asc',
      cursor,
    }),
    countRecords(queryByStatus(true)),
    countRecords(queryByStatus(false)),
  ]);
  const usersById = indexById(
    await listRecordsByIds(
      context.db.users,
      page.items.map(({ userId }) => userId),
    ),
  );
  return {
    ...page,
    items: page.items.map(({ userId, readAt }) => ({
      id: userId,
      name: usersById.get(userId)?.name ?? '',
      readAt,
    })),
    readCount,
    unreadCount,
  };
};
