import swagger from '@fastify/swagger';
import { errorBodySchema } from '@giftshop/contract/http/errors';
import { apiPrefix } from '@giftshop/contract/http/protocol';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { admitted, type Access } from './callers';

const securityOf = (access: Access = 'open') =>
  access === 'open' ? [] : admitted[access].map((kind) => (kind === 'anonymous' ? {} : { [kind]: [] }));

export async function describeApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Giftshop API', version: '1' },
      servers: [{ url: apiPrefix }],
      components: {
        securitySchemes: {
          guest: { type: 'apiKey', in: 'header', name: 'X-Device-Id' },
          shopper: { type: 'http', scheme: 'bearer' },
          staff: { type: 'http', scheme: 'bearer' },
        },
      },
    },
    transform(input) {
      const access = input.route.config?.access;
      const schema = {
        ...input.schema,
        hide: !input.url.startsWith(apiPrefix) || input.route.method === 'OPTIONS',
        response: { ...(input.schema?.response as object | undefined), '4xx': errorBodySchema },
        security: securityOf(access),
        'x-access': access,
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
}
