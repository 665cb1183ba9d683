import { useSyncExternalStore } from 'react';
import type { ReadonlyStore } from '@/services/common/store';

export function useStore<State>(store: ReadonlyStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
