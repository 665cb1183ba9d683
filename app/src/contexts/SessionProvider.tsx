import type { ApiClient } from '@shiftlark/api';
import type { Session } from '@shiftlark/domain/auth';
import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import type {
  SessionService,
  SessionState,
} from '@/services/auth/session-service';
import {
  createPersistOptions,
  createQueryClient,
} from '@/services/common/query-cache';
import { createRequiredContext } from './required-context';

type SignedInState = Extract<SessionState, { status: 'signedIn' }>;

export const [SessionServiceContext, useSessionService] =
  createRequiredContext<SessionService>('SessionServiceContext');

export const [SignedInContext, useSignedInState] =
  createRequiredContext<SignedInState>('SignedInContext');

export function useSession(): Session {
  return useSignedInState().session;
}

export function useApi(): ApiClient {
  return useSignedInState().api;
}

/** Refreshes the session like any other query, and withholds `children` until the cache is restored. */
function SessionRefresher({ children }: { children: ReactNode }) {
  const sessionService = useSessionService();
  const { api, session, isRestored } = useSignedInState();
  useQuery({
    queryKey: ['auth', 'session'],
    queryFn: () => sessionService.refreshSession(api),
    initialData: isRestored ? undefined : session,
  });
  return useIsRestoring() ? null : children;
}

interface SessionProviderProps {
  state: SignedInState;
  children: ReactNode;
}

/** Owns one user's query cache, which is discarded when the provider unmounts. */
export function SessionProvider({ state, children }: SessionProviderProps) {
  const sessionService = useSessionService();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(
      state.session.user.id,
      () => sessionService.getState().status === 'signedIn',
    ),
  );
  const invalidateRestoredQueries = () =>
    queryClient.invalidateQueries({
      predicate: ({ meta }) => meta?.isPersisted === true,
      refetchType: 'none',
    });

  return (
    <SignedInContext value={state}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
        onSuccess={invalidateRestoredQueries}
      >
        <SessionRefresher>{children}</SessionRefresher>
      </PersistQueryClientProvider>
    </SignedInContext>
  );
}
