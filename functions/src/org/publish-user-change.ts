import { removeDuplicates } from '@shiftlark/domain/common';
import type { User } from '@shiftlark/domain/org';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { publishChange } from '../notifications/publish-change';

/** Publishes a new or changed user to their managers, and a changed one to their own devices. */
export function publishUserChange(
  context: OrgContext,
  transaction: Transaction,
  user: User,
  previousUser?: User,
): void {
  publishChange(context, transaction, ['org', 'rota', 'leave', 'compliance'], {
    managerSiteIds: removeDuplicates([
      ...user.siteIds,
      ...(previousUser?.siteIds ?? []),
    ]),
  });
  if (previousUser)
    publishChange(context, transaction, ['auth', 'home', 'rota', 'leave'], {
      userIds: [user.id],
    });
}
