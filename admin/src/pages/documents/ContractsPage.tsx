import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Plus } from 'lucide-react';
import { Page } from '../../components/common/Page';
import { ContractDrawer } from '../../components/documents/ContractDrawer';
import { IssuedDocumentList } from '../../components/documents/IssuedDocumentList';

export function ContractsPage() {
  const [isIssuing, drawer] = useDisclosure();
  return (
    <Page
      title="Contracts"
      description="Issue a contract to one person, and see when they sign."
      actions={
        <Button leftSection={<Plus size={16} />} onClick={drawer.open}>
          Issue a contract
        </Button>
      }
    >
      <IssuedDocumentList kind="contract" />
      {isIssuing && <ContractDrawer onClose={drawer.close} />}
    </Page>
  );
}
