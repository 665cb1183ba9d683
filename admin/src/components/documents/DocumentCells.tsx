import { Badge, Group } from '@mantine/core';
import type { IssuedDocumentRow } from '@shiftlark/domain/documents';
import { formatDateWithYear, toLocalDate } from '@shiftlark/domain/time';
import { useSession } from '../../contexts/session-context';
import type { Column } from '../common/DataTable';
import { FileLink } from '../common/FileLink';
import { WithdrawButton } from './WithdrawButton';

function DocumentLink({ id, title }: IssuedDocumentRow) {
  const { api } = useSession();
  return (
    <FileLink getFileUrl={() => api.getDocumentFileUrl({ documentId: id })}>
      {title}
    </FileLink>
  );
}

function SignatureStatus({
  id,
  requiresSignature,
  signedAt,
}: IssuedDocumentRow) {
  const { api, org } = useSession();
  if (!signedAt)
    return requiresSignature ? (
      <Badge color="yellow">Not signed</Badge>
    ) : (
      <Badge color="gray">No signature needed</Badge>
    );
  return (
    <Group gap="sm">
      <Badge color="green">
        Signed {formatDateWithYear(toLocalDate(signedAt, org.timezone))}
      </Badge>
      <FileLink
        getFileUrl={() => api.getSigningCertificateUrl({ documentId: id })}
      >
        Certificate
      </FileLink>
    </Group>
  );
}

export const DOCUMENT_COLUMNS = {
  person: { heading: 'Person', renderCell: ({ userName }) => userName },
  title: {
    heading: 'Document',
    renderCell: (row) => <DocumentLink {...row} />,
  },
  date: {
    heading: 'Date',
    renderCell: ({ issuedAt }) => formatDateWithYear(issuedAt),
  },
  signature: {
    heading: 'Signature',
    renderCell: (row) => <SignatureStatus {...row} />,
  },
  withdrawal: {
    renderCell: ({ id, kind, title, userName, signedAt }) =>
      !signedAt && (
        <WithdrawButton
          subject={`${userName}’s ${kind}`}
          sendRequest={(api) => api.withdrawDocument({ documentId: id })}
        >
          “{title}” is removed from their app straight away. A copy they’ve
          already saved can’t be taken back.
        </WithdrawButton>
      ),
  },
} satisfies Record<string, Column<IssuedDocumentRow>>;
