import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../contexts/services-context';
import { loadAuthState } from '../../services/auth/load-auth-state';
import { AUTH_QUERY_KEY } from '../../services/query-client';
import { useAction } from '../common/useAction';

export function useAuthState() {
  const { auth, functionsUrl } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: AUTH_QUERY_KEY,
    async queryFn() {
      const state = await loadAuthState(auth, functionsUrl);
      if (state.status !== 'signed_in') {
        queryClient.removeQueries({
          predicate: ({ queryKey }) => queryKey[0] !== AUTH_QUERY_KEY[0],
        });
      }
      return state;
    },
  });
}

/** Runs `operation`, then reloads the authentication state. */
export function useAuthAction<Input = void>(
  operation: (input: Input) => Promise<unknown>,
) {
  return useAction(operation, { invalidatedKey: AUTH_QUERY_KEY });
}

export function useSignOut(): () => void {
  const { auth } = useServices();
  const { mutate } = useAuthAction(() => auth.signOut());
  return () => mutate();
}
