import type { DocumentCategory } from '@shiftlark/domain/documents';
import { Screen, SegmentedTabs } from '@/components/common';
import { DocumentList } from '@/components/documents/DocumentList';
import { useAvailableScreens, useRouteState } from '@/hooks/common';
import { openScreen } from '@/services/common';

const TAB_OPTIONS = [
  { value: 'payslips', label: 'Payslips' },
  { value: 'contracts', label: 'Contracts & Policies' },
  { value: 'mine', label: 'My Documents' },
] as const;

export function DocumentsScreen() {
  const [category, setCategory] = useRouteState<DocumentCategory>(
    'tab',
    'payslips',
  );
  const canAdd =
    useAvailableScreens().has('AddDocument') && category === 'mine';
  return (
    <Screen
      title="Documents"
      toolbar={
        <SegmentedTabs
          label="Document type"
          options={TAB_OPTIONS}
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
