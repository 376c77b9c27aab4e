import { hourMs } from '@giftshop/contract/calendar/dates';
import type { Db } from '../../db/database';
import type { Queue } from '../../jobs/queue';
import { ago } from '../../shop/clock';
import { notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import {
  findUnsentRefund,
  insertRefund,
  markRefundSent,
  refundsOf,
  unsentRefundsUpTo,
} from './refund-repository';
import { addToTimeline, lockOrder } from './repository';
import type { OrderRow } from './tables';
import { announce } from './updates';

export const refundQueue: Queue<{ refundId: string }> = { name: 'send-refund' };

interface Refund {
  paymentRef: string;
  cause: string;
  amount: number;
}

async function recordRefund(shop: Shop, tx: Db, orderId: string, refund: Refund): Promise<boolean> {
  const at = shop.clock.now();
  const refundId = await insertRefund(tx, { ...refund, orderId, createdAt: at });
  if (!refundId) return false;
  await addToTimeline(tx, orderId, { kind: 'refund', amount: refund.amount, at });
  await shop.jobs.send(tx, refundQueue, { refundId });
  return true;
}

/**
 * Sends money back to the payment that paid the order: once for each cause, and never more than is left of it.
 * Without an amount, all that is left. Answers how much this call refunded.
 */
export async function refundOrder(
  shop: Shop,
  tx: Db,
  orderId: string,
  { cause, amount: asked = Infinity }: { cause: string; amount?: number },
): Promise<number> {
  const order = await lockOrder(tx, orderId);
  if (!order) throw notFound('That order');
  const { paidAt, paymentRef, total } = order;
  if (!paidAt || !paymentRef) return 0;
  const earlier = (await refundsOf(tx, orderId)).filter((refund) => refund.paymentRef === paymentRef);
  const amount = Math.min(
    asked,
    earlier.reduce((left, refund) => left - refund.amount, total),
  );
  return amount > 0 && (await recordRefund(shop, tx, orderId, { paymentRef, cause, amount })) ? amount : 0;
}

/** For money that arrives when the locked order no longer waits for it. */
export async function refundLatePayment(
  shop: Shop,
  tx: Db,
  order: OrderRow,
  paymentRef: string,
): Promise<void> {
  if (await recordRefund(shop, tx, order.id, { paymentRef, cause: 'latePayment', amount: order.total })) {
    await announce(shop, tx, order, 'latePaymentRefunded');
  }
}

/** Safe to repeat, because the gateway knows the refund by its id. */
export async function sendRefund(shop: Shop, { refundId }: { refundId: string }): Promise<void> {
  const refund = await findUnsentRefund(shop.db, refundId);
  if (!refund) return;
  if (!shop.paymentGateway) throw new Error('A refund is waiting, but no payment gateway is set');
  await shop.paymentGateway.refund(refundId, refund);
  await markRefundSent(shop.db, refundId, shop.clock.now());
}

/** A job gives up after some hours, but money that is owed stays owed. */
export async function retryOldRefunds(shop: Shop): Promise<void> {
  const old = await unsentRefundsUpTo(shop.db, ago(shop, hourMs));
  for (const { id } of old) {
    await sendRefund(shop, { refundId: id }).catch((err: unknown) =>
      shop.log.error({ err, refundId: id }, 'A refund could not be sent'),
    );
  }
}
