import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useApi } from '@/contexts/SessionProvider';
import { PERSISTED_QUERY_OPTIONS } from '@/services/common';

export const HOME_QUERY_KEY = ['home', 'summary'] as const;

/** Attendance costs two reads per person on shift, so only a launch requests it. See `useAttendanceSummary`. */
const clientsWithAttendance = new WeakSet<QueryClient>();

export function useHome({ enabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: HOME_QUERY_KEY,
    async queryFn({ client }) {
      const home = await api.getHome(
        clientsWithAttendance.has(client) ? { omitsAttendance: true } : {},
      );
      if (home.team) clientsWithAttendance.add(client);
      return home;
    },
    enabled,
    ...PERSISTED_QUERY_OPTIONS,
  });
}
