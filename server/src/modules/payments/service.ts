import { apiPrefix } from '@giftshop/contract/http/protocol';
import { paymentWindowMs } from '@giftshop/contract/orders/status';
import type { PaymentEvent } from '../../adapters/payment-gateway';
import type { Shopper } from '../../shop/caller';
import { later } from '../../shop/clock';
import { conflict, Refusal } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { orderingUnavailable } from '../orders/checkout';
import { moveOrder, withOrder, wrongStatus } from '../orders/moves';
import { refundLatePayment } from '../orders/refunds';
import { notePaymentRef } from '../orders/repository';
import { ownOrder } from '../orders/service';
import { siteOf } from '../sites/service';

export const returnTargets = ['web', 'app'] as const;
export type ReturnTarget = (typeof returnTargets)[number];

/** The order's id is the idempotency key, so an order has one payment page however often it is asked for. */
export async function openPayment(
  shop: Shop,
  shopper: Shopper,
  orderId: string,
  { origin, returnTo }: { origin: string; returnTo: ReturnTarget },
): Promise<{ url: string }> {
  const order = await ownOrder(shop, shopper, orderId);
  if (order.status !== 'pendingPayment') throw wrongStatus(order);
  if (!shop.paymentGateway) throw orderingUnavailable();
  const base = `${origin}${apiPrefix}/payments`;
  const { language } = siteOf(shop, order.siteId);
  const page = await shop.paymentGateway
    .createPayment(order.id, {
      orderId: order.id,
      orderNumber: order.number,
      amount: order.total,
      currency: order.currency,
      locale: order.locale,
      expiresAt: later(order.createdAt, paymentWindowMs).toISOString(),
      returnUrl: `${base}/return/${order.id}?to=${returnTo}&language=${language}`,
      callbackUrl: `${base}/callback`,
    })
    .catch((err: unknown) => {
      shop.log.error({ err }, 'The payment gateway gave no page');
      throw new Refusal(502, 'gatewayUnavailable', 'The payment service did not answer. Try again.');
    });
  if (!(await notePaymentRef(shop.db, order.id, page.id)))
    throw wrongStatus(await ownOrder(shop, shopper, orderId));
  return { url: page.url };
}

/** Callbacks may be repeated, late or out of order. Money that the order does not need goes back. */
export function settlePayment(shop: Shop, { type, data }: PaymentEvent): Promise<void> {
  const { orderId, paymentId, amount, currency } = data;
  return withOrder(shop, orderId, async (tx, order) => {
    const waiting = order.status === 'pendingPayment';
    if (type === 'payment.failed') {
      if (waiting && (order.paymentRef ?? paymentId) === paymentId)
        await moveOrder(shop, tx, order, 'failPayment');
      return;
    }
    if (amount !== order.total || currency !== order.currency) {
      shop.log.error({ orderId, paymentId, amount, currency }, 'A payment does not match its order');
      throw conflict('wrongAmount', 'The amount or currency is not that of the order.');
    }
    if (waiting) await moveOrder(shop, tx, order, 'pay', { paymentRef: paymentId });
    else if (!order.paidAt || order.paymentRef !== paymentId)
      await refundLatePayment(shop, tx, order, paymentId);
  });
}
