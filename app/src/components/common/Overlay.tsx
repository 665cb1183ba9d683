import { useEffect, useId, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from '@/hooks/common';
import { createStore } from '@/services/common';

/** The ids of the open modal overlays, topmost last. */
const modalIdsStore = createStore<string[]>([]);

/**
 * Hides `children` from screen readers while a modal other than `modalId` is topmost. Paper's
 * `accessibilityViewIsModal` exists only on iOS, and has no effect outside its own portal.
 */
export function AccessibilityLayer({
  modalId,
  children,
}: {
  modalId?: string;
  children: ReactNode;
}) {
  const isCovered = useStore(modalIdsStore).at(-1) !== modalId;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.area}
    >
      {children}
    </View>
  );
}

/** A portal for a modal, whose area excludes the keyboard. */
export function Overlay({ children }: { children: ReactNode }) {
  const modalId = useId();

  useEffect(() => {
    // KeyboardAvoidingView does not detect a keyboard that opened before it mounted.
    Keyboard.dismiss();
    const { getState, setState } = modalIdsStore;
    setState([...getState(), modalId]);
    return () => setState(getState().filter((id) => id !== modalId));
  }, [modalId]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.area}>
        <AccessibilityLayer modalId={modalId}>{children}</AccessibilityLayer>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
});
