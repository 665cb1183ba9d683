import { yupResolver } from '@hookform/resolvers/yup';
import { Group, Select } from '@mantine/core';
import { findRangePreset, RANGE_PRESETS } from '@shiftlark/domain/analytics';
import { dateRangeSchema } from '@shiftlark/domain/common';
import { addMonths, getMonthRange } from '@shiftlark/domain/time';
import { useForm, useWatch } from 'react-hook-form';
import { PayrollReview } from '../../components/analytics/PayrollReview';
import { DateField } from '../../components/common/FormFields';
import { Page } from '../../components/common/Page';
import { useSession } from '../../contexts/session-context';

export function PayrollExportPage() {
  const { today } = useSession();
  const { control, trigger, reset } = useForm({
    resolver: yupResolver(dateRangeSchema),
    defaultValues: getMonthRange(addMonths(today, -1)),
  });
  const range = useWatch({ control });

  function selectPreset(selectedLabel: string | null): void {
    const preset = RANGE_PRESETS.find(({ label }) => label === selectedLabel);
    if (preset) reset(preset.getRange(today));
  }

  return (
    <Page
      title="Payroll export"
      description="Hours and days off for everyone at every site, leavers included."
    >
      <Group align="flex-start" gap="sm" onChange={() => void trigger()}>
        <Select
          label="Pay period"
          placeholder="Custom dates"
          data={RANGE_PRESETS.map(({ label }) => label)}
          value={findRangePreset(range, today)?.label ?? null}
          onChange={selectPreset}
        />
        <DateField control={control} name="startDate" label="First day" />
        <DateField control={control} name="endDate" label="Last day" />
      </Group>
      {dateRangeSchema.isValidSync(range) && <PayrollReview range={range} />}
    </Page>
  );
}
