import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { minuteMs } from '@giftshop/contract/calendar/dates';
import { apiPrefix, shopTimeHeader } from '@giftshop/contract/http/protocol';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { enforceAccess } from './http/access';
import { recordStaffChanges } from './http/change-record';
import { takeEmptyAsAbsent } from './http/empty-input';
import { answerError } from './http/errors';
import { exposeMetrics } from './http/metrics';
import { describeApi } from './http/openapi';
import { apiHeaders } from './http/security-headers';
import { serveWebPages } from './http/web-pages';
import { notFound } from './shop/refusal';
import type { Shop } from './shop/shop';

async function mountApi(api: FastifyInstance, shop: Shop) {
  // Expo's development server is another origin. Tokens travel in headers, so no cookie is exposed.
  if (shop.mode === 'demo') {
    await api.register(cors, {
      origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
      methods: '*',
      exposedHeaders: shopTimeHeader,
    });
  }
  if (shop.settings.RATE_LIMIT > 0) await api.register(rateLimit, { max: shop.settings.RATE_LIMIT });
  const headers = apiHeaders(shop);
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header(shopTimeHeader, shop.clock.now().toISOString()).headers(headers);
    done();
  });
  enforceAccess(api, shop);
  takeEmptyAsAbsent(api);
  recordStaffChanges(api, shop);
  exposeMetrics(api, shop);
  api.setNotFoundHandler(() => {
    throw notFound('That route');
  });
  for (const { routes } of shop.modules) {
    if (routes) await api.register(async (scope) => routes(scope.withTypeProvider(), shop));
  }
}

export async function buildApp(shop: Shop): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: shop.log as FastifyBaseLogger,
    // A request's URL and address are personal data.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerError,
    trustProxy: shop.settings.TRUSTED_PROXIES,
    // Long enough for a large upload on a slow line; without it a stalled request is held for ever.
    requestTimeout: 10 * minuteMs,
    routerOptions: { maxParamLength: 1000 },
  });
  app.setValidatorCompiler(validatorCompiler);
  // The provider's own serializer encodes, which checks the same and takes three times as long.
  app.setSerializerCompiler(
    ({ schema }) =>
      (answer) =>
        JSON.stringify((schema as ZodType).parse(answer)),
  );
  app.setErrorHandler(answerError);
  await describeApi(app);
  await app.register((api) => mountApi(api, shop), { prefix: apiPrefix });
  await serveWebPages(app, shop);
  return app;
}
