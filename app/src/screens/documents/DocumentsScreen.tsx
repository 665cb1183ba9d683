import type { DocumentCategory } from '@shiftlark/domain/documents';
import { Screen, SegmentedTabs } from '@/components/common';
import { DocumentList } from '@/components/documents/DocumentList';
import { useAvailableScreens, useRouteState } from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';
import { openScreen } from '@/services/common';

export function DocumentsScreen() {
  const [category, setCategory] = useRouteState<DocumentCategory>(
    'tab',
    'payslips',
  );
  const canAdd =
    useAvailableScreens().has('AddDocument') && category === 'mine';
  const unsignedCount = useHome({ enabled: false }).data?.documents.unsigned
    .length;
  const tabOptions = [
    { value: 'payslips', label: 'Payslips' },
    { value: 'contracts', label: 'Contracts & Policies', count: unsignedCount },
    { value: 'mine', label: 'My Documents' },
  ] as const;
  return (
    <Screen
      title="Documents"
      toolbar={
        <SegmentedTabs
          label="Document type"
          options={tabOptions}
          value={category}
          onChange={setCategory}
        />
      }
      fab={
        canAdd
          ? { label: 'Add document', onPress: () => openScreen('AddDocument') }
          : undefined
      }
    >
      <DocumentList key={category} category={category} />
    </Screen>
  );
}
