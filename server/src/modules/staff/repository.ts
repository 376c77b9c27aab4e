import { and, eq, gt, lte } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { staff, staffSessions } from './tables';

export const listStaff = (db: Db) =>
  db.select({ username: staff.username, createdAt: staff.createdAt }).from(staff).orderBy(staff.username);

export const lockAllStaff = (tx: Db) =>
  tx.select({ id: staff.id }).from(staff).orderBy(staff.id).for('update');

export async function deleteStaff(db: Db, id: string) {
  await db.delete(staff).where(eq(staff.id, id));
}

export async function replacePassword(tx: Db, id: string, passwordHash: string) {
  await tx.update(staff).set({ passwordHash }).where(eq(staff.id, id));
  await tx.delete(staffSessions).where(eq(staffSessions.staffId, id));
}

export async function findStaff(db: Db, username: string) {
  return (await db.select().from(staff).where(eq(staff.username, username)))[0];
}

/** Answers false if the username is taken. */
export async function insertStaff(db: Db, member: typeof staff.$inferInsert): Promise<boolean> {
  return (await db.insert(staff).values(member).onConflictDoNothing().returning({ id: staff.id })).length > 0;
}

export async function insertStaffSession(db: Db, session: typeof staffSessions.$inferInsert, now: Date) {
  await db.delete(staffSessions).where(lte(staffSessions.expiresAt, now));
  await db.insert(staffSessions).values(session);
}

export async function deleteConsoleSessions(db: Db, staffId: string) {
  await db
    .delete(staffSessions)
    .where(and(eq(staffSessions.staffId, staffId), eq(staffSessions.monitor, false)));
}

export async function findStaffSession(db: Db, tokenHash: string, now: Date) {
  const rows = await db
    .select({ staffId: staff.id, username: staff.username, monitor: staffSessions.monitor })
    .from(staffSessions)
    .innerJoin(staff, eq(staff.id, staffSessions.staffId))
    .where(and(eq(staffSessions.tokenHash, tokenHash), gt(staffSessions.expiresAt, now)));
  return rows[0];
}
