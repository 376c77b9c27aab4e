import { idParamsSchema } from '@giftshop/contract/http/schemas';
import { siteSchema } from '@giftshop/contract/sites/schemas';
import { categoryListSchema, newSiteSchema, siteChangeSchema } from '@giftshop/contract/sites/staff-schemas';
import { z } from 'zod';
import type { Api, Shop } from '../../shop/shop';
import { allSites } from './service';
import { changeSite, createSite, setCategories } from './setup';

export function staffSiteRoutes(api: Api, shop: Shop) {
  const config = { access: 'staff', record: 'body' } as const;
  const response = { 200: siteSchema };
  const params = idParamsSchema;

  api.get(
    '/admin/sites',
    {
      config,
      schema: {
        summary: 'The sites as they are set, with or without a gateway',
        response: { 200: z.array(siteSchema) },
      },
    },
    () => allSites(shop),
  );
  api.post(
    '/admin/sites',
    { config, schema: { summary: 'Add a site', body: newSiteSchema, response } },
    ({ body }) => createSite(shop, body),
  );
  api.put(
    '/admin/sites/:id',
    { config, schema: { summary: 'Change a site', params, body: siteChangeSchema, response } },
    (request) => changeSite(shop, request.params.id, request.body),
  );
  api.put(
    '/admin/sites/:id/categories',
    { config, schema: { summary: "Set a site's categories", params, body: categoryListSchema, response } },
    (request) => setCategories(shop, request.params.id, request.body),
  );
}
