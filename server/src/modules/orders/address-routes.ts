import { listOf, noContentSchema, uuidParamsSchema } from '@giftshop/contract/http/schemas';
import { addressSchema, savedAddressSchema } from '@giftshop/contract/orders/address';
import { shopperOf } from '../../http/callers';
import type { Api, Shop } from '../../shop/shop';
import { listAddresses, removeAddress, replaceAddress } from './addresses';

export function addressRoutes(api: Api, shop: Shop) {
  const config = { access: 'shopper' } as const;

  api.get(
    '/addresses',
    {
      config,
      schema: {
        summary: 'The addresses saved at checkout, last used first',
        response: { 200: listOf(savedAddressSchema) },
      },
    },
    async (request) => ({ items: await listAddresses(shop, shopperOf(request).userId) }),
  );

  api.put(
    '/addresses/:id',
    {
      config,
      schema: {
        summary: 'Replace a saved address. Orders keep the one that they were made with',
        params: uuidParamsSchema,
        body: addressSchema,
        response: { 200: savedAddressSchema },
      },
    },
    (request) => replaceAddress(shop, shopperOf(request).userId, request.params.id, request.body),
  );

  api.delete(
    '/addresses/:id',
    {
      config,
      schema: {
        summary: 'Forget a saved address',
        params: uuidParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await removeAddress(shop.db, shopperOf(request).userId, request.params.id);
      return reply.code(204).send(null);
    },
  );
}
