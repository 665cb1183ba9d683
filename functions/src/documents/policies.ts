import type {
  Policy,
  PolicyRow,
  UserDocument,
} from '@shiftlark/domain/documents';
import type { User } from '@shiftlark/domain/org';
import type { Instant } from '@shiftlark/domain/time';
import type { Query, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { OrgContext } from '../context';
import { listPage } from '../db/pagination';
import {
  countRecords,
  findRecord,
  getRecord,
  listRecords,
  listRecordsByIds,
} from '../db/read';
import { attachUpload } from '../files/attachments';
import type { Handler } from '../http/handler';
import { commitChange } from '../notifications/publish-change';
import { listSiteUsers } from '../org/team';
import { writeAuditRecord } from '../org/write-audit-record';
import { assertRetryUnchanged } from '../retries';
import { addOwnerNames } from './issued-documents';
import { syncPolicyCopy } from './policy-copies';

const COPY_CONCURRENCY = 25;

type SignedDocument = UserDocument & { signedAt: Instant };

export function getPolicy(
  { db }: OrgContext,
  policyId: string,
  transaction?: Transaction,
): Promise<Policy> {
  return getRecord(db.policies.doc(policyId), () => true, transaction);
}

export function queryCopies({ db }: OrgContext, policyId: string) {
  return db.documents.where('policyId', '==', policyId);
}

async function addRecipientCount(
  context: OrgContext,
  policy: Policy,
): Promise<PolicyRow> {
  return {
    ...policy,
    recipientCount: await countRecords(queryCopies(context, policy.id)),
  };
}

function auditPolicyChange(
  context: OrgContext,
  transaction: Transaction,
  { id, title, siteId, file, withdrawnAt }: Policy,
): void {
  writeAuditRecord(context, transaction, {
    action: withdrawnAt ? 'policy_withdrawn' : 'policy_issued',
    recordId: id,
    userIds: [],
    summary: `${withdrawnAt ? 'Withdrew' : 'Issued'} the policy “${title}”`,
    details: { siteId, fileSha256: file.sha256 },
  });
}

async function syncPolicyCopies(
  context: OrgContext,
  policyId: string,
  users: User[],
): Promise<void> {
  // Without stopOnError: false, transactions in flight would continue after the error response.
  await pMap(users, (user) => syncPolicyCopy(context, policyId, user), {
    concurrency: COPY_CONCURRENCY,
    stopOnError: false,
  });
  await commitChange(context, ['compliance'], { isOrgWide: true });
}

/** Repeating the request with the same `id` creates the copies that an interrupted one did not. */
export const issuePolicy: Handler<'issuePolicy'> = async (
  context,
  { uploadId, ...fields },
) => {
  const { db, now, today } = context;
  const policy = await db.runTransaction(async (transaction) => {
    const repeatedPolicy = await findRecord(
      db.policies.doc(fields.id),
      transaction,
    );
    if (repeatedPolicy) {
      assertRetryUnchanged(
        { ...repeatedPolicy, uploadId: repeatedPolicy.file.id },
        { ...fields, uploadId },
      );
      return repeatedPolicy;
    }
    if (fields.siteId) await getRecord(db.sites.doc(fields.siteId), () => true);
    const file = await attachUpload(context, transaction, uploadId, 'pdf');
    const newPolicy = {
      ...fields,
      file,
      issuedAt: today,
      withdrawnAt: null,
      signedCount: 0,
      createdAt: now,
    };
    transaction.create(db.policies.doc(fields.id), newPolicy);
    auditPolicyChange(context, transaction, newPolicy);
    return newPolicy;
  });
  const users = await (policy.siteId
    ? listSiteUsers(context, [policy.siteId])
    : listRecords(db.users.where('status', '==', 'active')));
  await syncPolicyCopies(context, policy.id, users);
  return addRecipientCount(context, policy);
};

export const withdrawPolicy: Handler<'withdrawPolicy'> = async (
  context,
  { policyId },
) => {
  const { db, now } = context;
  await db.runTransaction(async (transaction) => {
    const policy = await getPolicy(context, policyId, transaction);
    if (policy.withdrawnAt) return;
    transaction.update(db.policies.doc(policyId), { withdrawnAt: now });
    auditPolicyChange(context, transaction, { ...policy, withdrawnAt: now });
  });
  const unsignedCopies = await listRecords(
    queryCopies(context, policyId).where('signedAt', '==', null),
  );
  await syncPolicyCopies(
    context,
    policyId,
    await listRecordsByIds(
      db.users,
      unsignedCopies.map(({ userId }) => userId),
    ),
  );
};

export const listPolicies: Handler<'listPolicies'> = async (
  context,
  { cursor },
) => {
  const page = await listPage(context.db.policies, {
    orderField: 'createdAt',
    cursor,
    pageSize: 10,
  });
  return {
    ...page,
    items: await Promise.all(
      page.items.map((policy) => addRecipientCount(context, policy)),
    ),
  };
};

export const listPolicySignatures: Handler<'listPolicySignatures'> = async (
  context,
  { policyId, status, cursor },
) => {
  await getPolicy(context, policyId);
  const copies = queryCopies(context, policyId);
  const page = await (status === 'signed'
    ? listPage(
        copies.where('signedAt', '>', '') as Query<
          SignedDocument,
          SignedDocument
        >,
        { orderField: 'signedAt', cursor },
      )
    : listPage(status ? copies.where('signedAt', '==', null) : copies, {
        orderField: 'createdAt',
        cursor,
      }));
  return addOwnerNames(context, page);
};
