import { indexById, toUserSummary } from '@shiftlark/domain/common';
import {
  findExcessHours,
  getReferencePeriod,
  hasExcessWeek,
  listDocumentFindings,
  sortFindings,
  type ComplianceRow,
} from '@shiftlark/domain/compliance';
import type { User } from '@shiftlark/domain/org';
import pMap from 'p-map';
import type { OrgContext } from '../context';
import type { ComplianceStatus } from '../db/collections/compliance';
import { listRecordsByIds } from '../db/read';
import { listUserAbsences } from '../leave/absence-queries';
import { listCurrentUsers } from '../org/team';
import { getStatusDocuments } from './compliance-status';

const ABSENCE_QUERY_CONCURRENCY = 20;

/** Findings are derived on each read, because they depend on `today` and on the organisation's settings. */
export async function buildComplianceRow(
  context: OrgContext,
  user: User,
  status: ComplianceStatus | undefined,
): Promise<ComplianceRow> {
  const { org, today } = context;
  const history = {
    user,
    workedMinByWeek: status?.workedMinByWeek ?? {},
    today,
  };
  const absences = hasExcessWeek(history)
    ? await listUserAbsences(context, user.id, getReferencePeriod(history))
    : [];
  const excessHours = findExcessHours(history, absences);
  return {
    user: toUserSummary(user),
    findings: sortFindings([
      ...listDocumentFindings({
        documents: getStatusDocuments(status),
        requiredKinds: org.requiredDocumentKinds,
        today,
      }),
      ...(excessHours ? [excessHours] : []),
    ]),
  };
}

/** Returns one row per current user of `siteIds`, sorted by name. */
export async function listComplianceRows(
  context: OrgContext,
  siteIds: string[],
): Promise<ComplianceRow[]> {
  const users = await listCurrentUsers(context, siteIds);
  const statusesById = indexById(
    await listRecordsByIds(
      context.db.complianceStatuses,
      users.map(({ id }) => id),
    ),
  );
  return pMap(
    users,
    (user) => buildComplianceRow(context, user, statusesById.get(user.id)),
    { concurrency: ABSENCE_QUERY_CONCURRENCY },
  );
}
