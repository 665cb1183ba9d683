import { sortBy } from '../common';
import {
  getExpiryStatus,
  isAwaitingCheck,
  isAwaitingSignature,
  selectCurrentDocuments,
  type DocumentKind,
  type DocumentsSummary,
} from '../documents';
import type { LocalDate } from '../time';
import type { ComplianceDocument, ComplianceFinding } from './types';

function getFindingFields({ id, kind, title }: ComplianceDocument) {
  return { documentId: id, kind, title };
}

/** Returns the current documents that have expired or are about to, earliest first. */
export function listExpiryFindings(
  documents: ComplianceDocument[],
  today: LocalDate,
) {
  const findings = selectCurrentDocuments(documents).flatMap((document) => {
    const { expiresAt } = document;
    if (expiresAt === null) return [];
    const type = getExpiryStatus(expiresAt, today);
    return type === 'valid'
      ? []
      : { ...getFindingFields(document), type, expiresAt };
  });
  return sortBy(findings, ({ expiresAt }) => expiresAt);
}

export function listDocumentFindings({
  documents,
  requiredKinds,
  today,
}: {
  documents: ComplianceDocument[];
  requiredKinds: readonly DocumentKind[];
  today: LocalDate;
}): Exclude<ComplianceFinding, { type: 'excess_hours' }>[] {
  return [
    ...listExpiryFindings(documents, today),
    ...requiredKinds
      .filter((kind) => !documents.some((document) => document.kind === kind))
      .map((kind) => ({ type: 'missing', kind }) as const),
    ...documents
      .filter(isAwaitingCheck)
      .map(
        (document) =>
          ({ ...getFindingFields(document), type: 'awaiting_check' }) as const,
      ),
    ...documents
      .filter(isAwaitingSignature)
      .map(
        (document) =>
          ({ ...getFindingFields(document), type: 'unsigned' }) as const,
      ),
  ];
}

export function summarizeDocuments(
  documents: ComplianceDocument[],
  today: LocalDate,
): DocumentsSummary {
  return {
    unsigned: sortBy(
      documents.filter(isAwaitingSignature),
      ({ createdAt }) => createdAt,
    ).map(({ id, title }) => ({ id, title })),
    expiring: listExpiryFindings(documents, today).map(
      ({ documentId, title, expiresAt }) => ({
        id: documentId,
        title,
        expiresAt,
      }),
    ),
  };
}
