import { useQuery } from '@tanstack/react-query';
import { useApi, useApiMutation, usePagedQuery } from '@/hooks/common';

export function useSwaps() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['rota', 'swaps'],
    fetchPage: (cursor) => api.listSwaps({ cursor }),
  });
}

export function useSwapApprovals() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['rota', 'swap-approvals'],
    fetchPage: (cursor) => api.listSwapApprovals({ cursor }),
  });
}

export function useSwapOptions(input: {
  shiftId: string;
  colleagueId: string;
}) {
  const api = useApi();
  return useQuery({
    queryKey: ['rota', 'swap-options', input],
    queryFn: () => api.listSwapOptions(input),
  });
}

export function useOfferSwap() {
  return useApiMutation({
    mutationFn: useApi().offerSwap,
    areas: ['rota'],
    successText: 'Swap offered',
  });
}

export function useAnswerSwap() {
  return useApiMutation({
    mutationFn: useApi().answerSwap,
    areas: ['rota'],
    successText: ({ status }) => `Swap ${status}`,
  });
}

export function useWithdrawSwap() {
  return useApiMutation({
    mutationFn: useApi().withdrawSwap,
    areas: ['rota'],
    successText: 'Swap withdrawn',
  });
}

export function useDecideSwap() {
  return useApiMutation({
    mutationFn: useApi().decideSwap,
    areas: ['rota'],
    successText: ({ status }) => `Swap ${status}`,
  });
}
