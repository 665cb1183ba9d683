import { boolean, object, string } from 'yup';
import { createTextSchema, dateSchema, idSchema, uuidSchema } from '../common';
import { CHECK_KINDS, ISSUED_KINDS, PERSONAL_KINDS } from './types';

export const SIGNATURE_VIEW_BOX = { width: 600, height: 240 };
export const MAX_STROKE_PATH_LENGTH = 20_000;

export const documentTitleSchema = createTextSchema(120).required(
  'Give the document a name',
);

const expirySchema = dateSchema.nullable().defined();

export const personalDocumentSchema = object({
  kind: string().oneOf(PERSONAL_KINDS).required('Choose a type'),
  title: documentTitleSchema,
  expiresAt: expirySchema,
});

export const recordedCheckSchema = object({
  kind: string().oneOf(CHECK_KINDS).required('Choose a type'),
  expiresAt: expirySchema,
});

export const signatureSchema = object({
  signedName: createTextSchema(100)
    .required('Type your full name')
    .matches(/\p{L}/u, 'Type your full name'),
  strokePath: string()
    .max(
      MAX_STROKE_PATH_LENGTH,
      'That drawing is too detailed. Clear it and sign again',
    )
    .matches(
      /^(M\d{1,3} \d{1,3}(L\d{1,3} \d{1,3})+)+$/,
      '${path} must be SVG path data of M and L commands',
    )
    .nullable()
    .defined(),
});

export const issuedDocumentSchema = object({
  id: uuidSchema.required(),
  userId: idSchema.required('Choose a person'),
  kind: string().oneOf(ISSUED_KINDS).required(),
  title: documentTitleSchema,
  uploadId: uuidSchema.required(),
  issuedAt: dateSchema.required('Choose a date'),
  /** Contracts only. */
  expiresAt: dateSchema.nullable(),
  /** Contracts only; true if omitted. */
  requiresSignature: boolean(),
});

export const policySchema = object({
  id: uuidSchema.required(),
  title: documentTitleSchema,
  uploadId: uuidSchema.required(),
  siteId: idSchema.nullable().defined(),
  requiresSignature: boolean().required(),
});
