import { fetchRangePages, type RangePage } from '@shiftlark/domain/analytics';
import type { Area } from '@shiftlark/domain/common';
import type { DateRange } from '@shiftlark/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsScreenVisible } from '@/hooks/common';

interface RangeQueryOptions<Input, Data> {
  keyPrefix: [Area, string];
  input: Input;
  fetchPage: (
    input: Input,
    options: { signal: AbortSignal },
  ) => Promise<RangePage<Data>>;
  mergePages: (pages: Data[]) => Data;
  staleTime: number;
}

/** Its data is never a partial range. `progress` is `null` unless a range of several pages is loading. */
export function useRangeQuery<Input extends DateRange, Data>({
  keyPrefix,
  input,
  fetchPage,
  mergePages,
  staleTime,
}: RangeQueryOptions<Input, Data>) {
  const [progress, setProgress] = useState<number | null>(null);
  const query = useQuery({
    queryKey: [...keyPrefix, input],
    async queryFn({ signal }) {
      setProgress(null);
      return mergePages(
        await fetchRangePages(
          input,
          (pageInput) => fetchPage(pageInput, { signal }),
          setProgress,
        ),
      );
    },
    staleTime,
    // A covered screen refetches once on return, not after each decision made above it.
    enabled: useIsScreenVisible(),
  });
  return { query, progress: query.isFetching ? progress : null };
}
