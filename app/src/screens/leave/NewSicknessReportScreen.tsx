import {
  getExpectedReturnRange,
  getSicknessStartRange,
  SICKNESS_REASON_LABELS,
  SICKNESS_REASONS,
  sicknessReportSchema,
} from '@shiftlark/domain/leave';
import { formatDate } from '@shiftlark/domain/time';
import { useWatch } from 'react-hook-form';
import {
  Card,
  ChipsField,
  DateField,
  FormScreen,
  Notice,
} from '@/components/common';
import { useSchemaForm, useToday, useUuid } from '@/hooks/common';
import { useUserLeave } from '@/hooks/leave/useMyLeave';
import { useReportSickness } from '@/hooks/leave/useSickness';
import { replaceScreen, type ScreenProps } from '@/services/common';
import { spacing } from '@/theme';

const REASON_OPTIONS = SICKNESS_REASONS.map((value) => ({
  value,
  label: SICKNESS_REASON_LABELS[value],
}));

function showReport({ id }: { id: string }): void {
  replaceScreen('SicknessReport', { reportId: id });
}

export function NewSicknessReportScreen({
  route,
}: ScreenProps<'NewSicknessReport'>) {
  const userId = route.params?.userId;
  const today = useToday();
  const id = useUuid();
  const { data: leave } = useUserLeave(userId);
  const reportSickness = useReportSickness();
  const form = useSchemaForm(sicknessReportSchema, {
    startDate: today,
    expectedReturn: null,
  });
  const { control } = form;
  const startRange = getSicknessStartRange(today);
  const returnRange = getExpectedReturnRange(
    useWatch({ control, name: 'startDate' }),
    today,
  );
  const openReport = leave?.sicknessReports.find(
    (report) => report.status === 'open' && report.id !== id,
  );

  return (
    <FormScreen
      title={userId ? 'Record sickness' : 'Report sickness'}
      subtitle={userId && leave?.profile.name}
      form={form}
      submitLabel={userId ? 'Record sickness' : 'Tell my manager'}
      isSubmitDisabled={openReport !== undefined}
      onSubmit={(values) =>
        reportSickness.mutateAsync({ ...values, id, userId })
      }
      onSuccess={showReport}
      offlineAdvice={
        userId ? undefined : 'If your shift is soon, phone your manager.'
      }
    >
      {openReport && (
        <Notice
          tone="warning"
          message={`There’s already an open report from ${formatDate(openReport.startDate)}.`}
          action={{ label: 'View', onPress: () => showReport(openReport) }}
        />
      )}
      <Card gap={spacing.card}>
        <DateField
          control={control}
          name="startDate"
          label="First day off"
          minDate={startRange.startDate}
          maxDate={startRange.endDate}
        />
        <DateField
          control={control}
          name="expectedReturn"
          label="Expected return"
          isOptional
          minDate={returnRange.startDate}
          maxDate={returnRange.endDate}
        />
      </Card>
      <Card>
        <ChipsField
          control={control}
          name="reason"
          label="Reason"
          options={REASON_OPTIONS}
          hint={
            userId
              ? 'Only they and their managers see the reason.'
              : 'Only you and your managers see the reason.'
          }
        />
      </Card>
    </FormScreen>
  );
}
