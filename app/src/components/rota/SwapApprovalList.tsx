import type { SwapRow } from '@shiftlark/domain/rota';
import {
  DecisionButtons,
  NOTHING_TO_APPROVE_STATE,
} from '@/components/approvals/DecisionButtons';
import { QueryList } from '@/components/common';
import { useDecideSwap, useSwapApprovals } from '@/hooks/rota/useSwaps';
import { SwapCard } from './SwapCard';

export function SwapApprovalList() {
  const query = useSwapApprovals();
  const { mutate, isPending, variables } = useDecideSwap();

  function renderSwap(swap: SwapRow) {
    return (
      <SwapCard
        swap={swap}
        footer={
          <DecisionButtons
            subject="this swap"
            rejectionMessage="They’ll both keep the shifts they have now."
            pendingDecision={
              isPending && variables.swapId === swap.id && variables.status
            }
            onDecide={(status, note) =>
              mutate({ swapId: swap.id, status, note })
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
      initialRowCount={3}
      renderItem={renderSwap}
      empty={{
        ...NOTHING_TO_APPROVE_STATE,
        message: 'Swaps appear here once both people have agreed.',
      }}
    />
  );
}
