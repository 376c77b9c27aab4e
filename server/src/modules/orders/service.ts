import { isSameGift } from '@giftshop/contract/cart/lines';
import type { Order, OrderList } from '@giftshop/contract/orders/schemas';
import type { Personalization } from '@giftshop/contract/personalization/schemas';
import type { Shopper } from '../../shop/caller';
import { conflict, notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { checkPersonalization } from '../personalization/service';
import { expireIfOverdue, isOverdue, moveOrder, withOrder } from './moves';
import { addToTimeline, findOrder, findOrderLine, ordersOfShopper, updateOrderLine } from './repository';
import type { OrderRow } from './tables';
import { canEditLines, summarizeOrders, viewOrder } from './view';

function owned(order: OrderRow | undefined, { userId }: Shopper): OrderRow {
  if (order?.userId !== userId) throw notFound('That order');
  return order;
}

export async function ownOrder(shop: Shop, shopper: Shopper, id: string): Promise<OrderRow> {
  const order = owned(await findOrder(shop.db, id), shopper);
  return isOverdue(shop, order) ? expireIfOverdue(shop, id) : order;
}

export const readOrder = async (shop: Shop, shopper: Shopper, id: string) =>
  viewOrder(shop, shop.db, await ownOrder(shop, shopper, id));

export async function listOrders(
  shop: Shop,
  shopper: Shopper,
  limit: number,
  cursor?: string,
): Promise<OrderList> {
  const after = cursor ? await ownOrder(shop, shopper, cursor) : undefined;
  const rows = await ordersOfShopper(shop.db, shopper.userId, limit + 1, after);
  const page = rows.slice(0, limit);
  return {
    items: await summarizeOrders(shop, shop.db, page),
    nextCursor: rows.length > limit ? (page.at(-1)?.id ?? null) : null,
  };
}

/** With `onlyUnpaid`, an order whose payment has just come through is left alone. */
export function cancelOrder(shop: Shop, shopper: Shopper, id: string, onlyUnpaid: boolean): Promise<Order> {
  return withOrder(shop, id, async (tx, locked) => {
    const order = owned(locked, shopper);
    const leave = order.status === 'cancelled' || (onlyUnpaid && order.status !== 'pendingPayment');
    return viewOrder(shop, tx, leave ? order : await moveOrder(shop, tx, order, 'cancel'));
  });
}

/** Under the order's lock, so an edit comes wholly before the start of production or is refused. */
export function editOrderLine(
  shop: Shop,
  shopper: Shopper,
  { id, lineId }: { id: string; lineId: string },
  personalization: Personalization,
): Promise<Order> {
  return withOrder(shop, id, async (tx, locked) => {
    const order = owned(locked, shopper);
    const line = await findOrderLine(tx, id, lineId);
    if (!line) throw notFound('That line');
    if (!canEditLines(order.status)) {
      throw conflict('notEditable', 'A gift can be changed only after payment and before production starts.');
    }
    const frozen = { ...line, locale: order.locale };
    const { values, photoKeys } = await checkPersonalization(shop, tx, shopper, frozen, personalization);
    if (!isSameGift(line, { ...line, personalization: values })) {
      await updateOrderLine(tx, lineId, { personalization: values, photoKeys });
      await addToTimeline(tx, id, { kind: 'lineEdited', at: shop.clock.now() });
    }
    return viewOrder(shop, tx, order);
  });
}
