import type { Page } from '@giftshop/contract/http/schemas';
import { isOpenReturn, movesOf, returnMoves } from '@giftshop/contract/returns/rules';
import type {
  ReturnCommand,
  StaffReturn,
  StaffReturnQuery,
  StaffReturnSummary,
} from '@giftshop/contract/returns/schemas';
import type { Db } from '../../db/database';
import { conflict, notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { queueUpdate } from '../notifications/updates';
import { refundOrder } from '../orders/refunds';
import { lockOrder } from '../orders/repository';
import { holdReplacement, releaseReplacement } from './replacement-stock';
import { findRequest, pageOfRequests, replacementsOf, updateRequest } from './repository';
import { describeRequest, linesOf } from './service';

const newsOf = {
  approve: 'returnApproved',
  reject: 'returnRejected',
  receive: 'returnReceived',
  shipExchange: 'exchangeShipped',
  refund: 'returnRefunded',
} as const;

async function requireRequest(db: Db, id: string) {
  const request = await findRequest(db, id);
  if (!request) throw notFound('That request');
  return request;
}

export async function readForStaff(db: Db, id: string): Promise<StaffReturn> {
  const request = await requireRequest(db, id);
  return {
    ...describeRequest(request),
    lines: await linesOf(db, request),
    replacements: request.kind === 'exchange' ? await replacementsOf(db, id) : [],
    actions: movesOf(request),
  };
}

export async function listForStaff(shop: Shop, query: StaffReturnQuery): Promise<Page<StaffReturnSummary>> {
  const { rows, total } = await pageOfRequests(shop.db, query);
  return { items: rows.map(describeRequest), total };
}

/** The one function that changes a request's status. The refund and the stock move in the same transaction. */
export function decideReturn(
  shop: Shop,
  id: string,
  { action, ...details }: ReturnCommand,
): Promise<StaffReturn> {
  return shop.db.transaction(async (tx) => {
    const order = await lockOrder(tx, (await requireRequest(tx, id)).orderId);
    if (!order) throw notFound('That order');
    // Read again under the lock: a colleague may have decided meanwhile.
    const request = await requireRequest(tx, id);
    if (!movesOf(request).includes(action)) {
      throw conflict('wrongStatus', `That cannot be done to a ${request.kind} that is ${request.status}.`);
    }
    const status = returnMoves[action].to;
    let holdsStock = request.holdsStock && isOpenReturn(status);
    if (action === 'approve') holdsStock = await holdReplacement(tx, order.siteId, request);
    if (action === 'reject' || action === 'refund') await releaseReplacement(tx, order.siteId, request);
    if (action === 'refund')
      await refundOrder(shop, tx, order.id, { cause: `return:${id}`, amount: request.amount });
    // A deleted account reads no reply, and one could name its owner.
    await updateRequest(tx, id, {
      ...(order.userId && details),
      status,
      holdsStock,
      updatedAt: shop.clock.now(),
    });
    if (order.userId)
      await queueUpdate(shop, tx, { userId: order.userId, subjectId: order.id, update: newsOf[action] });
    return readForStaff(tx, id);
  });
}
