import { canReviewReport, type ReportReview } from '@shiftlark/domain/reports';
import { useState } from 'react';
import { Button, QueryView, Row, ScrollScreen } from '@/components/common';
import { ReportDetails } from '@/components/reports/ReportDetails';
import {
  REVIEW_ACTION_LABELS,
  ReviewSheet,
} from '@/components/reports/ReviewSheet';
import { useSession } from '@/hooks/common';
import { useReport } from '@/hooks/reports/useReports';
import type { ScreenProps } from '@/services/common';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { user } = useSession();
  const query = useReport(route.params.reportId);
  const [nextStatus, setNextStatus] = useState<ReportReview['status'] | null>(
    null,
  );
  const status = query.data?.status;
  const isReviewable =
    query.data && status !== 'closed' && canReviewReport(user, query.data);

  return (
    <ScrollScreen
      title="Report"
      subtitle={
        query.data?.userId === user.id ? undefined : query.data?.userName
      }
      onRefresh={query.refetch}
      footer={
        isReviewable && (
          <Row wrap>
            <Button
              fill
              variant={status === 'submitted' ? 'outlined' : 'filled'}
              label={REVIEW_ACTION_LABELS.closed}
              onPress={() => setNextStatus('closed')}
            />
            {status === 'submitted' && (
              <Button
                fill
                label={REVIEW_ACTION_LABELS.reviewed}
                onPress={() => setNextStatus('reviewed')}
              />
            )}
          </Row>
        )
      }
    >
      <QueryView query={query}>
        {(report) => (
          <>
            <ReportDetails report={report} />
            <ReviewSheet
              key={report.id}
              report={report}
              status={nextStatus}
              onClose={() => setNextStatus(null)}
            />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
