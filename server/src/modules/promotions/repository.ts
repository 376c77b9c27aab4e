import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { formerPrices, promotionProducts, promotions } from './tables';

/** Promotions that end after `since`, each with its products, or with those of `productIds` that it covers. */
export function promotionsSince(db: Db, siteId: string, since: Date, productIds?: string[]) {
  return db
    .select({ promotion: promotions, productIds: sql<string[]>`json_agg(${promotionProducts.productId})` })
    .from(promotions)
    .innerJoin(promotionProducts, eq(promotionProducts.promotionId, promotions.id))
    .where(
      and(
        eq(promotions.siteId, siteId),
        gt(promotions.endsAt, since),
        productIds && inArray(promotionProducts.productId, productIds),
      ),
    )
    .groupBy(promotions.id);
}

export function formerPricesSince(db: Db, siteId: string, since: Date, productIds?: string[]) {
  return db
    .select()
    .from(formerPrices)
    .where(
      and(
        eq(formerPrices.siteId, siteId),
        gt(formerPrices.until, since),
        productIds && inArray(formerPrices.productId, productIds),
      ),
    )
    .orderBy(formerPrices.until);
}

/** The caller raises the site's price revision. */
export async function insertPromotion(tx: Db, values: typeof promotions.$inferInsert, productIds: string[]) {
  const promotion = onlyRow(await tx.insert(promotions).values(values).returning());
  const ids = JSON.stringify([...new Set(productIds)]);
  await tx
    .insert(promotionProducts)
    .select(sql`select json_array_elements_text(${ids}::text::json), ${promotion.id}::uuid`);
  return promotion;
}
