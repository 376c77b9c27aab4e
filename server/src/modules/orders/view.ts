import type { Order, OrderSummary } from '@giftshop/contract/orders/schemas';
import { canMove, type OrderStatus } from '@giftshop/contract/orders/status';
import type { Db } from '../../db/database';
import type { Shop } from '../../shop/shop';
import { siteOf } from '../sites/service';
import { linesOfOrders, timelineOf, type ListedLine } from './repository';
import type { OrderRow } from './tables';

export const canEditLines = (status: OrderStatus) => canMove(status, 'startProduction');

const summaryOf = (shop: Shop, order: OrderRow, lines: ListedLine[]): OrderSummary => ({
  ...order,
  timeZone: siteOf(shop, order.siteId).timeZone,
  createdAt: order.createdAt.toISOString(),
  deliveredAt: order.deliveredAt?.toISOString() ?? null,
  lines: lines.filter(({ orderId }) => orderId === order.id),
});

export async function summarizeOrders(shop: Shop, db: Db, orders: OrderRow[]): Promise<OrderSummary[]> {
  const ids = orders.map(({ id }) => id);
  const lines = await linesOfOrders(db, ids);
  return orders.map((order) => summaryOf(shop, order, lines));
}

export async function viewOrder(shop: Shop, db: Db, order: OrderRow): Promise<Order> {
  const lines = await linesOfOrders(db, [order.id]);
  const timeline = await timelineOf(db, order.id);
  return {
    ...summaryOf(shop, order, lines),
    timeline: timeline.map((entry) => ({ ...entry, at: entry.at.toISOString() })),
    refunded: timeline.reduce((sum, { amount }) => sum + (amount ?? 0), 0),
    canCancel: canMove(order.status, 'cancel'),
    canEditLines: canEditLines(order.status),
  };
}
