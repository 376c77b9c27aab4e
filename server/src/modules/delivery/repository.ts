import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { products, variants } from '../catalog/tables';

export async function findProductionFacts(db: Db, variantId: string) {
  const rows = await db
    .select({ siteId: products.siteId, productionDays: variants.productionDays })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(eq(variants.id, variantId));
  return rows[0];
}
