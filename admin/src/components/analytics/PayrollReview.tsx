import {
  Button,
  DownloadTrigger,
  Group,
  Progress,
  Text,
  Title,
} from '@mantine/core';
import {
  formatHours,
  formatIssueCounts,
  formatReportRange,
  getUnapprovedMinutes,
  sumHours,
  UNFINISHED_RANGE_TEXT,
  type PayrollRow,
} from '@shiftlark/domain/analytics';
import { formatCount } from '@shiftlark/domain/common';
import type { DateRange } from '@shiftlark/domain/time';
import { Download } from 'lucide-react';
import { useSession } from '../../contexts/session-context';
import { usePayroll } from '../../hooks/analytics/usePayroll';
import { showError } from '../../hooks/common/useAction';
import { QueryView } from '../common/QueryView';
import { WarningAlert } from '../common/WarningAlert';
import { PayrollIssueTable } from './PayrollIssueTable';
import { PayrollTable } from './PayrollTable';

function formatTotals(rows: PayrollRow[]): string {
  const hours = sumHours(rows);
  return `${formatCount(rows.length, 'person', 'people')} · ${formatHours(hours.approvedMin)} approved · ${formatHours(getUnapprovedMinutes(hours))} unapproved`;
}

export function PayrollReview({ range }: { range: DateRange }) {
  const { today } = useSession();
  const { query, progress, createFile } = usePayroll(range);
  return (
    <>
      {progress !== null && (
        <Progress aria-label="Adding up" value={progress * 100} />
      )}
      <QueryView query={query}>
        {({ rows, issues }) => (
          <>
            {range.endDate >= today && (
              <WarningAlert>{UNFINISHED_RANGE_TEXT}</WarningAlert>
            )}
            {issues.length > 0 && (
              <>
                <WarningAlert>
                  Someone could be underpaid: {formatIssueCounts(issues)}. Their
                  managers can sort these out in the app, and the file notes
                  them beside each name.
                </WarningAlert>
                <PayrollIssueTable issues={issues} />
              </>
            )}
            <Group justify="space-between" mt="xs">
              <div>
                <Title order={2}>{formatReportRange(range)}</Title>
                <Text size="sm" c="dimmed">
                  {formatTotals(rows)}
                </Text>
              </div>
              <DownloadTrigger data={createFile} onError={showError}>
                {({ download, loading }) => (
                  <Button
                    leftSection={<Download size={16} />}
                    disabled={rows.length === 0}
                    loading={loading}
                    onClick={download}
                  >
                    {issues.length > 0 ? 'Download CSV anyway' : 'Download CSV'}
                  </Button>
                )}
              </DownloadTrigger>
            </Group>
            <PayrollTable rows={rows} />
          </>
        )}
      </QueryView>
    </>
  );
}
