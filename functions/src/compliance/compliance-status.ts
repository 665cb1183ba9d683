import { pickFields } from '@shiftlark/domain/common';
import {
  COMPLIANCE_DOCUMENT_FIELDS,
  type ComplianceDocument,
} from '@shiftlark/domain/compliance';
import type { UserDocument } from '@shiftlark/domain/documents';
import type { LocalDate } from '@shiftlark/domain/time';
import {
  FieldValue,
  type PartialWithFieldValue,
  type Transaction,
} from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import type { ComplianceStatus } from '../db/collections/compliance';
import { findRecord } from '../db/read';

/** Merges `fields` into the user's status. It only writes. */
export function mergeComplianceStatus(
  { db }: OrgContext,
  transaction: Transaction,
  userId: string,
  fields: PartialWithFieldValue<ComplianceStatus>,
): void {
  transaction.set(
    db.complianceStatuses.doc(userId),
    { ...fields, id: userId },
    { merge: true },
  );
}

export function writeComplianceHours(
  context: OrgContext,
  transaction: Transaction,
  {
    userId,
    weekStart,
    workedMin,
  }: { userId: string; weekStart: LocalDate; workedMin: number | FieldValue },
): void {
  mergeComplianceStatus(context, transaction, userId, {
    workedMinByWeek: { [weekStart]: workedMin },
  });
}

export function writeComplianceDocument(
  context: OrgContext,
  transaction: Transaction,
  document: UserDocument,
): void {
  const entry = pickFields(document, COMPLIANCE_DOCUMENT_FIELDS);
  mergeComplianceStatus(context, transaction, document.userId, {
    documentsById: { [document.id]: entry },
  });
}

export function deleteComplianceDocument(
  context: OrgContext,
  transaction: Transaction,
  { id, userId }: UserDocument,
): void {
  mergeComplianceStatus(context, transaction, userId, {
    documentsById: { [id]: FieldValue.delete() },
  });
}

export function getStatusDocuments(
  status: ComplianceStatus | undefined,
): ComplianceDocument[] {
  return Object.values(status?.documentsById ?? {});
}

/** Returns the user's documents, except payslips, with one read. */
export async function listComplianceDocuments(
  { db }: OrgContext,
  userId: string,
  transaction?: Transaction,
): Promise<ComplianceDocument[]> {
  return getStatusDocuments(
    await findRecord(db.complianceStatuses.doc(userId), transaction),
  );
}
