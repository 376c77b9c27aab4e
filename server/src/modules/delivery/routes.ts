import { deliverySchema } from '@giftshop/contract/delivery/schemas';
import { idParamsSchema, idSchema } from '@giftshop/contract/http/schemas';
import { deliveryTermsSchema, siteSchema } from '@giftshop/contract/sites/schemas';
import { z } from 'zod';
import type { Api, Shop } from '../../shop/shop';
import { deliveryOfVariant, setDeliveryTerms } from './service';

export function deliveryRoutes(api: Api, shop: Shop) {
  api.get(
    '/delivery',
    {
      config: { access: 'open' },
      schema: {
        summary: 'When a style ordered now would arrive, by each method',
        querystring: z.object({ variantId: idSchema }),
        response: { 200: deliverySchema },
      },
    },
    ({ query }) => deliveryOfVariant(shop, query.variantId),
  );

  api.put(
    '/admin/sites/:id/delivery',
    {
      config: { access: 'staff', record: 'body' },
      schema: {
        summary: "Set a site's delivery terms",
        params: idParamsSchema,
        body: deliveryTermsSchema,
        response: { 200: siteSchema },
      },
    },
    ({ params, body }) => setDeliveryTerms(shop, params.id, body),
  );
}
