import { noContentSchema } from '@giftshop/contract/http/schemas';
import { staffSessionSchema, staffSignInSchema } from '@giftshop/contract/staff/schemas';
import { staffOf } from '../../http/callers';
import type { Api, Shop } from '../../shop/shop';
import { signInStaff, signOutStaff } from './service';

export function staffRoutes(api: Api, shop: Shop) {
  api.post(
    '/admin/session',
    {
      config: { access: 'open', rateLimit: { max: 10 } },
      schema: {
        summary: 'Sign in to the console',
        body: staffSignInSchema,
        response: { 200: staffSessionSchema },
      },
    },
    ({ body }) => signInStaff(shop, body),
  );

  api.delete(
    '/admin/session',
    {
      config: { access: 'staff', record: 'nothing' },
      schema: { summary: 'Sign out of the console everywhere', response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await signOutStaff(shop, staffOf(request));
      return reply.code(204).send(null);
    },
  );
}
