import type { OrderStatus } from '@giftshop/contract/orders/status';
import type { Db } from '../../db/database';
import type { Shop } from '../../shop/shop';
import { queueUpdate } from '../notifications/updates';
import type { OrderRow } from './tables';

type OrderUpdate = Exclude<OrderStatus, 'pendingPayment'> | 'estimateRevised' | 'latePaymentRefunded';

/** The one place where the shopper is told of a change to an order. It runs in the transaction that makes it. */
export async function announce(shop: Shop, tx: Db, order: OrderRow, update: OrderUpdate): Promise<void> {
  if (!order.userId) return;
  const news = update === 'cancelled' && order.cancelReason === 'expire' ? 'expired' : update;
  await queueUpdate(shop, tx, { userId: order.userId, subjectId: order.id, update: news });
}
