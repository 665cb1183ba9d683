import { removeDuplicates } from '@shiftlark/domain/common';
import type { AuditRecord } from '@shiftlark/domain/org';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';

export function writeAuditRecord(
  { db, user, now }: OrgContext,
  transaction: Transaction,
  {
    userIds,
    details = {},
    ...fields
  }: Pick<AuditRecord, 'action' | 'recordId' | 'summary' | 'userIds'> & {
    details?: object;
  },
): void {
  const reference = db.auditRecords.doc();
  transaction.create(reference, {
    ...fields,
    id: reference.id,
    at: now,
    actorId: user?.id ?? null,
    userIds: removeDuplicates(user ? [user.id, ...userIds] : userIds),
    details,
  });
}
