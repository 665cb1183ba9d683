import {
  formatHours,
  formatReportRange,
  type SiteRange,
} from '@shiftlark/domain/analytics';
import { sumBy } from '@shiftlark/domain/common';
import FileClock from 'lucide-react-native/icons/file-clock';
import { HoursSummary } from '@/components/analytics/HoursSummary';
import {
  Notice,
  QueryList,
  QueryView,
  Screen,
  Section,
  useIsOutdated,
} from '@/components/common';
import { EntryCard } from '@/components/timesheet/EntryCard';
import { useHoursReport } from '@/hooks/analytics/useHoursReport';
import { useSession, useSiteName } from '@/hooks/common';
import { useTimesheet } from '@/hooks/timesheet/useTimesheet';
import { openScreen } from '@/services/common';

interface UserHoursScreenProps {
  route: { params: SiteRange & { userId: string } };
}

export function UserHoursScreen({
  route: { params: filter },
}: UserHoursScreenProps) {
  const { startDate, endDate, siteId, userId } = filter;
  const { user } = useSession();
  const siteName = useSiteName(siteId);
  const { query: reportQuery } = useHoursReport(filter);
  const timesheetQuery = useTimesheet({ startDate, endDate }, userId);
  const isOutdated = useIsOutdated(timesheetQuery);
  const timesheet = timesheetQuery.data;
  const siteIds = siteId ? [siteId] : user.siteIds;
  const otherSitesMin = sumBy(timesheet?.entries ?? [], (entry) =>
    siteIds.includes(entry.siteId) ? 0 : entry.workedMin,
  );

  return (
    <Screen
      title={timesheet?.user.name ?? 'Hours'}
      subtitle={`${formatReportRange(filter)} · ${siteName}`}
    >
      <QueryList
        query={{
          ...timesheetQuery,
          refetch: () =>
            Promise.all([timesheetQuery.refetch(), reportQuery.refetch()]),
        }}
        items={timesheet?.entries.filter((entry) =>
          siteIds.includes(entry.siteId),
        )}
        header={
          timesheet && (
            <>
              <QueryView query={reportQuery} omitsNotice={isOutdated}>
                {(report) => <HoursSummary report={report} range={filter} />}
              </QueryView>
              {otherSitesMin > 0 && (
                <Notice
                  message={`They also worked ${formatHours(otherSitesMin)} at other sites, which isn’t counted here.`}
                />
              )}
              <Section
                title="Entries"
                action={{
                  label: 'Timesheet',
                  onPress: () =>
                    openScreen('Timesheet', { userId, date: startDate }),
                }}
              />
            </>
          )
        }
        initialRowCount={3}
        renderItem={(entry) => (
          <EntryCard
            entry={entry}
            onPress={() => openScreen('TimesheetEntry', { entryId: entry.id })}
          />
        )}
        empty={{
          icon: FileClock,
          title: 'No hours for these dates',
          message: 'If they worked, add the hours from their timesheet.',
        }}
      />
    </Screen>
  );
}
