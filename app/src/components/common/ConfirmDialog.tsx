import { noteSchema } from '@shiftlark/domain/common';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { object } from 'yup';
import { useFormSubmit, useSchemaForm } from '@/hooks/common';
import type { ConfirmationRequest } from '@/services/common';
import { radii, spacing } from '@/theme';
import { Button } from './Button';
import { TextField } from './fields/TextField';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

const optionalNoteSchema = object({ note: noteSchema.defined() });
const requiredNoteSchema = object({ note: noteSchema.required('Add a note') });

export function ConfirmDialog({ request }: { request: ConfirmationRequest }) {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    note,
    resolve,
  } = request;
  const form = useSchemaForm(
    note?.isRequired ? requiredNoteSchema : optionalNoteSchema,
    { note: note?.initialValue ?? '' },
  );
  const { submitForm } = useFormSubmit(form, resolve);
  const cancelRequest = () => resolve(null);
  return (
    <Overlay>
      <Dialog
        visible
        dismissable={!note}
        dismissableBackButton
        onDismiss={cancelRequest}
        style={styles.dialog}
      >
        <View role="dialog" aria-label={title} style={styles.body}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text variant="figure" role="heading" aria-level={2}>
              {title}
            </Text>
            {message ? <Text color="neutral">{message}</Text> : null}
            {note && (
              <TextField
                control={form.control}
                name="note"
                label={note.label}
                isOptional={!note.isRequired}
                multiline
              />
            )}
            <Row wrap style={styles.actions}>
              <Button
                label={cancelLabel}
                variant="outlined"
                onPress={cancelRequest}
                style={styles.action}
              />
              <Button
                label={confirmLabel}
                tone={isDestructive ? 'danger' : 'primary'}
                onPress={submitForm}
                style={styles.action}
              />
            </Row>
          </ScrollView>
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    // On iOS, a percentage is relative to the outer view of Paper's Surface, so less than 100% clips the content.
    maxHeight: '100%',
    flexShrink: 1,
    marginVertical: spacing.md,
    marginHorizontal: spacing.screen,
    borderRadius: radii.group,
  },
  body: { flexShrink: 1, marginTop: 0 },
  content: { gap: spacing.md, padding: spacing.screen },
  actions: { marginTop: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
