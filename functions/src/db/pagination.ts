import { ApiError } from '@shiftlark/api';
import { idSchema, type Page } from '@shiftlark/domain/common';
import { FieldPath, type Query } from 'firebase-admin/firestore';

const DEFAULT_PAGE_SIZE = 30;

type StringField<StoredRecord> = string &
  {
    [Field in keyof StoredRecord]: StoredRecord[Field] extends string
      ? Field
      : never;
  }[keyof StoredRecord];

/** The cursor format is `{document id}:{value of orderField}`. */
function parseCursor(cursor: string): [value: string, id: string] {
  const [id = '', ...valueParts] = cursor.split(':');
  if (valueParts.length === 0 || !idSchema.isValidSync(id)) {
    throw new ApiError(
      'invalid_input',
      'cursor must be the nextCursor of a previous page',
      { field: 'cursor' },
    );
  }
  return [valueParts.join(':'), id];
}

/** Reads one page of `query`, which must have no ordering of its own. */
export async function listPage<StoredRecord extends object>(
  query: Query<StoredRecord, StoredRecord>,
  {
    orderField,
    direction = 'desc',
    cursor,
    pageSize = DEFAULT_PAGE_SIZE,
    hasOtherInequality = false,
  }: {
    orderField: StringField<StoredRecord>;
    direction?: 'asc' | 'desc';
    cursor: string | undefined;
    pageSize?: number;
    /**
     * Whether `query` has an inequality filter on a field other than `orderField`. Firestore appends
     * that field to the ordering, where it cannot follow the document id, so the `id` field breaks ties.
     */
    hasOtherInequality?: boolean;
  },
): Promise<Page<StoredRecord>> {
  const orderedQuery = query
    .orderBy(orderField, direction)
    .orderBy(hasOtherInequality ? 'id' : FieldPath.documentId(), direction)
    .limit(pageSize + 1);
  const { docs } = await (
    cursor ? orderedQuery.startAfter(...parseCursor(cursor)) : orderedQuery
  ).get();
  const lastSnapshot = docs.length > pageSize ? docs[pageSize - 1] : undefined;
  return {
    items: docs.slice(0, pageSize).map((snapshot) => snapshot.data()),
    nextCursor: lastSnapshot
      ? `${lastSnapshot.id}:${String(lastSnapshot.get(orderField))}`
      : null,
  };
}
