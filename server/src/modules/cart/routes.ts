import { cartChangesSchema, cartSchema } from '@giftshop/contract/cart/schemas';
import { siteIdSchema, siteQuerySchema } from '@giftshop/contract/sites/schemas';
import { z } from 'zod';
import { shopperOf, visitorOf } from '../../http/callers';
import type { Api, Shop } from '../../shop/shop';
import { mergeGuest } from './merge';
import { changeCart, readCart } from './service';

export function cartRoutes(api: Api, shop: Shop) {
  const response = { 200: cartSchema };

  api.get(
    '/cart',
    {
      config: { access: 'visitor' },
      schema: { summary: "The cart at today's prices and dates", querystring: siteQuerySchema, response },
    },
    (request) => readCart(shop, visitorOf(request), request.query.site),
  );

  api.put(
    '/cart',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Apply changes to the cart, each once: all of them or none',
        body: cartChangesSchema,
        response,
      },
    },
    (request) => changeCart(shop, visitorOf(request), request.body.siteId, request.body.changes),
  );

  api.post(
    '/cart/merge',
    {
      config: { access: 'shopper' },
      schema: {
        summary: "Move a guest's cart, photos and history to the account",
        body: z.object({
          deviceId: z.uuid().toLowerCase(),
          siteId: siteIdSchema.optional().describe('The cart to answer; by default the one last changed'),
        }),
        response,
      },
    },
    (request) => mergeGuest(shop, shopperOf(request), request.body.deviceId, request.body.siteId),
  );
}
