import {
  findRangePreset,
  formatReportRange,
  RANGE_PRESETS,
  type SiteRange,
} from '@shiftlark/domain/analytics';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Chip, Row, SelectSheet } from '@/components/common';
import { useSiteLabel } from '@/hooks/analytics/useSiteLabel';
import { useSession, useToday } from '@/hooks/common';
import { CustomRangeSheet } from './CustomRangeSheet';

interface FilterBarProps {
  filter: SiteRange;
  onChange: (changes: Partial<SiteRange>) => void;
}

const CUSTOM_LABEL = 'Custom dates';

export function FilterBar({ filter, onChange }: FilterBarProps) {
  const today = useToday();
  const { siteIds } = useSession().user;
  const getSiteLabel = useSiteLabel();
  const [openSheet, setOpenSheet] = useState<
    'preset' | 'custom' | 'site' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  const rangeLabel = findRangePreset(filter, today)?.label ?? CUSTOM_LABEL;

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
      {siteIds.length > 1 && (
        <Chip
          icon={MapPin}
          label={getSiteLabel(filter.siteId)}
          onPress={() => setOpenSheet('site')}
        />
      )}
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
          range={filter}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'site' && (
        <SelectSheet
          title="Site"
          options={[undefined, ...siteIds].map((siteId) => ({
            value: siteId,
            label: getSiteLabel(siteId),
          }))}
          value={filter.siteId}
          onSelect={(siteId) => onChange({ siteId })}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
