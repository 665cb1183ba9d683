import { Group, NativeSelect, Radio, SimpleGrid, Stack } from '@mantine/core';
import type { OrgSettings } from '@shiftlark/domain/org';
import { MONTH_NAMES } from '@shiftlark/domain/time';
import type { Control } from 'react-hook-form';
import { Field, NumberField } from '../common/FormFields';

function toNumberedOptions(labels: string[]) {
  return labels.map((label, index) => ({
    label,
    value: String(index + 1).padStart(2, '0'),
  }));
}

const DAY_OPTIONS = toNumberedOptions(
  Array.from({ length: 31 }, (_, index) => String(index + 1)),
);
const MONTH_OPTIONS = toNumberedOptions(MONTH_NAMES);

export function HolidaySettings({
  control,
}: {
  control: Control<OrgSettings>;
}) {
  return (
    <>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <Field control={control} name="leaveYearStart">
          {({ value, onChange, error, ref }) => {
            const [month, day] = value.split('-');
            return (
              <Group grow align="flex-start" gap="xs">
                <NativeSelect
                  ref={ref}
                  label="Leave year starts"
                  data={DAY_OPTIONS}
                  value={day}
                  error={error}
                  onChange={({ target }) =>
                    onChange(`${month}-${target.value}`)
                  }
                />
                <NativeSelect
                  label="Month"
                  data={MONTH_OPTIONS}
                  value={month}
                  onChange={({ target }) => onChange(`${target.value}-${day}`)}
                />
              </Group>
            );
          }}
        </Field>
        <NumberField
          control={control}
          name="defaultEntitlementDays"
          label="Days a year for a five-day week"
          placeholder="28 (the statutory 5.6 weeks)"
          description="Worked out pro rata for part-timers, starters and leavers."
        />
      </SimpleGrid>
      <Field control={control} name="entitlementIncludesBankHolidays">
        {({ value, onChange }) => (
          <Radio.Group
            label="Do those days include bank holidays?"
            value={String(value)}
            onChange={(choice) => onChange(choice === 'true')}
          >
            <Stack gap="xs" mt={4}>
              <Radio
                value="true"
                label="Yes, bank holidays on someone’s working days come off their total"
              />
              <Radio value="false" label="No, bank holidays are on top" />
            </Stack>
          </Radio.Group>
        )}
      </Field>
    </>
  );
}
