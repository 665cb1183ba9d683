import { ApiError } from '@shiftlark/api';
import {
  canDeleteDocument,
  DOCUMENT_KIND_LABELS,
  isPersonalKind,
  MAX_PERSONAL_DOCUMENT_COUNT,
} from '@shiftlark/domain/documents';
import type { Transaction } from 'firebase-admin/firestore';
import { listComplianceDocuments } from '../compliance/compliance-status';
import type { OrgContext } from '../context';
import { attachUpload } from '../files/attachments';
import type { Handler } from '../http/handler';
import {
  createDocumentRecord,
  deleteDocumentRecord,
  findRepeatedDocument,
  getReadableDocument,
  recordDocumentChange,
} from './document-records';

/** Bounds the size of the user's compliance status, which clock transactions also write. */
export async function assertDocumentCapacity(
  context: OrgContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const documents = await listComplianceDocuments(context, userId, transaction);
  if (
    documents.filter(({ kind }) => isPersonalKind(kind)).length >=
    MAX_PERSONAL_DOCUMENT_COUNT
  ) {
    throw new ApiError(
      'document_limit_reached',
      `User ${userId} has ${MAX_PERSONAL_DOCUMENT_COUNT} personal documents`,
      {
        maxCount: MAX_PERSONAL_DOCUMENT_COUNT,
      },
    );
  }
}

export const addDocument: Handler<'addDocument'> = (
  context,
  { uploadId, ...input },
) =>
  context.db.runTransaction(async (transaction) => {
    const owner = context.user;
    const fields = { ...input, userId: owner.id };
    const repeatedDocument = await findRepeatedDocument(
      context,
      transaction,
      fields,
      uploadId,
    );
    if (repeatedDocument) return repeatedDocument;
    await assertDocumentCapacity(context, transaction, owner.id);

    const file = await attachUpload(context, transaction, uploadId);
    const document = createDocumentRecord(context, transaction, {
      ...fields,
      file,
      source: 'employee',
    });
    recordDocumentChange(context, transaction, {
      document,
      owner,
      action: 'document_uploaded',
      summary: `Uploaded a document (${DOCUMENT_KIND_LABELS[document.kind]})`,
    });
    return document;
  });

export const deleteDocument: Handler<'deleteDocument'> = (
  context,
  { documentId },
) =>
  context.db.runTransaction(async (transaction) => {
    const { document, owner } = await getReadableDocument(
      context,
      documentId,
      transaction,
    );
    if (!canDeleteDocument(document, context.user.id, context.today)) {
      throw new ApiError(
        'document_locked',
        `The caller cannot delete document ${documentId}`,
      );
    }
    deleteDocumentRecord(context, transaction, document);
    recordDocumentChange(context, transaction, {
      document,
      owner,
      action: 'document_deleted',
      summary: `Deleted a document of ${owner.name} (${DOCUMENT_KIND_LABELS[document.kind]})`,
    });
  });
