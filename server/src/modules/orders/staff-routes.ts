import { pageOf, uuidParamsSchema } from '@giftshop/contract/http/schemas';
import {
  orderSummarySchema,
  staffCommandSchema,
  staffOrderQuerySchema,
  staffOrderSchema,
} from '@giftshop/contract/orders/schemas';
import type { Api, Shop } from '../../shop/shop';
import { actOnOrder, listOrdersForStaff, readOrderForStaff } from './fulfilment';

export function staffOrderRoutes(api: Api, shop: Shop) {
  const config = { access: 'staff' } as const;
  const response = { 200: staffOrderSchema };

  api.get(
    '/admin/orders',
    {
      config,
      schema: {
        summary: 'Orders, newest first',
        querystring: staffOrderQuerySchema,
        response: { 200: pageOf(orderSummarySchema) },
      },
    },
    ({ query }) => listOrdersForStaff(shop, query),
  );

  api.get(
    '/admin/orders/:id',
    {
      config,
      schema: { summary: 'An order, with what staff may do now', params: uuidParamsSchema, response },
    },
    ({ params }) => readOrderForStaff(shop, params.id),
  );

  api.post(
    '/admin/orders/:id/actions',
    {
      config,
      schema: {
        summary: 'Start, ship, track, deliver or refund an order',
        params: uuidParamsSchema,
        body: staffCommandSchema,
        response,
      },
    },
    ({ params, body }) => actOnOrder(shop, params.id, body),
  );
}
