import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Shop } from '../shop/shop';

/** Figures of this process, by route pattern: a label never holds an id or an address. */
export function exposeMetrics(api: FastifyInstance, shop: Shop) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requests = new Histogram({
    name: 'giftshop_request_seconds',
    help: 'Time to answer an API request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.002, 0.01, 0.05, 0.25, 1, 5],
    registers: [registry],
  });
  const waiting = new Gauge({
    name: 'giftshop_jobs_waiting',
    help: 'Jobs that are queued or wait for a retry, in all processes',
    labelNames: ['queue'],
    registers: [registry],
  });

  api.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requests
      .labels(method, routeOptions.url ?? 'unknown', String(reply.statusCode))
      .observe(reply.elapsedTime / 1000);
    done();
  });

  api.get(
    '/admin/metrics',
    { config: { access: 'staff', openToMonitors: true }, schema: { summary: 'Prometheus metrics' } },
    async (_request, reply) => {
      for (const [queue, count] of await shop.jobs.backlog()) waiting.set({ queue }, count);
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  );
}
