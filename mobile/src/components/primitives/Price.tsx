import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format';
import { Text, type TextVariant } from './Text';

interface Props {
  /** The price to pay, in minor units. */
  price: number;
  wasPrice?: number | null;
  variant?: TextVariant;
  /** Where it may differ from the current site's, as on an order. */
  currency?: string;
}

export function Price({ price, wasPrice, variant = 'lead', currency }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const was = wasPrice ? money(wasPrice, currency) : null;
  return (
    <View style={styles.row}>
      <Text variant={variant} weight="semibold" color={was ? 'danger' : 'ink'}>
        {money(price, currency)}
      </Text>
      {was && (
        <Text
          variant={variant === 'lead' || variant === 'body' ? 'caption' : 'body'}
          color="mutedOnGrey"
          accessibilityLabel={t('common.wasPrice', { price: was })}
          style={styles.struck}
        >
          {was}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  struck: { textDecorationLine: 'line-through' },
});
