import { getErrorText } from '@shiftlark/api';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  createContext,
  use,
  useCallback,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { useRefresh } from '@/hooks/common';
import { useNextPage, type PagingState } from '@/hooks/common/useNextPage';
import { memoizeStyle, spacing } from '@/theme';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column } from './Layout';
import { LayoutGate } from './LayoutGate';
import { Notice } from './Notice';
import {
  isAccessError,
  OfflineNotice,
  QueryFallback,
  useIsOutdated,
  type QueryState,
} from './QueryView';
import { useContentPadding } from './Screen';
import { Skeleton } from './Skeleton';

const DRAW_DISTANCE = 250;
/** The default of 2 rows per layout pass needs up to 7 passes to fill the viewport. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

export interface QueryListProps<Item> {
  query: QueryState<unknown> & PagingState;
  /** `query.data`, or rows derived from it. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Defaults to the item's `id`. */
  getKey?: (item: Item) => string;
  /** Rows are recycled within a type. */
  getItemType?: (item: Item) => string;
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: EmptyStateProps;
  gap?: number;
}

function getItemId(item: unknown): string {
  return (item as { id: string }).id;
}

const GapContext = createContext(0);

function ListCell({ style, ...props }: ViewProps) {
  return <View {...props} style={[style, getCellStyle(use(GapContext))]} />;
}

/** A scroll event that arrives after the list is hidden has the offset 0, which would recycle the visible rows. */
function renderScrollView({ onScroll, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      {...props}
      scrollEventThrottle={1}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}

/** A virtualised list that fills a `Screen`, with query states, pull to refresh and paging. */
export function QueryList<Item>({
  query,
  items,
  renderItem,
  getKey = getItemId,
  getItemType,
  header,
  footer,
  empty,
  gap = spacing.md,
}: QueryListProps<Item>) {
  const refreshProps = useRefresh(query.refetch);
  const contentPadding = useContentPadding();
  // Rows outside the viewport render in the background, after the first paint.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const isOutdated = useIsOutdated(query);
  const hasData = query.data !== undefined && !isAccessError(query.error);
  const { requestNextPage, retryNextPage } = useNextPage(
    query,
    items?.length ?? 0,
  );
  // A new function re-renders every row.
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => renderItem(item, index),
    [renderItem],
  );

  return (
    <LayoutGate>
      <GapContext value={gap}>
        <FlashList
          {...refreshProps}
          data={hasData ? items : undefined}
          drawDistance={drawDistance}
          keyExtractor={getKey}
          getItemType={getItemType}
          renderItem={renderRow}
          CellRendererComponent={ListCell}
          renderScrollComponent={renderScrollView}
          overrideProps={OVERRIDE_PROPS}
          onEndReached={requestNextPage}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={contentPadding}
          ListHeaderComponent={
            header || isOutdated ? (
              <Column style={styles.header}>
                <OfflineNotice query={query} />
                {header}
              </Column>
            ) : null
          }
          ListEmptyComponent={
            hasData ? (
              query.hasNextPage ? null : (
                <EmptyState {...empty} />
              )
            ) : (
              <QueryFallback query={query} />
            )
          }
          ListFooterComponent={
            <Column>
              {query.isFetchNextPageError ? (
                <Notice
                  tone="neutral"
                  message={getErrorText(query.error)}
                  action={{ label: 'Load more', onPress: retryNextPage }}
                />
              ) : (
                query.hasNextPage &&
                drawDistance > 0 && <Skeleton cardCount={1} />
              )}
              {footer}
            </Column>
          }
        />
      </GapContext>
    </LayoutGate>
  );
}

const getCellStyle = memoizeStyle((gap: number) => ({ paddingBottom: gap }));

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
