import { dashboardSchema } from '@giftshop/contract/dashboard/schemas';
import { siteQuerySchema } from '@giftshop/contract/sites/schemas';
import type { Api, Shop } from '../../shop/shop';
import { dashboardOf } from './service';

export function dashboardRoutes(api: Api, shop: Shop) {
  api.get(
    '/admin/dashboard',
    {
      config: { access: 'staff' },
      schema: {
        summary: "A site's sales and what waits for staff",
        querystring: siteQuerySchema,
        response: { 200: dashboardSchema },
      },
    },
    ({ query }) => dashboardOf(shop, query.site),
  );
}
