import type { Appearance } from '@shiftlark/domain/settings';
import type { LocalDate } from '@shiftlark/domain/time';
import type { ComponentType, ReactNode } from 'react';

export interface ConnectivityMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm` by `mode`; `null` if unset. */
  value: string | null;
  /** The value that the picker opens at while `value` is `null`. */
  initialValue: string;
  /** `value` as screen readers announce it. */
  valueText: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange: (value: string) => void;
  /** The field that opens the picker when pressed. */
  children: ReactNode;
}

export interface CommonAdapters {
  connectivityMonitor: ConnectivityMonitor;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Applies `appearance` to system UI such as keyboards and pickers. */
  setSystemAppearance: (appearance: Appearance) => void;
}
