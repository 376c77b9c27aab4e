import type { Variant } from '@giftshop/contract/catalog/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Price } from '../../components/primitives/Price';
import { StatusPill } from '../../components/primitives/StatusPill';
import { Text } from '../../components/primitives/Text';
import { useFormat } from '../../hooks/format';

interface Props {
  title: string;
  price: number;
  /** A style, or the card that led here. */
  reduction: Pick<Variant, 'wasPrice' | 'shownPercent' | 'exclusive' | 'promotionEndsAt'>;
}

export function PriceBlock({
  title,
  price,
  reduction: { wasPrice, shownPercent, exclusive, promotionEndsAt },
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const notes = [
    wasPrice && t('product.youSave', { amount: format.money(wasPrice - price) }),
    promotionEndsAt && t('product.offerEnds', { date: format.lastDay(promotionEndsAt, 'weekday') }),
  ].filter(Boolean);
  return (
    <View style={styles.block}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      <View testID="product-price" style={styles.row}>
        <Price variant="heading" price={price} wasPrice={wasPrice} />
        <View style={styles.row}>
          {shownPercent > 0 && (
            <StatusPill tone="danger" label={t('catalog.card.percentOff', { percent: shownPercent })} />
          )}
          {exclusive && <StatusPill tone="gold" icon={Sparkles} label={t('catalog.card.exclusive')} />}
        </View>
      </View>
      {notes.length > 0 && <Text color="mutedOnGrey">{notes.join(' · ')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xxs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    maxWidth: '100%',
  },
});
