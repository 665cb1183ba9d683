import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2000;

/** Polls `GET /dev-api/{path}` while mounted. A failed request keeps the previous items. */
export function useDevApiList<Item>(path: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    const fetchItems = () =>
      void fetch(`/dev-api/${path}`)
        .then(
          async (response) =>
            response.ok && setItems((await response.json()) as Item[]),
        )
        .catch(() => undefined);
    fetchItems();
    const timer = setInterval(fetchItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}
