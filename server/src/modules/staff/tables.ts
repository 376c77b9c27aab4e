import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
