import type { ProductCard as Card } from '@giftshop/contract/catalog/schemas';
import { radius } from '@giftshop/contract/tokens/scale';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useValueInTurn } from '../../hooks/turns';
import { makeStyles } from '../../theme/theme';
import { ProductCard } from './ProductCard';

interface Props {
  card: Card;
  /** What the list expects. It is held during the wait, so that the rows around keep still. */
  height: number | undefined;
  badgeOf: (card: Card) => string | undefined;
  noteOf?: (card: Card) => string | undefined;
}

/** A whole row is too much for one frame, so a card that gets another product is covered until its turn. */
export const RecycledCard = memo(function RecycledCard({ card, height, badgeOf, noteOf }: Props) {
  const styles = useStyles();
  const shown = useValueInTurn(card);
  const waiting = shown.id !== card.id;
  return (
    <View style={[styles.place, waiting && { height }]}>
      <ProductCard card={shown} badge={badgeOf(shown)} note={noteOf?.(shown)} />
      {waiting && <View style={styles.cover} />}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  place: { flex: 1, flexDirection: 'row' },
  cover: { ...StyleSheet.absoluteFill, borderRadius: radius.md, backgroundColor: colors.inset },
}));
