import {
  formatIssueTime,
  PAYROLL_ISSUE_TEXTS,
  type PayrollIssue,
  type PayrollIssueKind,
} from '@shiftlark/domain/analytics';
import { Card, Row, StatusPill, Text } from '@/components/common';
import { getCurrentTime, useSiteNameGetter, useTimezone } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { spacing, type Tone } from '@/theme';

const ISSUE_TONES: Record<PayrollIssueKind, Tone> = {
  queried: 'danger',
  missing_clock_out: 'danger',
  running: 'primary',
  missing_entry: 'warning',
  undecided_change: 'warning',
  pending_leave: 'pink',
};

function openIssue({ id, kind, userId, period }: PayrollIssue): void {
  if (!period) return openScreen('LeaveRequest', { requestId: id });
  if (kind !== 'missing_entry')
    return openScreen('TimesheetEntry', { entryId: id });
  const { siteId, start, end } = period;
  openScreen('ProposeEntry', {
    userId,
    siteId,
    clockInAt: start,
    clockOutAt: end && end <= getCurrentTime() ? end : undefined,
  });
}

export function PayrollIssueCard({ issue }: { issue: PayrollIssue }) {
  const timezone = useTimezone();
  const getSiteName = useSiteNameGetter();
  const tone = ISSUE_TONES[issue.kind];
  return (
    <Card
      testID="payroll-issue"
      tone={tone}
      gap={spacing.xs}
      onPress={() => openIssue(issue)}
    >
      <Row justify="space-between" wrap>
        <Text variant="heading">{issue.userName}</Text>
        <StatusPill tone={tone} label={PAYROLL_ISSUE_TEXTS[issue.kind].label} />
      </Row>
      <Text variant="small" color="secondary">
        {formatIssueTime(issue, timezone)}
        {issue.period && ` · ${getSiteName(issue.period.siteId)}`}
      </Text>
    </Card>
  );
}
