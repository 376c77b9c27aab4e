import { siteDate } from '@giftshop/contract/calendar/site-time';
import type { OrderSummary } from '@giftshop/contract/orders/schemas';
import type { OrderStatus } from '@giftshop/contract/orders/status';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format';

/** The way of an order that has been paid for. */
export const orderSteps = ['paid', 'inProduction', 'shipped', 'delivered'] as const;

/** -1 for an order that is not on that way. */
export const stepOf = (status: OrderStatus) => orderSteps.findIndex((step) => step === status);

/** Words what a shopper most wants to know of an order: when it comes, or that it won't. */
export function useOrderHeadline(): (order: OrderSummary) => string {
  const { t } = useTranslation();
  const { date, dateWindow } = useFormat();
  return ({ status, deliveredAt, timeZone, etaFrom, etaTo }) => {
    if (deliveredAt) return t('orders.arrived', { date: date(siteDate(new Date(deliveredAt), timeZone)) });
    if (stepOf(status) >= 0) return t('orders.expected', { dates: dateWindow(etaFrom, etaTo) });
    return t(status === 'pendingPayment' ? 'orders.notPaid' : 'orders.calledOff');
  };
}
