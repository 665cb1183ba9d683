import { Chip, Group, Input, NativeSelect } from '@mantine/core';
import { sortBy } from '@shiftlark/domain/common';
import type { UserProfile } from '@shiftlark/domain/org';
import { WEEKDAY_NAMES } from '@shiftlark/domain/time';
import { useWatch, type Control } from 'react-hook-form';
import { listFirstWeekdays } from '../../services/staff-import/parse-working-pattern';
import { Field, SwitchField } from '../common/FormFields';

const DAY_COUNT_OPTIONS = [
  { value: '0', label: 'Choose', disabled: true },
  ...listFirstWeekdays(7).map(String),
];

export function WorkingPatternFields({
  control,
}: {
  control: Control<UserProfile>;
}) {
  const hasVariablePattern = useWatch({ control, name: 'hasVariablePattern' });
  return (
    <>
      <SwitchField
        control={control}
        name="hasVariablePattern"
        label="Their days change from week to week"
        description="They choose the days they would have worked when they ask for leave."
      />
      <Field control={control} name="workingDays">
        {({ value, onChange, error, ref }) =>
          hasVariablePattern ? (
            <NativeSelect
              ref={ref}
              label="Usual days a week"
              data={DAY_COUNT_OPTIONS}
              value={value.length}
              error={error}
              onChange={({ target }) =>
                onChange(listFirstWeekdays(Number(target.value)))
              }
            />
          ) : (
            <Input.Wrapper
              label="Working days"
              labelElement="div"
              error={error}
              role="group"
              aria-label="Working days"
            >
              <Chip.Group
                multiple
                value={value.map(String)}
                onChange={(weekdays) =>
                  onChange(sortBy(weekdays, Number).map(Number))
                }
              >
                <Group gap={6}>
                  {WEEKDAY_NAMES.map((name, index) => (
                    <Chip
                      key={name}
                      ref={index === 0 ? ref : undefined}
                      value={String(index + 1)}
                    >
                      {name.slice(0, 3)}
                    </Chip>
                  ))}
                </Group>
              </Chip.Group>
            </Input.Wrapper>
          )
        }
      </Field>
      <SwitchField
        control={control}
        name="hasWeeklyHoursOptOut"
        label="Opted out of the 48-hour week"
        description="Only with their written agreement. It never applies under 18."
      />
    </>
  );
}
