import type { ProductSearch, ProductState } from '@giftshop/contract/products/schemas';
import { maxPercentOff } from '@giftshop/contract/promotions/price';
import { and, desc, eq, not, or, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { products, variants } from '../catalog/tables';

// Looks each id up in a set that is made once. Without statistics, a join may scan the styles for every product.
const withStyle = (siteId: string, condition: SQL) => sql`(
  select jsonb_object_agg(${variants.productId}, true) from ${variants}
  where ${condition} and starts_with(${variants.id}, ${`${siteId}-`})
) ? ${products.id}`;

const holds = (text: SQL, word: string) => sql`strpos(lower(${text}), lower(${word})) > 0`;

function inState(siteId: string, state: ProductState) {
  const onSaleWith = (condition: SQL) =>
    and(products.active, withStyle(siteId, sql`${variants.active} and ${condition}`));
  const { stock, price, compareAtPrice } = variants;
  return {
    active: sql`${products.active}`,
    inactive: not(products.active),
    soldOut: onSaleWith(sql`${stock} = 0`),
    unpriced: withStyle(siteId, sql`${price} = 0`),
    compareAtHidden: onSaleWith(
      sql`(${compareAtPrice} - ${price}) * 100 > ${maxPercentOff} * ${compareAtPrice}`,
    ),
  }[state];
}

function matching({ site, q, category, state }: Omit<ProductSearch, 'page' | 'pageSize'>) {
  const name = sql`${products.title} || ' ' || ${products.handle}`;
  return and(
    eq(products.siteId, site),
    state && inState(site, state),
    category ? sql`${category} = any(${products.categoryIds})` : undefined,
    q
      ? or(
          and(...q.split(/\s+/).map((word) => holds(name, word))),
          eq(products.id, q),
          withStyle(site, holds(sql`${variants.sku}`, q)),
        )
      : undefined,
  );
}

export const countProducts = (db: Db, search: Parameters<typeof matching>[0]) =>
  db.$count(products, matching(search));

/** Newest first. */
export async function searchHandles(db: Db, search: ProductSearch): Promise<string[]> {
  const rows = await db
    .select({ handle: products.handle })
    .from(products)
    .where(matching(search))
    .orderBy(desc(products.createdAt), products.handle)
    .limit(search.pageSize)
    .offset((search.page - 1) * search.pageSize);
  return rows.map(({ handle }) => handle);
}

export async function allHandles(db: Db, siteId: string): Promise<string[]> {
  const rows = await db
    .select({ handles: sql<string[] | null>`json_agg(${products.handle} order by ${products.handle})` })
    .from(products)
    .where(eq(products.siteId, siteId));
  return onlyRow(rows).handles ?? [];
}

export async function findHandle(db: Db, id: string) {
  const [row] = await db
    .select({ siteId: products.siteId, handle: products.handle })
    .from(products)
    .where(eq(products.id, id));
  return row;
}
