import { useQuery } from '@tanstack/react-query';
import { useApi, usePagedQuery } from '@/hooks/common';

export function useThreads() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['messages', 'threads'],
    fetchPage: (cursor) => api.listThreads({ cursor }),
  });
}

/** Keyed under `org`, so that a new message does not refetch the whole team. */
export function useMessageContacts() {
  const api = useApi();
  return useQuery({
    queryKey: ['org', 'message-contacts'],
    queryFn: () => api.listMessageContacts(),
  });
}
