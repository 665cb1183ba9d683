import {
  formatDate,
  formatDateWithYear,
  type LocalDate,
} from '@shiftlark/domain/time';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAdapters, useToday } from '@/hooks/common';
import { IconButton } from '../IconButton';
import { FieldFrame, PickerBox, type FieldProps } from './FieldFrame';

interface TimeFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  /** Called after the user picks a value, such as to adjust a dependent field. */
  onChange?: (value: string) => void;
}

interface DateFieldProps<
  Values extends FieldValues,
> extends TimeFieldProps<Values> {
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

function clampDate(date: LocalDate, minDate = date, maxDate = date): LocalDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}

function DateTimeField<Values extends FieldValues>({
  mode,
  control,
  name,
  minDate,
  maxDate,
  onChange,
  ...frameProps
}: DateFieldProps<Values> & { mode: 'date' | 'time' }) {
  const { DateTimePicker } = useAdapters();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const value = (field.value as string | null | undefined) || null;

  // A half-width field has no room for both a date and an icon.
  const dateIcon = frameProps.fill ? undefined : Calendar;

  function formatValue(): string {
    if (!value) return 'Choose';
    if (mode === 'time') return value;
    return value.startsWith(today.slice(0, 4))
      ? formatDate(value)
      : formatDateWithYear(value);
  }

  return (
    <FieldFrame {...frameProps} errorText={fieldState.error?.message}>
      <View>
        <DateTimePicker
          mode={mode}
          label={frameProps.label}
          value={value}
          valueText={formatValue()}
          initialValue={
            mode === 'date' ? clampDate(today, minDate, maxDate) : '09:00'
          }
          minDate={minDate}
          maxDate={maxDate}
          onChange={(nextValue) => {
            field.onChange(nextValue);
            onChange?.(nextValue);
          }}
        >
          <PickerBox
            icon={mode === 'date' ? dateIcon : Clock}
            text={formatValue()}
            isPlaceholder={!value}
            hasError={fieldState.invalid}
          />
        </DateTimePicker>
        {frameProps.isOptional && value && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              label={`Clear ${mode}`}
              color="secondary"
              onPress={() => field.onChange(null)}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

/** The value is `YYYY-MM-DD`. With `isOptional`, it can be cleared to `null`. */
export function DateField<Values extends FieldValues>(
  props: DateFieldProps<Values>,
) {
  return <DateTimeField {...props} mode="date" />;
}

/** The value is `HH:mm`. With `isOptional`, it can be cleared to `null`. */
export function TimeField<Values extends FieldValues>(
  props: TimeFieldProps<Values>,
) {
  return <DateTimeField {...props} mode="time" />;
}

const styles = StyleSheet.create({
  clearButton: { position: 'absolute', top: 3, right: 3 },
});
