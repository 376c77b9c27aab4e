import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import { sessions, signInCodes, users, type UserRow } from './tables';

export async function upsertUser(db: Db, user: typeof users.$inferInsert) {
  return onlyRow(
    await db
      .insert(users)
      .values(user)
      .onConflictDoUpdate({ target: users.authSubject, set: { email: user.email } })
      .returning(),
  );
}

const selectUser = prepared((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, given('id'))),
);

export const findUser = async (db: Db, id: string) => (await selectUser(db, { id }))[0];

/** `update` also holds back every new row that refers to the user. */
export async function lockUser(tx: Db, id: string, strength: 'update' | 'no key update' = 'no key update') {
  return (await tx.select().from(users).where(eq(users.id, id)).for(strength))[0];
}

export async function updateUser(db: Db, id: string, change: Partial<UserRow>) {
  return onlyRow(
    await db
      .update(users)
      .set({ id, ...change })
      .where(eq(users.id, id))
      .returning(),
  );
}

export async function deleteUser(db: Db, id: string) {
  await db.delete(users).where(eq(users.id, id));
}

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

/** Requests for one address take turns, so that none slips past the count. */
export async function countCodesSince(tx: Db, emailHash: string, since: Date) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${emailHash}))`);
  return tx.$count(signInCodes, and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.sentAt, since)));
}

export async function insertCode(db: Db, code: typeof signInCodes.$inferInsert) {
  await db.insert(signInCodes).values(code);
}

/** One statement takes a try and, if the code is right, all the others, so that guesses sent at once gain nothing. */
export async function tryCode(db: Db, challengeHash: string, codeHash: string, sentAfter: Date) {
  const isRight = sql<boolean>`${signInCodes.codeHash} = ${codeHash}`;
  const rows = await db
    .update(signInCodes)
    .set({ triesLeft: sql`case when ${isRight} then 0 else ${signInCodes.triesLeft} - 1 end` })
    .where(
      and(
        eq(signInCodes.challengeHash, challengeHash),
        gt(signInCodes.triesLeft, 0),
        gt(signInCodes.sentAt, sentAfter),
      ),
    )
    .returning({ isRight, triesLeft: signInCodes.triesLeft });
  return rows[0];
}

export async function deleteCode(db: Db, challengeHash: string) {
  await db.delete(signInCodes).where(eq(signInCodes.challengeHash, challengeHash));
}

export async function deleteCodesOf(db: Db, emailHash: string) {
  await db.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

export async function deleteCodesUntil(db: Db, until: Date) {
  await db.delete(signInCodes).where(lte(signInCodes.sentAt, until));
}
