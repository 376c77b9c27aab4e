import { formatMoney } from '@giftshop/contract/money/format';
import type { Site } from '@giftshop/contract/sites/schemas';
import { radius, space } from '@giftshop/contract/tokens/scale';
import type { Offer } from '@giftshop/contract/wishlist/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Illustrated } from '../../components/layout/Illustrated';
import { Card } from '../../components/primitives/Card';
import { Picture } from '../../components/primitives/Picture';
import { PriceText } from '../../components/primitives/Price';
import { StatusPill } from '../../components/primitives/StatusPill';
import { Tappable } from '../../components/primitives/Tappable';
import { Text } from '../../components/primitives/Text';

interface Props {
  title: string;
  offer: Offer | null;
  /** The gift's own site, which may not be the reader's. */
  site: Site | undefined;
  showRegion?: boolean;
  onOpen: () => void;
  /** Buttons under the gift. */
  children?: ReactNode;
}

export function GiftRow({ title, offer, site, showRegion, onOpen, children }: Props) {
  const { t } = useTranslation();
  const price = offer && site && formatMoney(offer.price, site);
  const was = offer?.wasPrice && site ? formatMoney(offer.wasPrice, site) : null;
  const status = !offer ? t('wishlist.unavailable') : offer.soldOut && t('wishlist.soldOut');
  const region = showRegion && site?.region;
  const gift = (
    <Illustrated centred picture={<Picture url={offer?.imageUrl} style={styles.picture} />}>
      <Text weight="medium" numberOfLines={3}>
        {title}
      </Text>
      {!!price && <PriceText price={price} was={was} />}
      {!!status && <StatusPill label={status} />}
      {!!region && (
        <Text variant="caption" color="muted">
          {region}
        </Text>
      )}
    </Illustrated>
  );
  return (
    <Card testID="wishlist-gift" style={styles.card}>
      {offer ? (
        <Tappable label={[title, price, status, region].filter(Boolean).join(', ')} onPress={onOpen}>
          {gift}
        </Tappable>
      ) : (
        gift
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xxs, padding: space.sm },
  picture: { width: 96, height: 96, borderRadius: radius.md },
});
