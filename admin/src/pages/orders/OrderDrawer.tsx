import { formatDateWindow } from '@giftshop/contract/calendar/format';
import { formatMoney } from '@giftshop/contract/money/format';
import { addressLines } from '@giftshop/contract/orders/address';
import type { StaffOrder } from '@giftshop/contract/orders/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Alert, Card, Drawer, Flex, Timeline } from 'antd';
import { Facts } from '../../components/Facts';
import { Loaded } from '../../components/Loaded';
import { PersonalizationValues } from '../../components/PersonalizationValues';
import { useRead } from '../../services/hooks';
import { formatDay, formatSiteTime } from '../../services/site';
import { WorkshopFiles } from '../personalization/WorkshopFiles';
import { eventNames, OrderStatusLabel } from './labels';
import { OrderActions } from './OrderActions';

function OrderDetails({ order }: { order: StaffOrder }) {
  const { address, status, number } = order;
  const money = (amount: number) => formatMoney(amount, order);
  const promised = formatDateWindow(order.promisedFrom, order.promisedTo, 'en-GB');
  const estimate = formatDateWindow(order.etaFrom, order.etaTo, 'en-GB');
  // An edit or the start of production reloads the files, so that they never show older text.
  const version = order.timeline.length;
  return (
    <Flex vertical gap={space.md}>
      <Facts
        facts={{
          Status: <OrderStatusLabel status={status} />,
          Shopper: order.email ?? 'Deleted account',
          'Send to': address && [...addressLines(address), address.country, address.phone].join('\n').trim(),
          Method: order.shippingMethodName,
          'Ship by': formatDay(order.shipBy),
          Promised: promised,
          Estimate: estimate !== promised && estimate,
          Tracking: order.trackingNo && `${order.carrier} ${order.trackingNo}`,
          Total: `${money(order.total)} (${money(order.subtotal)} − ${money(order.discount)} discount + ${money(order.shipping)} shipping)`,
          Refunded: order.refunded > 0 && money(order.refunded),
          Payment: order.paymentRef,
        }}
      />
      {order.refundPending > 0 && (
        <Alert
          type="warning"
          showIcon
          title={`The gateway has not yet confirmed a refund of ${money(order.refundPending)}.`}
        />
      )}
      {status === 'paid' && (
        <Alert type="info" showIcon title="The shopper can change the text until production starts." />
      )}
      <OrderActions order={order} />
      {order.lines.map((line, index) => (
        <Card key={line.id} size="small">
          <Flex vertical gap={space.xs}>
            <Flex justify="space-between" gap={space.md}>
              <strong>{`${line.quantity} × ${line.title}, ${line.styleName}`}</strong>
              {money(line.unitPrice * line.quantity)}
            </Flex>
            <PersonalizationValues line={line} />
            {address && <WorkshopFiles key={version} lineId={line.id} name={`${number}-${index + 1}`} />}
          </Flex>
        </Card>
      ))}
      <Timeline
        items={order.timeline.map(({ kind, at, note, amount }) => ({
          content: [formatSiteTime(at, order), eventNames[kind], amount && money(amount), note]
            .filter(Boolean)
            .join(' · '),
        }))}
      />
    </Flex>
  );
}

export function OrderDrawer({ orderId, onClose }: { orderId: string | null; onClose(): void }) {
  const query = useRead<StaffOrder>(orderId && `/admin/orders/${encodeURIComponent(orderId)}`);
  return (
    <Drawer title={`Order ${query.data?.number ?? ''}`} size={600} open={orderId !== null} onClose={onClose}>
      {orderId && <Loaded query={query}>{(order) => <OrderDetails order={order} />}</Loaded>}
    </Drawer>
  );
}
