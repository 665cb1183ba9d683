import { getErrorText } from '@shiftlark/api';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRefresh } from '@/hooks/common';
import { useNextPage, type PagingState } from '@/hooks/common/useNextPage';
import { spacing } from '@/theme';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column } from './Layout';
import { Notice } from './Notice';
import {
  isAccessError,
  OfflineNotice,
  QueryFallback,
  useIsOutdated,
  type QueryState,
} from './QueryView';
import { Skeleton } from './Skeleton';
import { VirtualList, type RowOptions } from './VirtualList';

export interface QueryListProps<Item> extends RowOptions<Item> {
  query: QueryState<unknown> & PagingState;
  /** `query.data`, or rows derived from it. */
  items: readonly Item[] | undefined;
  /** The number of rows in the first paint: about as many as a phone shows. */
  initialRowCount?: number;
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: EmptyStateProps;
}

/** A virtualised list that fills a `Screen`, with query states, pull to refresh and paging. */
export function QueryList<Item>({
  query,
  items = [],
  initialRowCount = 6,
  header,
  footer,
  empty,
  ...rowOptions
}: QueryListProps<Item>) {
  const refreshProps = useRefresh(query.refetch);
  const isOutdated = useIsOutdated(query);
  const hasData = query.data !== undefined && !isAccessError(query.error);
  // `onEndReached` does not fire while the initial rows are the only ones.
  const { requestNextPage, retryNextPage } = useNextPage(
    query,
    Math.max(items.length - initialRowCount, 0),
  );

  return (
    <VirtualList
      {...refreshProps}
      {...rowOptions}
      items={hasData ? items : []}
      initialRowCount={initialRowCount}
      onEndReached={requestNextPage}
      header={
        header || isOutdated ? (
          <Column style={styles.header}>
            <OfflineNotice query={query} />
            {header}
          </Column>
        ) : null
      }
      footer={
        <Column>
          {!hasData && <QueryFallback query={query} />}
          {hasData && items.length === 0 && !query.hasNextPage && (
            <EmptyState {...empty} />
          )}
          {query.isFetchNextPageError ? (
            <Notice
              tone="neutral"
              message={getErrorText(query.error)}
              action={{ label: 'Load more', onPress: retryNextPage }}
            />
          ) : (
            query.hasNextPage && <Skeleton cardCount={1} />
          )}
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
