import type { OrderStatus } from '@giftshop/contract/orders/status';
import { and, eq, gte, inArray, isNull, ne, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { orders, refunds } from '../orders/tables';

export async function salesSince(db: Db, siteId: string, since: Date) {
  return onlyRow(
    await db
      .select({
        orders: sql<number>`count(*)::int`,
        amount: sql`coalesce(sum(${orders.total}), 0)`.mapWith(Number),
      })
      .from(orders)
      .where(and(eq(orders.siteId, siteId), gte(orders.paidAt, since), ne(orders.status, 'cancelled'))),
  );
}

export const countOrders = (db: Db, siteId: string, status: OrderStatus) =>
  db.$count(orders, and(eq(orders.siteId, siteId), eq(orders.status, status)));

export function countUnconfirmedRefunds(db: Db, siteId: string) {
  const ofSite = db.select({ id: orders.id }).from(orders).where(eq(orders.siteId, siteId));
  return db.$count(refunds, and(isNull(refunds.sentAt), inArray(refunds.orderId, ofSite)));
}
