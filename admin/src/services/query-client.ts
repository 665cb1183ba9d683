import { hasErrorCode } from '@shiftlark/api';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const AUTH_QUERY_KEY = ['auth'];

export function createQueryClient(): QueryClient {
  function onError(error: unknown): void {
    if (
      hasErrorCode(
        error,
        'unauthenticated',
        'org_access_denied',
        'two_step_required',
        'role_required',
        'employment_ended',
      )
    ) {
      void queryClient.invalidateQueries({ queryKey: AUTH_QUERY_KEY });
    }
  }
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // By default, requests made offline pause without an error.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 60_000 },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
