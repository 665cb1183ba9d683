import { ApiError } from '@shiftlark/api';
import { toUserSummary } from '@shiftlark/domain/common';
import { DOCUMENT_KIND_LABELS } from '@shiftlark/domain/documents';
import { authorizeDecision } from '../approvals/authorize-decision';
import type { RequestContext } from '../context';
import { createNotFoundError } from '../db/read';
import {
  createDocumentRecord,
  findRepeatedDocument,
  getReadableDocument,
  recordDocumentChange,
  updateDocumentRecord,
} from '../documents/document-records';
import { assertDocumentCapacity } from '../documents/personal-documents';
import { attachUpload } from '../files/attachments';
import type { Handler } from '../http/handler';
import { getTeamUser } from '../org/team';

function createCheckFields({ user, now }: RequestContext) {
  return { checkedAt: now, checkedBy: toUserSummary(user) };
}

export const recordCheck: Handler<'recordCheck'> = async (
  context,
  { uploadId, ...fields },
) => {
  const owner = await getTeamUser(context, fields.userId);
  const details = await authorizeDecision(context, [owner.id]);
  return context.db.runTransaction(async (transaction) => {
    const repeatedDocument = await findRepeatedDocument(
      context,
      transaction,
      fields,
      uploadId,
    );
    if (repeatedDocument) return repeatedDocument;
    await assertDocumentCapacity(context, transaction, owner.id);

    const file =
      uploadId === null
        ? null
        : await attachUpload(context, transaction, uploadId);
    const title = `${DOCUMENT_KIND_LABELS[fields.kind]} check`;
    const document = createDocumentRecord(context, transaction, {
      ...fields,
      ...createCheckFields(context),
      title,
      file,
    });
    recordDocumentChange(context, transaction, {
      document,
      owner,
      details,
      action: 'check_recorded',
      summary: `Recorded a check for ${owner.name} (${DOCUMENT_KIND_LABELS[document.kind]})`,
    });
    return document;
  });
};

/** `expiresAt` is the date that the manager read on the document; it replaces the employee's. */
export const markDocumentChecked: Handler<'markDocumentChecked'> = (
  context,
  { documentId, expiresAt },
) =>
  context.db.runTransaction(async (transaction) => {
    const { document: upload, owner } = await getReadableDocument(
      context,
      documentId,
      transaction,
    );
    if (upload.source !== 'employee') throw createNotFoundError();
    if (
      upload.checkedBy?.id === context.user.id &&
      upload.expiresAt === expiresAt
    )
      return upload;
    if (upload.checkedBy) {
      throw new ApiError(
        'already_decided',
        `Document ${documentId} has checkedAt ${upload.checkedAt}`,
        { deciderName: upload.checkedBy.name },
      );
    }
    const details = await authorizeDecision(context, [owner.id]);

    const document = updateDocumentRecord(context, transaction, upload, {
      ...createCheckFields(context),
      expiresAt,
    });
    recordDocumentChange(context, transaction, {
      document,
      owner,
      details,
      action: 'document_checked',
      summary: `Checked a document of ${owner.name} (${DOCUMENT_KIND_LABELS[document.kind]})`,
    });
    return document;
  });
