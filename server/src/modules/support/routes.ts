import { listOf, pageOf, uuidParamsSchema } from '@giftshop/contract/http/schemas';
import {
  newMessageSchema,
  newThreadSchema,
  staffReplySchema,
  staffThreadQuerySchema,
  threadSchema,
  threadSummarySchema,
} from '@giftshop/contract/support/schemas';
import { shopperOf } from '../../http/callers';
import type { Api, Shop } from '../../shop/shop';
import * as service from './service';

const oneThread = { params: uuidParamsSchema, response: { 200: threadSchema } };

export function supportRoutes(api: Api, shop: Shop) {
  const shopper = { access: 'shopper' } as const;
  const staff = { access: 'staff' } as const;

  api.get(
    '/support/threads',
    {
      config: shopper,
      schema: {
        summary: 'The shopper’s threads, latest first',
        response: { 200: listOf(threadSummarySchema) },
      },
    },
    async (request) => ({ items: await service.listThreads(shop, shopperOf(request)) }),
  );

  api.post(
    '/support/threads',
    {
      config: shopper,
      schema: { summary: 'Open a thread', body: newThreadSchema, response: { 200: threadSchema } },
    },
    (request) => service.openThread(shop, shopperOf(request), request.body),
  );

  api.get(
    '/support/threads/:id',
    { config: shopper, schema: { summary: 'A thread with its messages', ...oneThread } },
    (request) => service.readThread(shop.db, request.params.id, shopperOf(request)),
  );

  api.post(
    '/support/threads/:id/messages',
    {
      config: shopper,
      schema: {
        summary: 'Write in a thread; a closed one opens again',
        body: newMessageSchema,
        ...oneThread,
      },
    },
    (request) => service.writeAsShopper(shop, shopperOf(request), request.params.id, request.body),
  );

  api.get(
    '/admin/support/threads',
    {
      config: staff,
      schema: {
        summary: 'Support threads',
        querystring: staffThreadQuerySchema,
        response: { 200: pageOf(threadSummarySchema) },
      },
    },
    ({ query }) => service.listThreadsForStaff(shop, query),
  );

  api.get(
    '/admin/support/threads/:id',
    { config: staff, schema: { summary: 'Any thread with its messages', ...oneThread } },
    ({ params }) => service.readThread(shop.db, params.id),
  );

  api.post(
    '/admin/support/threads/:id/messages',
    { config: staff, schema: { summary: 'Reply to a shopper', body: staffReplySchema, ...oneThread } },
    ({ params, body }) => service.replyAsStaff(shop, params.id, body.body),
  );

  api.post(
    '/admin/support/threads/:id/close',
    { config: staff, schema: { summary: 'Close a thread', ...oneThread } },
    ({ params }) => service.closeThread(shop, params.id),
  );
}
