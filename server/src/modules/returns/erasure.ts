import { isKnownReason, isOpenReturn } from '@giftshop/contract/returns/rules';
import type { Db } from '../../db/database';
import type { Shop } from '../../shop/shop';
import { lockOrdersOf } from '../orders/repository';
import { releaseReplacement } from './replacement-stock';
import { requestsOf, updateRequest } from './repository';

/** An open exchange becomes a return: without the name and the address there is nothing to make or send. */
export async function eraseReturnsOf(_shop: Shop, tx: Db, userId: string): Promise<void> {
  const orders = await lockOrdersOf(tx, userId);
  const requests = await requestsOf(tx, userId);
  for (const order of orders) {
    for (const request of requests.filter(({ orderId }) => orderId === order.id)) {
      await releaseReplacement(tx, order.siteId, request);
      await updateRequest(tx, request.id, {
        ...(isOpenReturn(request.status) && {
          kind: 'return',
          exchangeVariantId: null,
          exchangeStyleName: null,
        }),
        holdsStock: false,
        reason: isKnownReason(request.reason) ? request.reason : 'other',
        note: '',
        reply: null,
        trackingNo: null,
      });
    }
  }
}
