import type { Design, Motif } from '@giftshop/contract/personalization/design';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

// Rows of both tables are never changed or deleted: pictures, phones and orders hold on to their ids.

export const designs = pgTable('designs', {
  id: text().primaryKey(),
  document: jsonb().$type<Design>().notNull(),
});

export const motifs = pgTable('motifs', {
  id: text().primaryKey(),
  document: jsonb().$type<Motif>().notNull(),
});
