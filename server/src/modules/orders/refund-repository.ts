import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { orders, refunds } from './tables';

export const refundsOf = (db: Db, orderId: string) =>
  db.select().from(refunds).where(eq(refunds.orderId, orderId));

/** Answers nothing if that payment has a refund for that cause already. */
export async function insertRefund(tx: Db, values: typeof refunds.$inferInsert): Promise<string | undefined> {
  return (await tx.insert(refunds).values(values).onConflictDoNothing().returning({ id: refunds.id }))[0]?.id;
}

export async function findUnsentRefund(db: Db, id: string) {
  const rows = await db
    .select({ paymentId: refunds.paymentRef, amount: refunds.amount, currency: orders.currency })
    .from(refunds)
    .innerJoin(orders, eq(orders.id, refunds.orderId))
    .where(and(eq(refunds.id, id), isNull(refunds.sentAt)));
  return rows[0];
}

export const unsentRefundsUpTo = (db: Db, createdAt: Date) =>
  db
    .select({ id: refunds.id })
    .from(refunds)
    .where(and(isNull(refunds.sentAt), lte(refunds.createdAt, createdAt)));

export async function markRefundSent(db: Db, id: string, sentAt: Date): Promise<void> {
  await db.update(refunds).set({ sentAt }).where(eq(refunds.id, id));
}
