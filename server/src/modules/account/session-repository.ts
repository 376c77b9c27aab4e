import { and, eq, gt, lte } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import { sessions, users } from './tables';

export async function insertSession(db: Db, session: typeof sessions.$inferInsert) {
  await db.insert(sessions).values(session);
}

const selectSession = prepared((db) =>
  db
    .select({
      sessionId: sessions.id,
      userId: users.id,
      hasOffers: users.notifyOffers,
      personalizeSuggestions: users.personalizeSuggestions,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, given('tokenHash')), gt(sessions.expiresAt, given('now')))),
);

export const findSession = async (db: Db, tokenHash: string, now: Date) =>
  (await selectSession(db, { tokenHash, now: now.toISOString() }))[0];

export async function deleteSession(db: Db, id: string) {
  await db.delete(sessions).where(eq(sessions.id, id));
}

export async function deleteExpiredSessions(db: Db, now: Date) {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
