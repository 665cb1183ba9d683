import { useIsFocused } from '@react-navigation/native';
import {
  Suspense,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { IsLockedContext } from '@/contexts/lock';

const PENDING_PROMISE = new Promise<never>(() => {});

/**
 * Suspends `children`, which keep their state, while a navigator or the lock hides them with
 * `display: 'none'`. FlashList would measure each row as 0 high, and so render all of its data.
 */
export function LayoutGate({ children }: { children: ReactNode }) {
  const viewRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const isLocked = use(IsLockedContext);
  const [hasLayout, setHasLayout] = useState(true);
  useLayoutEffect(() => {
    if (!isFocused || isLocked)
      setHasLayout(viewRef.current?.offsetWidth !== 0);
  }, [isFocused, isLocked]);

  return (
    <View ref={viewRef} style={styles.area}>
      <Suspense>
        {!hasLayout && (!isFocused || isLocked) && PENDING_PROMISE}
        {children}
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
