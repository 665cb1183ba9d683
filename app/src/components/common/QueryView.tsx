import { getErrorText, hasErrorCode } from '@shiftlark/api';
import { fromEpochMs } from '@shiftlark/domain/time';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsOnline, useTimestampFormat } from '@/hooks/common';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { ScrollScreen } from './Screen';
import { Skeleton } from './Skeleton';

/** The fields that the kit reads from a TanStack Query result. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** True if the server has withdrawn the data, so that a cached copy must not be shown. */
export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'role_required', 'feature_disabled');
}

export function useIsOutdated(query: QueryState<unknown>): boolean {
  const isOnline = useIsOnline();
  return (
    query.dataUpdatedAt > 0 &&
    !isAccessError(query.error) &&
    (!isOnline || Boolean(query.error))
  );
}

/** Shows when `query` was last updated, if the device is offline or the last refetch failed. */
export function OfflineNotice({ query }: { query: QueryState<unknown> }) {
  const isOnline = useIsOnline();
  const { formatRecentTime } = useTimestampFormat();
  if (!useIsOutdated(query)) return null;
  const timeText = formatRecentTime(fromEpochMs(query.dataUpdatedAt));
  return (
    <Notice
      tone="neutral"
      icon={CloudOff}
      message={`${isOnline ? 'Can’t refresh' : 'You’re offline'}. Last updated ${timeText}.`}
      action={isOnline ? { label: 'Retry', onPress: query.refetch } : undefined}
    />
  );
}

/** The skeleton or the error of a query that has no data to show. */
export function QueryFallback({
  query,
  skeleton = <Skeleton />,
}: {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}) {
  const isOnline = useIsOnline();
  if (!query.error) return skeleton;
  if (isAccessError(query.error))
    return (
      <EmptyState
        icon={CircleAlert}
        tone="neutral"
        title="Not available"
        message={getErrorText(query.error)}
      />
    );
  return (
    <EmptyState
      icon={isOnline ? CircleAlert : CloudOff}
      tone={isOnline ? 'danger' : 'neutral'}
      title={isOnline ? 'Couldn’t load this' : 'You’re offline'}
      message={
        isOnline
          ? getErrorText(query.error)
          : 'This will load when you’re back online.'
      }
      action={{
        label: 'Try again',
        onPress: query.refetch,
        isLoading: query.isFetching,
      }}
    />
  );
}

/** Replaces a screen whose header or form needs the data of `query`. */
export function QueryFallbackScreen({
  title,
  query,
}: {
  title: string;
  query: QueryState<unknown>;
}) {
  return (
    <ScrollScreen title={title}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** True if the screen already shows an `OfflineNotice`. */
  omitsNotice?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error, offline and loaded states of `query` as siblings in its parent. */
export function QueryView<Data>({
  query,
  omitsNotice,
  children,
}: QueryViewProps<Data>) {
  if (query.data === undefined || isAccessError(query.error))
    return <QueryFallback query={query} />;
  return (
    <>
      {!omitsNotice && <OfflineNotice query={query} />}
      {children(query.data)}
    </>
  );
}
