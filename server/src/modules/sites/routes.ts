import { siteSchema } from '@giftshop/contract/sites/schemas';
import { z } from 'zod';
import type { Api, Shop } from '../../shop/shop';
import { allSites, takesOrders } from './service';

export function siteRoutes(api: Api, shop: Shop) {
  api.get(
    '/sites',
    {
      config: { access: 'open' },
      schema: { summary: 'The regional sites', response: { 200: z.array(siteSchema) } },
    },
    () => allSites(shop).map((site) => ({ ...site, paymentsEnabled: takesOrders(shop, site) })),
  );
}
