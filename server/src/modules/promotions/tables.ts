import type { Audience } from '@giftshop/contract/promotions/price';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { siteReference } from '../sites/tables';

export const promotions = pgTable(
  'promotions',
  {
    id: randomId(),
    siteId: siteReference(),
    /** Shoppers see it, so it is in the site's language. */
    name: text().notNull(),
    percentOff: integer().notNull(),
    audience: text().$type<Audience>().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.siteId, table.endsAt),
    check('percent_off_range', sql`${table.percentOff} between 1 and 30`),
  ],
);
export type PromotionRow = typeof promotions.$inferSelect;

export const promotionProducts = pgTable(
  'promotion_products',
  { productId: text().notNull(), promotionId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.productId, table.promotionId] }), index().on(table.promotionId)],
);

/** A list price that held until the given time. Whatever changes a variant's price adds a row. */
export const formerPrices = pgTable(
  'former_prices',
  {
    siteId: text().notNull(),
    productId: text().notNull(),
    variantId: text().notNull(),
    price: integer().notNull(),
    until: instant().notNull(),
  },
  (table) => [index().on(table.productId)],
);
