import { pgTable, text } from 'drizzle-orm/pg-core';

/** Facts about the database itself, such as whether it is a demo. */
export const shopFacts = pgTable('shop_facts', {
  key: text().primaryKey(),
  value: text().notNull(),
});
