import type { AssistantQuery } from '@shiftlark/domain/assistant-chat';
import type { Page } from '@shiftlark/domain/common';
import type { User } from '@shiftlark/domain/org';
import type { OrgContext, RequestContext } from '../context';
import type { AssistantQueryRecord } from '../db/collections/assistant';
import { listPage } from '../db/pagination';
import {
  createNotFoundError,
  findRecord,
  getRecord,
  listRecords,
} from '../db/read';

/** An answer describes the staff of the sites that the manager had, so losing one of them withdraws it. */
function isVisible(user: User, query: AssistantQuery): boolean {
  return (
    query.managerId === user.id &&
    query.managerSiteIds.every((siteId) => user.siteIds.includes(siteId))
  );
}

/** Newest first. */
export async function listHistoryPage(
  context: RequestContext,
  cursor: string | undefined,
  pageSize = 15,
): Promise<Page<AssistantQuery>> {
  const { items, nextCursor } = await listPage(
    context.db.assistantQueries
      .where('managerId', '==', context.user.id)
      .where('isVisible', '==', true),
    { orderField: 'askedAt', cursor, pageSize },
  );
  return {
    // The stored flag changes one transaction after the user does.
    items: items.filter((query) => isVisible(context.user, query)),
    nextCursor,
  };
}

/** Returns the stored record instead if `query.id` has been used, so that a retry creates one record. */
export function saveQuery(
  context: RequestContext,
  query: AssistantQuery,
): Promise<AssistantQuery> {
  const reference = context.db.assistantQueries.doc(query.id);
  const record = { ...query, isVisible: true };
  return context.db.runTransaction(async (transaction) => {
    const storedQuery = await findRecord(reference, transaction);
    if (storedQuery && !isVisible(context.user, storedQuery))
      throw createNotFoundError();
    // Serialising removes the `undefined` fields of links and filters, which Firestore rejects.
    if (!storedQuery)
      transaction.create(
        reference,
        JSON.parse(JSON.stringify(record)) as AssistantQueryRecord,
      );
    return storedQuery ?? record;
  });
}

/** Stores in each query of `userId` whether their current sites let them read it. It is idempotent. */
export function syncAssistantUser(
  { db }: OrgContext,
  userId: string,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const user = await getRecord(db.users.doc(userId), () => true, transaction);
    // The lock on the user keeps `isVisible` valid until the commit, so the queries need none.
    const queries = await listRecords(
      db.assistantQueries.where('managerId', '==', userId),
    );
    for (const query of queries) {
      if (query.isVisible !== isVisible(user, query))
        transaction.update(db.assistantQueries.doc(query.id), {
          isVisible: isVisible(user, query),
        });
    }
  });
}
