import type { OrderSummary } from '@giftshop/contract/orders/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { Illustrated } from '../../components/layout/Illustrated';
import { PagedList } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { OrderStatusPill } from '../../components/orders/OrderStatusPill';
import { useOrderHeadline } from '../../components/orders/progress';
import { LinePicture } from '../../components/personalization/LinePicture';
import { Card } from '../../components/primitives/Card';
import { EmptyState } from '../../components/primitives/EmptyState';
import { QueryState } from '../../components/primitives/QueryState';
import { Tappable } from '../../components/primitives/Tappable';
import { Text } from '../../components/primitives/Text';
import { useFormat } from '../../hooks/format';
import { dropOlderOrders, useOrders } from '../../hooks/orders';
import { openTab } from '../../navigation/root';
import { useSignedIn } from '../../store/session';

const OrderCard = memo(function OrderCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money, dayOf } = useFormat();
  const headline = useOrderHeadline()(order);
  const [first, ...others] = order.lines;
  const number = t('orders.number', { number: order.number });
  const total = money(order.total, order.currency);
  return (
    <Tappable
      label={[number, t(`orders.statuses.${order.status}`), headline, first?.title, total].join(', ')}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Card>
        <View style={styles.spread}>
          <Text variant="lead" weight="semibold">
            {number}
          </Text>
          <OrderStatusPill status={order.status} />
        </View>
        {first && (
          <Illustrated
            centred
            picture={<LinePicture key={first.id} line={first} size={64} locale={order.locale} />}
          >
            <Text weight="semibold">{headline}</Text>
            <Text color="muted" numberOfLines={2}>
              {first.title}
            </Text>
            {others.length > 0 && <Text color="muted">{t('orders.more', { count: others.length })}</Text>}
          </Illustrated>
        )}
        <View style={styles.spread}>
          <Text color="muted">{dayOf(order.createdAt, 'full')}</Text>
          <Text weight="semibold">{total}</Text>
        </View>
      </Card>
    </Tappable>
  );
});

const renderOrder = (order: OrderSummary) => <OrderCard order={order} />;

export function Orders() {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const query = useOrders();
  useEffect(() => dropOlderOrders, []);
  const hasOrders = signedIn && !!query.data?.pages[0]?.items.length;

  function content() {
    if (hasOrders) return <PagedList query={query} renderItem={renderOrder} />;
    if (!signedIn) return <SignInPrompt icon={Package} title={t('orders.guestTitle')} />;
    const browse = { label: t('cart.browse'), onPress: () => openTab('Home') };
    return (
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={Package}
            title={t('orders.empty')}
            message={t('orders.emptyHint')}
            action={browse}
          />
        )}
      </QueryState>
    );
  }
  return (
    <Screen title={t('orders.title')} scroll={!hasOrders}>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
});
