import { listOf, noContentSchema, pageOf } from '@giftshop/contract/http/schemas';
import {
  staffAccountSchema,
  staffChangeQuerySchema,
  staffChangeSchema,
  staffSignInSchema,
  usernameSchema,
} from '@giftshop/contract/staff/schemas';
import { z } from 'zod';
import type { Api, Shop } from '../../shop/shop';
import { addStaff, removeStaff, resetPassword, staffAccounts } from './accounts';
import { listChanges } from './changes';

export function staffAccountRoutes(api: Api, shop: Shop) {
  const config = { access: 'staff', record: 'body' } as const;
  const named = z.object({ username: usernameSchema });
  const withPassword = { 200: staffSignInSchema };

  api.get(
    '/admin/staff',
    { config, schema: { summary: 'Staff accounts', response: { 200: listOf(staffAccountSchema) } } },
    async () => ({
      items: await staffAccounts(shop),
    }),
  );
  api.post(
    '/admin/staff',
    { config, schema: { summary: 'Add a staff account', body: named, response: withPassword } },
    ({ body }) => addStaff(shop, body.username),
  );
  api.post(
    '/admin/staff/:username/reset',
    {
      config,
      schema: { summary: 'Give a staff account a new password', params: named, response: withPassword },
    },
    ({ params }) => resetPassword(shop, params.username),
  );
  api.delete(
    '/admin/staff/:username',
    {
      config,
      schema: { summary: 'Remove a staff account', params: named, response: { 204: noContentSchema } },
    },
    async ({ params }, reply) => {
      await removeStaff(shop, params.username);
      return reply.code(204).send(null);
    },
  );
  api.get(
    '/admin/changes',
    {
      config,
      schema: {
        summary: 'Who changed what, newest first',
        querystring: staffChangeQuerySchema,
        response: { 200: pageOf(staffChangeSchema) },
      },
    },
    ({ query }) => listChanges(shop, query),
  );
}
