import { ApiError } from '@shiftlark/api';
import { formatCount, removeDuplicates } from '@shiftlark/domain/common';
import {
  listDocumentFindings,
  requiresEmployeeAction,
} from '@shiftlark/domain/compliance';
import type { DocumentKind } from '@shiftlark/domain/documents';
import { isCurrentEmployee } from '@shiftlark/domain/org';
import { toLocalDate } from '@shiftlark/domain/time';
import { findRecord } from '../db/read';
import type { Handler } from '../http/handler';
import { notifyUsers } from '../notifications/notify-users';
import { publishChange } from '../notifications/publish-change';
import { getTeamUser } from '../org/team';
import { writeAuditRecord } from '../org/write-audit-record';
import { getStatusDocuments, mergeComplianceStatus } from './compliance-status';

const UPLOAD_REQUEST_BY_KIND: Partial<Record<DocumentKind, string>> = {
  right_to_work: 'add current proof of your right to work',
  dbs: 'add a current DBS certificate',
};

export const sendComplianceReminder: Handler<'sendComplianceReminder'> = async (
  context,
  { userId },
) => {
  const { db, org, now, today } = context;
  const recipient = await getTeamUser(context, userId);
  await db.runTransaction(async (transaction) => {
    const status = await findRecord(
      db.complianceStatuses.doc(userId),
      transaction,
    );
    const findings = listDocumentFindings({
      documents: getStatusDocuments(status),
      requiredKinds: org.requiredDocumentKinds,
      today,
    }).filter(requiresEmployeeAction);
    if (
      findings.length === 0 ||
      userId === context.user.id ||
      !isCurrentEmployee(recipient, today)
    ) {
      throw new ApiError(
        'reminder_not_needed',
        `User ${userId} has no finding to be reminded of`,
      );
    }
    if (
      status?.remindedAt &&
      toLocalDate(status.remindedAt, org.timezone) === today
    ) {
      throw new ApiError(
        'reminder_already_sent',
        `User ${userId} has remindedAt ${status.remindedAt}`,
      );
    }

    const unsignedCount = findings.filter(
      ({ type }) => type === 'unsigned',
    ).length;
    const requests = findings.map(({ type, kind }) =>
      type === 'unsigned'
        ? `sign ${formatCount(unsignedCount, 'document')}`
        : (UPLOAD_REQUEST_BY_KIND[kind] ?? 'renew a document'),
    );
    notifyUsers(context, transaction, [userId], {
      category: 'documents',
      title: `Reminder from ${context.user.name}`,
      body: `Please ${new Intl.ListFormat('en-GB').format(removeDuplicates(requests))}.`,
      link: {
        screen: 'Documents',
        params: {
          tab: unsignedCount === findings.length ? 'contracts' : 'mine',
        },
      },
      areas: ['documents'],
    });
    mergeComplianceStatus(context, transaction, userId, { remindedAt: now });
    publishChange(context, transaction, ['compliance'], {
      managerSiteIds: recipient.siteIds,
    });
    writeAuditRecord(context, transaction, {
      action: 'reminder_sent',
      recordId: userId,
      userIds: [userId],
      summary: `Reminded ${recipient.name} about their documents`,
    });
  });
};
