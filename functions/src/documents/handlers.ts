import { KINDS_BY_CATEGORY } from '@shiftlark/domain/documents';
import { listPage } from '../db/pagination';
import { createNotFoundError } from '../db/read';
import { createFileUrl } from '../files/file-urls';
import { storeUpload } from '../files/store-upload';
import type { Handler, HandlerTable } from '../http/handler';
import { getReadableDocument } from './document-records';
import {
  issueDocument,
  listIssuedDocuments,
  withdrawDocument,
} from './issued-documents';
import { addDocument, deleteDocument } from './personal-documents';
import {
  getPolicy,
  issuePolicy,
  listPolicies,
  listPolicySignatures,
  withdrawPolicy,
} from './policies';
import { getSigningCertificateUrl, signDocument } from './signing';

const uploadFile: Handler<'uploadFile'> = (
  context,
  { uploadId },
  bytes = Buffer.alloc(0),
) => storeUpload(context, uploadId, bytes);

export const documentsHandlers = {
  uploadFile,
  uploadAdminFile: (...parameters) => uploadFile(...parameters),
  addDocument,
  deleteDocument,
  signDocument,
  getSigningCertificateUrl,
  issueDocument,
  listIssuedDocuments,
  withdrawDocument,
  issuePolicy,
  listPolicies,
  listPolicySignatures,
  withdrawPolicy,

  listDocuments: ({ db, user }, { category, cursor }) =>
    listPage(
      db.documents
        .where('userId', '==', user.id)
        .where('kind', 'in', KINDS_BY_CATEGORY[category]),
      {
        orderField: category === 'payslips' ? 'issuedAt' : 'createdAt',
        cursor,
      },
    ),

  async getDocument(context, { documentId }) {
    return (await getReadableDocument(context, documentId)).document;
  },

  async getDocumentFileUrl(context, { documentId }) {
    const { file } = (await getReadableDocument(context, documentId)).document;
    if (!file) throw createNotFoundError();
    return { fileUrl: await createFileUrl(context, file) };
  },

  async getPolicyFileUrl(context, { policyId }) {
    return {
      fileUrl: await createFileUrl(
        context,
        (await getPolicy(context, policyId)).file,
      ),
    };
  },
} satisfies HandlerTable;
