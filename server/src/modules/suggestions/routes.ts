import { noContentSchema } from '@giftshop/contract/http/schemas';
import {
  newEventSchema,
  suggestionsQuerySchema,
  suggestionsSchema,
} from '@giftshop/contract/suggestions/schemas';
import { visitorOf } from '../../http/callers';
import type { Api, Shop } from '../../shop/shop';
import { forgetEvents, reportEvent } from './events';
import { suggest } from './service';

export function suggestionRoutes(api: Api, shop: Shop) {
  api.get(
    '/suggestions',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Gift ideas for the caller, each with its reason',
        querystring: suggestionsQuerySchema,
        response: { 200: suggestionsSchema },
      },
    },
    async ({ query, caller }) => ({ items: await suggest(shop, query, caller) }),
  );

  api.post(
    '/events',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Note what the caller did with a product',
        body: newEventSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await reportEvent(shop, visitorOf(request), request.body);
      return reply.code(204).send(null);
    },
  );

  api.delete(
    '/events',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Forget the history behind the caller’s suggestions',
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await forgetEvents(shop.db, visitorOf(request));
      return reply.code(204).send(null);
    },
  );
}
