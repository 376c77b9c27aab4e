import { and, arrayOverlaps, eq, inArray, isNotNull, isNull, lte } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { orderLines, orders, orderTimeline } from './tables';

/** Parcels of deleted accounts that never got a delivery scan. */
export const unscannedOrphansUpTo = (db: Db, etaTo: string) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.status, 'shipped'),
        isNull(orders.userId),
        isNotNull(orders.address),
        lte(orders.etaTo, etaTo),
      ),
    );

/** Removes all that could point to a person. Amounts, titles and dates stay for the accounts. */
export async function anonymizeOrders(tx: Db, ids: string[]): Promise<void> {
  await tx
    .update(orders)
    .set({
      userId: null,
      addressId: null,
      address: null,
      trackingNo: null,
      idempotencyKey: null,
      requestHash: null,
    })
    .where(inArray(orders.id, ids));
  await tx
    .update(orderLines)
    .set({ personalization: {}, photoKeys: [] })
    .where(inArray(orderLines.orderId, ids));
  await tx.update(orderTimeline).set({ note: null }).where(inArray(orderTimeline.orderId, ids));
}

export async function photosInOrders(db: Db, keys: string[]): Promise<string[]> {
  const rows = await db
    .select({ keys: orderLines.photoKeys })
    .from(orderLines)
    .where(arrayOverlaps(orderLines.photoKeys, keys));
  return rows.flatMap((row) => row.keys);
}
