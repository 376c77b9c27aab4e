import type { StaffThreadQuery } from '@giftshop/contract/support/schemas';
import { and, arrayOverlaps, asc, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { users } from '../account/tables';
import { orders } from '../orders/tables';
import { supportMessages as messages, supportThreads as threads } from './tables';

const latestText = sql<string>`(
  select left(${messages.body}, 160) from ${messages}
  where ${messages.threadId} = ${threads.id} order by ${messages.sequence} desc limit 1)`;

const selectThreads = (db: Db) =>
  db
    .select({
      id: threads.id,
      userId: threads.userId,
      email: users.email,
      topic: threads.topic,
      status: threads.status,
      orderId: threads.orderId,
      orderNumber: orders.number,
      design: threads.design,
      preview: latestText,
      updatedAt: threads.updatedAt,
    })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.userId))
    .leftJoin(orders, eq(orders.id, threads.orderId));

export const threadsOf = (db: Db, userId: string) =>
  selectThreads(db).where(eq(threads.userId, userId)).orderBy(desc(threads.updatedAt));

export async function findThread(db: Db, id: string) {
  return (await selectThreads(db).where(eq(threads.id, id)))[0];
}

/** Threads that wait for staff come longest-waiting first, all others latest first. */
export async function pageOfThreads(db: Db, { site, status, page, pageSize }: StaffThreadQuery) {
  const matching = and(site ? eq(threads.siteId, site) : undefined, status && eq(threads.status, status));
  const rows = await selectThreads(db)
    .where(matching)
    .orderBy((status === 'open' ? asc : desc)(threads.updatedAt), threads.id)
    .limit(pageSize)
    .offset((page - 1) * pageSize);
  return { rows, total: await db.$count(threads, matching) };
}

export const countThreadsSince = (db: Db, userId: string, since: Date) =>
  db.$count(threads, and(eq(threads.userId, userId), gt(threads.createdAt, since)));

export async function insertThread(db: Db, thread: typeof threads.$inferInsert) {
  return onlyRow(await db.insert(threads).values(thread).returning({ id: threads.id })).id;
}

/** Answers whose thread it is, or nothing if there is none. */
export async function updateThread(db: Db, id: string, change: Partial<typeof threads.$inferSelect>) {
  return (
    await db.update(threads).set(change).where(eq(threads.id, id)).returning({ userId: threads.userId })
  )[0];
}

export const messagesOf = (db: Db, threadId: string) =>
  db.select().from(messages).where(eq(messages.threadId, threadId)).orderBy(messages.sequence);

export async function threadIdOfMessage(db: Db, id: string) {
  return (await db.select({ threadId: messages.threadId }).from(messages).where(eq(messages.id, id)))[0]
    ?.threadId;
}

export async function insertMessage(db: Db, message: typeof messages.$inferInsert) {
  await db.insert(messages).values(message);
}

export async function photosInThreads(db: Db, keys: string[]): Promise<string[]> {
  const sent = await db
    .select({ key: messages.photoKey })
    .from(messages)
    .where(inArray(messages.photoKey, keys));
  const drafted = await db
    .select({ keys: threads.photoKeys })
    .from(threads)
    .where(arrayOverlaps(threads.photoKeys, keys));
  return [...sent.flatMap(({ key }) => key ?? []), ...drafted.flatMap((thread) => thread.keys)];
}
