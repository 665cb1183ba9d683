import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/hooks/common';
import {
  POLL_QUERY_KEY,
  pollChanges,
  type PollState,
} from '@/services/notifications/poll-changes';

function createInitialState(): PollState {
  return { startedAtMs: Date.now() };
}

/** All callers share one poll, which runs at the shortest `intervalMs` and only in the foreground. */
export function useChangePoll(intervalMs: number | false): void {
  const api = useApi();
  useQuery({
    queryKey: POLL_QUERY_KEY,
    queryFn: ({ client }) =>
      pollChanges(
        api,
        client,
        client.getQueryData(POLL_QUERY_KEY) ?? { startedAtMs: 0 },
      ),
    // Fresh initial data defers the first poll by one interval.
    initialData: createInitialState,
    staleTime: Infinity,
    refetchInterval: intervalMs,
    refetchOnWindowFocus: 'always',
    retry: false,
  });
}
