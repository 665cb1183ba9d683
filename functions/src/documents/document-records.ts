import type { UserDocument } from '@shiftlark/domain/documents';
import {
  hasEmploymentEnded,
  sharesSite,
  type User,
} from '@shiftlark/domain/org';
import type { Transaction } from 'firebase-admin/firestore';
import {
  deleteComplianceDocument,
  writeComplianceDocument,
} from '../compliance/compliance-status';
import type { OrgContext, RequestContext } from '../context';
import { getRecord } from '../db/read';
import { releaseFile } from '../files/attachments';
import { publishChange } from '../notifications/publish-change';
import { writeAuditRecord } from '../org/write-audit-record';
import { assertRetryUnchanged, findCreatedRecord } from '../retries';
import { scheduleExpiryReminder } from './expiry-reminder';

type RequiredField = 'id' | 'userId' | 'kind' | 'title' | 'file';

/** Creates a document with its compliance entry and its expiry reminder. */
export function createDocumentRecord(
  context: OrgContext,
  transaction: Transaction,
  fields: Pick<UserDocument, RequiredField> & Partial<UserDocument>,
): UserDocument {
  const document: UserDocument = {
    issuedAt: context.today,
    expiresAt: null,
    requiresSignature: false,
    signedAt: null,
    signedName: null,
    source: 'employer',
    checkedAt: null,
    checkedBy: null,
    policyId: null,
    createdAt: context.now,
    ...fields,
  };
  transaction.create(context.db.documents.doc(document.id), document);
  if (document.kind !== 'payslip')
    writeComplianceDocument(context, transaction, document);
  if (document.expiresAt)
    scheduleExpiryReminder(context, transaction, document);
  return document;
}

export function updateDocumentRecord(
  context: OrgContext,
  transaction: Transaction,
  document: UserDocument,
  changes: Partial<Omit<UserDocument, RequiredField>>,
): UserDocument {
  const updatedDocument = { ...document, ...changes };
  transaction.set(context.db.documents.doc(document.id), updatedDocument);
  writeComplianceDocument(context, transaction, updatedDocument);
  if (updatedDocument.expiresAt !== document.expiresAt)
    scheduleExpiryReminder(context, transaction, updatedDocument);
  return updatedDocument;
}

export function deleteDocumentRecord(
  context: OrgContext,
  transaction: Transaction,
  document: UserDocument,
): void {
  transaction.delete(context.db.documents.doc(document.id));
  if (document.kind !== 'payslip')
    deleteComplianceDocument(context, transaction, document);
  // All copies of a policy share one file.
  if (document.file && document.policyId === null)
    releaseFile(context, transaction, document.file);
}

/** Audits a change of `document` and publishes it to `owner` and, unless it is a payslip, to their managers. */
export function recordDocumentChange(
  context: OrgContext,
  transaction: Transaction,
  {
    document,
    owner,
    action,
    summary,
    details,
  }: {
    document: UserDocument;
    owner: User;
    action: string;
    summary: string;
    details?: object;
  },
): void {
  const { id, kind, expiresAt, file } = document;
  writeAuditRecord(context, transaction, {
    action,
    summary,
    recordId: id,
    userIds: [owner.id],
    details: { kind, expiresAt, fileSha256: file?.sha256 ?? null, ...details },
  });
  publishChange(context, transaction, ['documents', 'compliance', 'home'], {
    userIds: [owner.id],
    managerSiteIds: kind === 'payslip' ? [] : owner.siteIds,
  });
}

/** Returns the document that an earlier attempt created with the same `fields` and `uploadId`. */
export async function findRepeatedDocument(
  { db }: OrgContext,
  transaction: Transaction,
  fields: Pick<UserDocument, 'id' | 'userId'> & Partial<UserDocument>,
  uploadId: string | null,
): Promise<UserDocument | undefined> {
  const document = await findCreatedRecord(
    db.documents.doc(fields.id),
    fields.userId,
    transaction,
  );
  if (document)
    assertRetryUnchanged(
      { ...document, uploadId: document.file?.id ?? null },
      { ...fields, uploadId },
    );
  return document;
}

/** Payslips and contracts state pay, so managers can read neither. */
function canReadDocument(
  reader: User,
  owner: User,
  { kind }: UserDocument,
): boolean {
  if (kind === 'payslip') return false;
  if (kind === 'contract' || kind === 'policy') return reader.isAdmin;
  return reader.role === 'manager' && sharesSite(reader, owner);
}

/** Returns a document that the caller can read, with its owner; otherwise throws `not_found`. */
export async function getReadableDocument(
  { db, user, today }: RequestContext,
  documentId: string,
  transaction?: Transaction,
): Promise<{ document: UserDocument; owner: User }> {
  const document = await getRecord(
    db.documents.doc(documentId),
    // The document routes serve leavers, whose role no longer gives access to other users.
    ({ userId }) => userId === user.id || !hasEmploymentEnded(user, today),
    transaction,
  );
  if (document.userId === user.id) return { document, owner: user };
  const owner = await getRecord(db.users.doc(document.userId), (candidate) =>
    canReadDocument(user, candidate, document),
  );
  return { document, owner };
}
