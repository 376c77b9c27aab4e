import type { CartNotice } from '@giftshop/contract/cart/schemas';
import type { Personalization } from '@giftshop/contract/personalization/schemas';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { userReference } from '../account/tables';

/** One for each visitor and site. Its row is the lock under which its lines change. */
export const carts = pgTable(
  'carts',
  {
    id: randomId(),
    userId: userReference(),
    deviceId: uuid(),
    // No foreign key: every new cart would take a share in the lock on its site's row.
    siteId: text().notNull(),
    /** What did not fit, until the shopper has acknowledged it. */
    notices: jsonb().$type<CartNotice[]>().notNull().default([]),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.siteId),
    uniqueIndex().on(table.deviceId, table.siteId),
    check('one_owner', sql`(${table.userId} is null) <> (${table.deviceId} is null)`),
  ],
);

const cartReference = () =>
  uuid()
    .notNull()
    .references(() => carts.id, { onDelete: 'cascade' });

export const cartLines = pgTable(
  'cart_lines',
  {
    id: uuid().primaryKey(),
    cartId: cartReference(),
    position: integer().notNull(),
    variantId: text().notNull(),
    quantity: integer().notNull(),
    personalization: jsonb().$type<Personalization>().notNull(),
    photoKeys: text().array().notNull(),
    /** The price to pay that the shopper last saw. Another price now brings a notice. */
    unitPrice: integer().notNull(),
  },
  (table) => [index().on(table.cartId), check('quantity_range', sql`${table.quantity} between 1 and 10`)],
);
export type StoredLine = Omit<typeof cartLines.$inferSelect, 'cartId'>;

/** The changes that a cart has applied, so that a replay is skipped. */
export const cartChanges = pgTable(
  'cart_changes',
  { cartId: cartReference(), id: text().notNull() },
  (table) => [primaryKey({ columns: [table.cartId, table.id] })],
);
