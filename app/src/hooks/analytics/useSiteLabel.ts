import { useSession } from '@/hooks/common';

/** Returns a function that names one of the manager's sites, or all of them. */
export function useSiteLabel(): (siteId: string | undefined) => string {
  const { user, sites } = useSession();
  const soleSiteId = user.siteIds.length === 1 ? user.siteIds[0] : undefined;
  return (siteId = soleSiteId) =>
    sites.find(({ id }) => id === siteId)?.name ?? 'All my sites';
}
