import { isOpenReturn, returnStatuses } from '@giftshop/contract/returns/rules';
import type { StaffReturnQuery } from '@giftshop/contract/returns/schemas';
import { and, asc, count, desc, eq, getTableColumns, inArray } from 'drizzle-orm';
import { onlyRow, type Db } from '../../db/database';
import { users } from '../account/tables';
import { products, variants } from '../catalog/tables';
import { orderLines, orders } from '../orders/tables';
import { replacementLines, returnRequests as requests, type ReturnRow } from './tables';

const ofItsOrder = eq(orders.id, requests.orderId);

export const requestsOf = (db: Db, userId: string, orderId?: string) =>
  db
    .select(getTableColumns(requests))
    .from(requests)
    .innerJoin(orders, ofItsOrder)
    .where(and(eq(orders.userId, userId), orderId ? eq(orders.id, orderId) : undefined))
    .orderBy(desc(requests.sequence));

const selectForStaff = (db: Db) =>
  db
    .select({
      ...getTableColumns(requests),
      orderNumber: orders.number,
      currency: orders.currency,
      address: orders.address,
      email: users.email,
    })
    .from(requests)
    .innerJoin(orders, ofItsOrder)
    .leftJoin(users, eq(users.id, orders.userId));

export async function findRequest(db: Db, id: string) {
  return (await selectForStaff(db).where(eq(requests.id, id)))[0];
}

/** Open requests come longest-waiting first, all others latest first. */
export async function pageOfRequests(db: Db, { site, status, page, pageSize }: StaffReturnQuery) {
  const statuses = status && (status === 'open' ? returnStatuses.filter(isOpenReturn) : [status]);
  const matching = and(
    site ? eq(orders.siteId, site) : undefined,
    statuses && inArray(requests.status, statuses),
  );
  const rows = await selectForStaff(db)
    .where(matching)
    .orderBy((statuses?.every(isOpenReturn) ? asc : desc)(requests.sequence))
    .limit(pageSize)
    .offset((page - 1) * pageSize);
  const counted = await db
    .select({ total: count() })
    .from(requests)
    .innerJoin(orders, ofItsOrder)
    .where(matching);
  return { rows, total: onlyRow(counted).total };
}

export async function insertRequest(tx: Db, request: typeof requests.$inferInsert) {
  return onlyRow(await tx.insert(requests).values(request).returning());
}

export async function updateRequest(tx: Db, id: string, change: Partial<ReturnRow>) {
  await tx.update(requests).set(change).where(eq(requests.id, id));
}

export async function findStyleOnSale(db: Db, id: string) {
  const rows = await db
    .select(getTableColumns(variants))
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(and(eq(variants.id, id), eq(variants.active, true), eq(products.active, true)));
  return rows[0];
}

export async function insertReplacement(tx: Db, line: typeof replacementLines.$inferInsert) {
  await tx.insert(replacementLines).values(line);
}

export const replacementsOf = (db: Db, requestId: string) =>
  db
    .select({ id: replacementLines.id, orderLineId: replacementLines.orderLineId })
    .from(replacementLines)
    .where(eq(replacementLines.requestId, requestId));

/** In the shape of an order line, so that the workshop's files are drawn the same way. */
export async function findReplacementToMake(db: Db, id: string) {
  const [row] = await db
    .select({
      line: orderLines,
      locale: orders.locale,
      artwork: replacementLines.artwork,
      design: replacementLines.design,
    })
    .from(replacementLines)
    .innerJoin(orderLines, eq(orderLines.id, replacementLines.orderLineId))
    .innerJoin(orders, eq(orders.id, orderLines.orderId))
    .where(eq(replacementLines.id, id));
  return row && { line: { ...row.line, artwork: row.artwork, design: row.design }, locale: row.locale };
}
