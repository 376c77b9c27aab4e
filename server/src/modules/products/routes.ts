import { idParamsSchema, pageOf } from '@giftshop/contract/http/schemas';
import {
  productFormSchema,
  productSearchSchema,
  staffProductSchema,
} from '@giftshop/contract/products/schemas';
import { siteQuerySchema } from '@giftshop/contract/sites/schemas';
import type { Api, Shop } from '../../shop/shop';
import { createProduct, editProduct, readProduct, searchProducts } from './service';

const config = { access: 'staff', record: 'body' } as const;
const response = { 200: staffProductSchema };
/** Each of many styles may list the whole gallery. */
const bodyLimit = 8 * 1024 * 1024;

export function productRoutes(api: Api, shop: Shop) {
  api.get(
    '/admin/products',
    {
      config,
      schema: {
        summary: "Search a site's products, inactive ones too",
        querystring: productSearchSchema,
        response: { 200: pageOf(staffProductSchema) },
      },
    },
    ({ query }) => searchProducts(shop, query),
  );

  api.get(
    '/admin/products/:id',
    { config, schema: { summary: 'A product with all its styles', params: idParamsSchema, response } },
    ({ params }) => readProduct(shop, params.id),
  );

  api.post(
    '/admin/products',
    {
      config,
      bodyLimit,
      schema: {
        summary: 'Add a product',
        querystring: siteQuerySchema,
        body: productFormSchema,
        response,
      },
    },
    ({ query, body }) => createProduct(shop, query.site, body),
  );

  api.put(
    '/admin/products/:id',
    {
      config,
      bodyLimit,
      schema: { summary: 'Edit a product', params: idParamsSchema, body: productFormSchema, response },
    },
    ({ params, body }) => editProduct(shop, params.id, body),
  );
}
