import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { signInCodes } from './tables';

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
