import { formatShift, type ShiftSummary } from '@shiftlark/domain/rota';
import { randomUUID } from 'expo-crypto';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {
  Card,
  Column,
  Icon,
  QueryList,
  Row,
  Screen,
  Text,
} from '@/components/common';
import { SwapShift } from '@/components/rota/SwapCard';
import { useTimezone } from '@/hooks/common';
import { useOfferSwap, useSwapOptions } from '@/hooks/rota/useSwaps';
import {
  closeScreen,
  openScreen,
  requestConfirmation,
  type ScreenProps,
} from '@/services/common';

export function OfferSwapScreen({ route }: ScreenProps<'OfferSwap'>) {
  const { shift, colleague } = route.params;
  const timezone = useTimezone();
  const query = useSwapOptions({
    shiftId: shift.id,
    colleagueId: colleague.id,
  });
  const offer = useOfferSwap();
  const shiftText = formatShift(shift, timezone);

  async function confirmOffer(toShift: ShiftSummary) {
    const confirmation = await requestConfirmation({
      title: 'Offer this swap?',
      message: `You give ${shiftText}\nYou take ${formatShift(toShift, timezone)}\n\n${colleague.name} needs to accept, then a manager needs to approve it.`,
      confirmLabel: 'Send offer',
    });
    // The server refuses a second pending swap of the same shifts, so each attempt can have a new id.
    if (confirmation)
      offer.mutate(
        { id: randomUUID(), fromShiftId: shift.id, toShiftId: toShift.id },
        { onSuccess: () => openScreen('Rota', { tab: 'swaps' }) },
      );
  }

  return (
    <Screen
      title={`Swap with ${colleague.name}`}
      subtitle={`Your shift: ${shiftText}`}
    >
      <QueryList
        query={query}
        items={query.data}
        getKey={(option) => option.shift.id}
        header={
          <Text variant="small" color="secondary">
            Choose the shift you’d work instead. Any that would clash are left
            out.
          </Text>
        }
        empty={{
          icon: ArrowLeftRight,
          title: 'No shifts to swap',
          message: `None of ${colleague.name}’s shifts within four weeks of yours fit you both.`,
          action: { label: 'Choose someone else', onPress: closeScreen },
        }}
        renderItem={(option) => (
          <Card
            testID="swap-option"
            onPress={() => offer.isPending || confirmOffer(option.shift)}
          >
            <Row>
              <Column fill>
                <SwapShift {...option} />
              </Column>
              <Icon icon={ArrowLeftRight} color="primary" />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
