import type { Language, ShippingMethod } from '@giftshop/contract/sites/schemas';
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const sites = pgTable('sites', {
  id: text().primaryKey(),
  sort: integer().notNull().default(0),
  region: text().notNull(),
  currency: text().notNull(),
  language: text().$type<Language>().notNull(),
  locale: text().notNull(),
  timeZone: text().notNull(),
  paymentsEnabled: boolean().notNull(),
  euPriceRule: boolean().notNull(),
  shippingMethods: jsonb().$type<ShippingMethod[]>().notNull(),
  closedDates: text().array().notNull(),
  cutOffHour: integer(),
  extraProductionDays: integer().notNull(),
  christmasDeadlineDay: integer().notNull(),
  /** Raised with every write to the site's products, so that each process renews its snapshot. */
  catalogRevision: integer().notNull().default(0),
  /** Raised with every write to its promotions: the snapshot is repriced, not rebuilt. */
  priceRevision: integer().notNull().default(0),
  /** Raised when a style sells out or comes back: only the stock is read again. */
  stockRevision: integer().notNull().default(0),
  /** Raised when the trends have been counted anew. */
  trendRevision: integer().notNull().default(0),
});
export type SiteRow = typeof sites.$inferSelect;

export const siteReference = () =>
  text()
    .notNull()
    .references(() => sites.id);
