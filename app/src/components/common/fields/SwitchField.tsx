import { useController, type FieldValues } from 'react-hook-form';
import { Column } from '../Layout';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { Text } from '../Text';
import type { FieldProps } from './FieldFrame';

type SwitchFieldProps<Values extends FieldValues> = Pick<
  FieldProps<Values>,
  'control' | 'name'
> &
  Omit<SwitchRowProps, 'value' | 'onChange'>;

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: SwitchFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap={0}>
      <SwitchRow
        isInline
        {...rowProps}
        value={Boolean(field.value)}
        onChange={field.onChange}
      />
      {fieldState.error && (
        <Text variant="small" color="danger" role="alert">
          {fieldState.error.message}
        </Text>
      )}
    </Column>
  );
}
