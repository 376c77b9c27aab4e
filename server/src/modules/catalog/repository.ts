import type { ChristmasCollection } from '@giftshop/contract/catalog/vocabulary';
import { eq, sql } from 'drizzle-orm';
import { onlyRow, queryRows, type Db } from '../../db/database';
import { categories, productInterest, variants } from './tables';

/** Lists and documents stay JSON text, so that equal ones are parsed and held once. */
type Json = string;

export type ProductRecord = [
  id: string,
  title: string,
  description: string,
  shape: string,
  categoryIds: Json,
  occasionTags: Json,
  recipientTags: Json,
  tags: Json,
  christmasCollection: ChristmasCollection | null,
  familySet: boolean,
  trendScore: number,
  createdAt: number,
];

export type VariantRecord = [
  productId: string,
  id: string,
  position: number,
  styleName: string,
  imageUrls: Json,
  designId: string | null,
  blank: string,
  preset: Json,
  price: number,
  compareAtPrice: number | null,
  isCounted: boolean,
  productionDays: number,
];

export type FieldsRecord = [productId: string, fields: Json];

/** One JSON value for all rows: the drivers decode that several times faster than the rows themselves. */
async function selectAll<Row>(db: Db, aggregate: string, from: string, values: unknown[]): Promise<Row[]> {
  const rows = await queryRows<{ rows: Row[] | null }>(
    db,
    `select ${aggregate} as rows from ${from}`,
    values,
  );
  return onlyRow(rows).rows ?? [];
}

/** In the database's order, so that a run of them is a range of its indexes. */
export const activeProductIds = (db: Db, siteId: string) =>
  selectAll<string>(db, 'json_agg(id order by id)', 'products where site_id = $1 and active', [siteId]);

/** The first and last product id of a batch. It may also span products that were not asked for. */
type IdRange = [first: string, last: string];

export const productsIn = (db: Db, range: IdRange) =>
  selectAll<ProductRecord>(
    db,
    `json_agg(json_build_array(id, title, description, shape, to_json(category_ids)::text,
      to_json(occasion_tags)::text, to_json(recipient_tags)::text, to_json(tags)::text, christmas_collection,
      family_set, trend_score, round(date_part('epoch', created_at) * 1000)))`,
    'products where id between $1 and $2',
    range,
  );

export const variantsIn = (db: Db, range: IdRange) =>
  selectAll<VariantRecord>(
    db,
    `json_agg(json_build_array(product_id, id, position, style_name, to_json(image_urls)::text,
      artwork->>'designId', artwork->>'blank', artwork->>'preset', price, compare_at_price, stock is not null,
      production_days))`,
    'variants where product_id between $1 and $2 and active',
    range,
  );

export const fieldsIn = (db: Db, range: IdRange) =>
  selectAll<FieldsRecord>(
    db,
    'json_agg(json_build_array(product_id, fields))',
    `(select product_id,
        json_agg(json_build_array(position, id, type, label, required, max_length, options, allow_emoji))::text as fields
      from personalization_fields where product_id between $1 and $2 group by product_id) as grouped`,
    range,
  );

export const categoriesOf = (db: Db, siteId: string) =>
  db.select().from(categories).where(eq(categories.siteId, siteId)).orderBy(categories.sort, categories.id);

export const soldOutVariants = (db: Db, siteId: string) =>
  selectAll<[productId: string, id: string]>(
    db,
    'json_agg(json_build_array(product_id, id))',
    'variants where stock = 0 and starts_with(id, $1)',
    [`${siteId}-`],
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
