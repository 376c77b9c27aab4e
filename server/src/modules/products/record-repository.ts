import { getTableColumns, getTableName, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { queryRows, type Db } from '../../db/database';
import {
  personalizationFields,
  products,
  variants,
  type ProductRow,
  type VariantRow,
} from '../catalog/tables';
import type { ProductRecord } from './record';

const keysOf = (table: PgTable, ...without: string[]) =>
  Object.keys(getTableColumns(table)).filter((key) => !without.includes(key));

const asJson = (table: PgTable, ...without: string[]) =>
  `json_build_object(${keysOf(table, ...without).map((key) => `'${key}', "${toSnakeCase(key)}"`)})`;

// The limit keeps this one index look-up for each handle. Without statistics a join would scan the whole site.
const recordsQuery = `
  select found.* from json_array_elements_text($2::json) wanted, lateral (
    select ${asJson(products)} as product,
      (select coalesce(json_agg(${asJson(variants)} order by position), '[]')
        from variants where product_id = products.id) as styles,
      (select coalesce(json_agg(${asJson(personalizationFields, 'productId', 'position')} order by position), '[]')
        from personalization_fields where product_id = products.id) as fields
    from products where site_id = $1 and handle = wanted.value limit 1
  ) found`;

/** In the order of the handles, leaving out those that the site does not have. */
export async function findRecords(db: Db, siteId: string, handles: readonly string[]) {
  const records = await queryRows<ProductRecord>(db, recordsQuery, [siteId, JSON.stringify(handles)]);
  for (const { product } of records) product.createdAt = new Date(product.createdAt);
  return records;
}

/** Saves of one site's products take turns, until the transaction ends. Orders do not wait for it. */
export async function lockCatalogue(tx: Db, siteId: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`catalogue ${siteId}`}))`);
}

function bulkUpdate(table: PgTable, formulas: Record<string, string> = {}, ...extraColumns: string[]) {
  const columns = Object.entries(getTableColumns(table)).map(([key, it]) => `"${key}" ${it.getSQLType()}`);
  const settings = keysOf(table, 'id').map(
    (key) => `"${toSnakeCase(key)}" = ${formulas[key] ?? `sent."${key}"`}`,
  );
  return `update ${getTableName(table)} stored set ${settings}
    from json_to_recordset($1::json) as sent(${[...columns, ...extraColumns]}) where stored.id = sent.id`;
}

const productsUpdate = bulkUpdate(products);
const stylesUpdate = bulkUpdate(
  variants,
  {
    stock: `case when sent.stock is not null then greatest(0, sent.stock + coalesce(stored.stock - sent."stockRead", 0)) end`,
  },
  '"stockRead" integer',
);

/** Orders may have moved the stock since it was read, and that difference is kept. */
export type StyleUpdate = VariantRow & { stockRead: number | null };

export const updateProducts = (tx: Db, rows: ProductRow[]) =>
  queryRows(tx, productsUpdate, [JSON.stringify(rows)]);

export const updateStyles = (tx: Db, rows: StyleUpdate[]) =>
  queryRows(tx, stylesUpdate, [JSON.stringify(rows)]);

export const deleteFields = (tx: Db, productIds: string[]) =>
  tx.delete(personalizationFields).where(inArray(personalizationFields.productId, productIds));
