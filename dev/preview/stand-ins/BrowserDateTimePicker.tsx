import { View } from 'react-native';
import type { DateTimePickerProps } from '@/adapters/common/types';
import { isValidDate } from '@shiftlark/domain/time';

/** Covers the field with a transparent browser input, which opens the browser's own picker. */
export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minDate,
  maxDate,
  onChange,
  children,
}: DateTimePickerProps) {
  return (
    <View>
      {children}
      <input
        className="date-time-input"
        type={mode}
        aria-label={label}
        value={value ?? ''}
        min={minDate}
        max={maxDate}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) =>
          (mode === 'date' ? isValidDate(target.value) : target.value) &&
          onChange(target.value)
        }
      />
    </View>
  );
}
