import { noContentSchema, uuidParamsSchema } from '@giftshop/contract/http/schemas';
import type { FastifyRequest } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { paymentEventSchema } from '../../adapters/payment-gateway';
import { originOf, shopperOf } from '../../http/callers';
import { invalid, unauthorized } from '../../shop/refusal';
import type { Api, Shop } from '../../shop/shop';
import { returnRoute } from './return-routes';
import { openPayment, returnTargets, settlePayment } from './service';

function verifiedBody({ paymentGateway }: Shop, { body, headers }: FastifyRequest): unknown {
  try {
    const webhook = new Webhook(paymentGateway?.callbackSecret ?? '');
    return webhook.verify(body as Buffer, headers as Record<string, string>);
  } catch {
    throw unauthorized('The signature is missing, wrong or too old.');
  }
}

/** In a scope of its own, because the signature covers the body's exact bytes. */
function callbackRoute(api: Api, shop: Shop) {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  api.post(
    '/payments/callback',
    {
      // Every payment is reported from the gateway's few addresses.
      config: { access: 'open', rateLimit: false },
      bodyLimit: 16_384,
      schema: {
        summary: "The gateway's report of a payment, signed by Standard Webhooks",
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const event = paymentEventSchema.safeParse(verifiedBody(shop, request));
      if (!event.success) throw invalid('invalid', z.prettifyError(event.error));
      await settlePayment(shop, event.data);
      return reply.code(204).send(null);
    },
  );
}

export async function paymentRoutes(api: Api, shop: Shop) {
  api.post(
    '/orders/:id/pay',
    {
      config: { access: 'shopper' },
      schema: {
        summary: "The address of the order's payment page",
        params: uuidParamsSchema,
        body: z.object({ returnTo: z.enum(returnTargets).optional() }).nullish(),
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    (request) =>
      openPayment(shop, shopperOf(request), request.params.id, {
        origin: originOf(shop, request),
        returnTo: request.body?.returnTo ?? 'web',
      }),
  );

  returnRoute(api);
  await api.register(async (scope) => callbackRoute(scope.withTypeProvider(), shop));
}
