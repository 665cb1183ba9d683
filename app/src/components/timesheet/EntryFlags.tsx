import type { TimesheetEntry } from '@shiftlark/domain/timesheet';
import Flag from 'lucide-react-native/icons/flag';
import { Row, StatusPill } from '@/components/common';
import { formatFlag } from './entry-labels';

export function EntryFlags({ entry }: { entry: TimesheetEntry }) {
  if (entry.flags.length === 0) return null;
  return (
    <Row wrap gap={6}>
      {entry.flags.map((flag) => (
        <StatusPill
          key={flag}
          icon={Flag}
          tone={entry.needsReview ? 'warning' : 'neutral'}
          label={formatFlag(flag, entry)}
        />
      ))}
    </Row>
  );
}
