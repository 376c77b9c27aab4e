import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../../db/columns';
import { sites } from '../sites/tables';

export const users = pgTable('users', {
  id: randomId(),
  authSubject: text().notNull().unique(),
  email: text().notNull(),
  siteId: text().references(() => sites.id),
  notifyOffers: boolean().notNull().default(false),
  notifyNewProducts: boolean().notNull().default(false),
  notifyPromos: boolean().notNull().default(false),
  notifyOrderUpdates: boolean().notNull().default(true),
  personalizeSuggestions: boolean().notNull().default(true),
  createdAt: instant().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** The row goes when the account does. */
export const userReference = () => uuid().references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    tokenHash: text().notNull().unique(),
    userId: userReference().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Holds neither the address nor the code. Rows outlive their code, since they also count the mails sent. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    challengeHash: text().primaryKey(),
    emailHash: text().notNull(),
    /** Salted with the challenge, which only the phone has: eight digits alone could be tried in a minute. */
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.emailHash)],
);
