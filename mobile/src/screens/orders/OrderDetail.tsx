import { addressLines } from '@giftshop/contract/orders/address';
import type { Order } from '@giftshop/contract/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { GiftLine } from '../../components/cart/GiftLine';
import { TotalsCard } from '../../components/cart/TotalsCard';
import { Gradually } from '../../components/layout/Gradually';
import { Screen } from '../../components/layout/Screen';
import { CancelButton } from '../../components/orders/CancelButton';
import { OrderFrame } from '../../components/orders/OrderFrame';
import { Button } from '../../components/primitives/Button';
import { Card, Divider } from '../../components/primitives/Card';
import { Price } from '../../components/primitives/Price';
import { Row, RowGroup } from '../../components/primitives/Rows';
import { Text } from '../../components/primitives/Text';
import { OrderReturns } from '../../components/returns/OrderReturns';
import type { ScreenProps } from '../../navigation/routes';
import { StatusCard } from './StatusCard';
import { Timeline } from './Timeline';

function Gifts({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('orders.gifts')}>
      <Gradually atOnce={3}>
        {order.lines.map((line, index) => (
          <Fragment key={line.id}>
            {index > 0 && <Divider />}
            <GiftLine line={line} quantity={line.quantity} locale={order.locale}>
              <Price variant="body" price={line.unitPrice * line.quantity} currency={order.currency} />
            </GiftLine>
            {order.canEditLines && line.fields.length > 0 && (
              <Button
                label={t('orders.editText')}
                aria-label={`${t('orders.editText')}: ${line.title}`}
                icon={Pencil}
                variant="secondary"
                size="small"
                onPress={() =>
                  navigation.navigate('Product', {
                    productId: line.productId,
                    orderId: order.id,
                    orderLineId: line.id,
                  })
                }
              />
            )}
          </Fragment>
        ))}
      </Gradually>
    </Card>
  );
}

export function OrderDetail({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const seePayment = (
    <Button
      label={t('cart.seePayment')}
      size="large"
      onPress={() => navigation.navigate('OrderConfirmation', { orderId })}
    />
  );
  return (
    <OrderFrame orderId={orderId}>
      {(order) => (
        <Screen
          // Cancelling, at the foot of the page, leads back to the top, where the outcome is.
          key={String(order.status === 'cancelled')}
          title={t('orders.number', { number: order.number })}
          footer={order.status === 'pendingPayment' && seePayment}
        >
          <StatusCard order={order} />
          <OrderReturns order={order} />
          <Gifts order={order} />
          <Timeline order={order} />
          {order.address && (
            <Card title={t('orders.deliverTo')}>
              <Text>{addressLines(order.address).join('\n')}</Text>
              <Text color="muted">{order.shippingMethodName}</Text>
            </Card>
          )}
          <TotalsCard totals={order} currency={order.currency} />
          <RowGroup>
            <Row
              icon={MessageCircle}
              label={t('orders.help')}
              onPress={() => navigation.navigate('NewSupportThread', { orderId })}
            />
          </RowGroup>
          {order.canCancel && <CancelButton order={order} />}
        </Screen>
      )}
    </OrderFrame>
  );
}
