import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format';
import { BareView } from './Bare';
import { Text, type TextVariant } from './Text';

interface Props {
  /** The price to pay, in minor units. */
  price: number;
  wasPrice?: number | null;
  /** A word before the price, such as "from". */
  prefix?: string;
  variant?: TextVariant;
  /** Where it may differ from the current site's, as on an order. */
  currency?: string;
}

export function Price({ price, wasPrice, prefix, variant, currency }: Props) {
  const { money } = useFormat();
  return (
    <PriceText
      price={money(price, currency)}
      was={wasPrice ? money(wasPrice, currency) : null}
      prefix={prefix}
      variant={variant}
    />
  );
}

/** For prices that are written out already, as where no site is chosen yet. */
export function PriceText({
  price,
  was,
  prefix,
  variant = 'lead',
}: {
  price: string;
  was: string | null;
  prefix?: string;
  variant?: TextVariant;
}) {
  const { t } = useTranslation();
  return (
    <BareView style={styles.row}>
      {!!prefix && (
        <Text variant="caption" color="mutedOnGrey">
          {prefix}
        </Text>
      )}
      <Text variant={variant} weight="semibold" color={was ? 'danger' : 'ink'}>
        {price}
      </Text>
      {was && (
        <Text
          variant={variant === 'lead' || variant === 'body' ? 'caption' : 'body'}
          color="mutedOnGrey"
          aria-label={t('common.wasPrice', { price: was })}
          style={styles.struck}
        >
          {was}
        </Text>
      )}
    </BareView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
  struck: { textDecorationLine: 'line-through' },
});
