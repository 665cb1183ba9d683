import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SelectSheet, type SelectOption } from '../SelectSheet';
import { Touchable } from '../Touchable';
import { FieldFrame, PickerBox, type FieldProps } from './FieldFrame';

interface SelectFieldProps<
  Values extends FieldValues,
  Value,
> extends FieldProps<Values> {
  options: readonly SelectOption<Value>[];
  placeholder?: string;
  icon?: LucideIcon;
  hasAvatars?: boolean;
  /** Called after the user picks a value. */
  onChange?: (value: Value) => void;
}

export function SelectField<Values extends FieldValues, Value>({
  control,
  name,
  options,
  placeholder = 'Choose',
  icon,
  hasAvatars,
  onChange,
  ...frameProps
}: SelectFieldProps<Values, Value>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(({ value }) => value === field.value);
  const text = selectedOption?.label ?? placeholder;
  return (
    <FieldFrame {...frameProps} errorText={fieldState.error?.message}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={() => setIsOpen(true)}
      >
        <PickerBox
          icon={icon}
          text={text}
          isPlaceholder={!selectedOption}
          hasError={fieldState.invalid}
          hasChevron
        />
      </Touchable>
      {isOpen && (
        <SelectSheet
          title={frameProps.label}
          options={options}
          value={selectedOption?.value}
          hasAvatars={hasAvatars}
          onClose={() => setIsOpen(false)}
          onSelect={(value) => {
            field.onChange(value);
            onChange?.(value);
          }}
        />
      )}
    </FieldFrame>
  );
}
