import type { EventKind } from '@giftshop/contract/suggestions/schemas';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { userReference } from '../account/tables';

/** One row for each visitor, product and kind. Doing it again only renews the time, so reloading adds nothing. */
export const interactionEvents = pgTable(
  'interaction_events',
  {
    /** The user's id, or the hash of a guest's device id. */
    visitor: text().notNull(),
    userId: userReference(),
    siteId: text().notNull(),
    productId: text().notNull(),
    kind: text().$type<EventKind>().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.visitor, table.productId, table.kind] }),
    index().on(table.siteId, table.at),
    index().on(table.userId),
  ],
);
export type EventRow = typeof interactionEvents.$inferSelect;
