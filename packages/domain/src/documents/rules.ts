import { groupBy, normalizeSearchText, sortBy } from '../common';
import { diffDays, type LocalDate } from '../time';
import {
  PERSONAL_KINDS,
  type DocumentCategory,
  type DocumentKind,
  type UserDocument,
} from './types';

export const EXPIRY_NOTICE_DAY_COUNT = 30;
export const MAX_PERSONAL_DOCUMENT_COUNT = 100;

export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  payslip: 'Payslip',
  contract: 'Contract',
  policy: 'Policy',
  right_to_work: 'Right to work',
  dbs: 'DBS',
  other: 'Other',
};

export const KINDS_BY_CATEGORY: Record<
  DocumentCategory,
  readonly DocumentKind[]
> = {
  payslips: ['payslip'],
  contracts: ['contract', 'policy'],
  mine: PERSONAL_KINDS,
};

export function isPersonalKind(
  kind: DocumentKind,
): kind is (typeof PERSONAL_KINDS)[number] {
  return KINDS_BY_CATEGORY.mine.includes(kind);
}

/** `2026/27`. A UK tax year starts on 6 April. */
export function formatTaxYear(date: LocalDate): string {
  const startYear =
    Number(date.slice(0, 4)) - (date.slice(5) < '04-06' ? 1 : 0);
  return `${startYear}/${String(startYear + 1).slice(2)}`;
}

export function getExpiryStatus(
  expiresAt: LocalDate,
  today: LocalDate,
): 'valid' | 'expiring' | 'expired' {
  if (expiresAt < today) return 'expired';
  return diffDays(today, expiresAt) <= EXPIRY_NOTICE_DAY_COUNT
    ? 'expiring'
    : 'valid';
}

export function isAwaitingSignature(
  document: Pick<UserDocument, 'requiresSignature' | 'signedAt'>,
): boolean {
  return document.requiresSignature && document.signedAt === null;
}

export function isAwaitingCheck(
  document: Pick<UserDocument, 'source' | 'checkedAt'>,
): boolean {
  return document.source === 'employee' && document.checkedAt === null;
}

/** An employee can delete their unchecked upload, and a manager a check that they recorded `today`. */
export function canDeleteDocument(
  document: UserDocument,
  userId: string,
  today: LocalDate,
): boolean {
  return document.source === 'employee'
    ? document.userId === userId && isAwaitingCheck(document)
    : document.checkedBy?.id === userId && document.issuedAt === today;
}

/**
 * Omits each document that a newer one of the same kind replaces. Kinds `other` and
 * `policy` cover unrelated documents, so their replacement must also have the same title.
 */
export function selectCurrentDocuments<
  Document extends Pick<
    UserDocument,
    'kind' | 'title' | 'createdAt' | 'expiresAt'
  >,
>(documents: readonly Document[]): Document[] {
  const groups = groupBy(
    sortBy(
      documents,
      ({ createdAt }) => createdAt,
      ({ expiresAt }) => expiresAt ?? '9999',
    ),
    ({ kind, title }) =>
      kind === 'other' || kind === 'policy'
        ? `${kind}:${normalizeSearchText(title)}`
        : kind,
  );
  return [...groups.values()].flatMap((group) => group.slice(-1));
}
