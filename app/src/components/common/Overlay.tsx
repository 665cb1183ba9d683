import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** A portal whose area excludes the keyboard. */
export function Overlay({ children }: { children: ReactNode }) {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.area}>
        <View style={styles.area}>{children}</View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
});
