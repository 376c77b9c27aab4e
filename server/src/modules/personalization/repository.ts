import { and, desc, eq, isNotNull } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { products, variants } from '../catalog/tables';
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
