import type { RouteInput } from '@shiftlark/api';
import type { Page } from '@shiftlark/domain/common';
import type { AuditRecord } from '@shiftlark/domain/org';
import { toInterval } from '@shiftlark/domain/time';
import type { OrgContext } from '../context';
import { listPage } from '../db/pagination';

export function listAuditRecords(
  { db, org }: OrgContext,
  { userId, cursor, ...range }: RouteInput<'listAuditRecords'>,
): Promise<Page<AuditRecord>> {
  const { start, end } = toInterval(range, org.timezone);
  const query = db.auditRecords.where('at', '>=', start).where('at', '<', end);
  return listPage(
    userId ? query.where('userIds', 'array-contains', userId) : query,
    { orderField: 'at', cursor, pageSize: 50 },
  );
}
