import { sortBy } from '@shiftlark/domain/common';
import { findRecord, listRecordsByIds } from '../db/read';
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
    const [user, status] = await Promise.all([
      getTeamUser(context, userId),
      findRecord(db.complianceStatuses.doc(userId)),
    ]);
    const [row, documents] = await Promise.all([
      buildComplianceRow(context, user, status),
      listRecordsByIds(db.documents, Object.keys(status?.documentsById ?? {})),
    ]);
    return {
      ...row,
      documents: sortBy(documents, ({ createdAt }) => createdAt).reverse(),
      remindedAt: status?.remindedAt ?? null,
    };
  },
} satisfies HandlerTable;
