import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { createThemedStyles, radii } from '@/theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { INPUT_HEIGHT } from '../TextInput';

interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** Sets `flex: 1`, for fields that share a row. */
  fill?: boolean;
}

export interface FieldProps<
  Values extends FieldValues,
> extends FieldLabelProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

interface FieldFrameProps extends FieldLabelProps {
  errorText?: string;
  children: ReactNode;
}

/** A label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  fill,
  errorText,
  children,
}: FieldFrameProps) {
  return (
    <Column gap={6} fill={fill}>
      <Row justify="space-between" wrap>
        <Text variant="label">{label}</Text>
        {isOptional && (
          <Text variant="caption" color="secondary">
            Optional
          </Text>
        )}
      </Row>
      {children}
      {errorText ? (
        <Text variant="small" color="danger" role="alert">
          {errorText}
        </Text>
      ) : null}
      {hint && !errorText ? (
        <Text variant="caption" weight="regular" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface PickerBoxProps {
  icon?: LucideIcon;
  text: string;
  isPlaceholder: boolean;
  hasError: boolean;
  hasChevron?: boolean;
}

/** The value of a field that opens a picker, styled as an input. */
export function PickerBox({
  icon,
  text,
  isPlaceholder,
  hasError,
  hasChevron,
}: PickerBoxProps) {
  const styles = useStyles();
  return (
    <Row style={[styles.box, hasError && styles.invalidBox]}>
      {icon && <Icon icon={icon} />}
      <Text color={isPlaceholder ? 'secondary' : 'default'} style={styles.text}>
        {text}
      </Text>
      {hasChevron && <Icon icon={ChevronDown} />}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    minHeight: INPUT_HEIGHT,
    paddingLeft: 13,
    paddingRight: 8,
    paddingVertical: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
  },
  invalidBox: {
    borderWidth: 2,
    paddingLeft: 12,
    borderColor: tones.danger.text,
  },
  text: { flex: 1 },
}));
