import type { Shift, SiteWeek } from '@shiftlark/domain/rota';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';
import { QueryList, Text } from '@/components/common';
import { useSession } from '@/hooks/common';
import type { useRotaRows } from '@/hooks/rota/useRotaEditor';
import { spacing } from '@/theme';
import { GridRow, type GridRowData } from './GridRow';

interface RotaGridProps extends SiteWeek {
  query: ReturnType<typeof useRotaRows>;
  unassignedShifts: Shift[];
  refetchTotals: () => Promise<unknown>;
}

export function RotaGrid({
  query,
  unassignedShifts,
  refetchTotals,
  ...siteWeek
}: RotaGridProps) {
  const { openShifts } = useSession().org.features;
  const rows: GridRowData[] = [...(query.data ?? [])];
  if (openShifts || unassignedShifts.length > 0) {
    rows.unshift({
      user: { id: null, name: openShifts ? 'Open shifts' : 'Needs cover' },
      shifts: unassignedShifts,
      otherSiteShifts: [],
      absences: [],
      warnings: [],
    });
  }
  return (
    <QueryList
      query={{
        ...query,
        refetch: () => Promise.all([query.refetch(), refetchTotals()]),
      }}
      items={rows}
      gap={0}
      getKey={({ user }) => user.id ?? 'unassigned'}
      empty={{
        icon: Users,
        title: 'No staff at this site',
        message: 'Your admin can add them in the employer console.',
      }}
      initialRowCount={7}
      renderItem={(row) => <GridRow row={row} {...siteWeek} />}
      footer={
        query.data && (
          <Text
            variant="caption"
            color="secondary"
            align="center"
            style={styles.legend}
          >
            Dashed shifts are drafts, which staff can’t see yet. Grey shifts are
            at another site.
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: spacing.md },
});
