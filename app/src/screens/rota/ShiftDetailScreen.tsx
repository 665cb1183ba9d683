import { isShiftSwappable, type ShiftDetail } from '@shiftlark/domain/rota';
import { formatTimeRange, toLocalDate } from '@shiftlark/domain/time';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import {
  Avatar,
  Button,
  isAccessError,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  ScrollScreen,
  Section,
  Text,
} from '@/components/common';
import { ShiftFacts } from '@/components/rota/ShiftFacts';
import { WarningList } from '@/components/rota/WarningList';
import {
  useDeferredItems,
  useNow,
  useSession,
  useTimezone,
} from '@/hooks/common';
import { usePickUpShift } from '@/hooks/rota/useOpenShifts';
import { useShiftDetail } from '@/hooks/rota/useShifts';
import { openScreen, type ScreenProps } from '@/services/common';

const COLLEAGUE_PAGE_SIZE = 20;
const INITIAL_ROW_COUNT = 8;

function ColleagueList({
  colleagueShifts,
}: Pick<ShiftDetail, 'colleagueShifts'>) {
  const timezone = useTimezone();
  const [visibleCount, setVisibleCount] = useState(COLLEAGUE_PAGE_SIZE);
  const visibleShifts = useDeferredItems(
    colleagueShifts.slice(0, visibleCount),
    INITIAL_ROW_COUNT,
  );
  return (
    <Section title="Who else is on">
      {colleagueShifts.length === 0 && (
        <Text color="secondary">Nobody else is on the rota at this time.</Text>
      )}
      <ListGroup>
        {visibleShifts.map((shift) => (
          <ListRow
            key={shift.id}
            title={shift.userName}
            leading={<Avatar name={shift.userName} size={32} />}
            trailing={
              <Text variant="small" color="secondary" isTabular>
                {formatTimeRange(shift, timezone)}
              </Text>
            }
          />
        ))}
      </ListGroup>
      {colleagueShifts.length > visibleCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + COLLEAGUE_PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

export function ShiftDetailScreen({ route }: ScreenProps<'ShiftDetail'>) {
  const { org, user } = useSession();
  const now = useNow();
  const { query, shift: knownShift } = useShiftDetail(route.params.shiftId);
  const pickUp = usePickUpShift();
  const isAccessible = !isAccessError(query.error);

  function renderActions({ shift, userName, pickUpAssessment }: ShiftDetail) {
    const { id: shiftId, siteId, userId } = shift;
    const canSwap =
      org.features.swaps && userId === user.id && isShiftSwappable(shift, now);
    const canEdit =
      user.role === 'manager' &&
      user.siteIds.includes(siteId) &&
      shift.status !== 'cancelled';
    if (!canSwap && !canEdit && !pickUpAssessment) return null;
    return (
      <>
        {canEdit && (
          <Row wrap>
            <Button
              fill
              variant="outlined"
              label="Edit shift"
              onPress={() =>
                openScreen('ShiftForm', {
                  siteId,
                  date: toLocalDate(shift.start, org.timezone),
                  user: { id: userId, name: userName ?? '' },
                  shift,
                })
              }
            />
            <Button
              fill
              variant="outlined"
              label="Find cover"
              onPress={() => openScreen('FindCover', { shiftId })}
            />
          </Row>
        )}
        {canSwap && (
          <Button
            icon={ArrowLeftRight}
            label="Offer swap"
            onPress={() => openScreen('SwapColleague', { shift })}
          />
        )}
        {pickUpAssessment && (
          <>
            <WarningList {...pickUpAssessment} />
            <Button
              label="Pick up"
              isDisabled={pickUpAssessment.blocker !== null}
              isLoading={pickUp.pendingShiftId === shiftId}
              onPress={() =>
                pickUp.confirmPickUp(shift, pickUpAssessment.warnings)
              }
            />
          </>
        )}
      </>
    );
  }

  return (
    <ScrollScreen
      title="Shift"
      onRefresh={query.refetch}
      footer={isAccessible && query.data && renderActions(query.data)}
    >
      {isAccessible && knownShift && (
        <ShiftFacts
          shift={knownShift}
          userName={knownShift.userId === user.id ? null : query.data?.userName}
        />
      )}
      <QueryView query={query}>
        {({ shift, warnings, colleagueShifts }) => (
          <>
            <WarningList warnings={warnings} />
            {shift.status !== 'cancelled' && (
              <ColleagueList colleagueShifts={colleagueShifts} />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
