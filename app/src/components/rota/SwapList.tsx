import { sortBy } from '@shiftlark/domain/common';
import { isSwapPending, type SwapRow } from '@shiftlark/domain/rota';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { Button, QueryList } from '@/components/common';
import { useNow, useSession } from '@/hooks/common';
import {
  useAnswerSwap,
  useSwaps,
  useWithdrawSwap,
} from '@/hooks/rota/useSwaps';
import { requestConfirmation } from '@/services/common';
import { SwapCard } from './SwapCard';

function confirmEndingSwap(confirmLabel: string) {
  return requestConfirmation({
    title: `${confirmLabel} this swap?`,
    message: 'You’ll both keep the shifts you have now.',
    confirmLabel,
    isDestructive: true,
  });
}

export function SwapList() {
  const { user } = useSession();
  const now = useNow();
  const query = useSwaps();
  const answer = useAnswerSwap();
  const withdrawal = useWithdrawSwap();

  function renderActions({
    id: swapId,
    status,
    fromUserId,
    assessments,
  }: SwapRow) {
    if (fromUserId === user.id) {
      return (
        <Button
          fill
          size="small"
          variant="outlined"
          tone="danger"
          label="Withdraw"
          isLoading={
            withdrawal.isPending && withdrawal.variables?.swapId === swapId
          }
          onPress={async () =>
            (await confirmEndingSwap('Withdraw')) &&
            withdrawal.mutate({ swapId })
          }
        />
      );
    }
    const pendingStatus =
      answer.isPending &&
      answer.variables?.swapId === swapId &&
      answer.variables.status;
    return (
      status === 'proposed' && (
        <>
          <Button
            fill
            size="small"
            variant="outlined"
            tone="danger"
            label="Decline"
            isLoading={pendingStatus === 'declined'}
            onPress={async () =>
              (await confirmEndingSwap('Decline')) &&
              answer.mutate({ swapId, status: 'declined' })
            }
          />
          <Button
            fill
            size="small"
            label="Accept"
            isLoading={pendingStatus === 'accepted'}
            isDisabled={assessments.some(({ blocker }) => blocker)}
            onPress={() => answer.mutate({ swapId, status: 'accepted' })}
          />
        </>
      )
    );
  }

  return (
    <QueryList
      query={query}
      items={sortBy(query.data ?? [], (swap) =>
        Number(!isSwapPending(swap, now)),
      )}
      empty={{
        icon: ArrowLeftRight,
        title: 'No swaps yet',
        message: 'Open one of your shifts and choose Offer swap.',
      }}
      initialRowCount={3}
      renderItem={(swap) => (
        <SwapCard
          swap={swap}
          footer={isSwapPending(swap, now) && renderActions(swap)}
        />
      )}
    />
  );
}
