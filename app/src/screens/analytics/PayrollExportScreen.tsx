import {
  formatReportRange,
  getIssueKey,
  UNFINISHED_RANGE_TEXT,
} from '@shiftlark/domain/analytics';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import { LoadProgress } from '@/components/analytics/LoadProgress';
import { PayrollIssueCard } from '@/components/analytics/PayrollIssueCard';
import { PayrollSummary } from '@/components/analytics/PayrollSummary';
import { Button, Notice, QueryList, Screen } from '@/components/common';
import { usePayrollExport } from '@/hooks/analytics/useExports';
import { useSiteName, useToday } from '@/hooks/common';
import type { ScreenProps } from '@/services/common';

const NO_ISSUES_STATE = {
  icon: CircleCheck,
  tone: 'success' as const,
  title: 'Nothing to check',
  message:
    'No queried entries, nobody still clocked in and no shifts without hours.',
};
const NO_ROWS_STATE = {
  icon: CalendarDays,
  title: 'Nobody to pay for these dates',
  message: 'Go back and choose other dates.',
};

export function PayrollExportScreen({
  route: { params: filter },
}: ScreenProps<'PayrollExport'>) {
  const today = useToday();
  const siteName = useSiteName(filter.siteId);
  const { query, progress, mutation } = usePayrollExport(filter);
  const payroll = query.data;
  const hasRows = Boolean(payroll?.rows.length);
  return (
    <Screen
      title="Payroll export"
      subtitle={`${formatReportRange(filter)} · ${siteName}`}
      footer={
        <>
          <LoadProgress progress={progress} />
          <Button
            icon={Share}
            label="Export payroll"
            isDisabled={!hasRows}
            isLoading={mutation.isPending}
            onPress={() => mutation.mutate()}
          />
        </>
      }
    >
      <QueryList
        query={query}
        items={payroll?.issues}
        getKey={getIssueKey}
        header={
          payroll && (
            <>
              {hasRows && filter.endDate >= today && (
                <Notice message={UNFINISHED_RANGE_TEXT} />
              )}
              <PayrollSummary payroll={payroll} />
            </>
          )
        }
        initialRowCount={4}
        renderItem={(issue) => <PayrollIssueCard issue={issue} />}
        empty={hasRows ? NO_ISSUES_STATE : NO_ROWS_STATE}
      />
    </Screen>
  );
}
