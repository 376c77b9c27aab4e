import { idSchema, noContentSchema } from '@giftshop/contract/http/schemas';
import { siteQuerySchema } from '@giftshop/contract/sites/schemas';
import {
  sharedWishlistSchema,
  wishlistAdditionSchema,
  wishlistItemSchema,
  wishlistParamsSchema,
  wishlistSchema,
  wishlistShareSchema,
} from '@giftshop/contract/wishlist/schemas';
import { z } from 'zod';
import { originOf, shopperOf } from '../../http/callers';
import type { Api, Shop } from '../../shop/shop';
import * as service from './service';

export function wishlistRoutes(api: Api, shop: Shop) {
  const config = { access: 'shopper' } as const;

  api.get(
    '/wishlist',
    {
      config,
      schema: {
        summary: 'The wishlist, across all sites or on one',
        querystring: siteQuerySchema.partial(),
        response: { 200: wishlistSchema },
      },
    },
    (request) => service.readWishlist(shop, shopperOf(request), request.query.site),
  );

  api.put(
    '/wishlist/:productId',
    {
      config,
      schema: {
        summary: 'Save a product; saving it again does nothing',
        params: wishlistParamsSchema,
        body: wishlistAdditionSchema,
        response: { 200: wishlistItemSchema },
      },
    },
    (request) =>
      service.addToWishlist(
        shop,
        shopperOf(request),
        request.params.productId,
        request.body?.variantId ?? null,
      ),
  );

  api.delete(
    '/wishlist/:productId',
    {
      config,
      schema: {
        summary: 'Remove a product',
        params: wishlistParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await service.removeFromWishlist(shop, shopperOf(request).userId, request.params.productId);
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/wishlist/share',
    { config, schema: { summary: 'The link to a read-only view', response: { 200: wishlistShareSchema } } },
    async (request) => {
      const token = await service.shareWishlist(shop, shopperOf(request).userId);
      return { token, url: `${originOf(shop, request)}/shared/${token}` };
    },
  );

  api.delete(
    '/wishlist/share',
    { config, schema: { summary: 'Revoke the link', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await service.stopSharing(shop, shopperOf(request).userId);
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/shared/:token',
    {
      config: { access: 'open' },
      schema: {
        summary: 'A shared wishlist',
        params: z.object({ token: idSchema }),
        response: { 200: sharedWishlistSchema },
      },
    },
    ({ params }) => service.readSharedWishlist(shop, params.token),
  );
}
