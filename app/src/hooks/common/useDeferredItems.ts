import { useDeferredValue } from 'react';

/** Returns the first `initialCount` of `items` until the first paint, and all of them afterwards. */
export function useDeferredItems<Item>(
  items: readonly Item[],
  initialCount: number,
): Item[] {
  return items.slice(0, useDeferredValue(Infinity, initialCount));
}
