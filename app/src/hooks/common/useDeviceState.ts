import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { startTransition, use, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { IsLockedContext } from '@/contexts/lock';
import type { ReadonlyStore } from '@/services/common/store';
import { useStore } from './useStore';

const onlineStore: ReadonlyStore<boolean> = {
  subscribe: (listener) => onlineManager.subscribe(listener),
  getState: () => onlineManager.isOnline(),
};

const foregroundStore: ReadonlyStore<boolean> = {
  subscribe: (listener) => focusManager.subscribe(listener),
  getState: () => focusManager.isFocused(),
};

const keyboardTopStore: ReadonlyStore<number | undefined> = {
  subscribe(listener) {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', listener),
      Keyboard.addListener('keyboardDidHide', listener),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  getState: () =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
};

/** The y coordinate of the keyboard's top edge, or `undefined` while it is closed. */
export function useKeyboardTop(): number | undefined {
  return useStore(keyboardTopStore);
}

export function useIsOnline(): boolean {
  return useStore(onlineStore);
}

export function useIsForeground(): boolean {
  return useStore(foregroundStore);
}

/** True while the calling screen is focused and the app is in the foreground and unlocked. */
export function useIsScreenVisible(): boolean {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(() => navigation.isFocused());
  // `useIsFocused` would re-render the covered screen before the new one is painted.
  useFocusEffect(
    useCallback(() => {
      setIsFocused(true);
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );
  const isForeground = useIsForeground();
  return isFocused && isForeground && !use(IsLockedContext);
}
