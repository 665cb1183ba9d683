import { Anchor, Badge, Button, Group, Progress } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { PolicyRow } from '@shiftlark/domain/documents';
import { formatDateWithYear } from '@shiftlark/domain/time';
import { Plus, ScrollText } from 'lucide-react';
import { useState } from 'react';
import type { Column } from '../../components/common/DataTable';
import { FileLink } from '../../components/common/FileLink';
import { Page } from '../../components/common/Page';
import { PagedTable } from '../../components/common/PagedTable';
import { PolicyDrawer } from '../../components/documents/PolicyDrawer';
import { SignaturesDrawer } from '../../components/documents/SignaturesDrawer';
import { WithdrawButton } from '../../components/documents/WithdrawButton';
import { formatSiteNames } from '../../components/org/labels';
import { useSession } from '../../contexts/session-context';
import { usePolicies } from '../../hooks/documents/useDocuments';
import { useSites } from '../../hooks/org/useOrg';
import { LONG_REQUEST_OPTIONS } from '../../services/request-options';

export function PoliciesPage() {
  const { api } = useSession();
  const { data: sites = [] } = useSites();
  const [isIssuing, drawer] = useDisclosure();
  const [selectedPolicy, setSelectedPolicy] = useState<PolicyRow | null>(null);

  const columns: Column<PolicyRow>[] = [
    {
      heading: 'Policy',
      renderCell: ({ id, title }) => (
        <FileLink getFileUrl={() => api.getPolicyFileUrl({ policyId: id })}>
          {title}
        </FileLink>
      ),
    },
    {
      heading: 'Issued to',
      renderCell: ({ siteId }) =>
        siteId ? formatSiteNames([siteId], sites) : 'Everyone',
    },
    {
      heading: 'Date',
      renderCell: ({ issuedAt }) => formatDateWithYear(issuedAt),
    },
    {
      heading: 'Signatures',
      renderCell: (policy) =>
        policy.requiresSignature ? (
          <Group gap="sm">
            <Progress
              w={72}
              color="green.5"
              value={(100 * policy.signedCount) / (policy.recipientCount || 1)}
              aria-label="Signed"
            />
            <Anchor
              component="button"
              size="sm"
              onClick={() => setSelectedPolicy(policy)}
            >
              {policy.signedCount} of {policy.recipientCount} signed
            </Anchor>
          </Group>
        ) : (
          'Not needed'
        ),
    },
    {
      renderCell: ({ id, title, withdrawnAt }) =>
        withdrawnAt ? (
          <Badge color="gray">Withdrawn</Badge>
        ) : (
          <WithdrawButton
            subject={title}
            sendRequest={() =>
              api.withdrawPolicy({ policyId: id }, LONG_REQUEST_OPTIONS)
            }
          >
            It’s removed for everyone who hasn’t signed it, and new starters
            won’t get it. Signed copies are kept.
          </WithdrawButton>
        ),
    },
  ];

  return (
    <Page
      title="Policies"
      description="To change a policy, issue the new version and withdraw the old one."
      actions={
        <Button leftSection={<Plus size={16} />} onClick={drawer.open}>
          Issue a policy
        </Button>
      }
    >
      <PagedTable
        query={usePolicies()}
        columns={columns}
        empty={{
          icon: ScrollText,
          title: 'No policies yet',
          description:
            'Issue one to a site or to everyone, and see who has signed.',
        }}
      />
      {isIssuing && <PolicyDrawer sites={sites} onClose={drawer.close} />}
      {selectedPolicy && (
        <SignaturesDrawer
          policy={selectedPolicy}
          onClose={() => setSelectedPolicy(null)}
        />
      )}
    </Page>
  );
}
