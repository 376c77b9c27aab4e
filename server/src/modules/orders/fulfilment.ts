import { siteDate } from '@giftshop/contract/calendar/site-time';
import type { Page } from '@giftshop/contract/http/schemas';
import {
  staffActions,
  type OrderSummary,
  type StaffAction,
  type StaffCommand,
  type StaffOrder,
  type StaffOrderQuery,
} from '@giftshop/contract/orders/schemas';
import { canMove, type OrderStatus } from '@giftshop/contract/orders/status';
import type { Db } from '../../db/database';
import { invalid } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { findUser } from '../account/repository';
import { siteOf } from '../sites/service';
import { moveOrder, withOrder, wrongStatus } from './moves';
import { refundsOf } from './refund-repository';
import { addToTimeline, searchOrders, updateOrder, type OrderChange } from './repository';
import type { OrderRow } from './tables';
import { announce } from './updates';
import { summarizeOrders, viewOrder } from './view';

type CommandOf<Action> = Extract<StaffCommand, { action: Action }>;

function isAllowed(status: OrderStatus, action: StaffAction): boolean {
  if (action === 'correctTracking') return status === 'shipped';
  return action === 'track' ? status === 'shipped' || canMove(status, 'ship') : canMove(status, action);
}

async function viewForStaff(shop: Shop, db: Db, order: OrderRow): Promise<StaffOrder> {
  const unsent = (await refundsOf(db, order.id)).filter(({ sentAt }) => !sentAt);
  return {
    ...(await viewOrder(shop, db, order)),
    email: order.userId && ((await findUser(db, order.userId))?.email ?? null),
    refundPending: unsent.reduce((sum, { amount }) => sum + amount, 0),
    actions: staffActions.filter((action) => isAllowed(order.status, action)),
  };
}

export const readOrderForStaff = (shop: Shop, id: string) =>
  withOrder(shop, id, (tx, order) => viewForStaff(shop, tx, order));

export async function listOrdersForStaff(shop: Shop, query: StaffOrderQuery): Promise<Page<OrderSummary>> {
  const { rows, total } = await searchOrders(shop.db, query);
  return { items: await summarizeOrders(shop, shop.db, rows), total };
}

async function track(shop: Shop, tx: Db, order: OrderRow, { note, estimate }: CommandOf<'track'>) {
  const at = shop.clock.now();
  if (!estimate || (estimate.etaFrom === order.etaFrom && estimate.etaTo === order.etaTo)) {
    await addToTimeline(tx, order.id, { kind: 'tracking', note, at });
    return order;
  }
  if (estimate.etaTo < siteDate(at, siteOf(shop, order.siteId).timeZone)) {
    throw invalid('invalid', 'The estimate cannot end in the past.');
  }
  const revised = { ...order, ...estimate };
  await updateOrder(tx, order.id, estimate);
  await addToTimeline(tx, order.id, { kind: 'estimateRevised', note, at });
  await announce(shop, tx, revised, 'estimateRevised');
  return revised;
}

function deliver(shop: Shop, tx: Db, order: OrderRow, command: CommandOf<'deliver'>) {
  const now = shop.clock.now();
  const deliveredAt = command.deliveredAt ? new Date(command.deliveredAt) : now;
  if (deliveredAt > now || (command.deliveredAt && deliveredAt < order.createdAt)) {
    throw invalid('invalid', 'The delivery must lie between the time of the order and now.');
  }
  return moveOrder(shop, tx, order, 'deliver', { deliveredAt });
}

async function carryOut(shop: Shop, tx: Db, order: OrderRow, command: StaffCommand): Promise<OrderRow> {
  if (command.action === 'track') return track(shop, tx, order, command);
  if (command.action === 'deliver') return deliver(shop, tx, order, command);
  const { action, ...details } = command;
  if (action !== 'correctTracking') return moveOrder(shop, tx, order, action, details);
  await updateOrder(tx, order.id, details as OrderChange);
  return { ...order, ...details };
}

export function actOnOrder(shop: Shop, id: string, command: StaffCommand): Promise<StaffOrder> {
  return withOrder(shop, id, async (tx, order) => {
    if (!isAllowed(order.status, command.action)) throw wrongStatus(order);
    return viewForStaff(shop, tx, await carryOut(shop, tx, order, command));
  });
}
