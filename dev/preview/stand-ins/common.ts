import type { CommonAdapters } from '@/adapters/common/types';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { networkStore } from './network';

export const commonStandIns: CommonAdapters = {
  connectivityMonitor: {
    subscribe(listener) {
      const reportState = () => listener(networkStore.getState() !== 'offline');
      reportState();
      return networkStore.subscribe(reportState);
    },
  },
  DateTimePicker: BrowserDateTimePicker,
  setSystemAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? '' : appearance;
  },
};
