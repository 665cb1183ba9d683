import { idSchema, uuidSchema } from '@shiftlark/domain/common';
import type {
  ComplianceRow,
  UserCompliance,
} from '@shiftlark/domain/compliance';
import {
  recordedCheckSchema,
  type UserDocument,
} from '@shiftlark/domain/documents';
import { object } from 'yup';
import { declareResponse, type RouteTable } from '../route';

export const complianceRoutes = {
  listCompliance: {
    method: 'GET',
    path: '/compliance',
    role: 'manager',
    input: object({ siteId: idSchema }),
    response: declareResponse<ComplianceRow[]>(),
  },
  getUserCompliance: {
    method: 'GET',
    path: '/compliance/:userId',
    role: 'manager',
    input: object({ userId: idSchema.required() }),
    response: declareResponse<UserCompliance>(),
  },
  sendComplianceReminder: {
    method: 'POST',
    path: '/compliance/:userId/reminders',
    role: 'manager',
    hourlyRateLimit: 500,
    input: object({ userId: idSchema.required() }),
    response: declareResponse(),
  },
  recordCheck: {
    method: 'POST',
    path: '/compliance/:userId/checks',
    role: 'manager',
    hourlyRateLimit: 500,
    input: recordedCheckSchema.shape({
      id: uuidSchema.required(),
      userId: idSchema.required(),
      uploadId: uuidSchema.nullable().defined(),
    }),
    response: declareResponse<UserDocument>(),
  },
  markDocumentChecked: {
    method: 'POST',
    path: '/documents/:documentId/check',
    role: 'manager',
    input: recordedCheckSchema
      .pick(['expiresAt'])
      .shape({ documentId: idSchema.required() }),
    response: declareResponse<UserDocument>(),
  },
} satisfies RouteTable;
