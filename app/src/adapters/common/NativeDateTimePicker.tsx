import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';
import { fonts, radii } from '@/theme';
import type { DateTimePickerProps } from './types';

const CODECS_BY_MODE = {
  // Android applies the date limits in the device's time zone, whatever `timeZoneName` is.
  date: {
    timeZoneName: undefined,
    parseValue: (value: string) => new Date(`${value}T12:00:00`),
    formatValue: (date: Date) =>
      new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
        .toISOString()
        .slice(0, 10),
  },
  // UTC has no skipped or repeated times.
  time: {
    timeZoneName: 'UTC',
    parseValue: (value: string) => new Date(`2000-01-01T${value}:00Z`),
    formatValue: (date: Date) => date.toISOString().slice(11, 16),
  },
};

/** Opens the system dialog on Android, and the system picker in a dialog on iOS. */
export function NativeDateTimePicker({
  mode,
  label,
  value,
  initialValue,
  valueText,
  minDate,
  maxDate,
  onChange,
  children,
}: DateTimePickerProps) {
  /** The unconfirmed selection while the iOS dialog is open. */
  const [draftValue, setDraftValue] = useState<string | null>(null);
  const selectedValue = draftValue ?? value ?? initialValue;
  const { timeZoneName, parseValue, formatValue } = CODECS_BY_MODE[mode];
  const pickerProps = {
    mode,
    timeZoneName,
    value: parseValue(selectedValue),
    minimumDate: minDate ? parseValue(minDate) : undefined,
    maximumDate: maxDate ? parseValue(maxDate) : undefined,
  };

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setDraftValue(selectedValue);
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_, date) => onChange(formatValue(date)),
    });
  }

  function confirmDraft() {
    onChange(selectedValue);
    setDraftValue(null);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {draftValue !== null && (
        <Portal>
          <Dialog
            visible
            onDismiss={() => setDraftValue(null)}
            style={styles.dialog}
          >
            <DateTimePicker
              {...pickerProps}
              display={mode === 'date' ? 'inline' : 'spinner'}
              locale="en-GB"
              onValueChange={(_, date) => setDraftValue(formatValue(date))}
              style={styles.picker}
            />
            <Button onPress={confirmDraft} labelStyle={styles.doneLabel}>
              Done
            </Button>
          </Dialog>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  dialog: { borderRadius: radii.group, marginHorizontal: 12 },
  picker: { alignSelf: 'center', marginTop: 8 },
  doneLabel: { fontFamily: fonts.semibold, fontSize: 16, paddingVertical: 6 },
});
