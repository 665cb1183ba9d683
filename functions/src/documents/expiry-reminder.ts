import { listExpiryFindings } from '@shiftlark/domain/compliance';
import {
  EXPIRY_NOTICE_DAY_COUNT,
  type DocumentKind,
  type UserDocument,
} from '@shiftlark/domain/documents';
import { isCurrentEmployee } from '@shiftlark/domain/org';
import { addDays, formatDateWithYear, toInstant } from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import { listComplianceDocuments } from '../compliance/compliance-status';
import type { OrgContext } from '../context';
import { findRecord } from '../db/read';
import { notifyUsers } from '../notifications/notify-users';
import {
  cancelTask,
  scheduleTask,
  type TaskDefinition,
} from '../scheduler/tasks';

/** Push text names the kind, because a title that a user typed can contain health information. */
const SUBJECT_BY_KIND: Partial<Record<DocumentKind, string>> = {
  right_to_work: 'Your right-to-work document',
  dbs: 'Your DBS check',
  contract: 'Your contract',
};

export const expiryReminderTask: TaskDefinition<{
  documentId: string;
  userId: string;
}> = {
  kind: 'document_expiry_reminder',
  async runTask(context, transaction, { documentId, userId }) {
    const [user, documents] = await Promise.all([
      findRecord(context.db.users.doc(userId)),
      listComplianceDocuments(context, userId),
    ]);
    const finding = listExpiryFindings(documents, context.today).find(
      (candidate) => candidate.documentId === documentId,
    );
    if (!finding || !user || !isCurrentEmployee(user, context.today)) return;
    const hasExpired = finding.type === 'expired';
    notifyUsers(context, transaction, [userId], {
      category: 'documents',
      title: hasExpired ? 'Document expired' : 'Document expiring soon',
      body: `${SUBJECT_BY_KIND[finding.kind] ?? 'One of your documents'} ${hasExpired ? 'expired' : 'expires'} on ${formatDateWithYear(finding.expiresAt)}.`,
      link: { screen: 'Document', params: { documentId } },
      areas: ['documents', 'home'],
    });
  },
};

export function scheduleExpiryReminder(
  context: OrgContext,
  transaction: Transaction,
  { id, userId, expiresAt }: UserDocument,
): void {
  if (expiresAt === null) {
    cancelTask(context, transaction, expiryReminderTask, id);
    return;
  }
  scheduleTask(context, transaction, expiryReminderTask, {
    recordId: id,
    dueAt: toInstant({
      date: addDays(expiresAt, -EXPIRY_NOTICE_DAY_COUNT),
      time: '09:00',
      timezone: context.org.timezone,
    }),
    payload: { documentId: id, userId },
  });
}
