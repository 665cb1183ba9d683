import {
  getScheduledMinutes,
  listChangesSincePublication,
  type Shift,
} from '@shiftlark/domain/rota';
import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatTimeRange,
  toLocalDate,
} from '@shiftlark/domain/time';
import {
  Card,
  Column,
  DetailRow,
  Row,
  Section,
  StatusPill,
  Text,
} from '@/components/common';
import { useSiteName, useTimezone } from '@/hooks/common';
import { getShiftStatus } from './shift-status';

/** The parts of Shift Detail that need only the shift record, and therefore render offline. */
export function ShiftFacts({
  shift,
  userName,
}: {
  shift: Shift;
  userName?: string | null;
}) {
  const timezone = useTimezone();
  const { tone, label } = getShiftStatus(shift);
  const date = toLocalDate(shift.start, timezone);
  const changes = listChangesSincePublication(shift, timezone);
  const rows = {
    Who: userName,
    Site: useSiteName(shift.siteId),
    Ends:
      toLocalDate(shift.end, timezone) !== date &&
      formatDateTime(shift.end, timezone),
    Hours: formatDuration(getScheduledMinutes(shift)),
    Break: shift.breakMin > 0 ? formatDuration(shift.breakMin) : 'None',
    Published: shift.publishedAt && formatDateTime(shift.publishedAt, timezone),
    Cancelled: shift.cancelledAt && formatDateTime(shift.cancelledAt, timezone),
  };
  return (
    <>
      <Card tone={tone}>
        <Row justify="space-between" wrap>
          <Text variant="heading" color="secondary">
            {formatDate(date)}
          </Text>
          {label ? <StatusPill tone={tone} label={label} /> : null}
        </Row>
        <Text variant="display" isTabular>
          {formatTimeRange(shift, timezone)}
        </Text>
        {Object.entries(rows).map(([rowLabel, value]) =>
          value ? (
            <DetailRow key={rowLabel} label={rowLabel} value={value} />
          ) : null,
        )}
      </Card>
      {shift.note ? (
        <Card gap={2}>
          <Text variant="caption" color="secondary">
            Note
          </Text>
          <Text selectable>{shift.note}</Text>
        </Card>
      ) : null}
      {shift.changedAt && changes.length > 0 ? (
        <Section
          title="What changed"
          detail={formatDateTime(shift.changedAt, timezone)}
        >
          <Card>
            {changes.map((change) => (
              <Column key={change.label} gap={0}>
                <Text variant="label">
                  {change.label}: {change.after}
                </Text>
                <Text variant="small" color="secondary">
                  Was: {change.before}
                </Text>
              </Column>
            ))}
          </Card>
        </Section>
      ) : null}
    </>
  );
}
