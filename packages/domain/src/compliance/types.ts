import type { UserSummary } from '../common';
import type { DocumentKind, UserDocument } from '../documents';
import type { Instant, LocalDate } from '../time';

/** The fields of a document that the compliance rules read. */
export const COMPLIANCE_DOCUMENT_FIELDS = [
  'id',
  'kind',
  'title',
  'expiresAt',
  'requiresSignature',
  'signedAt',
  'source',
  'checkedAt',
  'createdAt',
] as const;

export type ComplianceDocument = Pick<
  UserDocument,
  (typeof COMPLIANCE_DOCUMENT_FIELDS)[number]
>;

interface DocumentFinding {
  kind: DocumentKind;
  documentId: string;
  title: string;
}

export type ComplianceFinding =
  | (DocumentFinding & { type: 'expired' | 'expiring'; expiresAt: LocalDate })
  | (DocumentFinding & { type: 'awaiting_check' | 'unsigned' })
  | { type: 'missing'; kind: DocumentKind }
  | { type: 'excess_hours'; averageWeeklyMin: number; weekCount: number };

export type ComplianceFindingType = ComplianceFinding['type'];

export interface ComplianceRow {
  user: UserSummary;
  /** Most severe first; empty if the user is compliant. */
  findings: ComplianceFinding[];
}

export interface UserCompliance extends ComplianceRow {
  /** Newest first. Never includes a payslip. */
  documents: UserDocument[];
  remindedAt: Instant | null;
}
