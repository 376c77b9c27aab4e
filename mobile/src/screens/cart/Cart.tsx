import { space } from '@giftshop/contract/tokens/scale';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AcceptPricesButton, OverflowNotices, PriceNotices } from '../../components/cart/CartNotices';
import { DeliveryChoice } from '../../components/cart/DeliveryChoice';
import { EmptyCart } from '../../components/cart/EmptyCart';
import { GiftsInTime, lateLines, LateNotice } from '../../components/cart/LateGifts';
import { TotalsCard } from '../../components/cart/TotalsCard';
import { idOf, List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { LineValues } from '../../components/personalization/LineValues';
import { Button } from '../../components/primitives/Button';
import { Notice } from '../../components/primitives/Notice';
import { QueryState, RetryNotice } from '../../components/primitives/QueryState';
import { Text } from '../../components/primitives/Text';
import { useCart, type ShownCart } from '../../hooks/cart';
import { useCartTerms, type CartTerms } from '../../hooks/cartTerms';
import { refreshCart, useRefreshCartOnFocus, useUnpaidOrder } from '../../hooks/checkout';
import { useFormat } from '../../hooks/format';
import { useOnline } from '../../hooks/network';
import { openSignIn } from '../../navigation/root';
import type { ShownLine } from '../../services/cache/shownCart';
import { dismissRefused, useCartQueue } from '../../store/cartQueue';
import { useSignedIn } from '../../store/session';
import { useSite } from '../../store/site';
import { CartLineCard } from './CartLineCard';

/** What happened while the shopper was elsewhere: gifts that the server refused, and a payment still awaited. */
function News() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const siteId = useSite().id;
  const signedIn = useSignedIn();
  const unpaid = useUnpaidOrder();
  const refused = useCartQueue((state) => state.refused).filter(
    (entry) => entry.siteId === siteId && (signedIn || !entry.ofAccount),
  );
  return (
    <>
      {unpaid && (
        <Notice tone="gold" message={t('cart.confirming', { number: unpaid.number })}>
          <Button
            label={t('cart.seePayment')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('OrderConfirmation', { orderId: unpaid.id })}
          />
        </Notice>
      )}
      {refused.map(({ id, gift, reason }) => (
        <Notice key={id} tone="danger" message={t('cart.refused', { title: gift.title })}>
          <Text>{reason}</Text>
          <LineValues line={gift} />
          <Button
            label={t('cart.dismiss')}
            variant="secondary"
            size="small"
            onPress={() => dismissRefused(id)}
          />
        </Notice>
      ))}
    </>
  );
}

function MainAction({ terms: { priceChanges, hasProblems, chosen } }: { terms: CartTerms }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useFormat();
  const { paymentsEnabled } = useSite();
  const signedIn = useSignedIn();
  const online = useOnline();
  if (!paymentsEnabled) return <Notice message={t('cart.errors.orderingUnavailable')} />;
  if (priceChanges.length > 0) return <AcceptPricesButton changes={priceChanges} />;
  const obstacle = online ? hasProblems && t('cart.fixProblems') : t('common.connectToContinue');
  const checkOut = () => (signedIn ? navigation.navigate('Checkout') : openSignIn({ next: 'Checkout' }));
  return (
    <>
      {obstacle && <Notice tone="warning" message={obstacle} />}
      <View style={styles.bar}>
        <View>
          <Text variant="caption" color="muted">
            {t('cart.total')}
          </Text>
          <Text variant="heading">{money(chosen.totals.total)}</Text>
        </View>
        <Button
          label={t('cart.checkout')}
          size="large"
          disabled={!!obstacle}
          onPress={checkOut}
          style={styles.button}
        />
      </View>
    </>
  );
}

function FilledCart({ cart, live, error }: { cart: ShownCart; live: boolean; error: unknown }) {
  const { t } = useTranslation();
  const online = useOnline();
  const terms = useCartTerms(cart, live);
  const lateIds = lateLines(terms).map(idOf).join();
  const renderLine = useCallback(
    (line: ShownLine) => <CartLineCard line={line} late={lateIds.includes(line.id)} />,
    [lateIds],
  );
  const personalized = cart.lines.some(({ personalization }) => Object.keys(personalization).length > 0);
  const notices = (
    <>
      {online && !!error && <RetryNotice error={error} onRetry={refreshCart} />}
      <News />
      <PriceNotices changes={terms.priceChanges} />
      <OverflowNotices notices={cart.notices} />
      <LateNotice terms={terms} />
    </>
  );
  const summary = (
    <>
      {personalized && (
        <Text variant="caption" color="mutedOnGrey" center>
          {t('cart.checkSpelling')}
        </Text>
      )}
      <GiftsInTime terms={terms} />
      <DeliveryChoice terms={terms} />
      <TotalsCard totals={terms.chosen.totals} saving={terms.saving} />
    </>
  );
  return (
    <Screen title={t('cart.title')} scroll={false} footer={<MainAction terms={terms} />}>
      <List items={cart.lines} keyOf={idOf} renderItem={renderLine} header={notices} footer={summary} />
    </Screen>
  );
}

export function Cart() {
  const { t } = useTranslation();
  const cart = useCart(useIsFocused());
  useRefreshCartOnFocus();
  if (cart.data?.lines.length) return <FilledCart cart={cart.data} live={cart.live} error={cart.error} />;
  return (
    <Screen title={t('cart.title')}>
      <News />
      <QueryState query={cart}>
        {({ notices }) => (
          <>
            <OverflowNotices notices={notices} />
            <EmptyCart />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg },
  button: { flexGrow: 1 },
});
