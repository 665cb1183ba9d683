import { hasErrorCode, type ApiClient } from '@shiftlark/api';
import type { Area } from '@shiftlark/domain/common';
import { getStaleAreas } from '@shiftlark/domain/notifications';
import type { QueryClient } from '@tanstack/react-query';
import { invalidateAreas } from '../common/query-cache';

/** Outside every area, so that no change invalidates the poll itself. */
export const POLL_QUERY_KEY = ['changes'];

export interface PollState {
  cursor?: string;
  /** The device time at which the app began to fetch data. */
  startedAtMs: number;
}

export async function refetchStaleAreas(
  queryClient: QueryClient,
  areas: Area[] | 'all',
): Promise<void> {
  if (areas.length === 0) return;
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching' });
  const refetch =
    areas === 'all'
      ? queryClient.invalidateQueries({
          predicate: ({ queryKey }) => queryKey[0] !== POLL_QUERY_KEY[0],
        })
      : invalidateAreas(queryClient, areas);
  // TanStack Query does not restart a query's first fetch, whose response may predate the change.
  const loadingQueries = fetchingQueries.filter(
    ({ state }) => state.isInvalidated && state.data === undefined,
  );
  await refetch;
  await queryClient.invalidateQueries({
    predicate: (query) => loadingQueries.includes(query),
  });
}

/** Reads the change feed from `state.cursor`, starts the refetches and returns the next state. */
export async function pollChanges(
  api: ApiClient,
  queryClient: QueryClient,
  state: PollState,
): Promise<PollState> {
  const batch = await api.listChanges({ cursor: state.cursor });
  void refetchStaleAreas(
    queryClient,
    getStaleAreas(batch, Date.now() - state.startedAtMs),
  );
  // The feed reports a change once, so a refetch that failed after an earlier poll is repeated here.
  void queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: (query) =>
      hasErrorCode(
        query.state.error,
        'network_unreachable',
        'timeout',
        'internal',
      ),
  });
  return { ...state, cursor: batch.cursor };
}
