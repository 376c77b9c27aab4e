import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import { apiPrefix } from '@giftshop/contract/http/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { paths } from '../config/paths';
import { notFound } from '../shop/refusal';
import type { Shop } from '../shop/shop';
import { protectPages } from './security-headers';

const hashedName = /[.-][\w-]{8,}\.(js|css|ttf|png)$/;

const isHashed = ({ url }: FastifyRequest) => hashedName.test(url.split('?', 1)[0] ?? '');

/** Serves the app's web build and the console. Each is one page that handles its own paths. */
export async function serveWebPages(app: FastifyInstance, shop: Shop) {
  // Without its slash the path would fall to the app.
  app.get('/admin', (_request, reply) => reply.redirect('/admin/'));
  for (const [prefix, root] of [
    ['/admin', paths.console],
    ['', paths.webApp],
  ] as const) {
    if (!existsSync(root)) continue;
    await app.register(
      async (pages) => {
        await protectPages(pages, shop);
        await pages.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });
        pages.addHook('onSend', async (request, reply) => {
          const lasting = reply.statusCode < 400 && isHashed(request);
          reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
        });
        pages.setNotFoundHandler((request, reply) => {
          if (request.url.startsWith(`${apiPrefix}/`)) throw notFound('That route');
          if (!['GET', 'HEAD'].includes(request.method) || isHashed(request)) throw notFound('That file');
          return reply.code(200).sendFile('index.html');
        });
      },
      { prefix },
    );
  }
}
