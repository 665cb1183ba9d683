import { expect, test } from 'vitest';
import { getStaleAreas } from './changes';

test.each([
  { omittedChangeAgeMs: null, cacheAgeMs: 15_000, expected: ['rota'] },
  { omittedChangeAgeMs: 15_001, cacheAgeMs: 15_000, expected: ['rota'] },
  { omittedChangeAgeMs: 15_000, cacheAgeMs: 15_000, expected: 'all' },
  { omittedChangeAgeMs: 60_000, cacheAgeMs: -1, expected: 'all' },
])(
  'omittedChangeAgeMs $omittedChangeAgeMs and cacheAgeMs $cacheAgeMs give $expected',
  ({ omittedChangeAgeMs, cacheAgeMs, expected }) => {
    expect(
      getStaleAreas(
        { cursor: '1', areas: ['rota'], omittedChangeAgeMs },
        cacheAgeMs,
      ),
    ).toEqual(expected);
  },
);
