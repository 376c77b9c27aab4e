import { addDays } from '@giftshop/contract/calendar/dates';
import { siteDate } from '@giftshop/contract/calendar/site-time';
import { isClosed } from '@giftshop/contract/orders/status';
import type { Db } from '../../db/database';
import type { Shop } from '../../shop/shop';
import { anonymizeOrders, unscannedOrphansUpTo } from './erasure-repository';
import { moveOrder } from './moves';
import { lockOrdersOf } from './repository';

/** A parcel with no scan this long after its estimate counts as delivered, for erasing. */
const unscannedDays = 30;

/** A paid order keeps what it takes to make and deliver it. `moveOrder` erases that when the order closes. */
export async function eraseOrdersOf(shop: Shop, tx: Db, userId: string): Promise<void> {
  const orders = await lockOrdersOf(tx, userId);
  const closedIds = orders.filter(({ status }) => isClosed(status)).map(({ id }) => id);
  await anonymizeOrders(tx, closedIds);
  for (const order of orders) {
    if (order.status === 'pendingPayment') await moveOrder(shop, tx, { ...order, userId: null }, 'cancel');
  }
}

export function eraseUnscannedOrders(shop: Shop): Promise<void> {
  return shop.db.transaction(async (tx) => {
    const orphans = await unscannedOrphansUpTo(
      tx,
      addDays(siteDate(shop.clock.now(), 'UTC'), -unscannedDays),
    );
    const ids = orphans.map(({ id }) => id);
    await anonymizeOrders(tx, ids);
  });
}
