import type { SwapRow } from '@shiftlark/domain/rota';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { DecisionButtons } from '@/components/approvals/DecisionButtons';
import { QueryList } from '@/components/common';
import { useDecideSwap, useSwapApprovals } from '@/hooks/rota/useSwaps';
import { SwapCard } from './SwapCard';

export function SwapApprovalList() {
  const query = useSwapApprovals();
  const { mutate, isPending, variables } = useDecideSwap();
  const pendingDecision =
    variables?.status === 'approved' ? 'approve' : 'reject';

  function renderSwap(swap: SwapRow) {
    return (
      <SwapCard
        swap={swap}
        footer={
          <DecisionButtons
            subject="this swap"
            rejectionMessage="They’ll both keep the shifts they have now."
            pendingDecision={
              isPending && variables?.swapId === swap.id
                ? pendingDecision
                : undefined
            }
            onDecide={(decision, note) =>
              mutate({
                swapId: swap.id,
                status: decision === 'approve' ? 'approved' : 'rejected',
                note,
              })
            }
          />
        }
      />
    );
  }

  return (
    <QueryList
      query={query}
      items={query.data}
      renderItem={renderSwap}
      empty={{
        icon: CircleCheck,
        tone: 'success',
        title: 'Nothing to approve',
        message: 'Swaps appear here once both people have agreed.',
      }}
    />
  );
}
