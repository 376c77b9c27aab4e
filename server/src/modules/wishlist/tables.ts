import { sql } from 'drizzle-orm';
import { bigserial, boolean, index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { userReference } from '../account/tables';
import { products } from '../catalog/tables';

export const wishlistItems = pgTable(
  'wishlist_items',
  {
    id: randomId(),
    /** Orders items that were added in the same millisecond. */
    sequence: bigserial({ mode: 'number' }),
    userId: userReference().notNull(),
    productId: text()
      .notNull()
      .references(() => products.id),
    variantId: text(),
    addedAt: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.productId), index().on(table.productId)],
);

export const wishlistShares = pgTable(
  'wishlist_shares',
  {
    /** Not hashed: sharing again gives the same link, and it opens nothing but the list. */
    token: text().primaryKey(),
    userId: userReference().notNull(),
    createdAt: instant().notNull(),
    revoked: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('one_live_share')
      .on(table.userId)
      .where(sql`not ${table.revoked}`),
  ],
);
