import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { StaffMember, Visitor } from '../../shop/caller';
import { type PhotoRow, photos } from './tables';

function visibleTo(caller: Visitor | StaffMember) {
  if (caller.kind === 'staff') return undefined;
  return caller.kind === 'guest' ? eq(photos.deviceId, caller.deviceId) : eq(photos.userId, caller.userId);
}

export async function insertPhoto(db: Db, row: PhotoRow): Promise<void> {
  await db.insert(photos).values(row);
}

export async function findPhoto(
  db: Db,
  key: string,
  caller: Visitor | StaffMember,
): Promise<PhotoRow | undefined> {
  const [row] = await db
    .select()
    .from(photos)
    .where(and(eq(photos.key, key), visibleTo(caller)));
  return row;
}

export const countUploadsSince = (db: Db, caller: Visitor | StaffMember, since: Date) =>
  db.$count(photos, and(visibleTo(caller), gt(photos.createdAt, since)));

/** Answers the keys that it found. Without a caller, it looks among everyone's. */
export async function keepPhotos(
  db: Db,
  keys: string[],
  keepUntil: Date,
  caller?: Visitor | StaffMember,
): Promise<string[]> {
  const rows = await db
    .update(photos)
    .set({ keepUntil })
    .where(and(inArray(photos.key, keys), caller && visibleTo(caller)))
    .returning({ key: photos.key });
  return rows.map(({ key }) => key);
}

export async function adoptPhotos(db: Db, deviceId: string, userId: string): Promise<void> {
  await db.update(photos).set({ userId, deviceId: null }).where(eq(photos.deviceId, deviceId));
}

export async function disownPhotos(db: Db, userId: string, now: Date): Promise<void> {
  await db.update(photos).set({ userId: null, keepUntil: now }).where(eq(photos.userId, userId));
}

/** Locks them, so that a cart that takes one up at this moment either wins or is refused. */
export const lockDuePhotos = (tx: Db, now: Date, limit: number) =>
  tx.select().from(photos).where(lte(photos.keepUntil, now)).limit(limit).for('update', { skipLocked: true });

export async function deletePhotos(db: Db, keys: string[]): Promise<void> {
  await db.delete(photos).where(inArray(photos.key, keys));
}
