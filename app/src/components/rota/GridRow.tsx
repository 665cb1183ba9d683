import { groupBy, sumBy } from '@shiftlark/domain/common';
import { ABSENCE_TYPE_LABELS, getAbsentDayPart } from '@shiftlark/domain/leave';
import {
  getScheduledMinutes,
  type RotaRow,
  type Shift,
  type ShiftSummary,
} from '@shiftlark/domain/rota';
import {
  formatDate,
  formatDuration,
  getWeekRange,
  listDates,
  toLocalDate,
  type LocalDate,
} from '@shiftlark/domain/time';
import { memo } from 'react';
import { View } from 'react-native';
import { Column, Row, Text } from '@/components/common';
import { useTimezone } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { createThemedStyles, spacing } from '@/theme';
import { GRID_COLUMN_STYLE, GridCell, ShiftCell } from './GridCell';
import { WarningList } from './WarningList';

export const GRID_GAP = 3;

/** The row of unassigned shifts has a `null` user id. */
export type GridRowData = Omit<RotaRow, 'user'> & {
  user: { id: string | null; name: string };
};

const DAY_PART_SUFFIXES = { full: '', morning: '\nam', afternoon: '\npm' };

interface GridRowProps {
  row: GridRowData;
  siteId: string;
  weekStart: LocalDate;
}

export const GridRow = memo(function GridRow({
  row,
  siteId,
  weekStart,
}: GridRowProps) {
  const { user, shifts, otherSiteShifts, absences, warnings } = row;
  const styles = useStyles();
  const timezone = useTimezone();
  const getDate = ({ start }: ShiftSummary) => toLocalDate(start, timezone);
  const shiftsByDate = groupBy(shifts, getDate);
  const otherShiftsByDate = groupBy(otherSiteShifts, getDate);
  const siteMin = sumBy(shifts, getScheduledMinutes);
  const otherSiteMin = sumBy(otherSiteShifts, getScheduledMinutes);
  const totals = [
    siteMin > 0 && formatDuration(siteMin),
    otherSiteMin > 0 && `${formatDuration(otherSiteMin)} elsewhere`,
  ];

  function renderShift(shift: Shift, date: LocalDate, fill: boolean) {
    const hasWarning = warnings.some(({ shiftIds }) =>
      shiftIds.includes(shift.id),
    );
    const assignmentTone = user.id ? 'primary' : 'violet';
    return (
      <ShiftCell
        key={shift.id}
        shift={shift}
        rowName={user.name}
        description={shift.status + (hasWarning ? ', warning' : '')}
        tone={hasWarning ? 'warning' : assignmentTone}
        isDraft={shift.status === 'draft'}
        fill={fill}
        onPress={() => openScreen('ShiftForm', { siteId, date, user, shift })}
      />
    );
  }

  function renderEmptyCell(date: LocalDate) {
    const absence = absences.find((candidate) =>
      getAbsentDayPart(candidate, date),
    );
    const dayPart = absence && getAbsentDayPart(absence, date);
    return (
      <GridCell
        key={date}
        fill
        tone={absence && 'pink'}
        accessibilityLabel={`Add shift: ${user.name}, ${formatDate(date)}${absence ? `, ${ABSENCE_TYPE_LABELS[absence.type]}` : ''}`}
        onPress={() => openScreen('ShiftForm', { siteId, date, user })}
        text={
          dayPart
            ? (absence.kind === 'leave' ? 'Leave' : 'Sick') +
              DAY_PART_SUFFIXES[dayPart]
            : '+'
        }
      />
    );
  }

  function renderDay(date: LocalDate) {
    const dayShifts = shiftsByDate.get(date) ?? [];
    const otherShifts = otherShiftsByDate.get(date) ?? [];
    const cellCount = dayShifts.length + otherShifts.length;
    if (cellCount === 0) return renderEmptyCell(date);
    const fill = cellCount === 1;
    const cells = [
      ...dayShifts.map((shift) => renderShift(shift, date, fill)),
      ...otherShifts.map((shift) => (
        <ShiftCell
          key={shift.id}
          shift={shift}
          rowName={user.name}
          description="at another site"
          tone="neutral"
          fill={fill}
        />
      )),
    ];
    return fill ? (
      cells[0]
    ) : (
      <Column key={date} gap={GRID_GAP} style={GRID_COLUMN_STYLE}>
        {cells}
      </Column>
    );
  }

  return (
    <View testID="rota-row" style={styles.row}>
      <Row style={styles.inset}>
        <Text
          variant="label"
          weight="semibold"
          color={user.id ? 'default' : 'violet'}
          fill
        >
          {user.name}
        </Text>
        <Text
          variant="caption"
          color="secondary"
          align="right"
          style={styles.total}
        >
          {totals.filter(Boolean).join(' + ')}
        </Text>
      </Row>
      <Row gap={GRID_GAP} align="flex-start">
        {listDates(getWeekRange(weekStart)).map(renderDay)}
      </Row>
      {warnings.length > 0 && (
        <Column gap={2} style={styles.inset}>
          <WarningList warnings={warnings} />
        </Column>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    // Cancels the list's padding, so that the columns align with the day headers.
    top: -spacing.xs,
    marginHorizontal: -spacing.screen,
    gap: 6,
    padding: spacing.sm,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.surface,
  },
  inset: { paddingHorizontal: spacing.xs },
  total: { maxWidth: '55%' },
}));
