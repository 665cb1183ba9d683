import type { AssistantQuery } from '@shiftlark/domain/assistant-chat';
import type { Page } from '@shiftlark/domain/common';
import type { RequestContext } from '../context';
import { listPage } from '../db/pagination';
import { createNotFoundError, findRecord } from '../db/read';

/** An answer describes the staff of the sites that the manager had, so losing one of them withdraws it. */
function isVisible({ user }: RequestContext, query: AssistantQuery): boolean {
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
    context.db.assistantQueries.where('managerId', '==', context.user.id),
    { orderField: 'askedAt', cursor, pageSize },
  );
  return {
    items: items.filter((query) => isVisible(context, query)),
    nextCursor,
  };
}

/** Returns the stored record instead if `query.id` has been used, so that a retry creates one record. */
export function saveQuery(
  context: RequestContext,
  query: AssistantQuery,
): Promise<AssistantQuery> {
  const reference = context.db.assistantQueries.doc(query.id);
  return context.db.runTransaction(async (transaction) => {
    const storedQuery = await findRecord(reference, transaction);
    if (storedQuery && !isVisible(context, storedQuery))
      throw createNotFoundError();
    // Serialising removes the `undefined` fields of links and filters, which Firestore rejects.
    if (!storedQuery)
      transaction.create(
        reference,
        JSON.parse(JSON.stringify(query)) as AssistantQuery,
      );
    return storedQuery ?? query;
  });
}
