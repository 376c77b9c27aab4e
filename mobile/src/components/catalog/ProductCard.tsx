import type { ProductCard as Card } from '@giftshop/contract/catalog/schemas';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { rememberCard } from '../../hooks/catalog';
import { useFormat } from '../../hooks/format';
import { openProduct } from '../../navigation/root';
import { hairline, makeStyles } from '../../theme/theme';
import { CardPicture } from '../personalization/CardPicture';
import { BareView } from '../primitives/Bare';
import { Price } from '../primitives/Price';
import { Skeleton } from '../primitives/Skeleton';
import { Tappable } from '../primitives/Tappable';
import { Text } from '../primitives/Text';
import { HeartButton } from '../wishlist/HeartButton';

export function openCard(card: Card): void {
  rememberCard(card);
  openProduct({ productId: card.id, variantId: card.variantId });
}

interface Props {
  card: Card;
  /** The Christmas promise. */
  badge?: string;
  /** A line under the price: why it is suggested, or when its deal ends. */
  note?: string;
  /** Keeps two lines for the note, so that a row whose notes change moves nothing under it. */
  roomyNote?: boolean;
}

/** Lists recycle cards, so a card keeps no state: all that it shows comes from its props. */
export const ProductCard = memo(function ProductCard({ card, badge, note, roomyNote }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { money } = useFormat();
  const percent = card.shownPercent;
  const from = card.pricesVary ? t('catalog.card.from') : undefined;
  const exclusive = card.exclusive && t('catalog.card.exclusive');
  const status = card.soldOut ? t('catalog.card.soldOut') : badge;
  const spoken = [
    card.title,
    from ? `${from} ${money(card.price)}` : money(card.price),
    card.wasPrice && t('common.wasPrice', { price: money(card.wasPrice) }),
    percent && t('catalog.card.percentOff', { percent }),
    exclusive,
    status,
    note,
  ];
  const reduction = [percent && t('catalog.card.badge', { percent }), exclusive].filter(Boolean).join(' ');
  return (
    <BareView testID="product-card" style={styles.card}>
      <Tappable label={spoken.filter(Boolean).join(', ')} onPress={() => openCard(card)} style={styles.body}>
        <BareView style={styles.blank}>
          <CardPicture card={card} style={styles.picture} />
          {!!reduction && (
            <Text
              variant="caption"
              weight="semibold"
              color="onNight"
              maxFontSizeMultiplier={1.3}
              style={[styles.tag, styles.sale]}
            >
              {reduction}
            </Text>
          )}
          {card.soldOut && (
            <Text
              variant="caption"
              weight="semibold"
              maxFontSizeMultiplier={1.3}
              style={[styles.tag, styles.status]}
            >
              {status}
            </Text>
          )}
        </BareView>
        <BareView style={styles.words}>
          <Text weight="medium" numberOfLines={2} style={styles.title}>
            {card.title}
          </Text>
          <Price prefix={from} price={card.price} wasPrice={card.wasPrice} />
          {!!badge && (
            <Text variant="caption" weight="medium" color="success">
              {badge}
            </Text>
          )}
          {!!note && (
            <Text variant="caption" color="muted" numberOfLines={2} style={roomyNote && styles.twoLines}>
              {note}
            </Text>
          )}
        </BareView>
      </Tappable>
      <HeartButton productId={card.id} variantId={card.variantId} title={card.title} style={styles.heart} />
    </BareView>
  );
});

export function CardSkeleton() {
  const styles = useStyles();
  return (
    <BareView style={styles.card}>
      <BareView style={[styles.picture, styles.blank]} />
      <BareView style={styles.words}>
        <Skeleton height={14} style={styles.line} />
        <Skeleton height={14} width="70%" style={styles.line} />
        <Skeleton height={16} width="40%" />
      </BareView>
    </BareView>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  body: { flexGrow: 1, borderRadius: radius.md },
  picture: { width: '100%', aspectRatio: 1 },
  blank: { backgroundColor: colors.inset },
  line: { marginBottom: 3 },
  tag: {
    position: 'absolute',
    left: space.xs,
    maxWidth: '90%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
  },
  sale: { top: space.xs, backgroundColor: colors.saleBadge },
  status: { bottom: space.xs, backgroundColor: colors.card },
  heart: { position: 'absolute', top: 0, right: 0 },
  words: { gap: space.xxs, padding: 10 },
  twoLines: { minHeight: 32 },
  title: { minHeight: 36, fontSize: 13, lineHeight: 18 },
}));
