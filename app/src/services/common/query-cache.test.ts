import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { beforeEach, expect, test, vi } from 'vitest';
import {
  createPersistOptions,
  createQueryClient,
  PERSISTED_QUERY_OPTIONS,
} from './query-cache';

const items = vi.hoisted(() => new Map());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: (key) => items.get(key),
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  },
}));

let queryClient;

beforeEach(() => {
  items.clear();
  queryClient = createQueryClient();
  queryClient.setQueryDefaults(['home'], PERSISTED_QUERY_OPTIONS);
  queryClient.setQueryData(['home'], 'summary');
});

/** Saves the cache as user `amy`, restores it as `userId` and returns the restored data. */
async function saveAndRestore({ userId = 'amy', isSignedIn = true } = {}) {
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions('amy', () => isSignedIn),
  });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(userId, () => true),
  });
  return restoredClient.getQueriesData({}).map(([, data]) => data);
}

test('persists only the queries that opt in', async () => {
  queryClient.setQueryData(['messages'], 'private text');
  expect(await saveAndRestore()).toEqual(['summary']);
});

test('keeps data whose latest refetch failed', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['home'],
    staleTime: 0,
    queryFn: () => Promise.reject(new Error('Network Error')),
  });
  expect(queryClient.getQueryState(['home']).status).toBe('error');
  expect(await saveAndRestore()).toEqual(['summary']);
});

test('never restores another user’s cache', async () => {
  expect(await saveAndRestore({ userId: 'ben' })).toEqual([]);
});

test('writes nothing after sign-out', async () => {
  await saveAndRestore({ isSignedIn: false });
  expect(items.size).toBe(0);
});

test('omits a query that exceeds the size limit, and keeps older ones that fit', async () => {
  queryClient.setQueryData(['home', 'large'], 'x'.repeat(600_000), {
    updatedAt: Date.now() + 1000,
  });
  expect(await saveAndRestore()).toEqual(['summary']);
});

test('keeps Home after many newer queries are cached', async () => {
  queryClient.setQueryDefaults(['rota'], PERSISTED_QUERY_OPTIONS);
  for (let index = 1; index <= 40; index++)
    queryClient.setQueryData(['rota', index], index, {
      updatedAt: Date.now() + index,
    });
  const restoredData = await saveAndRestore();
  expect(restoredData).toEqual(expect.arrayContaining(['summary', 40]));
  expect(restoredData).not.toContain(1);
});
