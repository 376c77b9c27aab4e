import type { ProductSearch, ProductState } from '@giftshop/contract/products/schemas';
import { and, desc, eq, not, or, sql, type SQL } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { overstatesReduction, products, variants } from '../catalog/tables';

const holds = (text: SQL, word: string) => sql`strpos(lower(${text}), lower(${word})) > 0`;

const stylesWhere = (siteId: string, condition: SQL) =>
  sql`from ${variants} where ${condition} and starts_with(${variants.productId}, ${`${siteId}-`})`;

// Neither of these is a join, which without statistics may scan the styles for every product.
const withRareStyle = (siteId: string, condition: SQL) =>
  sql`${products.id} = any(array(select ${variants.productId} ${stylesWhere(siteId, condition)}))`;
const withSku = (siteId: string, text: string) => sql`(
  select jsonb_object_agg(${variants.productId}, true)
  ${stylesWhere(siteId, sql`${variants.sku} is not null and ${holds(sql`${variants.sku}`, text)}`)}
) ? ${products.id}`;

function inState(siteId: string, state: ProductState) {
  const onSaleWith = (condition: SQL) =>
    and(products.active, withRareStyle(siteId, sql`${variants.active} and ${condition}`));
  return {
    active: sql`${products.active}`,
    inactive: not(products.active),
    soldOut: onSaleWith(sql`${variants.stock} = 0`),
    unpriced: withRareStyle(siteId, sql`${variants.price} = 0`),
    compareAtHidden: onSaleWith(overstatesReduction(variants)),
  }[state];
}

function matching({ site, q, category, state }: Omit<ProductSearch, 'page' | 'pageSize'>) {
  const name = sql`${products.title} || ' ' || ${products.handle}`;
  return and(
    eq(products.siteId, site),
    state && inState(site, state),
    category ? sql`${category} = any(${products.categoryIds})` : undefined,
    q
      ? or(and(...q.split(/\s+/).map((word) => holds(name, word))), eq(products.id, q), withSku(site, q))
      : undefined,
  );
}

export const countProducts = (db: Db, search: Parameters<typeof matching>[0]) =>
  db.$count(products, matching(search));

/** Newest first. */
export async function searchHandles(db: Db, search: ProductSearch) {
  // Words need a scan, which then counts as well. Without them, an index answers the page and the count.
  const counted = search.q ? sql<number>`(count(*) over ())::int` : sql<null>`null`;
  // Adding nothing keeps that scan off the index, through which it would read the rows at random.
  const age = search.q ? sql`${products.createdAt} + interval '0'` : products.createdAt;
  const rows = await db
    .select({ handle: products.handle, counted })
    .from(products)
    .where(matching(search))
    .orderBy(desc(age), products.handle)
    .limit(search.pageSize)
    .offset((search.page - 1) * search.pageSize);
  const isEmpty = rows.length === 0 && search.page === 1;
  return {
    handles: rows.map(({ handle }) => handle),
    total: isEmpty ? 0 : (rows[0]?.counted ?? (await countProducts(db, search))),
  };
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
