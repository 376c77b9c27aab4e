import { cancelReasons } from '@giftshop/contract/orders/schemas';
import {
  canMove,
  isClosed,
  orderMoves,
  paymentWindowMs,
  type OrderMove,
} from '@giftshop/contract/orders/status';
import type { Db } from '../../db/database';
import { ago } from '../../shop/clock';
import { conflict, notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { removeBought } from '../cart/service';
import { recordEvents } from '../suggestions/events';
import { anonymizeOrders } from './erasure-repository';
import { refundOrder } from './refunds';
import {
  addToTimeline,
  linesOfOrders,
  lockOrder,
  unpaidOrdersUpTo,
  updateStatus,
  type MoveDetails,
} from './repository';
import { releaseStock } from './stock';
import type { OrderRow } from './tables';
import { announce } from './updates';

export const wrongStatus = ({ status }: OrderRow) =>
  conflict('wrongStatus', `That is not possible for an order that is ${status}.`, { status });

async function afterPayment(shop: Shop, tx: Db, { id, userId, siteId }: OrderRow) {
  if (!userId) return;
  const lines = await linesOfOrders(tx, [id]);
  await removeBought(shop, tx, { userId, siteId }, lines);
  const productIds = lines.map(({ productId }) => productId);
  await recordEvents(shop, tx, { userId }, 'purchase', productIds);
}

async function afterCallingOff(shop: Shop, tx: Db, before: OrderRow) {
  // A blank that went into production may be spoilt, so staff count it back in themselves.
  if (before.status !== 'inProduction') {
    const reserved = (await linesOfOrders(tx, [before.id])).filter(({ fromStock }) => fromStock);
    await releaseStock(tx, before.siteId, reserved);
  }
  if (before.paidAt) await refundOrder(shop, tx, before.id, { cause: 'cancelled' });
}

/**
 * The only function that changes an order's status. The timeline entry and every side effect are in the caller's
 * transaction, so they happen exactly when the change does.
 */
export async function moveOrder(
  shop: Shop,
  tx: Db,
  before: OrderRow,
  move: OrderMove,
  { note, ...change }: MoveDetails & { note?: string } = {},
): Promise<OrderRow> {
  const status = orderMoves[move].to;
  const now = shop.clock.now();
  const order: OrderRow = {
    ...before,
    ...change,
    status,
    cancelReason: cancelReasons.find((reason) => reason === move) ?? null,
    paidAt: status === 'paid' ? now : before.paidAt,
  };
  if (!canMove(before.status, move) || !(await updateStatus(tx, order, before.status))) {
    throw wrongStatus(before);
  }
  await addToTimeline(tx, order.id, { kind: status, note, at: change.deliveredAt ?? now });
  if (status === 'paid') await afterPayment(shop, tx, order);
  if (status === 'cancelled' || status === 'paymentFailed') await afterCallingOff(shop, tx, before);
  if (order.userId) await announce(shop, tx, order, status);
  else if (isClosed(status)) await anonymizeOrders(tx, [order.id]);
  return order;
}

export const isOverdue = (shop: Shop, { status, createdAt }: OrderRow) =>
  status === 'pendingPayment' && shop.clock.now().getTime() - createdAt.getTime() >= paymentWindowMs;

/** Runs `work` in a transaction with the order locked. One whose hour is up is cancelled first, sweep or no sweep. */
export function withOrder<Result>(
  shop: Shop,
  id: string,
  work: (tx: Db, order: OrderRow) => Promise<Result> | Result,
): Promise<Result> {
  return shop.db.transaction(async (tx) => {
    const order = await lockOrder(tx, id);
    if (!order) throw notFound('That order');
    return work(tx, isOverdue(shop, order) ? await moveOrder(shop, tx, order, 'expire') : order);
  });
}

export const expireIfOverdue = (shop: Shop, id: string) => withOrder(shop, id, (_tx, order) => order);

export async function expireUnpaidOrders(shop: Shop): Promise<void> {
  const overdue = await unpaidOrdersUpTo(shop.db, ago(shop, paymentWindowMs));
  for (const { id } of overdue) await expireIfOverdue(shop, id);
}
