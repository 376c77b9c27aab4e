import { listOf, noContentSchema } from '@giftshop/contract/http/schemas';
import {
  inboxItemSchema,
  inboxQuerySchema,
  inboxSchema,
  itemParamsSchema,
  markReadSchema,
  notificationSettingsSchema,
  occasionParamsSchema,
} from '@giftshop/contract/notifications/schemas';
import { shopperOf } from '../../http/callers';
import type { Api, Shop } from '../../shop/shop';
import { markOpened, markRead, muteOccasion, readInbox, readSettings, scheduleOnPhone } from './service';

const config = { access: 'shopper' } as const;

export function inboxRoutes(api: Api, shop: Shop) {
  api.get(
    '/notifications',
    {
      config,
      schema: {
        summary: 'The inbox, newest first',
        querystring: inboxQuerySchema,
        response: { 200: inboxSchema },
      },
    },
    (request) => readInbox(shop, shopperOf(request).userId, request.query.cursor),
  );

  api.post(
    '/notifications/read',
    {
      config,
      schema: {
        summary: 'Mark some or all as read',
        body: markReadSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await markRead(shop, shopperOf(request).userId, request.body.ids);
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/notifications/:id/open',
    {
      config,
      schema: {
        summary: 'Say that a notification was opened',
        params: itemParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await markOpened(shop, shopperOf(request).userId, request.params.id);
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/notifications/schedule',
    {
      config,
      schema: {
        summary: 'The offers of the next 24 hours for the phone to schedule, counted against the cap',
        response: { 200: listOf(inboxItemSchema) },
      },
    },
    async (request) => ({ items: await scheduleOnPhone(shop, shopperOf(request).userId) }),
  );

  api.get(
    '/notifications/settings',
    {
      config,
      schema: {
        summary: 'Muted occasions and the record of consent',
        response: { 200: notificationSettingsSchema },
      },
    },
    (request) => readSettings(shop, shopperOf(request).userId),
  );

  for (const [method, summary] of [
    ['PUT', 'Mute an occasion'],
    ['DELETE', 'Unmute an occasion'],
  ] as const) {
    api.route({
      method,
      url: '/notifications/muted/:occasion',
      config,
      schema: { summary, params: occasionParamsSchema, response: { 200: notificationSettingsSchema } },
      handler: (request) =>
        muteOccasion(shop, shopperOf(request).userId, request.params.occasion, method === 'PUT'),
    });
  }
}
