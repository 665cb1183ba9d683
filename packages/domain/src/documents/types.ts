import type { UserSummary } from '../common';
import type { StoredFile } from '../files';
import type { Instant, LocalDate } from '../time';

/** The kinds that a manager can record a check of. */
export const CHECK_KINDS = ['right_to_work', 'dbs'] as const;
/** The kinds that an employee can upload. */
export const PERSONAL_KINDS = [...CHECK_KINDS, 'other'] as const;
/** The kinds that an admin issues to one user. */
export const ISSUED_KINDS = ['payslip', 'contract'] as const;

export type DocumentKind =
  (typeof PERSONAL_KINDS | typeof ISSUED_KINDS)[number] | 'policy';

export const DOCUMENT_CATEGORIES = ['payslips', 'contracts', 'mine'] as const;
export type DocumentCategory = (typeof DOCUMENT_CATEGORIES)[number];

export interface UserDocument {
  id: string;
  userId: string;
  kind: DocumentKind;
  title: string;
  /** `null` for a check that a manager recorded without a file. */
  file: StoredFile | null;
  /** For a payslip, the pay date. */
  issuedAt: LocalDate;
  /** The last date on which the document is valid. */
  expiresAt: LocalDate | null;
  requiresSignature: boolean;
  signedAt: Instant | null;
  signedName: string | null;
  source: 'employer' | 'employee';
  checkedAt: Instant | null;
  checkedBy: UserSummary | null;
  /** Set on a user's copy of a policy. */
  policyId: string | null;
  createdAt: Instant;
}

/** The immutable evidence of a signature. Its id is the document's. */
export interface Signature {
  id: string;
  userId: string;
  /** The names and address in the employer's records at `signedAt`. */
  userName: string;
  userEmail: string;
  orgName: string;
  signedAt: Instant;
  signedName: string;
  /** SVG path data in `SIGNATURE_VIEW_BOX`; `null` if the user only typed. */
  strokePath: string | null;
  fileSha256: string;
}

export interface Policy {
  id: string;
  title: string;
  file: StoredFile;
  /** `null` issues the policy to everyone. */
  siteId: string | null;
  requiresSignature: boolean;
  issuedAt: LocalDate;
  withdrawnAt: Instant | null;
  signedCount: number;
  createdAt: Instant;
}

export interface PolicyRow extends Policy {
  recipientCount: number;
}

export interface IssuedDocumentRow extends UserDocument {
  userName: string;
}

export interface DocumentsSummary {
  unsigned: { id: string; title: string }[];
  /** Documents that have expired or expire within 30 days, and have no replacement. */
  expiring: { id: string; title: string; expiresAt: LocalDate }[];
}
