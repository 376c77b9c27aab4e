import { and, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import { formerPrices, promotionProducts, promotions } from './tables';

const selectPromotions = (covering?: SQL) =>
  prepared((db) =>
    db
      .select({ promotion: promotions, productIds: sql<string[]>`json_agg(${promotionProducts.productId})` })
      .from(promotions)
      .innerJoin(promotionProducts, eq(promotionProducts.promotionId, promotions.id))
      .where(and(eq(promotions.siteId, given('siteId')), gt(promotions.endsAt, given('since')), covering))
      .groupBy(promotions.id),
  );
const promotionsOfSite = selectPromotions();
const promotionsOfProducts = selectPromotions(
  sql`${promotionProducts.productId} = any(${given('productIds')})`,
);

/** Promotions that end after `since`, each with its products, or with those of `productIds` that it covers. */
export const promotionsSince = (db: Db, siteId: string, since: Date, productIds?: string[]) =>
  (productIds ? promotionsOfProducts : promotionsOfSite)(db, { siteId, since, productIds });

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

export async function deleteFormerPricesBefore(db: Db, before: Date) {
  await db.delete(formerPrices).where(lt(formerPrices.until, before));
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
