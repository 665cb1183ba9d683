import { indexById, toUserSummary } from '@shiftlark/domain/common';
import {
  findExcessHours,
  getReferencePeriod,
  listDocumentFindings,
  sortFindings,
  type ComplianceRow,
} from '@shiftlark/domain/compliance';
import type { OrgContext } from '../context';
import type { ComplianceStatus } from '../db/collections/compliance';
import { listRecordsByIds } from '../db/read';
import { listCopiedAbsences } from '../derived/copies';
import { listCurrentRecords } from '../org/team';
import {
  queryAbsenceProfiles,
  type AbsenceProfile,
} from '../rota/derived-schedules';
import { getStatusDocuments } from './compliance-status';

/** Findings are derived on each read, because they depend on `today` and on the organisation's settings. */
export function buildComplianceRow(
  context: OrgContext,
  user: AbsenceProfile,
  status: ComplianceStatus | undefined,
): ComplianceRow {
  const { org, today } = context;
  const history = {
    user,
    workedMinByWeek: status?.workedMinByWeek ?? {},
    today,
  };
  const absences = listCopiedAbsences(
    user.absences,
    getReferencePeriod(history),
    today,
  );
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
  const users = await listCurrentRecords(
    context,
    queryAbsenceProfiles(context),
    siteIds,
  );
  const statusesById = indexById(
    await listRecordsByIds(
      context.db.complianceStatuses,
      users.map(({ id }) => id),
    ),
  );
  return users.map((user) =>
    buildComplianceRow(context, user, statusesById.get(user.id)),
  );
}
