import {
  formatBreak,
  getPatternKey,
  type ShiftFormValues,
  type ShiftPattern,
  type SiteWeek,
} from '@shiftlark/domain/rota';
import {
  formatDate,
  formatDayMonth,
  getWeekRange,
  listDates,
  type LocalDate,
} from '@shiftlark/domain/time';
import { memo } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import {
  Chip,
  DayLabel,
  FieldFrame,
  Row,
  SelectField,
  TextField,
  TimeField,
  Touchable,
  type SelectOption,
} from '@/components/common';
import { useSession } from '@/hooks/common';
import { useRotaWeek } from '@/hooks/rota/useRotaEditor';
import { useSiteStaff } from '@/hooks/rota/useShifts';
import { createThemedStyles, radii } from '@/theme';
import { MAX_CELL_FONT_SCALE } from './GridCell';

interface ShiftFieldsProps extends SiteWeek {
  form: UseFormReturn<ShiftFormValues>;
  /** Selectable before the staff list has loaded. */
  initialUser: { id: string | null; name: string } | undefined;
  allowsMultipleDays: boolean;
}

function UserField({ form, siteId, initialUser }: ShiftFieldsProps) {
  const staff = useSiteStaff(siteId).data ?? [];
  const options: SelectOption<string | null>[] = staff.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  if (initialUser?.id && !staff.some(({ id }) => id === initialUser.id))
    options.unshift({ value: initialUser.id, label: initialUser.name });
  if (useSession().org.features.openShifts || initialUser?.id === null)
    options.unshift({ value: null, label: 'Open shift' });
  return (
    <SelectField
      control={form.control}
      name="userId"
      label="Who"
      options={options}
      hasAvatars
    />
  );
}

function DaysField({ form, weekStart, allowsMultipleDays }: ShiftFieldsProps) {
  const styles = useStyles();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'dates',
  });

  function renderDay(date: LocalDate) {
    const isSelected = field.value.includes(date);
    const toggledDates = isSelected
      ? field.value.filter((other) => other !== date)
      : [...field.value, date].sort();
    return (
      <Touchable
        key={date}
        role={allowsMultipleDays ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        aria-label={formatDate(date)}
        onPress={() =>
          field.onChange(allowsMultipleDays ? toggledDates : [date])
        }
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <DayLabel
          date={date}
          color={isSelected ? 'onFill' : 'default'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        />
      </Touchable>
    );
  }

  return (
    <FieldFrame
      label={`${allowsMultipleDays ? 'Days' : 'Day'} in the week of ${formatDayMonth(weekStart)}`}
      errorText={fieldState.error?.message}
    >
      <Row gap={2}>{listDates(getWeekRange(weekStart)).map(renderDay)}</Row>
    </FieldFrame>
  );
}

export const ShiftFields = memo(function ShiftFields(props: ShiftFieldsProps) {
  const { form, siteId, weekStart } = props;
  const { control } = form;
  const patterns =
    useRotaWeek({ siteId, weekStart }).data?.recentPatterns ?? [];
  const [startTime, endTime, breakMin] = useWatch({
    control,
    name: ['startTime', 'endTime', 'breakMin'],
  });

  function renderPattern(pattern: ShiftPattern) {
    const key = getPatternKey(pattern);
    const isAmbiguous = patterns.some(
      (other) =>
        other !== pattern &&
        other.startTime === pattern.startTime &&
        other.endTime === pattern.endTime,
    );
    return (
      <Chip
        key={key}
        role="radio"
        label={`${pattern.startTime}–${pattern.endTime}${isAmbiguous ? ` · ${formatBreak(pattern.breakMin)}` : ''}`}
        isSelected={key === getPatternKey({ startTime, endTime, breakMin })}
        onPress={() => {
          for (const name of ['startTime', 'endTime', 'breakMin'] as const)
            form.setValue(name, pattern[name], {
              shouldDirty: true,
              shouldValidate: true,
            });
        }}
      />
    );
  }

  return (
    <>
      <UserField {...props} />
      <DaysField {...props} />
      {patterns.length > 0 && (
        <FieldFrame label="Recent times">
          <Row wrap>{patterns.map(renderPattern)}</Row>
        </FieldFrame>
      )}
      <Row align="flex-start">
        <TimeField fill control={control} name="startTime" label="Start" />
        <TimeField
          fill
          control={control}
          name="endTime"
          label="Finish"
          hint={endTime <= startTime ? 'Next day' : undefined}
        />
      </Row>
      <TextField
        control={control}
        name="breakMin"
        label="Break (minutes)"
        keyboardType="number-pad"
        selectTextOnFocus
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        multiline
        isOptional
      />
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedDay: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
}));
