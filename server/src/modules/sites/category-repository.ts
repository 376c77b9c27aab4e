import type { CategoryList } from '@giftshop/contract/sites/staff-schemas';
import { and, eq, notInArray, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { categories, products } from '../catalog/tables';

type List = CategoryList['categories'];

const leftOut = (siteId: string, list: List) =>
  and(
    eq(categories.siteId, siteId),
    notInArray(
      categories.slug,
      list.map(({ slug }) => slug),
    ),
  );

/** The categories that the list leaves out although products are in them. */
export function categoriesStillInUse(db: Db, siteId: string, list: List) {
  return db
    .selectDistinct({ name: categories.name })
    .from(categories)
    .innerJoin(
      products,
      and(eq(products.siteId, siteId), sql`${categories.id} = any(${products.categoryIds})`),
    )
    .where(leftOut(siteId, list));
}

export async function replaceCategories(tx: Db, siteId: string, list: List) {
  await tx.delete(categories).where(leftOut(siteId, list));
  await tx
    .insert(categories)
    .values(list.map(({ slug, name }, sort) => ({ id: `${siteId}-${slug}`, siteId, slug, name, sort })))
    .onConflictDoUpdate({
      target: categories.id,
      set: { name: sql`excluded.name`, sort: sql`excluded.sort` },
    });
}
