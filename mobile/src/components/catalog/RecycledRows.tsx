import type { ProductCard as Card } from '@giftshop/contract/catalog/schemas';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { memo, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useValueInTurn } from '../../hooks/turns';
import { makeStyles } from '../../theme/theme';
import { prefetchCardPicture } from '../personalization/CardPicture';
import { BareView } from '../primitives/Bare';
import { unseen } from '../primitives/Boundary';
import type { rowsInBlock } from './blocks';
import { ProductCard } from './ProductCard';

interface Shared {
  columns: number[];
  badgeOf: (card: Card) => string | undefined;
  noteOf?: (card: Card) => string | undefined;
}

const Row = memo(function Row({
  cards,
  waiting,
  columns,
  badgeOf,
  noteOf,
}: Shared & ReturnType<typeof useRow>) {
  const styles = useStyles();
  if (cards.length === 0 && !waiting) return null;
  return (
    <BareView testID="card-row" style={waiting && styles.share}>
      <BareView style={[styles.row, waiting && unseen]}>
        {columns.map((column) => {
          const card = cards[column];
          // Keyed by column, so that a recycled row reuses its cards.
          return card ? (
            <ProductCard key={column} card={card} badge={badgeOf(card)} note={noteOf?.(card)} />
          ) : (
            <BareView key={column} style={styles.share} />
          );
        })}
      </BareView>
      {waiting && (
        <BareView testID="row-cover" style={[styles.row, StyleSheet.absoluteFill]}>
          {columns.map((column) => (
            <BareView key={column} style={styles.cover} />
          ))}
        </BareView>
      )}
    </BareView>
  );
});

/** The cards that a row shows, which are its last ones until its turn. Their successors' pictures load meanwhile. */
function useRow(block: Card[], place: number, { length }: number[]) {
  const next = useShallow((cards: Card[]) => cards.slice(place * length, (place + 1) * length))(block);
  const cards = useValueInTurn(next);
  const waiting = next.length > 0 && cards[0]?.id !== next[0]?.id;
  useEffect(() => void (waiting && next.forEach(prefetchCardPicture)), [waiting, next]);
  return { cards: next.length > 0 ? cards : next, waiting };
}

interface Props extends Shared {
  cards: Card[];
  /** What the list expects. It is held during the wait, so that the rows around keep still. */
  height: number | undefined;
}

/** One item of the grid. It is too much for one frame, so a row that gets other products is covered until its turn. */
export function RecycledRows({ cards, height, ...shared }: Props) {
  const styles = useStyles();
  const { columns } = shared;
  const rows = [useRow(cards, 0, columns), useRow(cards, 1, columns), useRow(cards, 2, columns)] as const;
  // Hooks cannot be called in a loop, so the compiler checks their number.
  rows.length satisfies typeof rowsInBlock;
  return (
    <BareView style={[styles.block, rows.some(({ waiting }) => waiting) && { height }]}>
      {rows.map((row, place) => (
        <Row key={place} {...row} {...shared} />
      ))}
    </BareView>
  );
}

const useStyles = makeStyles((colors) => ({
  // `useKeptPlace` makes up for rows that change their height, so a browser must not do so too.
  block: Platform.select<object>({ web: { overflowAnchor: 'none' }, default: {} }),
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  share: { flex: 1 },
  cover: { flex: 1, borderRadius: radius.md, backgroundColor: colors.inset },
}));
