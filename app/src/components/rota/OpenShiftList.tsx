import { sortBy } from '@shiftlark/domain/common';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Button, QueryList, Text } from '@/components/common';
import { useOpenShifts, usePickUpShift } from '@/hooks/rota/useOpenShifts';
import { ShiftCard } from './ShiftCard';
import { WarningList } from './WarningList';

export function OpenShiftList() {
  const query = useOpenShifts();
  const pickUp = usePickUpShift();
  return (
    <QueryList
      query={query}
      items={sortBy(query.data ?? [], ({ blocker }) =>
        Number(blocker !== null),
      )}
      getKey={({ shift }) => shift.id}
      empty={{
        icon: CalendarPlus,
        tone: 'violet',
        title: 'No open shifts',
        message: 'We’ll let you know when there’s one to pick up.',
      }}
      initialRowCount={5}
      renderItem={({ shift, blocker, warnings }) => (
        <ShiftCard
          shift={shift}
          footer={
            !blocker && (
              <Button
                fill
                size="small"
                variant="tonal"
                label="Pick up"
                isLoading={pickUp.pendingShiftId === shift.id}
                onPress={() => pickUp.confirmPickUp(shift, warnings)}
              />
            )
          }
        >
          {shift.note ? (
            <Text variant="small" numberOfLines={2}>
              {shift.note}
            </Text>
          ) : null}
          <WarningList
            blocker={blocker}
            blockerTone="neutral"
            warnings={warnings}
          />
        </ShiftCard>
      )}
    />
  );
}
