import type { OrderStatus } from '@giftshop/contract/orders/status';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/theme';
import { StatusPill } from '../primitives/StatusPill';

const statusTones: Record<OrderStatus, Tone> = {
  pendingPayment: 'warning',
  paid: 'gold',
  inProduction: 'gold',
  shipped: 'success',
  delivered: 'success',
  cancelled: 'neutral',
  paymentFailed: 'danger',
};

export function OrderStatusPill({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`orders.statuses.${status}`)} tone={statusTones[status]} />;
}
