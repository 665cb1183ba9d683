import { addDays, toLocalDate } from '@shiftlark/domain/time';
import {
  findPrefilledEntry,
  type EntryPrefill,
} from '@shiftlark/domain/timesheet';
import { useState } from 'react';
import { QueryFallbackScreen } from '@/components/common';
import { EntryForm } from '@/components/timesheet/EntryForm';
import { getCurrentTime, useTimezone } from '@/hooks/common';
import {
  useTimesheet,
  useTimesheetEntry,
} from '@/hooks/timesheet/useTimesheet';
import type { ScreenProps } from '@/services/common';

function EntryFormById({
  entryId,
  prefill,
}: {
  entryId: string;
  prefill: EntryPrefill;
}) {
  const query = useTimesheetEntry(entryId);
  if (!query.data) return <QueryFallbackScreen title="Hours" query={query} />;
  const { userId, userName, userSiteIds } = query.data.entry;
  return (
    <EntryForm
      {...query.data}
      user={{ id: userId, name: userName, siteIds: userSiteIds }}
      prefill={prefill}
    />
  );
}

/** Corrects the entry that the prefilled times fall in, or adds one. A cached timesheet could lack that entry. */
function MatchingEntryForm({
  userId,
  prefill,
}: {
  userId?: string;
  prefill: EntryPrefill;
}) {
  const query = useTimesheet(
    { startDate: addDays(prefill.date, -2), endDate: prefill.date },
    userId,
  );
  if (!query.data || !query.isFetchedAfterMount)
    return <QueryFallbackScreen title="Hours" query={query} />;
  return (
    <EntryForm
      {...query.data}
      entry={findPrefilledEntry(query.data.entries, prefill)}
      prefill={prefill}
    />
  );
}

export function ProposeEntryScreen({ route }: ScreenProps<'ProposeEntry'>) {
  const timezone = useTimezone();
  const [openedAt] = useState(getCurrentTime);
  const { entryId, userId, date, ...fields } = route.params ?? {};
  const prefill = {
    ...fields,
    date:
      date ??
      toLocalDate(fields.clockInAt ?? fields.clockOutAt ?? openedAt, timezone),
  };
  return entryId ? (
    <EntryFormById entryId={entryId} prefill={prefill} />
  ) : (
    <MatchingEntryForm userId={userId} prefill={prefill} />
  );
}
