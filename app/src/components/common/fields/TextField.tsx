import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { IconButton } from '../IconButton';
import { TextInput, type TextInputProps } from '../TextInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextInputProps, 'value' | 'ref'>;

function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  fill,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      isOptional={isOptional}
      fill={fill}
      errorText={fieldState.error?.message}
    >
      <TextInput
        {...inputProps}
        ref={ref}
        label={label}
        value={String(value ?? '')}
        error={fieldState.invalid}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </FieldFrame>
  );
}

/** The form value is the typed string; a yup number schema casts it on submit. */
export const TextField = memo(
  ControlledTextField,
) as typeof ControlledTextField;

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color="secondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
