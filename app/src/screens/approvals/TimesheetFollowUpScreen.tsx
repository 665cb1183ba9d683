import { useState } from 'react';
import { Screen, SegmentedTabs } from '@/components/common';
import { QueriedEntryList } from '@/components/timesheet/QueriedEntryList';
import { RejectedEventList } from '@/components/timesheet/RejectedEventList';

const TABS = [
  { value: 'queried', label: 'Queried hours' },
  { value: 'rejected', label: 'Rejected times' },
];

export function TimesheetFollowUpScreen() {
  const [tab, setTab] = useState('queried');
  return (
    <Screen
      title="Follow up"
      toolbar={<SegmentedTabs options={TABS} value={tab} onChange={setTab} />}
    >
      {tab === 'queried' ? <QueriedEntryList /> : <RejectedEventList />}
    </Screen>
  );
}
