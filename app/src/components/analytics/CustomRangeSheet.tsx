import { dateRangeSchema } from '@shiftlark/domain/common';
import type { DateRange } from '@shiftlark/domain/time';
import { BottomSheet, Button, DateField } from '@/components/common';
import { useSchemaForm } from '@/hooks/common';

interface CustomRangeSheetProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function CustomRangeSheet({
  range: { startDate, endDate },
  onChange,
  onClose,
}: CustomRangeSheetProps) {
  const { control, handleSubmit } = useSchemaForm(dateRangeSchema, {
    startDate,
    endDate,
  });
  const submitRange = handleSubmit((range) => {
    onClose();
    onChange(range);
  });
  return (
    <BottomSheet
      title="Custom dates"
      onClose={onClose}
      footer={<Button label="Show report" onPress={submitRange} />}
    >
      <DateField control={control} name="startDate" label="First day" />
      <DateField control={control} name="endDate" label="Last day" />
    </BottomSheet>
  );
}
