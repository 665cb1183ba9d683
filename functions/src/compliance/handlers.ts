import { sortBy } from '@shiftlark/domain/common';
import { findRecord, getRecord, listRecordsByIds } from '../db/read';
import type { HandlerTable } from '../http/handler';
import { getTeamUser, resolveSiteIds } from '../org/team';
import { markDocumentChecked, recordCheck } from './checks';
import { buildComplianceRow, listComplianceRows } from './list-compliance-rows';
import { sendComplianceReminder } from './send-reminder';

export const complianceHandlers = {
  markDocumentChecked,
  recordCheck,
  sendComplianceReminder,

  listCompliance: (context, { siteId }) =>
    listComplianceRows(context, resolveSiteIds(context, siteId)),

  async getUserCompliance(context, { userId }) {
    const { db } = context;
    await getTeamUser(context, userId);
    const [profile, status] = await Promise.all([
      getRecord(db.userSchedules.doc(userId), () => true),
      findRecord(db.complianceStatuses.doc(userId)),
    ]);
    const documents = await listRecordsByIds(
      db.documents,
      Object.keys(status?.documentsById ?? {}),
    );
    return {
      ...buildComplianceRow(context, profile, status),
      documents: sortBy(documents, ({ createdAt }) => createdAt).reverse(),
      remindedAt: status?.remindedAt ?? null,
    };
  },
} satisfies HandlerTable;
