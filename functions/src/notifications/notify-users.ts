import { removeDuplicates } from '@shiftlark/domain/common';
import type { NotificationContent } from '@shiftlark/domain/notifications';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { publishChange } from './publish-change';

/** Writes one notification and returns its id. The caller publishes the change. */
export function createNotification(
  { db, now }: OrgContext,
  transaction: Transaction,
  userId: string,
  content: NotificationContent,
): string {
  const reference = db.notifications.doc();
  transaction.create(reference, {
    ...content,
    id: reference.id,
    userId,
    createdAt: now,
    readAt: null,
    pushAttemptedAt: null,
  });
  return reference.id;
}

/** Writes one notification per distinct user, except the caller, and one change for `content.areas`. */
export function notifyUsers(
  context: OrgContext,
  transaction: Transaction,
  userIds: string[],
  content: NotificationContent,
): void {
  const recipientIds = removeDuplicates(userIds).filter(
    (userId) => userId !== context.user?.id,
  );
  if (recipientIds.length === 0) return;
  for (const userId of recipientIds)
    createNotification(context, transaction, userId, content);
  publishChange(context, transaction, [...content.areas, 'notifications'], {
    userIds: recipientIds,
  });
}
