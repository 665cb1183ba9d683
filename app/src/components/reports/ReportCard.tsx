import { formatCount } from '@shiftlark/domain/common';
import {
  REPORT_KIND_LABELS,
  REPORT_STATUS_LABELS,
  type Report,
} from '@shiftlark/domain/reports';
import {
  Card,
  Column,
  IconTile,
  Row,
  StatusPill,
  Text,
} from '@/components/common';
import { useTimestampFormat } from '@/hooks/common';
import { openScreen } from '@/services/common';
import { spacing } from '@/theme';
import { REPORT_KIND_ICONS, REPORT_STATUS_TONES } from './report-display';

export function ReportHeading({
  report: { kind, status, occurredAt },
}: {
  report: Report;
}) {
  const { formatDayAndTime } = useTimestampFormat();
  return (
    <Row gap={spacing.md}>
      <IconTile {...REPORT_KIND_ICONS[kind]} size={40} />
      <Column gap={0} fill>
        <Row justify="space-between" gap={spacing.xs} wrap>
          <Text variant="heading">{REPORT_KIND_LABELS[kind]}</Text>
          <StatusPill
            label={REPORT_STATUS_LABELS[status]}
            tone={REPORT_STATUS_TONES[status]}
          />
        </Row>
        <Text variant="small" color="secondary">
          {formatDayAndTime(occurredAt)}
        </Text>
      </Column>
    </Row>
  );
}

export function ReportCard({
  report,
  hasAuthor,
}: {
  report: Report;
  hasAuthor?: boolean;
}) {
  const { id, status, description, userName, location, photos } = report;
  const facts = [
    hasAuthor && userName,
    location,
    photos.length > 0 && formatCount(photos.length, 'photo'),
  ];
  return (
    <Card
      tone={REPORT_STATUS_TONES[status]}
      onPress={() => openScreen('Report', { reportId: id })}
    >
      <ReportHeading report={report} />
      <Text variant="small" numberOfLines={2}>
        {description}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
