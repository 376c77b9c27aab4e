import type { ProductCard as Card } from '@giftshop/contract/catalog/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useChristmasBadge } from '../../hooks/christmas';
import { useCramped } from '../../theme/textRoom';
import { RetryNotice } from '../primitives/QueryState';
import { Loading } from '../primitives/Skeleton';
import { Strip } from '../primitives/Strip';
import { CardSkeleton, ProductCard } from './ProductCard';
import { SectionTitle, type SectionTitleProps } from './SectionTitle';

const cardWidths = { usual: 156, forLargeText: 250 };

interface Props<Item> extends SectionTitleProps {
  query: UseQueryResult<{ items: Item[] }>;
  noteOf?: (item: Item) => string | undefined;
  roomyNotes?: boolean;
}

/** A titled row of cards. It is left out when it has none, and offline when it was never loaded. */
export function Shelf<Item extends Card>({ query, noteOf, roomyNotes, ...title }: Props<Item>) {
  const badgeOf = useChristmasBadge(query);
  // Most rows are never swiped, so the cards out of sight are drawn only once this one moves.
  const [moved, setMoved] = useState(false);
  const cardWidth = useCramped() ? cardWidths.forLargeText : cardWidths.usual;
  const slot = [styles.slot, { width: cardWidth }];
  const inSight = Math.ceil(useWindowDimensions().width / cardWidth) + 1;
  const items = query.data?.items;
  if (items ? items.length === 0 : query.isPaused) return null;
  return (
    <View role="group" aria-label={title.title}>
      <SectionTitle {...title} />
      {items ? (
        <Strip gap={space.sm} scrollEventThrottle={100} onScroll={moved ? undefined : () => setMoved(true)}>
          {items.map((item, index) => (
            <View key={item.id} style={slot}>
              {(moved || index < inSight) && (
                <ProductCard card={item} badge={badgeOf(item)} note={noteOf?.(item)} roomyNote={roomyNotes} />
              )}
            </View>
          ))}
        </Strip>
      ) : query.isError ? (
        <RetryNotice error={query.error} onRetry={query.refetch} />
      ) : (
        <Loading style={styles.loading}>
          {Array.from({ length: inSight }, (_, index) => (
            <View key={index} style={slot}>
              <CardSkeleton />
            </View>
          ))}
        </Loading>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row' },
  loading: { flexDirection: 'row', overflow: 'hidden', marginRight: -space.md },
});
