import type { PromotionQuery } from '@giftshop/contract/promotions/schemas';
import { and, asc, desc, eq, gt, inArray, not, notExists, sql, type SQLWrapper } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { products } from '../catalog/tables';
import { orderLines, orders } from '../orders/tables';
import { promotionProducts, promotions } from './tables';

/** One parameter however long the list: a query may have only 65,535. */
const amongIds = (column: SQLWrapper, ids: string[]) =>
  sql`${column} in (select json_array_elements_text(${JSON.stringify(ids)}::text::json))`;

const stillToRun = (after: Date) =>
  sql`(${gt(promotions.endsAt, after)} and ${gt(promotions.endsAt, promotions.startsAt)})`;

export async function listPromotions(db: Db, { site, show, page, pageSize }: PromotionQuery, now: Date) {
  const where = and(eq(promotions.siteId, site), show === 'current' ? stillToRun(now) : not(stillToRun(now)));
  const rows = await db
    .select()
    .from(promotions)
    .where(where)
    .orderBy(show === 'current' ? asc(promotions.startsAt) : desc(promotions.endsAt), promotions.id)
    .limit(pageSize)
    .offset((page - 1) * pageSize);
  return { rows, total: await db.$count(promotions, where) };
}

export function countPromotedProducts(db: Db, promotionIds: string[]) {
  return db
    .select({ id: promotionProducts.promotionId, count: sql<number>`count(*)::int` })
    .from(promotionProducts)
    .where(inArray(promotionProducts.promotionId, promotionIds))
    .groupBy(promotionProducts.promotionId);
}

export function salesOfPromotions(db: Db, promotionIds: string[]) {
  const { orderId, quantity, listPrice, unitPrice, promotionId } = orderLines;
  // Orders that never became a sale are few, so leaving them out is cheaper than joining all the others.
  const unsold = db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(eq(orders.id, orderId), inArray(orders.status, ['pendingPayment', 'paymentFailed', 'cancelled'])),
    );
  return db
    .select({
      id: promotionId,
      orders: sql<number>`count(distinct ${orderId})::int`,
      units: sql<number>`sum(${quantity})::int`,
      revenue: sql`sum(${quantity} * ${unitPrice})`.mapWith(Number),
      discount: sql`sum(${quantity} * (${listPrice} - ${unitPrice}))`.mapWith(Number),
    })
    .from(orderLines)
    .where(and(inArray(promotionId, promotionIds), notExists(unsold)))
    .groupBy(promotionId);
}

export async function findProductIds(db: Db, siteId: string, ids: string[]): Promise<string[]> {
  const rows = await db
    .select({ ids: sql<string[] | null>`json_agg(${products.id})` })
    .from(products)
    .where(and(eq(products.siteId, siteId), amongIds(products.id, ids)));
  return onlyRow(rows).ids ?? [];
}

/** One that has not started ends at its own start, so it never applies. Answers nothing if it is over already. */
export async function endPromotionAt(tx: Db, id: string, now: Date) {
  const rows = await tx
    .update(promotions)
    .set({ endsAt: sql`greatest(${promotions.startsAt}, ${now.toISOString()})` })
    .where(and(eq(promotions.id, id), stillToRun(now)))
    .returning();
  return rows[0];
}
