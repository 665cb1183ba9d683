import { useController, type FieldValues } from 'react-hook-form';
import { Chip, type ChoiceOption } from '../Chips';
import { Row } from '../Layout';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChipsFieldProps<
  Values extends FieldValues,
  Value,
> extends FieldProps<Values> {
  options: readonly ChoiceOption<Value>[];
  /** Makes the form value an array, in the order of `options`. */
  isMultiple?: boolean;
  /** Called with the pressed option's value. */
  onChange?: (value: Value) => void;
}

export function ChipsField<Values extends FieldValues, Value>({
  control,
  name,
  options,
  isMultiple,
  onChange,
  ...frameProps
}: ChipsFieldProps<Values, Value>) {
  const { field, fieldState } = useController({ control, name });
  const selectedValues = (
    isMultiple ? (field.value ?? []) : [field.value]
  ) as Value[];

  function toggleOption(pressedValue: Value) {
    const isSelectedAfterPress = (value: Value) =>
      selectedValues.includes(value) !== (value === pressedValue);
    field.onChange(
      isMultiple
        ? options.map(({ value }) => value).filter(isSelectedAfterPress)
        : pressedValue,
    );
    onChange?.(pressedValue);
  }

  return (
    <FieldFrame {...frameProps} errorText={fieldState.error?.message}>
      <Row
        wrap
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={frameProps.label}
      >
        {options.map(({ value, label }) => (
          <Chip
            key={String(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={label}
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleOption(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
