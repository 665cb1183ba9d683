import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useKeyboardTop, useStore } from '@/hooks/common';
import { confirmationStore, snackbarStore } from '@/services/common';
import { radii, spacing } from '@/theme';
import { ConfirmDialog } from './ConfirmDialog';

const MIN_SNACKBAR_DURATION_MS = 4000;
const READING_MS_PER_CHARACTER = 80;

function SnackbarView({ text }: { text: string }) {
  // iOS reports 0 while Prefer Cross-Fade Transitions is enabled.
  const maxHeight = useKeyboardTop() || undefined;
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Portal>
      <View style={[styles.area, { maxHeight }]}>
        <Snackbar
          visible
          duration={Math.max(
            MIN_SNACKBAR_DURATION_MS,
            text.length * READING_MS_PER_CHARACTER,
          )}
          onDismiss={() => snackbarStore.setState(null)}
          pointerEvents="none"
          style={styles.snackbar}
        >
          {text}
        </Snackbar>
      </View>
    </Portal>
  );
}

/** Renders the output of `showSnackbar` and `requestConfirmation`. */
export function FeedbackHost() {
  const message = useStore(snackbarStore);
  const request = useStore(confirmationStore);
  return (
    <>
      {request && <ConfirmDialog key={request.id} request={request} />}
      {message && <SnackbarView key={message.id} text={message.text} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The margin clears the tab bar and a screen's footer button.
  area: { flex: 1, marginBottom: 76, pointerEvents: 'box-none' },
  snackbar: { marginHorizontal: spacing.screen, borderRadius: radii.control },
});
