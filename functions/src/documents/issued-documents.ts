import { ApiError } from '@shiftlark/api';
import { indexById, type Page } from '@shiftlark/domain/common';
import type {
  IssuedDocumentRow,
  UserDocument,
} from '@shiftlark/domain/documents';
import type { User } from '@shiftlark/domain/org';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext, RequestContext } from '../context';
import { listPage } from '../db/pagination';
import { findRecord, getRecord, listRecordsByIds } from '../db/read';
import { attachUpload } from '../files/attachments';
import type { Handler } from '../http/handler';
import {
  createDocumentRecord,
  deleteDocumentRecord,
  findRepeatedDocument,
  recordDocumentChange,
} from './document-records';
import { notifyDocumentIssued } from './notify-issued';

function getOwner(
  { db }: OrgContext,
  { userId }: { userId: string },
): Promise<User> {
  return getRecord(db.users.doc(userId), () => true);
}

/** Returns the payslip that has the same bytes as the caller's upload. */
async function findIdenticalPayslip(
  { db, user }: RequestContext,
  transaction: Transaction,
  uploadId: string,
): Promise<UserDocument | undefined> {
  const upload = await findRecord(db.uploads.doc(uploadId), transaction);
  if (upload?.userId !== user.id) return undefined;
  const digest = await findRecord(
    db.payslipDigests.doc(upload.file.sha256),
    transaction,
  );
  return digest && findRecord(db.documents.doc(digest.documentId), transaction);
}

export const issueDocument: Handler<'issueDocument'> = async (
  context,
  { uploadId, expiresAt = null, requiresSignature = true, ...input },
) => {
  const owner = await getOwner(context, input);
  const isPayslip = input.kind === 'payslip';
  const fields = isPayslip ? input : { ...input, expiresAt, requiresSignature };
  return context.db.runTransaction(async (transaction) => {
    const [repeatedDocument, identicalPayslip] = await Promise.all([
      findRepeatedDocument(context, transaction, fields, uploadId),
      isPayslip
        ? findIdenticalPayslip(context, transaction, uploadId)
        : undefined,
    ]);
    if (repeatedDocument) return repeatedDocument;
    if (
      identicalPayslip?.userId === owner.id &&
      identicalPayslip.issuedAt === fields.issuedAt
    )
      return identicalPayslip;
    if (identicalPayslip) {
      throw new ApiError(
        'duplicate_payslip',
        `Payslip ${identicalPayslip.id} has the same SHA-256 as upload ${uploadId}`,
        {
          userName: (await getOwner(context, identicalPayslip)).name,
          issuedAt: identicalPayslip.issuedAt,
        },
      );
    }

    const file = await attachUpload(context, transaction, uploadId, 'pdf');
    const document = createDocumentRecord(context, transaction, {
      ...fields,
      file,
    });
    if (isPayslip)
      transaction.set(context.db.payslipDigests.doc(file.sha256), {
        id: file.sha256,
        documentId: document.id,
      });
    if (owner.status === 'active')
      notifyDocumentIssued(context, transaction, document);
    recordDocumentChange(context, transaction, {
      document,
      owner,
      action: `${document.kind}_issued`,
      summary: `Issued the ${document.kind} “${document.title}” to ${owner.name}`,
    });
    return document;
  });
};

export const withdrawDocument: Handler<'withdrawDocument'> = (
  context,
  { documentId },
) =>
  context.db.runTransaction(async (transaction) => {
    const { db } = context;
    const document = await getRecord(
      db.documents.doc(documentId),
      ({ kind }) => kind === 'payslip' || kind === 'contract',
      transaction,
    );
    if (document.signedAt)
      throw new ApiError(
        'document_signed',
        `Document ${documentId} has signedAt ${document.signedAt}`,
      );
    const owner = await getOwner(context, document);
    deleteDocumentRecord(context, transaction, document);
    if (document.kind === 'payslip' && document.file)
      transaction.delete(db.payslipDigests.doc(document.file.sha256));
    recordDocumentChange(context, transaction, {
      document,
      owner,
      action: `${document.kind}_withdrawn`,
      summary: `Withdrew the ${document.kind} “${document.title}” from ${owner.name}`,
    });
  });

export async function addOwnerNames(
  { db }: OrgContext,
  page: Page<UserDocument>,
): Promise<Page<IssuedDocumentRow>> {
  const usersById = indexById(
    await listRecordsByIds(
      db.users,
      page.items.map(({ userId }) => userId),
    ),
  );
  return {
    ...page,
    items: page.items.map((document) => ({
      ...document,
      userName: usersById.get(document.userId)?.name ?? '',
    })),
  };
}

export const listIssuedDocuments: Handler<'listIssuedDocuments'> = async (
  context,
  { kind, userId, cursor },
) => {
  const query = context.db.documents.where('kind', '==', kind);
  return addOwnerNames(
    context,
    await listPage(userId ? query.where('userId', '==', userId) : query, {
      orderField: 'createdAt',
      cursor,
    }),
  );
};
