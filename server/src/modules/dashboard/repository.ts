import { paymentWindowMs, type OrderStatus } from '@giftshop/contract/orders/status';
import { and, eq, gte, isNull, ne, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { later } from '../../shop/clock';
import { orders, refunds } from '../orders/tables';

export async function salesSince(db: Db, siteId: string, since: Date) {
  // An order is paid within its hour or never, and it is the time of ordering that has an index.
  const paidSince = and(gte(orders.createdAt, later(since, -paymentWindowMs)), gte(orders.paidAt, since));
  return onlyRow(
    await db
      .select({
        orders: sql<number>`count(*)::int`,
        amount: sql`coalesce(sum(${orders.total}), 0)`.mapWith(Number),
      })
      .from(orders)
      .where(and(eq(orders.siteId, siteId), paidSince, ne(orders.status, 'cancelled'))),
  );
}

export const countOrders = (db: Db, siteId: string, status: OrderStatus) =>
  db.$count(orders, and(eq(orders.siteId, siteId), eq(orders.status, status)));

export function countUnconfirmedRefunds(db: Db, siteId: string) {
  const siteOfRefund = sql`(select site_id from orders where orders.id = refunds.order_id)`;
  return db.$count(refunds, and(isNull(refunds.sentAt), eq(siteOfRefund, siteId)));
}
