import type { UserDocument } from '@shiftlark/domain/documents';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { notifyUsers } from '../notifications/notify-users';

export function notifyDocumentIssued(
  context: OrgContext,
  transaction: Transaction,
  document: UserDocument,
): void {
  const { id, userId, kind, title, requiresSignature } = document;
  // notifyUsers omits context.user, but an admin who issues their own document is also its recipient.
  notifyUsers({ ...context, user: null }, transaction, [userId], {
    category: 'documents',
    title: requiresSignature ? `New ${kind} to sign` : `New ${kind}`,
    body: kind === 'policy' ? title : `Your ${kind} is ready to read.`,
    link: { screen: 'Document', params: { documentId: id } },
    areas: ['documents', 'home'],
  });
}
