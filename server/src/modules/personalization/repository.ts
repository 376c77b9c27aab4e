import type { Design } from '@giftshop/contract/personalization/design';
import type { Field } from '@giftshop/contract/personalization/fields';
import type { Artwork } from '@giftshop/contract/personalization/schemas';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { personalizationFields, products, variants } from '../catalog/tables';
import { orderLines, orders } from '../orders/tables';
import { designs, motifs } from './tables';

export async function findDesign(db: Db, id: string) {
  const [row] = await db.select().from(designs).where(eq(designs.id, id));
  return row?.document;
}

export async function findMotif(db: Db, id: string) {
  const [row] = await db.select().from(motifs).where(eq(motifs.id, id));
  return row?.document;
}

/** The artwork of the first style of a site's most trending products. */
export async function listTrendingArtwork(db: Db, siteId: string, limit: number) {
  const top = db
    .select({ id: products.id, trendScore: products.trendScore })
    .from(products)
    .where(and(eq(products.siteId, siteId), eq(products.active, true)))
    .orderBy(desc(products.trendScore))
    .limit(limit)
    .as('top');
  const rows = await db
    .select({ artwork: variants.artwork })
    .from(top)
    .innerJoin(
      variants,
      and(eq(variants.productId, top.id), eq(variants.position, 0), isNotNull(variants.artwork)),
    )
    .orderBy(desc(top.trendScore));
  return rows.flatMap(({ artwork }) => artwork ?? []);
}

export async function listMotifIds(db: Db): Promise<string[]> {
  return (await db.select({ id: motifs.id }).from(motifs).orderBy(motifs.id)).map(({ id }) => id);
}

export async function insertDesign(db: Db, id: string, document: Design): Promise<void> {
  await db.insert(designs).values({ id, document }).onConflictDoNothing();
}

export async function findSetup(db: Db, productId: string) {
  const [product] = await db.select().from(products).where(eq(products.id, productId));
  if (!product) return undefined;
  const fields = await db
    .select()
    .from(personalizationFields)
    .where(eq(personalizationFields.productId, productId))
    .orderBy(personalizationFields.position);
  const styles = await db
    .select()
    .from(variants)
    .where(and(eq(variants.productId, productId), eq(variants.active, true)))
    .orderBy(variants.position);
  return { product, fields, styles };
}

export async function replaceFields(
  tx: Db,
  productId: string,
  fields: readonly Field[],
  familySet: boolean,
): Promise<void> {
  // Updating the product first makes two saves at once take turns.
  await tx.update(products).set({ familySet }).where(eq(products.id, productId));
  await tx.delete(personalizationFields).where(eq(personalizationFields.productId, productId));
  if (fields.length === 0) return;
  await tx
    .insert(personalizationFields)
    .values(fields.map((field, position) => ({ ...field, productId, position })));
}

export async function setArtwork(tx: Db, variantId: string, artwork: Artwork | null): Promise<void> {
  await tx.update(variants).set({ artwork }).where(eq(variants.id, variantId));
}

export async function findLineToMake(db: Db, lineId: string) {
  const [row] = await db
    .select({ line: orderLines, locale: orders.locale })
    .from(orderLines)
    .innerJoin(orders, eq(orders.id, orderLines.orderId))
    .where(eq(orderLines.id, lineId));
  return row;
}
