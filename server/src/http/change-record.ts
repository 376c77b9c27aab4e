import { apiPrefix } from '@giftshop/contract/http/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { recordChange } from '../modules/staff/changes';
import type { Shop } from '../shop/shop';
import { staffOf } from './callers';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** By default only a body's `action` is recorded, since the rest may be about a shopper. */
    record?: 'body' | 'nothing';
  }
}

function detailsOf({ body, routeOptions }: FastifyRequest): string {
  if (routeOptions.config.record === 'body') return JSON.stringify(body ?? {});
  return (body as { action?: string } | null | undefined)?.action ?? '';
}

/** Records every change that a staff route makes, so that no route has to remember to. */
export function recordStaffChanges(api: FastifyInstance, shop: Shop) {
  api.addHook('onRoute', (route) => {
    const { access, record } = route.config ?? {};
    if (access !== 'staff' || record === 'nothing' || route.method === 'GET' || route.method === 'HEAD')
      return;
    route.onSend = async (request, reply) => {
      if (reply.statusCode >= 300) return;
      await recordChange(shop, {
        username: staffOf(request).username,
        summary: route.schema?.summary ?? '',
        target: `${request.method} ${request.url.slice(apiPrefix.length)}`,
        details: detailsOf(request),
      })
        // The change itself is made, and an error would invite making it again.
        .catch((err: unknown) => request.log.error({ err }, 'A change was not recorded'));
    };
  });
}
