import type { Area } from '../common';
import type { ChangeBatch } from './types';

/** The intervals leave time for the poll and its refetch within 20 s, and within 3 s in a thread. */
export const POLL_INTERVAL_MS = 15_000;
export const THREAD_POLL_INTERVAL_MS = 2000;

/** Returns the areas that `batch` invalidates in a cache whose oldest data was fetched `cacheAgeMs` ago. */
export function getStaleAreas(
  { areas, omittedChangeAgeMs }: ChangeBatch,
  cacheAgeMs: number,
): Area[] | 'all' {
  if (omittedChangeAgeMs === null) return areas;
  // A negative age means that the device clock was set back, so the true age is unknown.
  return cacheAgeMs < 0 || omittedChangeAgeMs <= cacheAgeMs ? 'all' : areas;
}
