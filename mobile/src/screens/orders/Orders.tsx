import type { OrderSummary } from '@giftshop/contract/orders/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignInPrompt } from '../../components/account/SignInPrompt';
import { followTheTop } from '../../components/layout/lists';
import { Screen } from '../../components/layout/Screen';
import { OrderStatusPill } from '../../components/orders/OrderStatusPill';
import { useOrderHeadline } from '../../components/orders/progress';
import { LinePicture } from '../../components/personalization/LinePicture';
import { Card } from '../../components/primitives/Card';
import { EmptyState } from '../../components/primitives/EmptyState';
import { QueryState, RetryNotice } from '../../components/primitives/QueryState';
import { Loading } from '../../components/primitives/Skeleton';
import { Tappable } from '../../components/primitives/Tappable';
import { Text } from '../../components/primitives/Text';
import { useFormat } from '../../hooks/format';
import { useOrders } from '../../hooks/orders';
import { openTab } from '../../navigation/root';
import { useSignedIn } from '../../store/session';

function OrderCard({ order }: { order: OrderSummary }) {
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
      style={styles.card}
    >
      <Card>
        <View style={styles.spread}>
          <Text variant="lead" weight="semibold">
            {number}
          </Text>
          <OrderStatusPill status={order.status} />
        </View>
        {first && (
          <View style={styles.gift}>
            <LinePicture key={first.id} line={first} size={64} locale={order.locale} />
            <View style={styles.words}>
              <Text weight="semibold">{headline}</Text>
              <Text color="muted" numberOfLines={2}>
                {first.title}
              </Text>
              {others.length > 0 && <Text color="muted">{t('orders.more', { count: others.length })}</Text>}
            </View>
          </View>
        )}
        <View style={styles.spread}>
          <Text color="muted">{dayOf(order.createdAt, 'full')}</Text>
          <Text weight="semibold">{total}</Text>
        </View>
      </Card>
    </Tappable>
  );
}

export function Orders() {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const query = useOrders();
  const loadMore = () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }));
  const empty = (
    <EmptyState
      icon={Package}
      title={t('orders.empty')}
      message={t('orders.emptyHint')}
      action={{ label: t('cart.browse'), onPress: () => openTab('Home') }}
    />
  );
  const footer = query.isFetchNextPageError ? (
    <RetryNotice error={query.error} onRetry={loadMore} />
  ) : query.isFetchingNextPage ? (
    <Loading />
  ) : null;
  return (
    <Screen title={t('orders.title')} scroll={false}>
      {signedIn ? (
        <QueryState query={query} skeleton={<Loading style={styles.list} />}>
          {({ pages }) =>
            pages[0]?.items.length ? (
              <FlashList
                data={pages.flatMap(({ items }) => items)}
                renderItem={({ item }) => <OrderCard order={item} />}
                keyExtractor={({ id }) => id}
                maintainVisibleContentPosition={followTheTop}
                onEndReached={loadMore}
                ListFooterComponent={footer}
                contentContainerStyle={styles.list}
              />
            ) : (
              empty
            )
          }
        </QueryState>
      ) : (
        <SignInPrompt icon={Package} title={t('orders.guestTitle')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md },
  card: { marginBottom: space.sm },
  spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
  gift: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
