import { and, eq, gt } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { sessions, users } from './tables';

export async function upsertUser(db: Db, user: typeof users.$inferInsert) {
  return onlyRow(
    await db
      .insert(users)
      .values(user)
      .onConflictDoUpdate({ target: users.authSubject, set: { email: user.email } })
      .returning(),
  );
}

export async function insertSession(db: Db, session: typeof sessions.$inferInsert) {
  await db.insert(sessions).values(session);
}

export async function findSession(db: Db, tokenHash: string, now: Date) {
  const rows = await db
    .select({
      sessionId: sessions.id,
      userId: users.id,
      hasOffers: users.notifyOffers,
      personalizeSuggestions: users.personalizeSuggestions,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now)));
  return rows[0];
}
