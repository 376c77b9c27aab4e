import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';

export const staff = pgTable('staff', {
  id: randomId(),
  username: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: instant().notNull(),
});

export const staffSessions = pgTable('staff_sessions', {
  tokenHash: text().primaryKey(),
  staffId: uuid()
    .notNull()
    .references(() => staff.id, { onDelete: 'cascade' }),
  monitor: boolean().notNull(),
  expiresAt: instant().notNull(),
});

/** Who changed what. It names the account in text, so that it outlives the account. */
export const staffChanges = pgTable('staff_changes', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  at: instant().notNull(),
  username: text().notNull(),
  summary: text().notNull(),
  target: text().notNull(),
  details: text().notNull(),
});
