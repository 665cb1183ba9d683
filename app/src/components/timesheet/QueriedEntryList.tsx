import CircleCheck from 'lucide-react-native/icons/circle-check';
import { QueryList } from '@/components/common';
import { useQueriedEntries } from '@/hooks/approvals/useTimesheetApprovals';
import { TeamEntryCard } from './TeamEntryCard';

export function QueriedEntryList() {
  const query = useQueriedEntries();
  return (
    <QueryList
      query={query}
      items={query.data}
      empty={{
        icon: CircleCheck,
        tone: 'success',
        title: 'No queried hours',
        message:
          'Hours that are waiting for a reply or a finish time appear here.',
      }}
      initialRowCount={3}
      renderItem={(entry) => <TeamEntryCard entry={entry} tone="danger" />}
    />
  );
}
