import type { Session } from '@shiftlark/domain/auth';
import { hasEmploymentEnded, hasRole } from '@shiftlark/domain/org';
import type { LocalDate } from '@shiftlark/domain/time';
import type { ScreenName } from '@/services/common';
import type { ScreenAccess, ScreenDefinition } from './area-definition';
import { areas } from './areas';

export type ScreenMap = ReadonlyMap<ScreenName, ScreenDefinition<object>>;

export const screenEntries = areas.flatMap((area) =>
  Object.entries(area.screens),
) as [ScreenName, ScreenDefinition<object>][];

export function selectAvailableScreens(
  { user, org }: Session,
  today: LocalDate,
  isFinishingLastShift: boolean,
): ScreenMap {
  const isAvailable = ({
    role = 'employee',
    features,
    allowsLeaver,
  }: ScreenAccess) =>
    hasRole(user, role) &&
    (features?.some((feature) => org.features[feature]) ?? true) &&
    (allowsLeaver || !hasEmploymentEnded(user, today));
  return new Map(
    screenEntries.filter(
      ([name, screen]) =>
        isAvailable(screen) || (name === 'Clock' && isFinishingLastShift),
    ),
  );
}
