import { PassThrough, Readable } from 'node:stream';
import {
  encodings,
  importTooLarge,
  maxImportBytes,
  type ImportLine,
} from '@giftshop/contract/import/protocol';
import { siteQuerySchema } from '@giftshop/contract/sites/schemas';
import { z } from 'zod';
import { staffOf } from '../../http/callers';
import { invalid, Refusal } from '../../shop/refusal';
import type { Api, Shop } from '../../shop/shop';
import { siteOf } from '../sites/service';
import { recordChange } from '../staff/changes';
import { exportProducts } from './export';
import { failedImport, importProducts } from './service';

export function importRoutes(api: Api, shop: Shop) {
  api.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.post(
    '/admin/import',
    {
      // Only an import that stored something is recorded, which is not known when the answer starts.
      config: { access: 'staff', record: 'nothing' },
      bodyLimit: maxImportBytes,
      preParsing: async ({ headers }) => {
        if (Number(headers['content-length']) > maxImportBytes)
          throw new Refusal(413, 'tooLarge', importTooLarge);
      },
      schema: {
        summary: 'Import a product CSV. Answers lines of JSON: progress, and last the report',
        consumes: ['text/csv'],
        querystring: siteQuerySchema.extend({
          dryRun: z.stringbool().default(false),
          encoding: z.enum(encodings).default('utf-8'),
        }),
      },
    },
    (request, reply) => {
      const { body: file, query } = request;
      const site = siteOf(shop, query.site);
      if (!Buffer.isBuffer(file))
        throw invalid('noFile', 'Send the file as the body, with the type text/csv.');
      const lines = new PassThrough();
      // If the browser has gone, the import still finishes.
      const send = (line: ImportLine) => void (lines.destroyed || lines.write(`${JSON.stringify(line)}\n`));

      async function run(csv: Buffer) {
        const report = await importProducts(shop, site, csv, {
          ...query,
          onProgress: (progress) => send({ progress }),
        });
        if (!query.dryRun && report.created + report.changed > 0) {
          await recordChange(shop, {
            username: staffOf(request).username,
            summary: 'Import products',
            target: `POST /admin/import?site=${site.id}`,
            details: `${report.created} new, ${report.changed} changed`,
          }).catch((err: unknown) => request.log.error({ err }, 'An import was not recorded'));
        }
        return report;
      }
      void run(file)
        .catch((err: unknown) => {
          request.log.error({ err }, 'An import failed');
          return failedImport(['Something went wrong in the shop. Import the file again.']);
        })
        .then((report) => send({ report }))
        .finally(() => lines.end());
      return reply.type('text/plain; charset=utf-8').header('x-accel-buffering', 'no').send(lines);
    },
  );

  api.get(
    '/admin/export',
    {
      config: { access: 'staff' },
      schema: { summary: "A site's products as CSV", querystring: siteQuerySchema },
    },
    ({ query }, reply) => {
      const csv = Readable.from(exportProducts(shop, siteOf(shop, query.site)), { objectMode: false });
      return reply.type('text/csv; charset=utf-8').header('content-disposition', 'attachment').send(csv);
    },
  );
}
