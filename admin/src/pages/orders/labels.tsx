import type { TimelineKind } from '@giftshop/contract/orders/schemas';
import type { OrderStatus } from '@giftshop/contract/orders/status';
import { Tag } from 'antd';

export const eventNames: Record<TimelineKind, string> = {
  pendingPayment: 'Awaiting payment',
  paid: 'Paid',
  inProduction: 'In production',
  shipped: 'Shipped',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  paymentFailed: 'Payment failed',
  tracking: 'Tracking event',
  estimateRevised: 'Estimate revised',
  lineEdited: 'Personalization changed by the shopper',
  refund: 'Refund',
};

const colours: Partial<Record<OrderStatus, string>> = {
  paid: 'gold',
  inProduction: 'purple',
  shipped: 'blue',
  delivered: 'green',
  paymentFailed: 'red',
};

export const OrderStatusLabel = ({ status }: { status: OrderStatus }) => (
  <Tag color={colours[status]}>{eventNames[status]}</Tag>
);
