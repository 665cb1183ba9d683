import { formatCount, sumBy } from '@shiftlark/domain/common';
import { formatDuration, getWeekRange } from '@shiftlark/domain/time';
import type { TimesheetEntry } from '@shiftlark/domain/timesheet';
import FileClock from 'lucide-react-native/icons/file-clock';
import {
  Notice,
  PeriodStepper,
  QueryList,
  Screen,
  SummaryTiles,
} from '@/components/common';
import { EntryCard } from '@/components/timesheet/EntryCard';
import { TeamMemberButton } from '@/components/timesheet/TeamMemberButton';
import { useClockState } from '@/hooks/clock/useClockState';
import { useRouteState, useSession, useToday } from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';
import { useTimesheet } from '@/hooks/timesheet/useTimesheet';
import { openScreen } from '@/services/common';

/** Points to hours that need attention and that `entries` does not contain. */
function OwnTimesheetNotices({ entries }: { entries?: TimesheetEntry[] }) {
  const { queuedCount } = useClockState();
  const entryId = useHome({ enabled: false }).data?.timesheet.queriedEntryId;
  return (
    <>
      {queuedCount > 0 && (
        <Notice
          tone="warning"
          message={`Not counted yet: ${formatCount(queuedCount, 'clock tap')} saved on this phone.`}
        />
      )}
      {entryId && entries?.every(({ id }) => id !== entryId) && (
        <Notice
          tone="warning"
          message="You have queried hours in another week."
          action={{
            label: 'View',
            onPress: () => openScreen('TimesheetEntry', { entryId }),
          }}
        />
      )}
    </>
  );
}

export function TimesheetScreen() {
  const { user } = useSession();
  const today = useToday();
  const [date, setDate] = useRouteState('date', today);
  const [userId, setUserId] = useRouteState('userId', user.id);
  const isOwnTimesheet = userId === user.id;
  const query = useTimesheet(getWeekRange(date), userId, {
    isPersisted: isOwnTimesheet,
  });
  const entries = query.data?.entries;
  const isManager = user.role === 'manager';

  function formatTotal(getMinutes: (entry: TimesheetEntry) => number): string {
    return entries ? formatDuration(sumBy(entries, getMinutes)) : '–';
  }

  return (
    <Screen
      title="Timesheet"
      subtitle={isManager ? (query.data?.user.name ?? ' ') : undefined}
      actions={isManager && <TeamMemberButton onSelect={setUserId} />}
      toolbar={
        <PeriodStepper
          period="week"
          date={date}
          onChange={setDate}
          maxDate={today}
        />
      }
      fab={{
        label: 'Add hours',
        onPress: () =>
          openScreen('ProposeEntry', {
            userId,
            date: date < today ? date : today,
          }),
      }}
    >
      <QueryList
        query={query}
        items={entries}
        header={
          <>
            {isOwnTimesheet && <OwnTimesheetNotices entries={entries} />}
            <SummaryTiles
              tiles={[
                {
                  label: 'Worked',
                  value: formatTotal(({ workedMin }) => workedMin),
                  tone: 'primary',
                },
                {
                  label: 'Breaks',
                  value: formatTotal(({ breakMin }) => breakMin),
                },
                {
                  label: 'Approved',
                  value: formatTotal(({ status, workedMin }) =>
                    status === 'approved' ? workedMin : 0,
                  ),
                  tone: 'success',
                },
              ]}
            />
          </>
        }
        empty={{
          icon: FileClock,
          title: 'No hours this week',
          message:
            'Clocked hours appear here. If any are missing, tap + to add them.',
        }}
        initialRowCount={5}
        renderItem={(entry) => (
          <EntryCard
            entry={entry}
            onPress={() => openScreen('TimesheetEntry', { entryId: entry.id })}
          />
        )}
      />
    </Screen>
  );
}
