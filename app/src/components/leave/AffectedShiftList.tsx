import type { AffectedShift } from '@shiftlark/domain/leave';
import type { User } from '@shiftlark/domain/org';
import { formatShift } from '@shiftlark/domain/rota';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Button, Card, IconText, Section, Text } from '@/components/common';
import {
  useDeferredItems,
  useSession,
  useSiteNameGetter,
} from '@/hooks/common';
import { openScreen } from '@/services/common';

const INITIAL_CARD_COUNT = 4;

export function listManagedShifts(
  { role, siteIds }: User,
  shifts: AffectedShift[],
): AffectedShift[] {
  return shifts.filter(
    ({ siteId }) => role === 'manager' && siteIds.includes(siteId),
  );
}

interface AffectedShiftListProps {
  shifts: AffectedShift[];
  /** Offers a manager to turn shifts at their sites into open shifts. */
  onOpenShifts?: (shiftIds: string[]) => unknown;
}

export function AffectedShiftList({
  shifts,
  onOpenShifts,
}: AffectedShiftListProps) {
  const { user, org } = useSession();
  const getSiteName = useSiteNameGetter();
  const visibleShifts = useDeferredItems(shifts, INITIAL_CARD_COUNT);
  if (shifts.length === 0) return null;
  const managedShiftIds = listManagedShifts(user, shifts).map(({ id }) => id);

  function renderActions(shiftId: string) {
    return (
      <>
        {onOpenShifts && (
          <Button
            fill
            size="small"
            variant="outlined"
            label="Make open"
            onPress={() => onOpenShifts([shiftId])}
          />
        )}
        <Button
          fill
          size="small"
          variant="tonal"
          label="Find cover"
          onPress={() => openScreen('FindCover', { shiftId })}
        />
      </>
    );
  }

  return (
    <Section
      title="Shifts affected"
      action={
        onOpenShifts && managedShiftIds.length > 1
          ? { label: 'Open all', onPress: () => onOpenShifts(managedShiftIds) }
          : undefined
      }
    >
      {visibleShifts.map((shift) => (
        <Card
          key={shift.id}
          gap={2}
          footer={managedShiftIds.includes(shift.id) && renderActions(shift.id)}
        >
          <Text weight="medium" isTabular>
            {formatShift(shift, org.timezone)}
          </Text>
          <IconText icon={MapPin}>{getSiteName(shift.siteId)}</IconText>
        </Card>
      ))}
    </Section>
  );
}
