import { useSession } from '@/contexts/SessionProvider';

/** Returns a function that names a site or, without `siteId`, all of the user's sites. */
export function useSiteNameGetter(): (siteId?: string) => string {
  const { sites } = useSession();
  const soleSiteId = sites.length === 1 ? sites[0]?.id : undefined;
  return (siteId = soleSiteId) =>
    siteId
      ? (sites.find(({ id }) => id === siteId)?.name ?? 'Another site')
      : 'All my sites';
}

export function useSiteName(siteId: string | undefined): string {
  return useSiteNameGetter()(siteId);
}
