import {
  cursorSchema,
  idSchema,
  uuidSchema,
  type Page,
} from '@shiftlark/domain/common';
import {
  DOCUMENT_CATEGORIES,
  ISSUED_KINDS,
  issuedDocumentSchema,
  personalDocumentSchema,
  policySchema,
  signatureSchema,
  type IssuedDocumentRow,
  type PolicyRow,
  type UserDocument,
} from '@shiftlark/domain/documents';
import type { StoredFile } from '@shiftlark/domain/files';
import { object, string } from 'yup';
import { declareResponse, type RouteTable } from '../route';

const documentIdFields = { documentId: idSchema.required() };
const policyIdFields = { policyId: idSchema.required() };

const userRoutes = {
  uploadFile: {
    method: 'PUT',
    path: '/uploads/:uploadId',
    role: 'employee',
    hasBinaryBody: true,
    hourlyRateLimit: 100,
    input: object({ uploadId: uuidSchema.required() }),
    response: declareResponse<StoredFile>(),
  },
  listDocuments: {
    method: 'GET',
    path: '/documents',
    role: 'employee',
    allows: 'leaver',
    input: object({
      category: string().oneOf(DOCUMENT_CATEGORIES).required(),
      cursor: cursorSchema,
    }),
    response: declareResponse<Page<UserDocument>>(),
  },
  getDocument: {
    method: 'GET',
    path: '/documents/:documentId',
    role: 'employee',
    allows: 'leaver',
    input: object(documentIdFields),
    response: declareResponse<UserDocument>(),
  },
  getDocumentFileUrl: {
    method: 'GET',
    path: '/documents/:documentId/file',
    role: 'employee',
    allows: 'leaver',
    input: object(documentIdFields),
    response: declareResponse<{ fileUrl: string }>(),
  },
  getSigningCertificateUrl: {
    method: 'GET',
    path: '/documents/:documentId/certificate',
    role: 'employee',
    allows: 'leaver',
    hourlyRateLimit: 300,
    input: object(documentIdFields),
    response: declareResponse<{ fileUrl: string }>(),
  },
  addDocument: {
    method: 'POST',
    path: '/documents',
    role: 'employee',
    input: personalDocumentSchema.shape({
      id: uuidSchema.required(),
      uploadId: uuidSchema.required(),
    }),
    response: declareResponse<UserDocument>(),
  },
  deleteDocument: {
    method: 'DELETE',
    path: '/documents/:documentId',
    role: 'employee',
    input: object(documentIdFields),
    response: declareResponse(),
  },
  signDocument: {
    method: 'POST',
    path: '/documents/:documentId/signature',
    role: 'employee',
    input: signatureSchema.shape(documentIdFields),
    response: declareResponse<UserDocument>(),
  },
} satisfies RouteTable;

const adminRoutes = {
  /** `uploadFile` with a limit that fits a pay run. */
  uploadAdminFile: {
    ...userRoutes.uploadFile,
    path: '/admin-uploads/:uploadId',
    role: 'admin',
    hourlyRateLimit: 10_000,
  },
  issueDocument: {
    method: 'POST',
    path: '/issued-documents',
    role: 'admin',
    hourlyRateLimit: 10_000,
    input: issuedDocumentSchema,
    response: declareResponse<UserDocument>(),
  },
  listIssuedDocuments: {
    method: 'GET',
    path: '/issued-documents',
    role: 'admin',
    input: object({
      kind: string().oneOf(ISSUED_KINDS).required(),
      userId: idSchema,
      cursor: cursorSchema,
    }),
    response: declareResponse<Page<IssuedDocumentRow>>(),
  },
  withdrawDocument: {
    method: 'DELETE',
    path: '/issued-documents/:documentId',
    role: 'admin',
    input: object(documentIdFields),
    response: declareResponse(),
  },
  issuePolicy: {
    method: 'POST',
    path: '/policies',
    role: 'admin',
    hourlyRateLimit: 100,
    input: policySchema,
    response: declareResponse<PolicyRow>(),
  },
  listPolicies: {
    method: 'GET',
    path: '/policies',
    role: 'admin',
    input: object({ cursor: cursorSchema }),
    response: declareResponse<Page<PolicyRow>>(),
  },
  getPolicyFileUrl: {
    method: 'GET',
    path: '/policies/:policyId/file',
    role: 'admin',
    input: object(policyIdFields),
    response: declareResponse<{ fileUrl: string }>(),
  },
  listPolicySignatures: {
    method: 'GET',
    path: '/policies/:policyId/signatures',
    role: 'admin',
    input: object({
      ...policyIdFields,
      status: string().oneOf(['signed', 'unsigned'] as const),
      cursor: cursorSchema,
    }),
    response: declareResponse<Page<IssuedDocumentRow>>(),
  },
  withdrawPolicy: {
    method: 'DELETE',
    path: '/policies/:policyId',
    role: 'admin',
    input: object(policyIdFields),
    response: declareResponse(),
  },
} satisfies RouteTable;

export const documentsRoutes = { ...userRoutes, ...adminRoutes };
