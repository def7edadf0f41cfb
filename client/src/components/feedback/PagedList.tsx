import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { useRefreshControl } from '../layout/useRefreshControl';
import { VirtualList } from '../VirtualList';
import { ListSkeleton } from './ListSkeleton';
import { QueryView } from './QueryView';

const SEPARATORS = { divider: <Divider />, gap: <View className="h-3" />, none: null };

/** The result of `useApiInfiniteQuery`. A list that is loaded whole omits the paging fields. */
interface ListQuery<Item> {
  data: { items: Item[] } | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  loadMore?: () => void;
}

interface PagedListProps<Item, Row> extends Pick<FlashListProps<Row>, 'onScroll'> {
  query: ListQuery<Item>;
  /** Derives the rows from the loaded items, for example to insert headings. */
  toRows?: (items: Item[]) => Row[];
  renderItem: (row: NoInfer<Row>, index: number) => ReactNode;
  getKey: (row: NoInfer<Row>) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  separator?: keyof typeof SEPARATORS;
}

export function PagedList<Item, Row = Item>({
  query,
  toRows,
  renderItem,
  getKey,
  header,
  footer,
  empty,
  skeleton,
  separator = 'divider',
  onScroll,
}: PagedListProps<Item, Row>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  const items = query.data?.items ?? [];
  // Without `toRows`, `Row` takes its default, `Item`.
  const rows = toRows ? toRows(items) : (items as unknown as Row[]);

  return (
    <VirtualList
      data={rows}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View className="px-4">
          {index > 0 && SEPARATORS[separator]}
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={<View className="px-4">{header}</View>}
      ListEmptyComponent={
        <View className="px-4">
          <QueryView query={query} skeleton={skeleton}>
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={
        <View className="px-4 pb-4">
          {query.isFetchingNextPage ? (
            <ListSkeleton rowCount={1} />
          ) : (
            query.hasNextPage && (
              <Button label="Show more" variant="text" onPress={() => query.loadMore?.()} />
            )
          )}
          {footer}
        </View>
      }
      // A row added at the top must come into view, not push the scroll position down.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      refreshControl={refreshControl}
      onEndReached={query.loadMore}
      onScroll={onScroll}
    />
  );
}
