import type { Totals } from '@giftshop/contract/cart/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/format';
import { Card, Divider } from '../primitives/Card';
import { Text } from '../primitives/Text';

function Amount({ label, value, main }: { label: string; value: string; main?: boolean }) {
  const variant = main ? 'section' : 'body';
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.row}>
      <Text variant={variant} color={main ? 'ink' : 'muted'}>
        {label}
      </Text>
      <Text variant={variant} weight={main ? 'semibold' : 'medium'}>
        {value}
      </Text>
    </View>
  );
}

interface Props {
  totals: Totals;
  currency?: string;
  /** Against the struck-through prices, which need not be the ones that `discount` starts from. */
  saving?: number;
  /** Above the amounts. */
  children?: ReactNode;
}

export function TotalsCard({
  totals: { subtotal, discount, shipping, total },
  currency,
  saving = 0,
  children,
}: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <Card title={t('cart.summary')}>
      {children}
      <Amount label={t('cart.subtotal')} value={money(subtotal, currency)} />
      <Amount label={t('cart.discount')} value={`${discount > 0 ? '−' : ''}${money(discount, currency)}`} />
      <Amount label={t('cart.shipping')} value={shipping > 0 ? money(shipping, currency) : t('cart.free')} />
      <Divider />
      <View>
        <Amount main label={t('cart.total')} value={money(total, currency)} />
        <View style={styles.row}>
          <Text variant="caption" color="muted">
            {t('cart.taxIncluded')}
          </Text>
          {saving > 0 && (
            <Text variant="caption" weight="semibold" color="success">
              {t('cart.youSave', { amount: money(saving, currency) })}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
