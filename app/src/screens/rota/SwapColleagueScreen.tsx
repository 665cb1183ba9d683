import { formatShift } from '@shiftlark/domain/rota';
import { PersonPickerScreen } from '@/components/common';
import { useSession } from '@/hooks/common';
import { useSiteStaff } from '@/hooks/rota/useShifts';
import { openScreen, type ScreenProps } from '@/services/common';

export function SwapColleagueScreen({ route }: ScreenProps<'SwapColleague'>) {
  const { shift } = route.params;
  const { org, user } = useSession();
  const query = useSiteStaff(shift.siteId);
  return (
    <PersonPickerScreen
      title="Choose a colleague"
      subtitle={`Your shift: ${formatShift(shift, org.timezone)}`}
      query={query}
      people={query.data?.filter(({ id }) => id !== user.id)}
      empty={{
        title: 'Nobody to swap with',
        message: 'Nobody else works at this shift’s site.',
      }}
      onSelect={(colleague) => openScreen('OfferSwap', { shift, colleague })}
    />
  );
}
