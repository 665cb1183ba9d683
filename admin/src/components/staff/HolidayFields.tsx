import { SimpleGrid } from '@mantine/core';
import {
  calculateEntitlementDays,
  getLeaveYear,
  getLeaveYearRange,
} from '@shiftlark/domain/leave';
import type { UserProfile } from '@shiftlark/domain/org';
import { formatDateRange, formatDateWithYear } from '@shiftlark/domain/time';
import { useWatch, type Control } from 'react-hook-form';
import { useSession } from '../../contexts/session-context';
import { NumberField, SelectField } from '../common/FormFields';
import { REGION_LABELS, toOptions } from '../org/labels';

/** `leaveAdjustments` must start with the current leave year and the next. */
export function HolidayFields({ control }: { control: Control<UserProfile> }) {
  const { org, today } = useSession();
  const workingDays = useWatch({ control, name: 'workingDays' });
  const leaveYearRange = getLeaveYearRange(getLeaveYear(today, org), org);
  const defaultDays = calculateEntitlementDays({
    workingDaysPerWeek: workingDays.length,
    leaveYearStartDate: leaveYearRange.startDate,
    fullTimeDays: org.defaultEntitlementDays,
  });

  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }}>
      <NumberField
        control={control}
        name="entitlementDays"
        label="Days for a full year"
        placeholder={`${defaultDays} (your default)`}
        description="Pro rata in the year they start or leave."
      />
      <SelectField
        control={control}
        name="region"
        label="Bank holiday region"
        data={toOptions({
          '': `Default (${REGION_LABELS[org.region]})`,
          ...REGION_LABELS,
        })}
      />
      <NumberField
        control={control}
        name="leaveAdjustments.0.carryOverDays"
        label="Days carried into this year"
        description={formatDateRange(leaveYearRange, formatDateWithYear)}
      />
      <NumberField
        control={control}
        name="leaveAdjustments.0.takenDays"
        label="Days already taken this year"
        description="Only leave that isn’t in Shiftlark."
      />
      <NumberField
        control={control}
        name="leaveAdjustments.1.carryOverDays"
        label="Days carried into next year"
      />
    </SimpleGrid>
  );
}
