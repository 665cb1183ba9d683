import { addMinutes, diffMinutes, toLocalTime } from '@shiftlark/domain/time';
import {
  MAX_BREAK_COUNT,
  type EntryFormValues,
  type WorkTimes,
} from '@shiftlark/domain/timesheet';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, type Control } from 'react-hook-form';
import { Button, IconButton, Row, TimeField } from '@/components/common';
import { getCurrentTime, useTimezone } from '@/hooks/common';

const DEFAULT_BREAK_MIN = 30;

interface BreakFieldsProps {
  control: Control<EntryFormValues>;
  /** The times entered so far. */
  times: WorkTimes | null;
}

export function BreakFields({ control, times }: BreakFieldsProps) {
  const timezone = useTimezone();
  const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });

  /** Suggests a break about halfway through the time after the last one. */
  function addBreak({ start, end, breaks }: WorkTimes) {
    const earliestStart = breaks.at(-1)?.end ?? start;
    const slotCount = Math.floor(
      diffMinutes(earliestStart, end ?? getCurrentTime()) /
        DEFAULT_BREAK_MIN /
        2,
    );
    const getSlotTime = (slotIndex: number) =>
      toLocalTime(
        addMinutes(earliestStart, slotIndex * DEFAULT_BREAK_MIN),
        timezone,
      );
    append({
      startTime: getSlotTime(slotCount),
      endTime: getSlotTime(slotCount + 1),
    });
  }

  return (
    <>
      {fields.map(({ id }, index) => {
        const label = fields.length > 1 ? `Break ${index + 1}` : 'Break';
        return (
          <Row key={id} align="flex-end">
            <TimeField
              fill
              control={control}
              name={`breaks.${index}.startTime`}
              label={`${label} from`}
            />
            <TimeField
              fill
              control={control}
              name={`breaks.${index}.endTime`}
              label={`${label} to`}
            />
            <IconButton
              icon={X}
              color="secondary"
              label={`Remove ${label.toLowerCase()}`}
              onPress={() => remove(index)}
            />
          </Row>
        );
      })}
      <Button
        icon={Plus}
        label="Add a break"
        variant="tonal"
        size="small"
        isDisabled={!times || fields.length >= MAX_BREAK_COUNT}
        onPress={() => times && addBreak(times)}
      />
    </>
  );
}
