import type { Order } from '@giftshop/contract/orders/schemas';
import { isCalledOff } from '@giftshop/contract/orders/status';
import { radius, space } from '@giftshop/contract/tokens/scale';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GiftLine } from '../../components/cart/GiftLine';
import { Gradually } from '../../components/layout/Gradually';
import { Screen } from '../../components/layout/Screen';
import { CancelButton } from '../../components/orders/CancelButton';
import { OrderFrame } from '../../components/orders/OrderFrame';
import { useOrderHeadline } from '../../components/orders/progress';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { useReopenPayment } from '../../hooks/checkout';
import { useFormat } from '../../hooks/format';
import { useFirstOrderPrompt } from '../../hooks/push';
import { openTab } from '../../navigation/root';
import type { ScreenProps } from '../../navigation/routes';
import { tones, useColors, type Tone } from '../../theme/theme';

interface OutcomeProps {
  order: Order;
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

function Outcome({ order, icon, tone, title, message, footer, children }: OutcomeProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { text, tint } = tones[tone];
  return (
    <Screen footer={footer}>
      <View role="status" aria-live="polite" style={styles.outcome}>
        <View style={[styles.disc, { backgroundColor: useColors()[tint] }]}>
          <Icon icon={icon} size={32} color={text} active />
        </View>
        <Text role="heading" variant="heading" center>
          {title}
        </Text>
        <Text selectable variant="lead" weight="medium" center>
          {`${t('orders.number', { number: order.number })} · ${money(order.total, order.currency)}`}
        </Text>
        <Text color="mutedOnGrey" center>
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

function Waiting({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { reopen, busy } = useReopenPayment(order);
  return (
    <Outcome
      order={order}
      icon={Hourglass}
      tone="gold"
      title={t('checkout.confirming')}
      message={t('checkout.confirmingHint')}
      footer={
        <>
          <Button label={t('checkout.reopen')} size="large" busy={busy} onPress={reopen} />
          <CancelButton order={order} />
        </>
      }
    />
  );
}

function Confirmed({ order, onView }: { order: Order; onView: () => void }) {
  const { t } = useTranslation();
  const headline = useOrderHeadline()(order);
  useFirstOrderPrompt(order.status === 'paid');
  return (
    <Outcome
      order={order}
      icon={Check}
      tone="success"
      title={t('checkout.thanks')}
      message={order.canEditLines ? t('orders.next.paid') : t(`orders.statuses.${order.status}`)}
      footer={
        <>
          <Button label={t('checkout.viewOrder')} size="large" onPress={onView} />
          <Button label={t('checkout.keepShopping')} variant="secondary" onPress={() => openTab('Home')} />
        </>
      }
    >
      <Card title={headline}>
        <Gradually atOnce={3}>
          {order.lines.map((line) => (
            <GiftLine key={line.id} line={line} quantity={line.quantity} locale={order.locale} />
          ))}
        </Gradually>
      </Card>
    </Outcome>
  );
}

function CalledOff({ order, onRetry }: { order: Order; onRetry: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const failed = order.status === 'paymentFailed';
  const refund =
    order.refunded > 0 && t('orders.refunded', { amount: money(order.refunded, order.currency) });
  const why = t(`orders.next.${order.cancelReason ?? 'paymentFailed'}`);
  return (
    <Outcome
      order={order}
      icon={X}
      tone={failed ? 'danger' : 'neutral'}
      title={t(failed ? 'checkout.failed' : 'orders.calledOff')}
      message={refund && failed ? refund : [why, refund].filter(Boolean).join(' ')}
      footer={
        <>
          {failed && <Button label={t('checkout.tryAgain')} size="large" onPress={onRetry} />}
          <Button label={t('checkout.backToCart')} variant="secondary" onPress={() => openTab('Cart')} />
        </>
      }
    />
  );
}

/** Believes only the order's status: a payment window can close, or return, before the gateway has reported. */
export function OrderConfirmation({ navigation, route }: ScreenProps<'OrderConfirmation'>) {
  const { orderId } = route.params;
  return (
    <OrderFrame orderId={orderId}>
      {(order) => {
        if (order.status === 'pendingPayment') return <Waiting order={order} />;
        if (isCalledOff(order))
          return <CalledOff order={order} onRetry={() => navigation.replace('Checkout')} />;
        return <Confirmed order={order} onView={() => navigation.popTo('OrderDetail', { orderId })} />;
      }}
    </OrderFrame>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.lg },
  disc: { padding: 20, marginBottom: space.xs, borderRadius: radius.pill },
});
