import { pageOf } from '@giftshop/contract/http/schemas';
import {
  productionSummarySchema,
  queuedOrderSchema,
  queueQuerySchema,
} from '@giftshop/contract/production/schemas';
import { siteQuerySchema } from '@giftshop/contract/sites/schemas';
import type { Api, Shop } from '../../shop/shop';
import { productionQueue, productionSummary } from './service';

export function productionRoutes(api: Api, shop: Shop) {
  api.get(
    '/admin/production/queue',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Orders to make: late and at-risk ones first, then by the day that each must ship',
        querystring: queueQuerySchema,
        response: { 200: pageOf(queuedOrderSchema) },
      },
    },
    ({ query }) => productionQueue(shop, query),
  );

  api.get(
    '/admin/production/summary',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'How well the promise is kept',
        querystring: siteQuerySchema,
        response: { 200: productionSummarySchema },
      },
    },
    ({ query }) => productionSummary(shop, query.site),
  );
}
