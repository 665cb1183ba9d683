import { type SiteRange } from '@shiftlark/domain/analytics';
import { filterBySearchText } from '@shiftlark/domain/common';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { ExportButton } from '@/components/analytics/ExportButton';
import { FormerSitesNotice } from '@/components/analytics/FormerSitesNotice';
import { RangePicker } from '@/components/analytics/RangePicker';
import { HOURS_TABLES } from '@/components/analytics/hours-table-items';
import { HoursSummary } from '@/components/analytics/HoursSummary';
import { HoursTableRow } from '@/components/analytics/HoursTableRow';
import { LoadProgress } from '@/components/analytics/LoadProgress';
import {
  NO_MATCHES_STATE,
  QueryList,
  Screen,
  SearchField,
  SegmentedTabs,
  SiteSelect,
} from '@/components/common';
import { useHoursReport } from '@/hooks/analytics/useHoursReport';
import { useSiteNameGetter } from '@/hooks/common';

const TABLE_OPTIONS = (['People', 'Sites', 'Dates'] as const).map((value) => ({
  value,
  label: value,
}));
const MIN_SEARCHABLE_USER_COUNT = 20;

const NO_HOURS_STATE = {
  icon: ChartColumn,
  title: 'No hours for these dates',
  message:
    'Choose other dates. Hours appear once shifts are published or people clock out.',
};

interface TeamHoursScreenProps {
  filter: SiteRange;
  onFilterChange: (changes: Partial<SiteRange>) => void;
}

export function TeamHoursScreen({
  filter,
  onFilterChange,
}: TeamHoursScreenProps) {
  const getSiteName = useSiteNameGetter();
  const [tableName, setTableName] =
    useState<keyof typeof HOURS_TABLES>('People');
  const [searchText, setSearchText] = useState('');
  const { query, progress } = useHoursReport(filter);
  const report = query.data;
  const hasRecords = report !== undefined && report.dates.length > 0;
  const isSearchable =
    hasRecords &&
    tableName === 'People' &&
    report.users.length >= MIN_SEARCHABLE_USER_COUNT;
  const searchTerm = isSearchable ? searchText.trim() : '';

  function narrowFilter(changes: Partial<SiteRange>): void {
    setTableName('People');
    onFilterChange(changes);
  }

  const { heading, listItems } = HOURS_TABLES[tableName];
  const items = filterBySearchText(
    report ? listItems({ report, filter, getSiteName, narrowFilter }) : [],
    searchTerm,
    ({ name }) => name,
  );

  return (
    <Screen
      title="Reports Run"
      subtitle={
        <SiteSelect
          value={filter.siteId}
          onSelect={(siteId) => onFilterChange({ siteId })}
        />
      }
      actions={
        <ExportButton
          filter={filter}
          outsideTeamMin={report?.outsideTeam.workedMin ?? 0}
        />
      }
      toolbar={
        <>
          <RangePicker range={filter} onChange={onFilterChange} />
          <LoadProgress progress={progress} />
          <FormerSitesNotice workedMin={report?.formerSitesMin ?? 0} />
        </>
      }
    >
      <QueryList
        query={query}
        items={items}
        gap={0}
        header={
          hasRecords && (
            <>
              <HoursSummary report={report} range={filter} />
              <SegmentedTabs
                label="Break down by"
                options={TABLE_OPTIONS}
                value={tableName}
                onChange={setTableName}
              />
              {isSearchable && (
                <SearchField
                  label="Search by name"
                  value={searchText}
                  onChange={setSearchText}
                />
              )}
            </>
          )
        }
        initialRowCount={3}
        renderItem={(item, index) => (
          <HoursTableRow
            item={item}
            heading={index === 0 ? heading : null}
            isLast={index === items.length - 1}
          />
        )}
        empty={searchTerm ? NO_MATCHES_STATE : NO_HOURS_STATE}
      />
    </Screen>
  );
}
