import { useEffect, useState } from 'react';

/** The paging fields of an infinite query; a plain query has only `isFetching`. */
export interface PagingState {
  isFetching: boolean;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

/**
 * After `requestNextPage`, fetches pages until `itemCount` changes. A request made during
 * a refetch is deferred, and pages whose items are all filtered out are skipped.
 */
export function useNextPage(
  { isFetching, hasNextPage, isFetchNextPageError, fetchNextPage }: PagingState,
  itemCount: number,
) {
  const [requestedItemCount, setRequestedItemCount] = useState(0);
  const shouldFetch =
    (itemCount === 0 || itemCount === requestedItemCount) &&
    hasNextPage &&
    !isFetching &&
    !isFetchNextPageError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage?.();
  }, [shouldFetch, fetchNextPage]);

  return {
    requestNextPage: () => setRequestedItemCount(itemCount),
    retryNextPage: () => fetchNextPage?.(),
  };
}
