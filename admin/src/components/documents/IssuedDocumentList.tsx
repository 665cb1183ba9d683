import { FilePenLine, ReceiptPoundSterling, Search } from 'lucide-react';
import { useState } from 'react';
import { useIssuedDocuments } from '../../hooks/documents/useDocuments';
import { PagedTable } from '../common/PagedTable';
import { UserSelect } from '../common/UserSelect';
import { DOCUMENT_COLUMNS } from './DocumentCells';

const { person, title, date, signature, withdrawal } = DOCUMENT_COLUMNS;

const TABLE_PROPS = {
  payslip: {
    columns: [person, title, { ...date, heading: 'Pay date' }, withdrawal],
    empty: {
      icon: ReceiptPoundSterling,
      title: 'No payslips yet',
      description: 'Drop a pay run’s PDFs above to issue them.',
    },
  },
  contract: {
    columns: [person, title, date, signature, withdrawal],
    empty: {
      icon: FilePenLine,
      title: 'No contracts yet',
      description:
        'Issue a contract, and they can read and sign it in the app.',
    },
  },
};

export function IssuedDocumentList({
  kind,
}: {
  kind: keyof typeof TABLE_PROPS;
}) {
  const [userId, setUserId] = useState<string | null>(null);
  const query = useIssuedDocuments({ kind, userId: userId ?? undefined });
  return (
    <>
      <UserSelect
        includesDeactivated
        maw={300}
        aria-label="Filter by person"
        placeholder="Everyone"
        leftSection={<Search size={16} />}
        value={userId}
        onChange={setUserId}
      />
      <PagedTable query={query} {...TABLE_PROPS[kind]} />
    </>
  );
}
