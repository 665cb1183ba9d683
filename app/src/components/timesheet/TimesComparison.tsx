import {
  formatDate,
  formatDuration,
  toLocalDate,
} from '@shiftlark/domain/time';
import {
  calculateMinutes,
  findClockedTimes,
  type TimesheetEntry,
  type WorkTimes,
} from '@shiftlark/domain/timesheet';
import { Column, Row, Text } from '@/components/common';
import { useTimezone } from '@/hooks/common';
import { createThemedStyles, spacing, useIsLargeText } from '@/theme';
import { formatSpan } from './entry-labels';

function addMinuteTotals(times: WorkTimes | null) {
  return times && { ...times, ...calculateMinutes(times) };
}

/** The schedule beside the clocked times, above any times that a person entered or proposed. */
export function TimesComparison({ entry }: { entry: TimesheetEntry }) {
  const styles = useStyles();
  const timezone = useTimezone();
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  const cells = [
    { label: 'Scheduled', times: entry.schedule, emptyText: 'No shift' },
    {
      label: 'Clocked',
      times: addMinuteTotals(
        entry.manualTimes ? findClockedTimes(entry.events) : entry,
      ),
      emptyText: 'No clock-in',
    },
    {
      label: 'With later times',
      times:
        !entry.manualTimes &&
        entry.flags.includes('late_event') &&
        addMinuteTotals(findClockedTimes(entry.events)),
    },
    {
      label: 'Entered',
      times: entry.manualTimes && addMinuteTotals(entry),
      isEmphasised: !entry.proposedTimes,
    },
    {
      label: 'Correction',
      times: addMinuteTotals(entry.proposedTimes),
      isEmphasised: true,
    },
  ].filter(({ times, emptyText }) => times || emptyText);

  return (
    <Row wrap align="stretch">
      {cells.map(({ label, times, emptyText, isEmphasised }) => {
        const color = isEmphasised ? 'primary' : 'neutral';
        const date = times ? toLocalDate(times.start, timezone) : entry.date;
        return (
          <Column
            key={label}
            gap={2}
            style={[
              styles.cell,
              { flexBasis },
              isEmphasised && styles.emphasisedCell,
            ]}
          >
            <Text variant="caption" color={color}>
              {date === entry.date ? label : `${label}, ${formatDate(date)}`}
            </Text>
            <Text variant="label" weight="semibold" isTabular>
              {times ? formatSpan(times, timezone) : emptyText}
            </Text>
            {times && times.end ? (
              <Text variant="caption" color={color}>
                {`${formatDuration(times.workedMin)} of work\n${times.breakMin > 0 ? formatDuration(times.breakMin) : 'No'} break`}
              </Text>
            ) : null}
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  cell: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
  emphasisedCell: { backgroundColor: tones.primary.tint },
}));
