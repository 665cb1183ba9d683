import { Appearance } from 'react-native';
import { connectivityMonitor } from './connectivity-monitor';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import type { CommonAdapters } from './types';

export const nativeCommonAdapters: CommonAdapters = {
  connectivityMonitor,
  DateTimePicker: NativeDateTimePicker,
  setSystemAppearance: (appearance) =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};
