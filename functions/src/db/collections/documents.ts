import type {
  Policy,
  Signature,
  UserDocument,
} from '@shiftlark/domain/documents';
import type { StoredFile } from '@shiftlark/domain/files';
import type { Instant } from '@shiftlark/domain/time';
import { declareCollection } from './declare-collection';

export interface UploadRecord {
  id: string;
  userId: string;
  file: StoredFile;
  /** `pending` until the store has the bytes; `released` once no record uses them. */
  status: 'pending' | 'stored' | 'attached' | 'released';
  /** The upload cannot be attached after this instant. */
  expiresAt: Instant;
}

export const documentsCollections = {
  documents: declareCollection<UserDocument>(),
  /** Keyed by the file's SHA-256, so that one file cannot be issued as two payslips. */
  payslipDigests: declareCollection<{ id: string; documentId: string }>(),
  policies: declareCollection<Policy>(),
  signatures: declareCollection<Signature>(),
  uploads: declareCollection<UploadRecord>(),
};
