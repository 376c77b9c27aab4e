import { timestamp, uuid } from 'drizzle-orm/pg-core';

/** Has no default: every time comes from the shop's clock, never the database's. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const randomId = () => uuid().primaryKey().defaultRandom();
