import type { RouteInput } from '@shiftlark/api';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../contexts/session-context';
import { AUTH_QUERY_KEY } from '../../services/query-client';
import { useAction } from '../common/useAction';
import { usePagedQuery } from '../common/usePagedQuery';

const SITES_QUERY_KEY = ['org', 'sites'];

export function useUpdateOrg() {
  return useAction(useSession().api.updateOrg, {
    invalidatedKey: AUTH_QUERY_KEY,
    successText: 'Settings saved',
  });
}

export function useSites() {
  const { api } = useSession();
  return useQuery({
    queryKey: SITES_QUERY_KEY,
    queryFn: () => api.listSites(),
  });
}

export function useSaveSite() {
  return useAction(useSession().api.saveSite, {
    invalidatedKey: SITES_QUERY_KEY,
    successText: 'Site saved',
  });
}

export function useAuditRecords(filter: RouteInput<'listAuditRecords'>) {
  const { api } = useSession();
  return usePagedQuery(['org', 'audit', filter], (cursor) =>
    api.listAuditRecords({ ...filter, cursor }),
  );
}
