import { useState } from 'react';

/** Returns `RefreshControl` props that show the spinner for a pull, and not for background refetches. */
export function useRefresh(refetch: (() => Promise<unknown>) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void Promise.allSettled([refetch?.()]).then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
