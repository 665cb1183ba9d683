import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { MIN_TOUCH_SIZE, radii, useTheme } from '@/theme';
import { Icon } from './Icon';

export const INPUT_HEIGHT = 50;
const INPUT_PADDING = 14;

export interface TextInputProps extends Omit<
  ComponentProps<typeof PaperTextInput>,
  'label' | 'left' | 'right' | 'mode'
> {
  /** The accessible name. */
  label: string;
  icon?: LucideIcon;
  /** An `IconButton` at the end of the input. */
  trailing?: ReactNode;
}

export function TextInput({
  label,
  icon,
  trailing,
  style,
  contentStyle,
  ...props
}: TextInputProps) {
  const { colors } = useTheme();
  return (
    <View>
      <PaperTextInput
        dense
        mode="outlined"
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        outlineStyle={styles.outline}
        {...props}
        style={[
          { backgroundColor: colors.surface },
          !props.multiline && styles.singleLine,
          style,
        ]}
        contentStyle={[
          // Paper sets its padding inline, which a style sheet cannot override on the web.
          {
            paddingLeft: icon ? MIN_TOUCH_SIZE : INPUT_PADDING,
            paddingRight: trailing ? INPUT_HEIGHT : INPUT_PADDING,
          },
          props.multiline && {
            minHeight: 104,
            paddingTop: INPUT_PADDING,
            paddingBottom: INPUT_PADDING,
          },
          contentStyle,
        ]}
      />
      {/* Paper renders its own icon slot as a button, even when it is decorative. */}
      {icon && (
        <View style={[styles.adornment, styles.icon]}>
          <Icon icon={icon} />
        </View>
      )}
      {trailing ? (
        <View style={[styles.adornment, styles.trailing]}>{trailing}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control },
  singleLine: { height: INPUT_HEIGHT },
  adornment: {
    position: 'absolute',
    top: 0,
    height: INPUT_HEIGHT,
    justifyContent: 'center',
  },
  icon: { left: INPUT_PADDING, pointerEvents: 'none' },
  trailing: { right: 3 },
});
