import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';
import {View} from 'react-native';
import {QueryFallback, type QueryStatus} from './internal/QueryFallback';
import {useScreenScroll, type RefreshHandler} from './internal/useScreenScroll';
import {ListGroupItem} from './ListGroup';

// A fast scroll mounts rows far ahead of the viewport, and by default FlashList never unmounts them.
const MAX_RECYCLED_ROW_COUNT = 10;

export interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'getItemType'
  | 'onStartReached'
  | 'onViewableItemsChanged'
  | 'maintainVisibleContentPosition'
> {
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number, items: readonly Item[]) => ReactNode;
  /** Shown when the loaded list has no items. */
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  /** Draws the rows as one card instead of separating them by a gap. */
  isGrouped?: boolean;
  isItemHighlighted?: (item: Item) => boolean;
  /** Runs with the query's own refetch on pull to refresh. */
  onRefresh?: RefreshHandler;
  ref?: Ref<FlashListRef<Item>>;
}

export interface QueryListProps<Item> extends ListProps<Item> {
  query: QueryStatus & {data: unknown};
  items: readonly Item[] | undefined;
  onEndReached?: () => void;
}

/** A virtualised list of `items`, with the loading, offline, error and empty states of `query`. */
export function QueryList<Item>({
  query,
  items = [],
  getKey,
  renderItem,
  empty,
  header,
  footer,
  skeleton,
  isGrouped = false,
  isItemHighlighted,
  onRefresh,
  ...props
}: QueryListProps<Item>): ReactElement {
  const scrollProps = useScreenScroll(() =>
    Promise.all([query.refetch(), onRefresh?.()]),
  );

  function renderRow({item, index}: {item: Item; index: number}): ReactElement {
    const content = renderItem(item, index, items);
    return isGrouped ? (
      <ListGroupItem
        isFirst={index === 0}
        isLast={index === items.length - 1}
        isHighlighted={isItemHighlighted?.(item)}>
        {content}
      </ListGroupItem>
    ) : (
      <View className="gap-3 pb-3">{content}</View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
      onEndReachedThreshold={1}
      // FlashList's default would hide an item inserted at the top.
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={
        header ? <View className="gap-3 pb-3">{header}</View> : null
      }
      ListEmptyComponent={
        <View>
          {query.data === undefined ? (
            <QueryFallback query={query} skeleton={skeleton} />
          ) : (
            empty
          )}
        </View>
      }
      ListFooterComponent={<View>{footer}</View>}
      {...scrollProps}
      {...props}
    />
  );
}
