import type { Appearance } from '@shiftlark/domain/settings';
import { createStore } from '../common/store';
import { createVersionedStorage } from '../common/versioned-storage';

const appearanceStorage = createVersionedStorage<Appearance>({
  key: 'appearance',
  version: 1,
});

/** `null` until `restoreAppearance` completes. */
export const appearanceStore = createStore<Appearance | null>(null);

export async function restoreAppearance(): Promise<void> {
  appearanceStore.setState(
    (await appearanceStorage.readValue().catch(() => null)) ?? 'system',
  );
}

export function saveAppearance(appearance: Appearance): Promise<void> {
  appearanceStore.setState(appearance);
  return appearanceStorage.writeValue(appearance);
}
