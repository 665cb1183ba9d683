import type { Area, Page } from '@shiftlark/domain/common';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

interface PagedQueryOptions<Item> {
  queryKey: readonly [Area, ...unknown[]];
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  refetchInterval?: number | false;
  staleTime?: number;
}

function flattenPages<Item>({
  pages,
}: InfiniteData<Page<Item>, string | undefined>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** An infinite query whose `data` is the items of all loaded pages. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
