import { getWeekRange } from '@shiftlark/domain/time';
import { useToday } from '@/hooks/common';
import type { ScreenProps } from '@/services/common';
import { TeamHoursScreen } from './TeamHoursScreen';
import { UserHoursScreen } from './UserHoursScreen';

export function ReportsRunScreen({
  route,
  navigation,
}: ScreenProps<'ReportsRun'>) {
  const week = getWeekRange(useToday());
  const {
    startDate = week.startDate,
    endDate = week.endDate,
    siteId,
    userId,
  } = route.params ?? {};
  const filter = { startDate, endDate, siteId };
  return userId ? (
    <UserHoursScreen route={{ params: { ...filter, userId } }} />
  ) : (
    <TeamHoursScreen
      filter={filter}
      onFilterChange={(changes) => navigation.setParams(changes)}
    />
  );
}
