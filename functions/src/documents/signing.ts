import { ApiError } from '@shiftlark/api';
import { FieldValue } from 'firebase-admin/firestore';
import { findRecord, getRecord } from '../db/read';
import { createFileUrl, getFilePath } from '../files/file-urls';
import type { Handler } from '../http/handler';
import {
  getReadableDocument,
  recordDocumentChange,
  updateDocumentRecord,
} from './document-records';

export const signDocument: Handler<'signDocument'> = (
  context,
  { documentId, signedName, strokePath },
) =>
  context.db.runTransaction(async (transaction) => {
    const { db, org, user, now } = context;
    const document = await getRecord(
      db.documents.doc(documentId),
      ({ userId }) => userId === user.id,
      transaction,
    );
    if (!document.requiresSignature || !document.file) {
      throw new ApiError(
        'signature_not_required',
        `Document ${documentId} has requiresSignature false`,
      );
    }
    if (document.signedName === signedName) return document;
    if (document.signedAt)
      throw new ApiError(
        'document_signed',
        `Document ${documentId} has signedAt ${document.signedAt}`,
      );

    transaction.create(db.signatures.doc(documentId), {
      id: documentId,
      userId: user.id,
      userName: user.name,
      userEmail: user.email,
      orgName: org.name,
      signedAt: now,
      signedName,
      strokePath,
      fileSha256: document.file.sha256,
    });
    if (document.policyId)
      transaction.update(db.policies.doc(document.policyId), {
        signedCount: FieldValue.increment(1),
      });
    recordDocumentChange(context, transaction, {
      document,
      owner: user,
      action: `${document.kind}_signed`,
      summary: `Signed the ${document.kind} “${document.title}”`,
    });
    return updateDocumentRecord(context, transaction, document, {
      signedAt: now,
      signedName,
    });
  });

/** Renders the certificate from the immutable signature record, so that signing never depends on the file store. */
export const getSigningCertificateUrl: Handler<
  'getSigningCertificateUrl'
> = async (context, { documentId }) => {
  const { document } = await getReadableDocument(context, documentId);
  const signature = await findRecord(context.db.signatures.doc(documentId));
  if (!signature)
    throw new ApiError(
      'document_unsigned',
      `Document ${documentId} has no signature`,
    );
  // A static import would add pdf-lib and fontkit to every cold start.
  const { renderCertificate } =
    await import('./certificate/render-certificate');
  const file = { id: `${documentId}_certificate` };
  await context.services.fileStore.writeFile(
    getFilePath(context, file.id),
    await renderCertificate(document, signature, context.org.timezone),
    'application/pdf',
  );
  return { fileUrl: await createFileUrl(context, file) };
};
