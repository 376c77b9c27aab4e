import type { ChristmasCollection } from '@giftshop/contract/catalog/vocabulary';
import type { Artwork, FieldType } from '@giftshop/contract/personalization/schemas';
import { maxPercentOff } from '@giftshop/contract/promotions/price';
import { sql, type Column } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { siteReference } from '../sites/tables';

export const categories = pgTable('categories', {
  /** `<site>-<slug>` */
  id: text().primaryKey(),
  siteId: siteReference(),
  slug: text().notNull(),
  name: text().notNull(),
  sort: integer().notNull(),
});

/** Products are switched off, never deleted, because carts and orders refer to them. */
export const products = pgTable(
  'products',
  {
    /** Starts with `<site>-`. */
    id: text().primaryKey(),
    siteId: siteReference(),
    /** What an import matches on. */
    handle: text().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    /** The kind of object, such as `mug`. */
    shape: text().notNull(),
    categoryIds: text().array().notNull(),
    occasionTags: text().array().notNull(),
    recipientTags: text().array().notNull(),
    /** Free words, such as the motif, for search and suggestions. */
    tags: text().array().notNull(),
    christmasCollection: text().$type<ChristmasCollection>(),
    /** Carries several names. */
    familySet: boolean().notNull(),
    /** From 0 to 1: where the product starts. Shoppers' interest is added to it in the snapshot. */
    trendScore: doublePrecision().notNull(),
    active: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.siteId, table.handle),
    // The console's first page and its counts are read from this alone.
    index('products_newest').on(
      table.siteId,
      table.createdAt.desc().nullsFirst(),
      table.handle,
      table.active,
    ),
  ],
);
export type ProductRow = typeof products.$inferSelect;

/** The compare-at price claims a larger reduction than the shop may show. */
export const overstatesReduction = ({ price, compareAtPrice }: Record<'price' | 'compareAtPrice', Column>) =>
  sql`(${compareAtPrice} - ${price}) * 100 > ${sql.raw(String(maxPercentOff))} * ${compareAtPrice}`;

// Variants and fields have no foreign key to their product: checking one per row doubles the time of a bulk load.
export const variants = pgTable(
  'variants',
  {
    /** Starts with its product's id. */
    id: text().primaryKey(),
    productId: text().notNull(),
    position: integer().notNull(),
    styleName: text().notNull(),
    sku: text(),
    /** Uploaded or imported pictures. Those drawn from `artwork` are derived, not stored. */
    imageUrls: text().array().notNull(),
    artwork: jsonb().$type<Artwork>(),
    price: integer().notNull(),
    compareAtPrice: integer(),
    /** Null is made to order. */
    stock: integer(),
    productionDays: integer().notNull(),
    /** False once staff have removed the style. */
    active: boolean().notNull(),
  },
  (table) => [
    index().on(table.productId),
    index('variants_sold_out')
      .on(table.id)
      .where(sql`${table.stock} = 0`),
    index('variants_oddly_priced')
      .on(table.productId)
      .where(sql`${table.price} = 0 or ${overstatesReduction(table)}`),
    index('variants_with_sku')
      .on(table.productId, table.sku)
      .where(sql`${table.sku} is not null`),
    check('stock_not_negative', sql`${table.stock} >= 0`),
  ],
);
export type VariantRow = typeof variants.$inferSelect;

export const personalizationFields = pgTable(
  'personalization_fields',
  {
    productId: text().notNull(),
    id: text().notNull(),
    position: integer().notNull(),
    type: text().$type<FieldType>().notNull(),
    label: text().notNull(),
    required: boolean().notNull(),
    maxLength: integer(),
    options: text().array(),
    allowEmoji: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.productId, table.id] })],
);
export type FieldRow = typeof personalizationFields.$inferSelect;

/** Kept apart from the products, so that counting it anew neither rewrites them nor rebuilds a snapshot. */
export const productInterest = pgTable('product_interest', {
  siteId: siteReference().primaryKey(),
  /** Recent interest by product id, in buyers. */
  buyers: jsonb().$type<Record<string, number>>().notNull(),
});
