import type { RouteInput } from '@shiftlark/api';
import { formatCount, indexById } from '@shiftlark/domain/common';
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

const MAX_NAMED_USER_COUNT = 2;

export function AuditTable(filter: RouteInput<'listAuditRecords'>) {
  const { timezone } = useSession().org;
  const usersById = indexById(useStaff().data ?? []);

  function describeSubjects({ actorId, userIds }: AuditRecord) {
    const subjectIds = userIds.filter((id) => id !== actorId);
    return subjectIds.length > MAX_NAMED_USER_COUNT
      ? formatCount(subjectIds.length, 'person', 'people')
      : subjectIds.flatMap((id) => usersById.get(id)?.name ?? []).join(', ');
  }

  const columns: Column<AuditRecord>[] = [
    {
      heading: 'When',
      width: 180,
      renderCell: ({ at }) =>
        `${formatDateWithYear(toLocalDate(at, timezone))}, ${toLocalTime(at, timezone)}`,
    },
    {
      heading: 'By',
      width: '18%',
      renderCell: ({ actorId }) =>
        actorId ? usersById.get(actorId)?.name : 'Shiftlark',
    },
    {
      heading: 'What happened',
      renderCell: ({ summary }) => summary.replace(/\.$/, ''),
    },
    { heading: 'Affects', width: '18%', renderCell: describeSubjects },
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
