import type { ProductCard as Card } from '@giftshop/contract/catalog/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cardsOf, useProductList } from '../../hooks/catalog';
import { useChristmasBadge } from '../../hooks/christmas';
import { useDesignsAhead } from '../../hooks/personalization';
import { useScrollTicks } from '../../hooks/scrollTicks';
import type { Listing } from '../../services/api/catalog';
import { loadNextPage } from '../../services/cache/pages';
import { columnWidth } from '../../theme/theme';
import { useListKeys } from '../layout/useListKeys';
import { QueryState, RetryNotice } from '../primitives/QueryState';
import { Loading } from '../primitives/Skeleton';
import { inBlocks, withInterlude, type Block } from './blocks';
import { CardSkeleton } from './ProductCard';
import { RecycledRows } from './RecycledRows';
import { useKeptPlace } from './useKeptPlace';

function useColumns(): number[] {
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor(Math.min(width, columnWidth.wide) / 210);
  const count = Math.max(fontScale > 1.6 ? 1 : 2, fitting);
  return useMemo(() => Array.from({ length: count }, (_, index) => index), [count]);
}

const typeOf = (block: Block) => (block === 'interlude' ? block : 'cards');
const keyOf = (_block: Block, index: number) => String(index);

const SkeletonRows = memo(function SkeletonRows({ count, columns }: { count: number; columns: number[] }) {
  return (
    <Loading>
      {Array.from({ length: count }, (_, row) => (
        <View key={row} style={styles.row}>
          {columns.map((column) => (
            <CardSkeleton key={column} />
          ))}
        </View>
      ))}
    </Loading>
  );
});

interface Props {
  listing: Listing;
  header?: ReactNode;
  empty?: ReactNode;
  /** Spans the grid after its first rows. */
  interlude?: ReactElement;
  noteOf?: (card: Card) => string | undefined;
}

/** An endless grid of cards, with its loading and failed states. */
export function ProductGrid({ listing, header, empty, interlude, noteOf }: Props) {
  const query = useProductList(listing);
  const columns = useColumns();
  const insets = useSafeAreaInsets();
  const badgeOf = useChristmasBadge(query);
  const list = useRef<FlashListRef<Block>>(null);
  useScrollToTop(list);
  const pages = query.data?.pages;
  useDesignsAhead(pages?.at(-1)?.items);
  const hasInterlude = !!interlude;
  const { hasNextPage } = query;
  const blocks = useMemo(() => {
    const ofCards = inBlocks(cardsOf(pages), columns.length);
    return hasInterlude ? withInterlude(ofCards, hasNextPage) : ofCards;
  }, [pages, columns, hasInterlude, hasNextPage]);

  const renderBlock = useCallback(
    ({ item, index }: { item: Block; index: number }) => {
      if (item === 'interlude') return <View style={styles.interlude}>{interlude}</View>;
      const height = list.current?.getLayout(index)?.height;
      return (
        <RecycledRows cards={item} height={height} columns={columns} badgeOf={badgeOf} noteOf={noteOf} />
      );
    },
    [columns, interlude, badgeOf, noteOf],
  );

  const [pulled, setPulled] = useState(false);
  const refresh = () => {
    setPulled(true);
    void query.refetch().finally(() => setPulled(false));
  };
  const loadMore = () => loadNextPage(query);

  return (
    <FlashList
      ref={list}
      testID="product-grid"
      data={blocks}
      renderItem={renderBlock}
      getItemType={typeOf}
      keyExtractor={keyOf}
      {...useKeptPlace(list, blocks, columns.length)}
      {...useListKeys(list)}
      onEndReached={hasNextPage && !query.isFetchNextPageError ? loadMore : undefined}
      drawDistance={500}
      scrollEventThrottle={useScrollTicks(list)}
      onEndReachedThreshold={3}
      refreshing={pulled && !query.isPaused}
      onRefresh={refresh}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>
          <QueryState query={query} skeleton={<SkeletonRows count={3} columns={columns} />}>
            {() => {
              if (blocks.length === 0) return empty;
              if (query.isFetchNextPageError || (hasNextPage && query.isPaused))
                return <RetryNotice error={query.error} onRetry={loadMore} />;
              return hasNextPage && <SkeletonRows count={1} columns={columns} />;
            }}
          </QueryState>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  interlude: { paddingHorizontal: space.md, paddingBottom: space.lg },
  footer: { paddingHorizontal: space.md },
});
