import { designSchema, motifSchema } from '@giftshop/contract/personalization/design';
import { maxDesignsAtOnce, maxPresetValues } from '@giftshop/contract/personalization/limits';
import { blankLayers, pictureViews, presetPrefix } from '@giftshop/contract/personalization/picture-urls';
import { artworkSchema } from '@giftshop/contract/personalization/schemas';
import { z } from 'zod';
import { invalid, notFound } from '../../shop/refusal';
import type { Api, Shop } from '../../shop/shop';
import { forGood, pictureAccess, sendPicture, widthSchema } from '../../http/picture-replies';
import { designOf, motifOf } from './library';
import { layerOf, pictureOf } from './pictures';

const idParams = z.object({ id: z.string().max(200) });
const { blank, designId } = artworkSchema.shape;

function presetIn(query: Record<string, string>) {
  const entries = Object.entries(query).filter(([name]) => name.startsWith(presetPrefix));
  if (entries.length > maxPresetValues + 1)
    throw invalid('invalid', `A picture takes at most ${maxPresetValues} values.`);
  return Object.fromEntries(entries.map(([name, value]) => [name.slice(presetPrefix.length), value]));
}

export function personalizationRoutes(api: Api, shop: Shop) {
  const config = pictureAccess(shop);

  api.get(
    '/designs/:id',
    {
      config,
      schema: { summary: 'A design, which never changes', params: idParams, response: { 200: designSchema } },
    },
    async ({ params }, reply) => forGood(reply).send(await designOf(shop, shop.db, params.id)),
  );

  api.get(
    '/designs',
    {
      config,
      schema: {
        summary: `Up to ${maxDesignsAtOnce} designs, in the order of their comma-separated ids`,
        querystring: z.object({
          ids: z
            .string()
            .transform((ids) => ids.split(','))
            .pipe(z.array(designId).max(maxDesignsAtOnce)),
        }),
        response: { 200: z.array(designSchema) },
      },
    },
    async ({ query }, reply) => {
      const designs = await Promise.all(query.ids.map((id) => designOf(shop, shop.db, id)));
      return forGood(reply).send(designs);
    },
  );

  api.get(
    '/motifs/:id',
    {
      config,
      schema: {
        summary: 'Vector art, which never changes',
        params: idParams,
        response: { 200: motifSchema },
      },
    },
    async ({ params }, reply) => {
      const motif = await motifOf(shop, params.id);
      if (!motif) throw notFound('That motif');
      return forGood(reply).send(motif);
    },
  );

  api.get(
    '/pictures/:view/:width',
    {
      config,
      schema: {
        summary: 'A catalogue picture as WebP; each preset value is a parameter such as _name',
        params: z.object({ view: z.enum(pictureViews), width: widthSchema }),
        querystring: z.object({ design: designId, blank }).catchall(z.string().max(200)),
      },
    },
    async ({ params, query }, reply) => {
      const artwork = { designId: query.design, blank: query.blank, preset: presetIn(query) };
      return sendPicture(reply, await pictureOf(shop, artwork, params.view, params.width));
    },
  );

  api.get(
    '/layers/:layer/:width',
    {
      config,
      schema: {
        summary: 'The blank below a preview or the lighting above it, as WebP',
        params: z.object({ layer: z.enum(blankLayers), width: widthSchema }),
        querystring: z.object({ blank }),
      },
    },
    async ({ params, query }, reply) =>
      sendPicture(reply, await layerOf(shop, query.blank, params.layer, params.width)),
  );
}
