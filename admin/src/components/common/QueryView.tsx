import { Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorAlert } from './ErrorAlert';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, its error with a retry button, and its data. */
export function QueryView<Data>({
  query: { data, error, refetch },
  children,
}: QueryViewProps<Data>) {
  if (data === undefined && !error) {
    return (
      <Stack gap="xs" role="status" aria-label="Loading">
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} height={52} />
        ))}
      </Stack>
    );
  }
  return (
    <>
      <ErrorAlert error={error} onRetry={refetch} />
      {data !== undefined && children(data)}
    </>
  );
}
