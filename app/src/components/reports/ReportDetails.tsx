import {
  PRODUCT_CATEGORY_LABELS,
  REFUSAL_REASON_LABELS,
  REPORT_STATUS_LABELS,
  type Report,
} from '@shiftlark/domain/reports';
import {
  Card,
  Column,
  HistorySection,
  Section,
  Text,
} from '@/components/common';
import { FileThumbnails } from '@/components/files/FileThumbnails';
import { useGetReportPhotoUrl } from '@/hooks/reports/useReports';
import { spacing } from '@/theme';
import { REPORT_STATUS_TONES } from './report-display';
import { ReportHeading } from './ReportCard';

export function ReportDetails({ report }: { report: Report }) {
  const getPhotoUrl = useGetReportPhotoUrl(report.id);
  const isIncident = report.kind === 'incident';
  const valuesByLabel = {
    Product:
      report.productCategory && PRODUCT_CATEGORY_LABELS[report.productCategory],
    Reason: report.refusalReason && REFUSAL_REASON_LABELS[report.refusalReason],
    Customer: report.customerDescription,
    Site: report.siteName,
    Place: isIncident && report.location,
    'People involved': report.peopleInvolved,
  };
  const submission = {
    status: 'submitted',
    reviewerName: report.userName,
    note: '',
    at: report.createdAt,
  } as const;

  return (
    <>
      <Card gap={spacing.md}>
        <ReportHeading report={report} />
        {isIncident && <Text selectable>{report.description}</Text>}
      </Card>
      <Card gap={spacing.md}>
        {Object.entries(valuesByLabel).map(
          ([label, value]) =>
            value && (
              <Column key={label} gap={2}>
                <Text variant="caption" color="secondary">
                  {label}
                </Text>
                <Text selectable>{value}</Text>
              </Column>
            ),
        )}
      </Card>
      {report.photos.length > 0 && (
        <Section title="Photos">
          <FileThumbnails
            files={report.photos}
            title="Photo"
            getFileUrl={getPhotoUrl}
          />
        </Section>
      )}
      <HistorySection
        items={[submission, ...report.reviews].map(
          ({ status, reviewerName, note, at }) => ({
            title: `${REPORT_STATUS_LABELS[status]} by ${reviewerName}`,
            description: note && `“${note}”`,
            at,
            tone: REPORT_STATUS_TONES[status],
          }),
        )}
      />
    </>
  );
}
