import { space } from '@giftshop/contract/tokens/scale';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadNextPage } from '../../services/cache/pages';
import { RetryNotice } from '../primitives/QueryState';
import { Loading } from '../primitives/Skeleton';
import { useBottomInset } from './insets';
import { useListKeys } from './useListKeys';

/** FlashList would hold its place, and so hide what was just added at the top. */
const followTheTop = { disabled: true };

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, and are all drawn again when this function changes. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** A column of cards of which only those in sight are drawn. It fills a `Screen` that does not scroll. */
export function List<Item>({ items, keyOf, renderItem, header, footer, onEndReached }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <View style={styles.row}>{renderItem(item)}</View>,
    [renderItem],
  );
  return (
    <FlashList
      ref={list}
      {...useListKeys(list)}
      data={items}
      renderItem={renderRow}
      keyExtractor={keyOf}
      maintainVisibleContentPosition={followTheTop}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View style={[styles.end, styles.header]}>
          {header}
          {/* Keeps a gap under the header, and none if it is empty. */}
          <View />
        </View>
      }
      ListFooterComponent={
        <View style={[styles.end, { paddingBottom: useBottomInset() + space.md }]}>{footer}</View>
      }
    />
  );
}

export const idOf = ({ id }: { id: string }) => id;

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;

/** A list that fetches its next page as its end comes into sight. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
}: { query: PagedQuery<Item> } & Pick<Props<Item>, 'renderItem'>) {
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const loadMore = () => loadNextPage(query);
  const stuck = query.isFetchNextPageError || query.isPaused;
  return (
    <List
      items={items}
      keyOf={idOf}
      renderItem={renderItem}
      onEndReached={loadMore}
      footer={
        query.hasNextPage && (stuck ? <RetryNotice error={query.error} onRetry={loadMore} /> : <Loading />)
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingBottom: space.sm },
  end: { gap: space.sm, paddingHorizontal: space.md },
  header: { paddingTop: space.md },
});
