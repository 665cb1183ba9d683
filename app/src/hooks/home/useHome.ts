import { useQuery } from '@tanstack/react-query';
import { useApi } from '@/contexts/SessionProvider';
import { PERSISTED_QUERY_OPTIONS } from '@/services/common';

export const HOME_QUERY_KEY = ['home', 'summary'] as const;

export function useHome({ enabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: HOME_QUERY_KEY,
    queryFn: () => api.getHome(),
    enabled,
    ...PERSISTED_QUERY_OPTIONS,
  });
}
