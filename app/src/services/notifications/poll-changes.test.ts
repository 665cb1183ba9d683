import { ApiError } from '@shiftlark/api';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { pollChanges } from './poll-changes';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));

function createCache() {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, staleTime: Infinity } },
  });
  return {
    observeArea(area, options = {}) {
      const observer = new QueryObserver(queryClient, {
        queryKey: [area],
        initialData: 'old',
        queryFn: async () => 'new',
        ...options,
      });
      observer.subscribe(() => undefined);
      return () => observer.getCurrentResult();
    },
    runPoll: (batch) =>
      pollChanges(
        {
          listChanges: async () => ({
            cursor: '2',
            areas: [],
            omittedChangeAgeMs: null,
            ...batch,
          }),
        },
        queryClient,
        { cursor: '1', startedAtMs: 0 },
      ),
  };
}

test.each([
  { batch: { areas: ['auth'] }, expected: ['new', 'new', 'old'] },
  { batch: { omittedChangeAgeMs: 0 }, expected: ['new', 'new', 'new'] },
])(
  '$batch leaves the session, Home and the rota $expected',
  async ({ batch, expected }) => {
    const { observeArea, runPoll } = createCache();
    const resultGetters = ['auth', 'home', 'rota'].map((area) =>
      observeArea(area),
    );
    expect((await runPoll(batch)).cursor).toBe('2');
    await expect
      .poll(() => resultGetters.map((getResult) => getResult().data))
      .toEqual(expected);
  },
);

test('an idle poll refetches nothing', async () => {
  const { observeArea, runPoll } = createCache();
  const queryFn = vi.fn();
  observeArea('home', { queryFn });
  await runPoll({});
  expect(queryFn).not.toHaveBeenCalled();
});

test('a change during a query’s first fetch is not lost', async () => {
  const { observeArea, runPoll } = createCache();
  let resolveFirstFetch;
  const queryFn = vi
    .fn()
    .mockReturnValueOnce(
      new Promise((resolve) => (resolveFirstFetch = resolve)),
    )
    .mockResolvedValue('new');
  const getResult = observeArea('rota', { queryFn, initialData: undefined });
  await runPoll({ areas: ['rota'] });
  resolveFirstFetch('old');
  await expect.poll(() => getResult().data).toBe('new');
});

test('the next poll repeats a refetch that failed', async () => {
  const { observeArea, runPoll } = createCache();
  const getResult = observeArea('rota', {
    queryFn: vi
      .fn()
      .mockRejectedValueOnce(new ApiError('timeout', 'timeout'))
      .mockResolvedValue('new'),
  });
  await runPoll({ areas: ['rota'] });
  await expect.poll(() => getResult().isError).toBe(true);
  await runPoll({});
  await expect.poll(() => getResult().data).toBe('new');
});
