import type { StaffChangeQuery } from '@giftshop/contract/staff/schemas';
import { desc, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { staffChanges } from './tables';

export async function insertChange(db: Db, change: typeof staffChanges.$inferInsert) {
  await db.insert(staffChanges).values(change);
}

export async function findChanges(db: Db, { q, page, pageSize }: StaffChangeQuery) {
  const { username, summary, target, details } = staffChanges;
  const where = q
    ? sql`strpos(lower(concat_ws(' ', ${username}, ${summary}, ${target}, ${details})), lower(${q})) > 0`
    : undefined;
  const rows = await db
    .select()
    .from(staffChanges)
    .where(where)
    .orderBy(desc(staffChanges.id))
    .limit(pageSize)
    .offset((page - 1) * pageSize);
  return { rows, total: await db.$count(staffChanges, where) };
}
