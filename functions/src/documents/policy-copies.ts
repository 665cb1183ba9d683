import type { Policy } from '@shiftlark/domain/documents';
import { isCurrentEmployee, type User } from '@shiftlark/domain/org';
import type { LocalDate } from '@shiftlark/domain/time';
import type { OrgContext } from '../context';
import { findRecord, getRecord } from '../db/read';
import { publishChange } from '../notifications/publish-change';
import { createDocumentRecord, deleteDocumentRecord } from './document-records';
import { notifyDocumentIssued } from './notify-issued';

export function getPolicyCopyId(policyId: string, userId: string): string {
  return `${policyId}_${userId}`;
}

export function isPolicyRecipient(
  { siteId, withdrawnAt }: Policy,
  user: User,
  today: LocalDate,
): boolean {
  // An admin with no site uses only the console, and so cannot sign.
  const isInScope =
    siteId === null
      ? user.siteIds.length > 0 || !user.isAdmin
      : user.siteIds.includes(siteId);
  return withdrawnAt === null && isInScope && isCurrentEmployee(user, today);
}

/** Creates the copy of a recipient, or deletes the unsigned copy of anyone else. It is idempotent. */
export function syncPolicyCopy(
  context: OrgContext,
  policyId: string,
  user: User,
): Promise<void> {
  const { db, today } = context;
  const id = getPolicyCopyId(policyId, user.id);
  return db.runTransaction(async (transaction) => {
    const [policy, copy] = await Promise.all([
      getRecord(db.policies.doc(policyId), () => true, transaction),
      findRecord(db.documents.doc(id), transaction),
    ]);
    const isRecipient = isPolicyRecipient(policy, user, today);
    // A former employee's records are kept.
    const isObsolete =
      policy.withdrawnAt !== null ||
      (!isRecipient && isCurrentEmployee(user, today));
    if (isRecipient && !copy) {
      const { title, file, requiresSignature } = policy;
      const document = createDocumentRecord(context, transaction, {
        id,
        userId: user.id,
        kind: 'policy',
        policyId,
        title,
        file,
        requiresSignature,
      });
      notifyDocumentIssued(context, transaction, document);
    } else if (isObsolete && copy?.signedAt === null) {
      deleteDocumentRecord(context, transaction, copy);
      publishChange(context, transaction, ['documents', 'home'], {
        userIds: [user.id],
      });
    }
  });
}
