import type { RouteInput } from '@shiftlark/api';
import { indexById } from '@shiftlark/domain/common';
import type { AuditRecord } from '@shiftlark/domain/org';
import {
  formatDateWithYear,
  toLocalDate,
  toLocalTime,
} from '@shiftlark/domain/time';
import { History } from 'lucide-react';
import { useSession } from '../../contexts/session-context';
import { useAuditRecords } from '../../hooks/org/useOrg';
import { useStaff } from '../../hooks/org/useStaff';
import type { Column } from '../common/DataTable';
import { PagedTable } from '../common/PagedTable';

export function AuditTable(filter: RouteInput<'listAuditRecords'>) {
  const { timezone } = useSession().org;
  const usersById = indexById(useStaff().data ?? []);
  const columns: Column<AuditRecord>[] = [
    {
      heading: 'When',
      width: 180,
      renderCell: ({ at }) =>
        `${formatDateWithYear(toLocalDate(at, timezone))}, ${toLocalTime(at, timezone)}`,
    },
    {
      heading: 'Who',
      width: 220,
      renderCell: ({ actorId }) =>
        actorId ? usersById.get(actorId)?.name : 'Shiftlark',
    },
    {
      heading: 'What happened',
      renderCell: ({ summary }) => summary.replace(/\.$/, ''),
    },
  ];
  return (
    <PagedTable
      query={useAuditRecords(filter)}
      columns={columns}
      empty={{
        icon: History,
        title: 'Nothing recorded',
        description: 'Try other dates, or another person.',
      }}
    />
  );
}
