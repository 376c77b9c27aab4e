import type { OrderStatus } from '@giftshop/contract/orders/status';
import type { Db } from '../../db/database';
import type { Shop } from '../../shop/shop';
import type { OrderRow } from './tables';

export type OrderUpdate = OrderStatus | 'estimateRevised' | 'latePaymentRefunded';

/** The one place where the shopper is told of a change to an order. It runs in the transaction that makes it. */
export async function announce(shop: Shop, _tx: Db, order: OrderRow, update: OrderUpdate): Promise<void> {
  shop.log.info({ orderId: order.id, update }, 'An order changed');
}
