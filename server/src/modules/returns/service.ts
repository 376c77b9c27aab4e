import {
  isInReturnWindow,
  lastReturnDay,
  refundFor,
  returnableLines,
  returnDays,
} from '@giftshop/contract/returns/rules';
import type { NewReturn, ReturnRequest } from '@giftshop/contract/returns/schemas';
import type { Db } from '../../db/database';
import type { Shopper } from '../../shop/caller';
import { conflict, invalid, notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { linesOfOrders, lockOrder, type ListedLine } from '../orders/repository';
import type { OrderRow } from '../orders/tables';
import { checkPersonalization, freezeDesign } from '../personalization/service';
import { siteOf } from '../sites/service';
import { findStyleOnSale, insertReplacement, insertRequest, requestsOf } from './repository';
import type { ReturnRow } from './tables';

export const describeRequest = <Row extends ReturnRow>(row: Row) => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

export const linesOf = async (db: Db, { orderId, lineIds }: ReturnRow) =>
  (await linesOfOrders(db, [orderId])).filter(({ id }) => lineIds.includes(id));

export const listRequests = async (
  shop: Shop,
  { userId }: Shopper,
  orderId?: string,
): Promise<ReturnRequest[]> => (await requestsOf(shop.db, userId, orderId)).map(describeRequest);

function requireReturnWindow(shop: Shop, order: OrderRow): void {
  const dated = { ...order, timeZone: siteOf(shop, order.siteId).timeZone };
  const lastDay = lastReturnDay(dated);
  if (!lastDay) throw conflict('notShipped', 'Only a shipped or delivered order can be returned.');
  if (!isInReturnWindow(dated, shop.clock.now())) {
    throw conflict('returnWindowClosed', `The ${returnDays} days for returns ended on ${lastDay}.`, {
      lastDay,
    });
  }
}

async function requireStyle(tx: Db, variantId: string, lines: ListedLine[]) {
  const style = await findStyleOnSale(tx, variantId);
  if (style && lines.some(({ productId }) => productId !== style.productId)) {
    throw invalid('otherProduct', 'An exchange stays within one product.');
  }
  const needed = lines.reduce((sum, { quantity }) => sum + quantity, 0);
  if (!style || (style.stock ?? Infinity) < needed)
    throw conflict('styleUnavailable', 'That style is not available.');
  return style;
}

export function requestReturn(shop: Shop, shopper: Shopper, asked: NewReturn): Promise<ReturnRequest> {
  return shop.db.transaction(async (tx) => {
    // The lock makes requests for one order take turns, so that no line gets two.
    const order = await lockOrder(tx, asked.orderId);
    if (order?.userId !== shopper.userId) throw notFound('That order');
    requireReturnWindow(shop, order);

    const wanted = new Set(asked.lineIds.map((id) => id.toLowerCase()));
    const lines = (await linesOfOrders(tx, [order.id])).filter(({ id }) => wanted.has(id));
    if (lines.length < wanted.size) throw notFound('That line');
    if (returnableLines(lines, await requestsOf(tx, shopper.userId, order.id)).length < lines.length) {
      throw conflict('lineNotReturnable', 'One of the lines has an open request or has been refunded.');
    }
    const style =
      asked.kind === 'exchange' ? await requireStyle(tx, asked.exchangeVariantId ?? '', lines) : undefined;

    const now = shop.clock.now();
    const request = await insertRequest(tx, {
      orderId: order.id,
      lineIds: lines.map(({ id }) => id),
      kind: asked.kind,
      exchangeVariantId: style?.id,
      exchangeStyleName: style?.styleName,
      reason: asked.reason,
      note: asked.note ?? '',
      status: 'requested',
      amount: refundFor(lines),
      createdAt: now,
      updatedAt: now,
    });
    if (style) {
      for (const { id, fields, personalization } of lines) {
        const frozen = await freezeDesign(shop, tx, { artwork: style.artwork, fields, locale: order.locale });
        // A name that fitted one style may not fit another.
        await checkPersonalization(shop, tx, shopper, frozen, personalization);
        await insertReplacement(tx, {
          requestId: request.id,
          orderLineId: id,
          artwork: frozen.artwork,
          design: frozen.design,
        });
      }
    }
    return describeRequest(request);
  });
}
