import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { given, prepared } from '../../db/prepared';
import { users, type UserRow } from './tables';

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
