import { uuidParamsSchema } from '@giftshop/contract/http/schemas';
import { newOrderSchema, orderListSchema, orderSchema } from '@giftshop/contract/orders/schemas';
import { personalizationSchema } from '@giftshop/contract/personalization/schemas';
import { z } from 'zod';
import { shopperOf } from '../../http/callers';
import type { Api, Shop } from '../../shop/shop';
import { placeOrder } from './checkout';
import { cancelOrder, editOrderLine, listOrders, readOrder } from './service';

export function orderRoutes(api: Api, shop: Shop) {
  const config = { access: 'shopper' } as const;
  const response = { 200: orderSchema };

  api.post(
    '/orders',
    {
      config,
      schema: {
        summary: 'Order the cart. A repeat with the same key answers the same order',
        headers: z.looseObject({ 'idempotency-key': z.string('Send this header').min(1).max(200) }),
        body: newOrderSchema,
        response,
      },
    },
    (request) => placeOrder(shop, shopperOf(request), request.headers['idempotency-key'], request.body),
  );

  api.get(
    '/orders',
    {
      config,
      schema: {
        summary: "The shopper's orders, newest first",
        querystring: z.object({
          cursor: z.uuid().optional(),
          limit: z.coerce.number().int().min(1).max(100).default(20),
        }),
        response: { 200: orderListSchema },
      },
    },
    (request) => listOrders(shop, shopperOf(request), request.query.limit, request.query.cursor),
  );

  api.get(
    '/orders/:id',
    { config, schema: { summary: 'An order with its timeline', params: uuidParamsSchema, response } },
    (request) => readOrder(shop, shopperOf(request), request.params.id),
  );

  api.post(
    '/orders/:id/cancel',
    {
      config,
      schema: {
        summary: 'Cancel an order before production. A paid one is refunded',
        params: uuidParamsSchema,
        body: z
          .object({ onlyUnpaid: z.boolean().optional().describe('Leave a paid order as it is') })
          .nullish(),
        response,
      },
    },
    (request) => cancelOrder(shop, shopperOf(request), request.params.id, request.body?.onlyUnpaid ?? false),
  );

  api.patch(
    '/orders/:id/lines/:lineId',
    {
      config,
      schema: {
        summary: "Correct a line's personalization, after payment and before production",
        params: uuidParamsSchema.extend({ lineId: z.uuid() }),
        body: z.object({ personalization: personalizationSchema }),
        response,
      },
    },
    (request) => editOrderLine(shop, shopperOf(request), request.params, request.body.personalization),
  );
}
