import type { StaffOrderQuery, TimelineEntry } from '@giftshop/contract/orders/schemas';
import type { OrderStatus } from '@giftshop/contract/orders/status';
import { and, desc, eq, getTableColumns, inArray, lte, or, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { given, givenColumns, prepared } from '../../db/prepared';
import { users } from '../account/tables';
import { orderLines, orders, orderTimeline, type OrderLineRow, type OrderRow } from './tables';

export type NewOrderLine = Omit<typeof orderLines.$inferInsert, 'orderId'>;
export type OrderChange = Partial<Omit<OrderRow, 'id' | 'status'>>;

const newestFirst = [desc(orders.createdAt), desc(orders.number)];

const byId = (db: Db) =>
  db
    .select()
    .from(orders)
    .where(eq(orders.id, given('id')));
const selectOrder = prepared(byId);
const selectOrderForUpdate = prepared((db) => byId(db).for('no key update'));

export const findOrder = async (db: Db, id: string): Promise<OrderRow | undefined> =>
  (await selectOrder(db, { id }))[0];

/** Whatever changes an order, its lines or its refunds takes this lock first. */
export const lockOrder = async (tx: Db, id: string): Promise<OrderRow | undefined> =>
  (await selectOrderForUpdate(tx, { id }))[0];

export const lockOrdersOf = (tx: Db, userId: string) =>
  tx.select().from(orders).where(eq(orders.userId, userId)).orderBy(orders.id).for('no key update');

const selectByKey = prepared((db) =>
  db
    .select()
    .from(orders)
    .where(and(eq(orders.userId, given('userId')), eq(orders.idempotencyKey, given('key')))),
);

export const findOrderByKey = async (db: Db, userId: string, key: string): Promise<OrderRow | undefined> =>
  (await selectByKey(db, { userId, key }))[0];

const { id: _orderId, number: _number, ...newOrderColumns } = getTableColumns(orders);
const newOrder = givenColumns(newOrderColumns);
const insertOrderRow = prepared((db) =>
  db
    .insert(orders)
    .values(newOrder.placeholders)
    .onConflictDoNothing({ target: [orders.userId, orders.idempotencyKey] })
    .returning(),
);

const { id: _lineId, ...newLineColumns } = getTableColumns(orderLines);
const newLine = givenColumns(newLineColumns);
const insertLine = prepared((db) => db.insert(orderLines).values(newLine.placeholders));

/** Answers nothing if the shopper has used the order's key before. */
export async function insertOrder(tx: Db, values: typeof orders.$inferInsert, lines: NewOrderLine[]) {
  const [order] = await insertOrderRow(tx, newOrder.valuesOf(values));
  if (!order) return undefined;
  for (const line of lines) await insertLine(tx, newLine.valuesOf({ ...line, orderId: order.id }));
  return order;
}

export async function updateOrder(db: Db, id: string, change: OrderChange): Promise<void> {
  await db.update(orders).set(change).where(eq(orders.id, id));
}

const moved = givenColumns({
  status: orders.status,
  cancelReason: orders.cancelReason,
  paidAt: orders.paidAt,
  paymentRef: orders.paymentRef,
  carrier: orders.carrier,
  trackingNo: orders.trackingNo,
  deliveredAt: orders.deliveredAt,
});
export type MoveDetails = Partial<Pick<OrderRow, 'paymentRef' | 'carrier' | 'trackingNo' | 'deliveredAt'>>;

const updateMoved = prepared((db) =>
  db
    .update(orders)
    .set(moved.placeholders)
    .where(and(eq(orders.id, given('id')), eq(orders.status, given('from'))))
    .returning({ id: orders.id }),
);

/** Saves what a move can change. It changes nothing, and answers false, unless the stored status is still `from`. */
export const updateStatus = async (tx: Db, order: OrderRow, from: OrderStatus) =>
  (await updateMoved(tx, { ...moved.valuesOf(order), id: order.id, from })).length > 0;

const updatePaymentRef = prepared((db) =>
  db
    .update(orders)
    .set({ paymentRef: given('paymentRef') })
    .where(and(eq(orders.id, given('id')), eq(orders.status, 'pendingPayment')))
    .returning({ id: orders.id }),
);

/** Answers false if the order no longer waits for a payment. */
export const notePaymentRef = async (db: Db, id: string, paymentRef: string) =>
  (await updatePaymentRef(db, { id, paymentRef })).length > 0;

const { design: _design, ...lineColumns } = getTableColumns(orderLines);
export type ListedLine = Omit<OrderLineRow, 'design'>;

const selectLines = prepared((db) =>
  db
    .select(lineColumns)
    .from(orderLines)
    .where(sql`${orderLines.orderId} = any(${given('orderIds')})`)
    .orderBy(orderLines.position),
);

export const linesOfOrders = (db: Db, orderIds: string[]): Promise<ListedLine[]> =>
  selectLines(db, { orderIds });

export async function findOrderLine(db: Db, orderId: string, id: string): Promise<OrderLineRow | undefined> {
  const rows = await db
    .select()
    .from(orderLines)
    .where(and(eq(orderLines.orderId, orderId), eq(orderLines.id, id)));
  return rows[0];
}

export async function updateOrderLine(
  tx: Db,
  id: string,
  change: Pick<OrderLineRow, 'personalization' | 'photoKeys'>,
) {
  await tx.update(orderLines).set(change).where(eq(orderLines.id, id));
}

const insertEntry = prepared((db) =>
  db.insert(orderTimeline).values({
    orderId: given('orderId'),
    kind: given('kind'),
    note: given('note'),
    amount: given('amount'),
    at: given('at'),
  }),
);

type NewEntry = Pick<TimelineEntry, 'kind'> & { at: Date; note?: string; amount?: number };

export async function addToTimeline(
  tx: Db,
  orderId: string,
  { kind, at, note, amount }: NewEntry,
): Promise<void> {
  await insertEntry(tx, { orderId, kind, at, note: note ?? null, amount: amount ?? null });
}

const selectTimeline = prepared((db) =>
  db
    .select()
    .from(orderTimeline)
    .where(eq(orderTimeline.orderId, given('orderId')))
    .orderBy(orderTimeline.id),
);

export const timelineOf = (db: Db, orderId: string) => selectTimeline(db, { orderId });

export function ordersOfShopper(db: Db, userId: string, limit: number, after?: OrderRow) {
  const older =
    after &&
    sql`(${orders.createdAt}, ${orders.number}) < (${after.createdAt.toISOString()}, ${after.number})`;
  return db
    .select()
    .from(orders)
    .where(and(eq(orders.userId, userId), older))
    .orderBy(...newestFirst)
    .limit(limit);
}

export async function searchOrders(db: Db, { site, status, q, page, pageSize }: StaffOrderQuery) {
  const shoppersWith = (email: string) =>
    db.select({ id: users.id }).from(users).where(eq(users.email, email.toLowerCase()));
  const matching = (text: string) =>
    text.includes('@')
      ? inArray(orders.userId, shoppersWith(text))
      : or(eq(orders.number, text.replace(/^#/, '')), eq(orders.trackingNo, text));
  const where = and(
    site ? eq(orders.siteId, site) : undefined,
    status && eq(orders.status, status),
    q ? matching(q) : undefined,
  );
  const rows = await db
    .select()
    .from(orders)
    .where(where)
    .orderBy(...newestFirst)
    .limit(pageSize)
    .offset((page - 1) * pageSize);
  return { rows, total: await db.$count(orders, where) };
}

export const unpaidOrdersUpTo = (db: Db, createdAt: Date) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.status, 'pendingPayment'), lte(orders.createdAt, createdAt)));
