import { and, eq, exists, inArray, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { variants } from '../catalog/tables';
import { orderLines, orders } from './tables';

/** Answers the new stock: null for a style that is made to order, and nothing if it would fall below zero. */
export async function adjustStock(tx: Db, variantId: string, by: number): Promise<number | null | undefined> {
  const rows = await tx
    .update(variants)
    .set({ stock: sql`${variants.stock} + ${by}` })
    .where(and(eq(variants.id, variantId), sql`coalesce(${variants.stock} + ${by} >= 0, true)`))
    .returning({ stock: variants.stock });
  return rows[0]?.stock;
}

/** In the order in which every change of stock takes them. */
export const lockStock = (tx: Db, variantIds: string[]) =>
  tx
    .select({ id: variants.id })
    .from(variants)
    .where(inArray(variants.id, variantIds))
    .orderBy(sql`${variants.id} collate "C"`)
    .for('no key update');

/**
 * A shopper's orders that reserve one of the styles and have no payment page yet. One that is busy is skipped:
 * its holder may be waiting for the cart, which the caller has locked.
 */
export function lockUnopenedOrders(tx: Db, userId: string, variantIds: string[]) {
  const reserving = tx
    .select({ id: orderLines.id })
    .from(orderLines)
    .where(and(eq(orderLines.orderId, orders.id), inArray(orderLines.variantId, variantIds)));
  const unopened = and(eq(orders.status, 'pendingPayment'), isNull(orders.paymentRef));
  return tx
    .select()
    .from(orders)
    .where(and(eq(orders.userId, userId), unopened, exists(reserving)))
    .for('no key update', { skipLocked: true });
}
