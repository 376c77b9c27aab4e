import { z } from 'zod';
import type { ShopModule } from '../../shop/shop';

export const healthModule: ShopModule = {
  routes(api, shop) {
    api.get(
      '/health',
      {
        config: { access: 'open', rateLimit: false },
        schema: {
          summary: 'Whether the shop can serve',
          response: { 200: z.object({ status: z.literal('ok') }) },
        },
      },
      async () => {
        await shop.database.executeSql('select 1');
        return { status: 'ok' as const };
      },
    );

    api.get('/openapi.json', { config: { access: 'open' }, schema: { summary: 'This description' } }, () =>
      api.swagger(),
    );
  },
};
