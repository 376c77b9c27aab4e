import { idParamsSchema } from '@giftshop/contract/http/schemas';
import {
  setupChangeSchema,
  setupSchema,
  workshopAreasSchema,
  workshopFormats,
} from '@giftshop/contract/personalization/staff-schemas';
import { z } from 'zod';
import { staffOf } from '../../http/callers';
import type { Api, Shop } from '../../shop/shop';
import { fontFile, typefaceNames } from './fonts';
import { storedMotifIds } from './library';
import { readSetup, saveSetup } from './setup';
import { listWorkshopAreas, workshopFile } from './workshop';

const config = { access: 'staff' } as const;
const lineParams = z.object({ id: z.uuid() });

export function personalizationStaffRoutes(api: Api, shop: Shop) {
  api.get(
    '/admin/products/:id/personalization',
    {
      config,
      schema: {
        summary: "A product's fields and artwork",
        params: idParamsSchema,
        response: { 200: setupSchema },
      },
    },
    ({ params }) => readSetup(shop, params.id),
  );

  api.put(
    '/admin/products/:id/personalization',
    {
      config: { ...config, record: 'body' },
      schema: {
        summary: "Replace a product's fields and artwork",
        params: idParamsSchema,
        body: setupChangeSchema,
        response: { 200: setupSchema },
      },
    },
    ({ params, body }) => saveSetup(shop, params.id, body),
  );

  api.get(
    '/admin/motifs',
    {
      config,
      schema: { summary: "The ids of the shop's own motifs", response: { 200: z.array(z.string()) } },
    },
    () => storedMotifIds(shop),
  );

  api.get(
    '/admin/fonts/:name',
    {
      config,
      schema: {
        summary: "A TrueType file for the editor's preview",
        params: z.object({ name: z.enum(typefaceNames) }),
      },
    },
    ({ params }, reply) => reply.type('font/ttf').send(fontFile(params.name)),
  );

  api.get(
    '/admin/order-lines/:id/workshop',
    {
      config,
      schema: {
        summary: "An order line's print areas",
        params: lineParams,
        response: { 200: workshopAreasSchema },
      },
    },
    ({ params }) => listWorkshopAreas(shop, params.id),
  );

  api.get(
    '/admin/order-lines/:id/workshop/:area/:format',
    {
      config,
      schema: {
        summary: 'The artwork of one print area at physical size: SVG outlines or a 300 dpi PNG',
        params: lineParams.extend({ area: z.coerce.number().int().min(0), format: z.enum(workshopFormats) }),
      },
    },
    async (request, reply) => {
      const { id, area, format } = request.params;
      const file = await workshopFile(shop, staffOf(request), id, area, format);
      return reply
        .type(format === 'svg' ? 'image/svg+xml' : 'image/png')
        .header('content-disposition', 'attachment')
        .send(file);
    },
  );
}
