import { deliveryOption } from '@giftshop/contract/delivery/calculator';
import type { ShippingMethod } from '@giftshop/contract/sites/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/primitives/Card';
import { Text } from '../../../components/primitives/Text';
import { useNow, useToday } from '../../../hooks/clock';
import { useFormat } from '../../../hooks/format';
import { useSite } from '../../../store/site';
import { useCramped } from '../../../theme/textRoom';

interface Props {
  deadline: string;
  /** Of the quickest and the slowest Christmas gift. */
  productionDays: { min: number; max: number };
}

export function OrderByDates({ deadline, productionDays }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const site = useSite();
  const now = useNow();
  const today = useToday();
  const cramped = useCramped();
  const columns = [
    { title: t('christmas.orderBy.all'), days: productionDays.max },
    { title: t('christmas.orderBy.quickest'), days: productionDays.min },
  ];

  function cell(method: ShippingMethod, days: number) {
    const { christmasOrderBy, arrivesByChristmas } = deliveryOption(site, method, days, now);
    if (!arrivesByChristmas) return { text: t('christmas.orderBy.passed'), color: 'muted' } as const;
    if (christmasOrderBy === today) return { text: t('christmas.orderBy.today'), color: 'danger' } as const;
    return { text: format.date(christmasOrderBy, 'weekday'), color: 'ink' } as const;
  }

  return (
    <Card title={t('christmas.orderBy.title')} style={styles.card}>
      {!cramped && (
        <View aria-hidden style={styles.row}>
          <View style={styles.method} />
          {columns.map(({ title }) => (
            <Text key={title} variant="caption" color="muted" style={styles.cell}>
              {title}
            </Text>
          ))}
        </View>
      )}
      {site.shippingMethods.map((method) => (
        <View key={method.id} style={!cramped && styles.row}>
          <Text style={!cramped && styles.method}>{method.name}</Text>
          {columns.map(({ title, days }) => {
            const { text, color } = cell(method, days);
            return (
              <Text
                key={title}
                weight="semibold"
                color={color}
                aria-label={`${method.name}, ${title}: ${text}`}
                style={!cramped && styles.cell}
              >
                {cramped ? `${title}: ${text}` : text}
              </Text>
            );
          })}
        </View>
      ))}
      <Text variant="caption" color="muted">
        {t('christmas.orderBy.note', { date: format.date(deadline, 'long') })}
        {site.cutOffHour !== null && ` ${t('christmas.orderBy.cutOff', { hour: site.cutOffHour })}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
  method: { flex: 3 },
  cell: { flex: 4 },
});
