import { and, between, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { onlyRow, queryRows, type Db } from '../../db/database';
import { categories, personalizationFields, productInterest, products, variants } from './tables';

/** Rows turned on their side. Times are ISO text. */
type Columns<Row> = { [Key in keyof Row]: (Row[Key] extends Date ? string : Row[Key])[] };

/** One JSON array for each column: both databases write that, and the drivers read it, far faster than rows. */
async function selectColumns<Table extends PgTable, Key extends keyof Table['$inferSelect'] & string>(
  db: Db,
  table: Table,
  keys: Key[],
  where?: SQL,
) {
  const columns: Record<string, unknown> = getTableColumns(table);
  const lists = Object.fromEntries(keys.map((key) => [key, sql`coalesce(json_agg(${columns[key]}), '[]')`]));
  return onlyRow(
    await db
      .select(lists)
      .from(table as PgTable)
      .where(where),
  ) as Columns<Pick<Table['$inferSelect'], Key>>;
}

/** In the database's order, so that a run of them is a range of its indexes. */
export async function activeProductIds(db: Db, siteId: string): Promise<string[]> {
  const rows = await db
    .select({ ids: sql<string[] | null>`json_agg(${products.id} order by ${products.id})` })
    .from(products)
    .where(and(eq(products.siteId, siteId), products.active));
  return onlyRow(rows).ids ?? [];
}

/** The first and last product id of a batch. It may also span products that were not asked for. */
export type IdRange = [first: string, last: string];

export const productsIn = (db: Db, range: IdRange) =>
  selectColumns(
    db,
    products,
    [
      'id',
      'title',
      'description',
      'shape',
      'categoryIds',
      'occasionTags',
      'recipientTags',
      'tags',
      'christmasCollection',
      'familySet',
      'trendScore',
      'createdAt',
    ],
    between(products.id, ...range),
  );

export const variantsIn = (db: Db, range: IdRange) =>
  selectColumns(
    db,
    variants,
    [
      'productId',
      'id',
      'position',
      'styleName',
      'imageUrls',
      'artwork',
      'price',
      'compareAtPrice',
      'stock',
      'productionDays',
    ],
    and(between(variants.productId, ...range), variants.active),
  );

export const fieldsIn = (db: Db, range: IdRange) =>
  selectColumns(
    db,
    personalizationFields,
    ['productId', 'position', 'id', 'type', 'label', 'required', 'maxLength', 'options', 'allowEmoji'],
    between(personalizationFields.productId, ...range),
  );

export const categoriesOf = (db: Db, siteId: string) =>
  db.select().from(categories).where(eq(categories.siteId, siteId)).orderBy(categories.sort, categories.id);

export const soldOutVariants = (db: Db, siteId: string) =>
  selectColumns(
    db,
    variants,
    ['productId', 'id'],
    sql`${variants.stock} = 0 and starts_with(${variants.id}, ${`${siteId}-`})`,
  );

export const stockOfProduct = (db: Db, productId: string) =>
  queryRows<Pick<typeof variants.$inferSelect, 'id' | 'stock'>>(
    db,
    'select id, stock from variants where product_id = $1',
    [productId],
  );

export async function interestOf(db: Db, siteId: string): Promise<Record<string, number>> {
  const rows = await db.select().from(productInterest).where(eq(productInterest.siteId, siteId));
  return rows[0]?.buyers ?? {};
}

/** Answers whether anything changed. If so, the caller raises the site's trend revision. */
export async function saveInterest(tx: Db, siteId: string, buyers: Record<string, number>): Promise<boolean> {
  const written = await tx
    .insert(productInterest)
    .values({ siteId, buyers })
    .onConflictDoUpdate({
      target: productInterest.siteId,
      set: { buyers },
      setWhere: sql`${productInterest.buyers} <> excluded.buyers`,
    })
    .returning({ siteId: productInterest.siteId });
  return written.length > 0;
}
