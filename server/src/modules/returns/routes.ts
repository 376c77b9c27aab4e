import { listOf, pageOf, uuidParamsSchema } from '@giftshop/contract/http/schemas';
import {
  newReturnSchema,
  returnCommandSchema,
  returnQuerySchema,
  returnRequestSchema,
  staffReturnQuerySchema,
  staffReturnSchema,
  staffReturnSummarySchema,
} from '@giftshop/contract/returns/schemas';
import { shopperOf } from '../../http/callers';
import type { Api, Shop } from '../../shop/shop';
import { decideReturn, listForStaff, readForStaff } from './decisions';
import { listRequests, requestReturn } from './service';

export function returnRoutes(api: Api, shop: Shop) {
  const shopper = { access: 'shopper' } as const;
  const staff = { access: 'staff' } as const;

  api.post(
    '/returns',
    {
      config: shopper,
      schema: {
        summary: 'Ask for a return or an exchange',
        body: newReturnSchema,
        response: { 200: returnRequestSchema },
      },
    },
    (request) => requestReturn(shop, shopperOf(request), request.body),
  );

  api.get(
    '/returns',
    {
      config: shopper,
      schema: {
        summary: 'The shopper’s requests, latest first',
        querystring: returnQuerySchema,
        response: { 200: listOf(returnRequestSchema) },
      },
    },
    async (request) => ({ items: await listRequests(shop, shopperOf(request), request.query.orderId) }),
  );

  api.get(
    '/admin/returns',
    {
      config: staff,
      schema: {
        summary: 'Returns and exchanges',
        querystring: staffReturnQuerySchema,
        response: { 200: pageOf(staffReturnSummarySchema) },
      },
    },
    ({ query }) => listForStaff(shop, query),
  );

  api.get(
    '/admin/returns/:id',
    {
      config: staff,
      schema: {
        summary: 'A request with its lines',
        params: uuidParamsSchema,
        response: { 200: staffReturnSchema },
      },
    },
    ({ params }) => readForStaff(shop.db, params.id),
  );

  api.post(
    '/admin/returns/:id/actions',
    {
      config: staff,
      schema: {
        summary: 'Move a request on',
        params: uuidParamsSchema,
        body: returnCommandSchema,
        response: { 200: staffReturnSchema },
      },
    },
    ({ params, body }) => decideReturn(shop, params.id, body),
  );
}
