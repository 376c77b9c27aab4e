import { z } from 'zod';
import type { Api, Shop } from '../../shop/shop';
import { signIn } from './sessions';

export function accountRoutes(api: Api, shop: Shop) {
  api.post(
    '/auth/session',
    {
      config: { access: 'open' },
      schema: {
        summary: 'Sign in',
        body: z.object({ subject: z.string().min(1).max(200).optional() }),
        response: { 200: z.object({ token: z.string(), userId: z.uuid() }) },
      },
    },
    ({ body }) => signIn(shop, body),
  );
}
