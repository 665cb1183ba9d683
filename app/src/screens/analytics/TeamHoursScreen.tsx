import { formatReportRange, type SiteRange } from '@shiftlark/domain/analytics';
import { normalizeSearchText } from '@shiftlark/domain/common';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { ExportSheet } from '@/components/analytics/ExportSheet';
import { FilterBar } from '@/components/analytics/FilterBar';
import { HOURS_TABLES } from '@/components/analytics/hours-table-items';
import { HoursSummary } from '@/components/analytics/HoursSummary';
import { HoursTableRow } from '@/components/analytics/HoursTableRow';
import { LoadProgress } from '@/components/analytics/LoadProgress';
import {
  Button,
  QueryList,
  Screen,
  SearchField,
  SegmentedTabs,
} from '@/components/common';
import { useHoursReport } from '@/hooks/analytics/useHoursReport';
import { useSiteLabel } from '@/hooks/analytics/useSiteLabel';
import { spacing } from '@/theme';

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
const NO_MATCH_STATE = {
  icon: Search,
  title: 'Nobody with that name',
  message: 'Check the spelling, or choose other dates.',
};

interface TeamHoursScreenProps {
  filter: SiteRange;
  onFilterChange: (changes: Partial<SiteRange>) => void;
}

export function TeamHoursScreen({
  filter,
  onFilterChange,
}: TeamHoursScreenProps) {
  const getSiteLabel = useSiteLabel();
  const [tableName, setTableName] =
    useState<keyof typeof HOURS_TABLES>('People');
  const [searchText, setSearchText] = useState('');
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { query, progress } = useHoursReport(filter);
  const report = query.data;
  const hasRecords = report !== undefined && report.dates.length > 0;
  const isSearchable =
    hasRecords &&
    tableName === 'People' &&
    report.users.length >= MIN_SEARCHABLE_USER_COUNT;
  const searchTerm = isSearchable ? normalizeSearchText(searchText) : '';

  function narrowFilter(changes: Partial<SiteRange>): void {
    setTableName('People');
    onFilterChange(changes);
  }

  const { heading, listItems } = HOURS_TABLES[tableName];
  const items = (
    report ? listItems({ report, filter, getSiteLabel, narrowFilter }) : []
  ).filter(
    ({ name }) => !searchTerm || normalizeSearchText(name).includes(searchTerm),
  );

  return (
    <Screen
      title="Reports Run"
      subtitle={formatReportRange(filter)}
      actions={
        <Button
          size="small"
          variant="tonal"
          icon={Share}
          label="Export"
          style={{ marginRight: spacing.sm }}
          onPress={() => setIsExportOpen(true)}
        />
      }
      toolbar={
        <>
          <FilterBar filter={filter} onChange={onFilterChange} />
          <LoadProgress progress={progress} />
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
        renderItem={(item, index) => (
          <HoursTableRow
            item={item}
            heading={index === 0 ? heading : null}
            isLast={index === items.length - 1}
          />
        )}
        empty={searchTerm ? NO_MATCH_STATE : NO_HOURS_STATE}
      />
      {isExportOpen && (
        <ExportSheet
          filter={filter}
          outsideTeamMin={report?.outsideTeam.workedMin ?? 0}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
