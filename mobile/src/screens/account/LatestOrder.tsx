import type { OrderSummary } from '@giftshop/contract/orders/schemas';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { orderSteps, stepOf, useOrderHeadline } from '../../components/orders/progress';
import { Icon } from '../../components/primitives/Icon';
import { Tappable } from '../../components/primitives/Tappable';
import { Text } from '../../components/primitives/Text';
import { makeStyles } from '../../theme/theme';

/** The latest of the orders that were paid for and not cancelled, if there is one. */
export function LatestOrder({ orders }: { orders: OrderSummary[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const headlineOf = useOrderHeadline();
  const order = orders.find(({ status }) => stepOf(status) >= 0);
  if (!order) return null;

  const heading = t('account.latestOrder', { number: order.number });
  const status = t(`orders.statuses.${order.status}`);
  const gifts = order.lines.map(({ title }) => title).join(', ');
  const when = headlineOf(order);
  return (
    <Tappable
      label={[heading, status, gifts, when].join(', ')}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <Icon icon={Package} size={16} color="gold" />
        <Text weight="semibold" color="gold" style={styles.fill}>
          {heading}
        </Text>
        <Icon icon={ChevronRight} size={18} color="onNightMuted" />
      </View>
      <View>
        <Text variant="heading" color="onNight">
          {status}
        </Text>
        <Text color="onNightMuted" numberOfLines={1}>
          {gifts}
        </Text>
      </View>
      <View style={styles.row}>
        {orderSteps.map((name, index) => (
          <View key={name} style={[styles.step, index <= stepOf(order.status) && styles.reached]} />
        ))}
      </View>
      <Text weight="medium" color="onNight">
        {when}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: space.sm, padding: 20, borderRadius: radius.lg, backgroundColor: colors.night },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  step: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.onNight, opacity: 0.2 },
  reached: { backgroundColor: colors.gold, opacity: 1 },
}));
