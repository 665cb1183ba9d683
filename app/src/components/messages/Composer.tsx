import { formatCount } from '@shiftlark/domain/common';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Column, IconButton, Row, Text } from '@/components/common';
import { draftsByKey } from '@/services/messages/outbox';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  spacing,
  textVariants,
  useTheme,
} from '@/theme';

interface ComposerProps {
  /** The placeholder and the accessible name. */
  label: string;
  /** Unsent text is restored when a composer with the same key mounts. */
  draftKey: string;
  /** Longer text is kept, with an error, and cannot be sent. */
  maxLength: number;
  isSendDisabled?: boolean;
  /** Receives the trimmed text. */
  onSend: (text: string) => void;
}

/** A growing text input with a send button, for a `Screen`'s footer. */
export function Composer({
  label,
  draftKey,
  maxLength,
  isSendDisabled,
  onSend,
}: ComposerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [text, setText] = useState(draftsByKey.get(draftKey) ?? '');
  const trimmedText = text.trim();
  const excessLength = trimmedText.length - maxLength;

  function updateText(nextText: string) {
    draftsByKey.set(draftKey, nextText);
    setText(nextText);
  }

  function sendText() {
    // `text` changes only at the next render, which a double tap can precede.
    if (!draftsByKey.get(draftKey)) return;
    updateText('');
    onSend(trimmedText);
  }

  return (
    <Column gap={spacing.sm}>
      {excessLength > 0 && (
        <Text variant="small" color="danger" role="alert">
          That’s {formatCount(excessLength, 'character')} over the limit of{' '}
          {maxLength.toLocaleString('en-GB')}.
        </Text>
      )}
      <Row align="flex-end">
        <View style={styles.field}>
          {/* An invisible copy of the text gives the input its height. */}
          <Text
            aria-hidden
            numberOfLines={5}
            style={[styles.input, styles.sizer]}
          >{`${text}\u200b`}</Text>
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.secondaryText}
            value={text}
            onChangeText={updateText}
            style={[styles.input, StyleSheet.absoluteFill]}
          />
        </View>
        <IconButton
          isFilled
          icon={ArrowUp}
          label="Send"
          isDisabled={isSendDisabled || !trimmedText || excessLength > 0}
          onPress={sendText}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { flex: 1 },
  sizer: { opacity: 0 },
  input: {
    ...textVariants.body,
    paddingHorizontal: spacing.card,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    color: colors.text,
    backgroundColor: colors.background,
  },
}));
