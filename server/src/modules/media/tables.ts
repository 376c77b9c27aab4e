import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { users } from '../account/tables';

/** Shoppers' private uploads. The bytes are in the media store under the same key. */
export const photos = pgTable(
  'photos',
  {
    key: text().primaryKey(),
    /** The row outlives the account until its file is gone. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    deviceId: text(),
    format: text().$type<'jpeg' | 'png'>().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull(),
    /** From then on it is removed as soon as nothing uses it. */
    keepUntil: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.deviceId), index().on(table.keepUntil)],
);
export type PhotoRow = typeof photos.$inferSelect;
