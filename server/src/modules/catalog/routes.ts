import {
  cardsQuerySchema,
  categorySchema,
  productCardSchema,
  productPageSchema,
  productSchema,
  productsQuerySchema,
  searchHintsQuerySchema,
  searchHintsSchema,
} from '@giftshop/contract/catalog/schemas';
import { idParamsSchema, listOf } from '@giftshop/contract/http/schemas';
import { siteQuerySchema } from '@giftshop/contract/sites/schemas';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { hasOffers } from '../../shop/caller';
import type { Api, Shop } from '../../shop/shop';
import { cardsOf, listCategories, listProducts, productDetail, searchHints } from './service';

const sendJson = (reply: FastifyReply, json: Buffer) =>
  reply.type('application/json; charset=utf-8').send(json);

export function catalogRoutes(api: Api, shop: Shop) {
  // These answers are built field by field from their types. Parsing them again would cost more than finding them.
  api.setSerializerCompiler(() => JSON.stringify);
  const config = { access: 'public' } as const;

  api.get(
    '/categories',
    {
      config,
      schema: {
        summary: 'A site’s categories',
        querystring: siteQuerySchema,
        response: { 200: z.array(categorySchema) },
      },
    },
    ({ query }) => listCategories(shop, query.site),
  );

  api.get(
    '/products',
    {
      config,
      schema: {
        summary: 'Browse and search, with totals and facet counts',
        querystring: productsQuerySchema,
        response: { 200: productPageSchema },
      },
    },
    async ({ query, caller }, reply) => sendJson(reply, await listProducts(shop, query, hasOffers(caller))),
  );

  api.get(
    '/products/:id',
    {
      config,
      schema: {
        summary: 'A product with its styles and fields',
        params: idParamsSchema,
        response: { 200: productSchema },
      },
    },
    ({ params, caller }) => productDetail(shop, params.id, hasOffers(caller)),
  );

  api.get(
    '/cards',
    {
      config,
      schema: {
        summary: 'Cards of the given products that are still on sale',
        querystring: cardsQuerySchema,
        response: { 200: listOf(productCardSchema) },
      },
    },
    async ({ query, caller }) => ({
      items: await cardsOf(
        shop,
        query.ids.map((productId) => ({ productId })),
        hasOffers(caller),
      ),
    }),
  );

  api.get(
    '/search/hints',
    {
      config,
      schema: {
        summary: 'Completions while typing, or popular searches',
        querystring: searchHintsQuerySchema,
        response: { 200: searchHintsSchema },
      },
    },
    ({ query, caller }) => searchHints(shop, query.site, query.q, hasOffers(caller)),
  );
}
