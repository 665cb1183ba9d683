import { formatWeekday, type LocalDate } from '@shiftlark/domain/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';
import { QueryList } from '@/components/common';
import { useRotaDayRows } from '@/hooks/rota/useRotaEditor';
import { openScreen } from '@/services/common';
import { ShiftCard } from './ShiftCard';
import { WarningList } from './WarningList';

export function RotaDayList({
  siteId,
  date,
}: {
  siteId: string;
  date: LocalDate;
}) {
  const query = useRotaDayRows(siteId, date);
  return (
    <QueryList
      query={query}
      items={query.data}
      header={<View />}
      getKey={({ shift }) => shift.id}
      empty={{
        icon: CalendarDays,
        title: `No shifts on ${formatWeekday(date)}`,
        message: 'Add one with the + button, or copy an earlier week.',
      }}
      renderItem={({ shift, userName, warnings }) => {
        const user = { id: shift.userId, name: userName ?? 'Open shift' };
        return (
          <ShiftCard
            shift={shift}
            title={user.name}
            onPress={() =>
              openScreen('ShiftForm', { siteId, date, user, shift })
            }
          >
            <WarningList warnings={warnings} />
          </ShiftCard>
        );
      }}
    />
  );
}
