import {
  findRangePreset,
  formatReportRange,
  RANGE_PRESETS,
} from '@shiftlark/domain/analytics';
import type { DateRange } from '@shiftlark/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Chip, Row, SelectSheet, Text } from '@/components/common';
import { useToday } from '@/hooks/common';
import { CustomRangeSheet } from './CustomRangeSheet';

interface RangePickerProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

const CUSTOM_LABEL = 'Custom dates';

export function RangePicker({ range, onChange }: RangePickerProps) {
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'preset' | 'custom' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const rangeLabel = findRangePreset(range, today)?.label ?? CUSTOM_LABEL;

  function selectRange(selectedLabel: string): void {
    const preset = RANGE_PRESETS.find(({ label }) => label === selectedLabel);
    if (preset) onChange(preset.getRange(today));
    else setOpenSheet('custom');
  }

  return (
    <Row wrap>
      <Chip
        icon={CalendarDays}
        label={rangeLabel}
        onPress={() => setOpenSheet('preset')}
      />
      <Text variant="label" color="secondary">
        {formatReportRange(range)}
      </Text>
      {openSheet === 'preset' && (
        <SelectSheet
          title="Dates"
          options={[
            ...RANGE_PRESETS.map(({ label, getRange }) => ({
              value: label,
              label,
              description: formatReportRange(getRange(today)),
            })),
            {
              value: CUSTOM_LABEL,
              label: CUSTOM_LABEL,
              description: 'Up to a year',
            },
          ]}
          value={rangeLabel}
          onSelect={selectRange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'custom' && (
        <CustomRangeSheet
          range={range}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
