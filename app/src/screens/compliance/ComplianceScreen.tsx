import {
  formatCount,
  filterBySearchText,
  sortBy,
} from '@shiftlark/domain/common';
import {
  FINDING_TYPES,
  type ComplianceFindingType,
  type ComplianceRow,
} from '@shiftlark/domain/compliance';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import {
  FilterChips,
  NO_MATCHES_STATE,
  QueryList,
  Screen,
  SearchField,
  SiteSelect,
  Text,
} from '@/components/common';
import { ComplianceCard } from '@/components/compliance/ComplianceCard';
import { FINDING_APPEARANCES } from '@/components/compliance/finding-appearances';
import { useCompliance } from '@/hooks/compliance/useCompliance';

type Filter = ComplianceFindingType | 'all';

function matchesFilter({ findings }: ComplianceRow, filter: Filter): boolean {
  return filter === 'all' || findings.some(({ type }) => type === filter);
}

/** Sorts all rows by severity, or returns the rows with a finding of one type, which is moved to the front. */
function selectRows(
  rows: readonly ComplianceRow[],
  filter: Filter,
): readonly ComplianceRow[] {
  if (filter === 'all')
    return sortBy(rows, ({ findings: [first] }) =>
      first ? FINDING_TYPES.indexOf(first.type) : FINDING_TYPES.length,
    );
  return rows
    .filter((row) => matchesFilter(row, filter))
    .map(({ user, findings }) => ({
      user,
      findings: sortBy(findings, ({ type }) => Number(type !== filter)),
    }));
}

export function ComplianceScreen() {
  const [siteId, setSiteId] = useState<string>();
  const query = useCompliance(siteId);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const rows = query.data ?? [];
  const matchingRows = filterBySearchText(
    rows,
    searchText,
    ({ user }) => user.name,
  );
  const compliantCount = rows.filter(
    ({ findings }) => findings.length === 0,
  ).length;
  const filterOptions = (['all', ...FINDING_TYPES] as const)
    .map((value) => ({
      value,
      label: value === 'all' ? 'All' : FINDING_APPEARANCES[value].label,
      count: matchingRows.filter((row) => matchesFilter(row, value)).length,
    }))
    .filter(
      ({ value, count }) => count > 0 || value === filter || value === 'all',
    );

  return (
    <Screen
      title="Compliance"
      subtitle={<SiteSelect value={siteId} onSelect={setSiteId} />}
      toolbar={
        <>
          <SearchField
            label="Search by name"
            value={searchText}
            onChange={setSearchText}
          />
          {query.data && (
            <FilterChips
              label="Show"
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
    >
      <QueryList
        key={`${siteId} ${filter}`}
        query={query}
        items={selectRows(matchingRows, filter)}
        header={
          query.data && (
            <Text
              variant="small"
              color="secondary"
            >{`${compliantCount} of ${formatCount(rows.length, 'person', 'people')} up to date`}</Text>
          )
        }
        getKey={({ user }) => user.id}
        renderItem={(row) => <ComplianceCard {...row} />}
        empty={
          searchText
            ? NO_MATCHES_STATE
            : {
                icon: ShieldCheck,
                tone: 'success',
                title: 'Nothing left here',
                message: 'Choose All to see the whole team.',
              }
        }
      />
    </Screen>
  );
}
