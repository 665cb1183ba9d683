import AsyncStorage from '@react-native-async-storage/async-storage';
import { hasErrorCode } from '@shiftlark/api';
import { groupBy, sortBy, type Area } from '@shiftlark/domain/common';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

const STORAGE_KEY = 'query-cache';

/** Increment when the data of a persisted query changes shape. */
const CACHE_FORMAT_VERSION = 1;

/** Android's AsyncStorage holds 6 MB in total, and the clock queue must always fit. */
const MAX_PERSISTED_LENGTH = 500_000;
const MAX_PERSISTED_QUERIES_PER_AREA = 12;

/** Spread into the options of a query whose data must be available after an offline launch. */
export const PERSISTED_QUERY_OPTIONS = {
  meta: { isPersisted: true },
  gcTime: Infinity,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        gcTime: 30 * 60_000,
        // Requests are attempted whatever the reported connectivity, so that offline is an error and not a pause.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: (failureCount, error) =>
          failureCount < 1 &&
          onlineManager.isOnline() &&
          hasErrorCode(error, 'internal', 'network_unreachable'),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches the queries of `areas`, and Home, which summarises every area. */
export function invalidateAreas(
  queryClient: QueryClient,
  areas: readonly Area[],
): Promise<void> {
  const keyPrefixes = new Set<unknown>(['home', ...areas]);
  // The session contains the user, the organisation and its sites.
  if (keyPrefixes.has('org')) keyPrefixes.add('auth');
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => keyPrefixes.has(queryKey[0]),
  });
}

/** Keeps each area's most recently updated queries, within the size limit. */
function serializeCache(client: PersistedClient): string {
  const newestFirst = sortBy(
    client.clientState.queries,
    ({ state }) => -state.dataUpdatedAt,
  );
  const queriesByArea = [
    ...groupBy(newestFirst, ({ queryKey }) => queryKey[0]).values(),
  ];
  let remainingLength = MAX_PERSISTED_LENGTH;
  const queries = sortBy(queriesByArea, ({ length }) => length)
    .flatMap((areaQueries) =>
      areaQueries.slice(0, MAX_PERSISTED_QUERIES_PER_AREA),
    )
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** `isSignedIn` stops a throttled write from restoring the cache after sign-out. */
export function createPersistOptions(
  userId: string,
  isSignedIn: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      throttleTime: 250,
      serialize: serializeCache,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) =>
          isSignedIn() && AsyncStorage.setItem(key, value),
        removeItem: (key) => AsyncStorage.removeItem(key),
      },
    }),
    buster: `${CACHE_FORMAT_VERSION}:${userId}`,
    maxAge: Infinity,
    // The default predicate drops a query whose latest refetch failed.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

export function removePersistedCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
