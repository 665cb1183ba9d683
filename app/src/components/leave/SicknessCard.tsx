import {
  formatExpectedReturn,
  isFitNoteDue,
  SICKNESS_REASON_LABELS,
  type SicknessReport,
} from '@shiftlark/domain/leave';
import { addDays, formatDate } from '@shiftlark/domain/time';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import Phone from 'lucide-react-native/icons/phone';
import { Card, IconText, Row, StatusPill, Text } from '@/components/common';
import { useSession, useToday } from '@/hooks/common';
import { spacing } from '@/theme';
import { SicknessActions } from './SicknessActions';

interface SicknessCardProps {
  report: SicknessReport;
  onPress?: () => unknown;
}

export function SicknessCard({ report, onPress }: SicknessCardProps) {
  const today = useToday();
  const isManager = useSession().user.role === 'manager';
  const { startDate, endDate, reason, recorderName } = report;
  const tone = endDate ? 'success' : 'primary';
  return (
    <Card
      tone={tone}
      gap={spacing.xs}
      onPress={onPress}
      footer={(!endDate || isManager) && <SicknessActions report={report} />}
    >
      <Row justify="space-between" wrap>
        <Text variant="label" color="secondary">
          {SICKNESS_REASON_LABELS[reason]}
        </Text>
        <StatusPill tone={tone} label={endDate ? 'Back at work' : 'Off sick'} />
      </Row>
      <Text variant="heading">Off from {formatDate(startDate)}</Text>
      <IconText icon={CalendarCheck}>
        {endDate
          ? `Back on ${formatDate(addDays(endDate, 1))}`
          : formatExpectedReturn(report)}
      </IconText>
      {recorderName && (
        <IconText icon={Phone}>Recorded by {recorderName}</IconText>
      )}
      {onPress && isFitNoteDue(report, today) && (
        <IconText icon={FileText} color="warning">
          Fit note needed. Tap to add it.
        </IconText>
      )}
    </Card>
  );
}
