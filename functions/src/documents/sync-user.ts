import type { User } from '@shiftlark/domain/org';
import { listComplianceDocuments } from '../compliance/compliance-status';
import type { OrgContext } from '../context';
import { listRecords } from '../db/read';
import {
  getPolicyCopyId,
  isPolicyRecipient,
  syncPolicyCopy,
} from './policy-copies';

/** Updates the policy copies of a created or changed user. It is idempotent and runs its own transactions. */
export async function syncUserDocuments(
  context: OrgContext,
  user: User,
): Promise<void> {
  const policies = await listRecords(
    context.db.policies.where('withdrawnAt', '==', null),
  );
  if (policies.length === 0) return;
  const documentIds = new Set(
    (await listComplianceDocuments(context, user.id)).map(({ id }) => id),
  );
  for (const policy of policies) {
    const hasCopy = documentIds.has(getPolicyCopyId(policy.id, user.id));
    if (hasCopy !== isPolicyRecipient(policy, user, context.today))
      await syncPolicyCopy(context, policy.id, user);
  }
}
