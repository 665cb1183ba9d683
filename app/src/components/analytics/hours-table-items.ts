import {
  buildHoursSeries,
  formatReportRange,
  type HoursReport,
  type HoursTotals,
  type SiteRange,
} from '@shiftlark/domain/analytics';
import { sortBy } from '@shiftlark/domain/common';
import { formatDate } from '@shiftlark/domain/time';
import { openScreen } from '@/services/common';
import type { HoursTableItem } from './HoursTableRow';

interface TableSource {
  report: HoursReport;
  filter: SiteRange;
  getSiteName: (siteId: string) => string;
  narrowFilter: (changes: Partial<SiteRange>) => void;
}

function hasHours({ workedMin, scheduledMin }: HoursTotals): boolean {
  return workedMin + scheduledMin > 0;
}

function listUserItems({
  report: { users, outsideTeam },
  filter,
}: TableSource): HoursTableItem[] {
  return [
    ...users.map((row) => ({
      ...row,
      onPress: () => openScreen('UserHours', { ...filter, userId: row.id }),
    })),
    ...[
      { ...outsideTeam, id: 'outside_team', name: 'People who’ve moved team' },
    ].filter(hasHours),
  ];
}

function listSiteItems({
  report,
  getSiteName,
  narrowFilter,
}: TableSource): HoursTableItem[] {
  return sortBy(
    report.sites.map((row) => ({
      ...row,
      name: getSiteName(row.id),
      onPress: () => narrowFilter({ siteId: row.id }),
    })),
    ({ name }) => name,
  );
}

function listPeriodItems({
  report,
  filter,
  narrowFilter,
}: TableSource): HoursTableItem[] {
  const { unit, periods } = buildHoursSeries(report.dates, filter);
  return periods.filter(hasHours).map(({ startDate, endDate, ...totals }) => ({
    ...totals,
    id: startDate,
    name:
      unit === 'day'
        ? formatDate(startDate)
        : formatReportRange({ startDate, endDate }),
    onPress: () => narrowFilter({ startDate, endDate }),
  }));
}

export const HOURS_TABLES = {
  People: { heading: 'Person', listItems: listUserItems },
  Sites: { heading: 'Site', listItems: listSiteItems },
  Dates: { heading: 'Date', listItems: listPeriodItems },
};
