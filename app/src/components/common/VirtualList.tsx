import {
  FlashList,
  type FlashListProps,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  Fragment,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { memoizeStyle, spacing } from '@/theme';
import { Column } from './Layout';
import { LayoutGate } from './LayoutGate';
import { useContentPadding } from './Screen';

const DRAW_DISTANCE = 250;
/** The default of 2 rows per layout pass needs up to 7 passes to fill the viewport. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

export interface RowOptions<Item> {
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Defaults to the item's `id`. */
  getKey?: (item: Item) => string;
  /** Rows are recycled within a type. */
  getItemType?: (item: Item) => string;
  gap?: number;
}

interface VirtualListProps<Item>
  extends
    RowOptions<Item>,
    Pick<FlashListProps<Item>, 'onEndReached' | 'onRefresh' | 'refreshing'> {
  items: readonly Item[];
  initialRowCount: number;
  header: ReactNode;
  footer: ReactElement;
}

function getItemId(item: unknown): string {
  return (item as { id: string }).id;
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

/**
 * FlashList needs three commits and layout passes to fill its viewport. The first `initialRowCount`
 * rows are therefore part of its header, which needs one, and it receives the rest after the first paint.
 */
export function VirtualList<Item>({
  items,
  initialRowCount,
  renderItem,
  getKey = getItemId,
  gap = spacing.md,
  header,
  footer,
  ...listProps
}: VirtualListProps<Item>) {
  const contentPadding = useContentPadding();
  const isPainted = useDeferredValue(true, false);
  const [hasScrolled, setHasScrolled] = useState(false);
  const rowStyle = getRowStyle(gap);
  const initialRows = useMemo(
    () =>
      items
        .slice(0, initialRowCount)
        .map((item, index) => (
          <Fragment key={getKey(item)}>{renderItem(item, index)}</Fragment>
        )),
    [items, initialRowCount, getKey, renderItem],
  );
  const recycledItems = useMemo(
    () => items.slice(initialRowCount),
    [items, initialRowCount],
  );
  // A new function re-renders every row.
  const renderRecycledRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <View style={rowStyle}>{renderItem(item, initialRowCount + index)}</View>
    ),
    [initialRowCount, rowStyle, renderItem],
  );

  return (
    <LayoutGate>
      <FlashList
        {...listProps}
        data={isPainted ? recycledItems : undefined}
        // At the top, FlashList already renders ahead by the height of its header.
        drawDistance={hasScrolled ? DRAW_DISTANCE : 0}
        onScroll={() => setHasScrolled(true)}
        keyExtractor={getKey}
        renderItem={renderRecycledRow}
        renderScrollComponent={renderScrollView}
        overrideProps={OVERRIDE_PROPS}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <>
            {header}
            {items.length > 0 && (
              <Column gap={gap} style={rowStyle}>
                {initialRows}
              </Column>
            )}
          </>
        }
        ListFooterComponent={
          isPainted || recycledItems.length === 0 ? footer : null
        }
      />
    </LayoutGate>
  );
}

const getRowStyle = memoizeStyle((gap: number) => ({ paddingBottom: gap }));
