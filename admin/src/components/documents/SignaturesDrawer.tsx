import { Drawer, SegmentedControl, Stack } from '@mantine/core';
import type { PolicyRow } from '@shiftlark/domain/documents';
import { Signature } from 'lucide-react';
import { useState } from 'react';
import { usePolicySignatures } from '../../hooks/documents/useDocuments';
import { PagedTable } from '../common/PagedTable';
import { DOCUMENT_COLUMNS } from './DocumentCells';

type SignatureStatus = 'signed' | 'unsigned';

const EMPTY_TEXTS = {
  signed: {
    title: 'Nobody has signed yet',
    description: 'Staff see it on their Home screen until they sign.',
  },
  unsigned: {
    title: 'Nobody left to sign',
    description: 'Everyone who has this policy has signed it.',
  },
};

export function SignaturesDrawer({
  policy,
  onClose,
}: {
  policy: PolicyRow;
  onClose: () => void;
}) {
  const [status, setStatus] = useState<SignatureStatus>(
    policy.signedCount < policy.recipientCount ? 'unsigned' : 'signed',
  );
  const query = usePolicySignatures({ policyId: policy.id, status });
  return (
    <Drawer opened title={policy.title} onClose={onClose}>
      <Stack>
        <SegmentedControl<SignatureStatus>
          value={status}
          onChange={setStatus}
          data={[
            { value: 'unsigned', label: 'Still to sign' },
            { value: 'signed', label: 'Signed' },
          ]}
        />
        <PagedTable
          query={query}
          columns={[DOCUMENT_COLUMNS.person, DOCUMENT_COLUMNS.signature]}
          empty={{ icon: Signature, ...EMPTY_TEXTS[status] }}
        />
      </Stack>
    </Drawer>
  );
}
