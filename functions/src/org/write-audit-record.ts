import { removeDuplicates } from '@shiftlark/domain/common';
import type { AuditRecord } from '@shiftlark/domain/org';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';

export function writeAuditRecord(
  { db, user, now }: OrgContext,
  transaction: Transaction,
  {
    userIds,
    summary,
    details = {},
    ...fields
  }: Pick<AuditRecord, 'action' | 'recordId' | 'summary' | 'userIds'> & {
    details?: object;
  },
): void {
  const reference = db.auditRecords.doc();
  const isSelfDecision = 'isSelfDecision' in details && details.isSelfDecision;
  transaction.create(reference, {
    ...fields,
    id: reference.id,
    summary: isSelfDecision
      ? summary.replace(/\.?$/, ', as the sole manager$&')
      : summary,
    at: now,
    actorId: user?.id ?? null,
    userIds: removeDuplicates(user ? [user.id, ...userIds] : userIds),
    details,
  });
}
