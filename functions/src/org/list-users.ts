import { splitIntoChunks, type Page } from '@shiftlark/domain/common';
import type { StaffMember } from '@shiftlark/domain/org';
import type { OrgContext } from '../context';
import { listPage } from '../db/pagination';

const PAGE_SIZE = 500;
/** The limit of `Auth.getUsers`. */
const MAX_IDENTIFIERS_PER_LOOKUP = 100;

export async function listUsers(
  { db, services }: OrgContext,
  cursor: string | undefined,
): Promise<Page<StaffMember>> {
  const { items: users, nextCursor } = await listPage(db.users, {
    orderField: 'name',
    direction: 'asc',
    cursor,
    pageSize: PAGE_SIZE,
  });
  const lookups = await Promise.all(
    splitIntoChunks(users, MAX_IDENTIFIERS_PER_LOOKUP).map((chunk) =>
      services.auth.getUsers(chunk.map(({ id }) => ({ uid: id }))),
    ),
  );
  const joinedUserIds = new Set(
    lookups
      .flatMap((lookup) => lookup.users)
      .filter(
        ({ providerData, metadata }) =>
          providerData.length > 0 && metadata.lastSignInTime,
      )
      .map(({ uid }) => uid),
  );
  return {
    items: users.map((user) => ({
      ...user,
      hasJoined: joinedUserIds.has(user.id),
    })),
    nextCursor,
  };
}
