import { Badge, Text } from '@mantine/core';
import { getErrorText } from '@shiftlark/api';
import { groupBy, indexById } from '@shiftlark/domain/common';
import type { User } from '@shiftlark/domain/org';
import type { PayslipRow } from '../../services/documents/pay-run';
import { DataTable, type Column } from '../common/DataTable';
import { FileLink } from '../common/FileLink';
import { UserSelect } from '../common/UserSelect';

interface PayRunTableProps {
  rows: PayslipRow[];
  staff: User[];
  isLocked: boolean;
  onChange: (row: PayslipRow) => void;
}

const BASIS_LABELS = {
  payroll_number: 'Matched by payroll number',
  name: 'Matched by name',
};

function describeRow(
  { status, error, userId, match }: PayslipRow,
  usersById: Map<string, User>,
  recipientFileCount: number,
) {
  if (status === 'issued') return { color: 'green', label: 'Issued' };
  if (status === 'refused')
    return {
      color: 'red',
      label: 'Can’t be issued',
      note: getErrorText(error),
    };
  if (status === 'unconfirmed')
    return {
      color: 'yellow',
      label: 'Interrupted',
      note: 'Issue again to finish. It won’t be sent twice.',
    };
  if (userId && recipientFileCount > 1)
    return {
      color: 'yellow',
      label: `${recipientFileCount} files for this person`,
    };
  if (userId)
    return {
      color: 'blue',
      label:
        match.userId === userId ? BASIS_LABELS[match.basis] : 'Chosen by you',
    };

  const candidateIds =
    match.userId === null ? match.candidateIds : [match.userId];
  const names = candidateIds
    .flatMap((id) => usersById.get(id) ?? [])
    .map(
      (user) =>
        `${user.name} (${user.status === 'active' ? (user.payrollNumber ?? user.email) : 'deactivated'})`,
    );
  return {
    color: 'yellow',
    label: 'Choose a person',
    note:
      names.length > 0
        ? `Could be ${names.join(' or ')}. Open the file to check.`
        : 'Nobody matches this file name.',
  };
}

/** The fixed type prevents a file from being rendered as a page on the console's origin. */
function createPreviewUrl(file: File): Promise<{ fileUrl: string }> {
  return Promise.resolve({
    fileUrl: URL.createObjectURL(new Blob([file], { type: 'application/pdf' })),
  });
}

export function PayRunTable({
  rows,
  staff,
  isLocked,
  onChange,
}: PayRunTableProps) {
  const usersById = indexById(staff);
  const rowsByUserId = groupBy(rows, ({ userId }) => userId);
  const columns: Column<PayslipRow>[] = [
    {
      heading: 'File',
      renderCell: ({ file }) => (
        <FileLink getFileUrl={() => createPreviewUrl(file)}>
          {file.name}
        </FileLink>
      ),
    },
    {
      heading: 'Goes to',
      width: '32%',
      renderCell: (row) =>
        isLocked || row.status !== 'pending' ? (
          usersById.get(row.userId ?? '')?.name
        ) : (
          <UserSelect
            aria-label={`Person for ${row.file.name}`}
            placeholder="Nobody (left out)"
            comboboxProps={{ keepMounted: false }}
            value={row.userId}
            onChange={(userId) => onChange({ ...row, userId })}
          />
        ),
    },
    {
      heading: 'Status',
      width: '30%',
      renderCell(row) {
        const { color, label, note } = describeRow(
          row,
          usersById,
          rowsByUserId.get(row.userId)?.length ?? 0,
        );
        return (
          <>
            <Badge color={color}>{label}</Badge>
            {note && (
              <Text size="xs" mt={4}>
                {note}
              </Text>
            )}
          </>
        );
      },
    },
  ];
  return <DataTable rows={rows} columns={columns} pageSize={25} />;
}
