import { noContentSchema, pageOf, uuidParamsSchema } from '@giftshop/contract/http/schemas';
import {
  campaignDraftSchema,
  campaignPreviewSchema,
  campaignQuerySchema,
  campaignSchema,
  campaignTestSchema,
} from '@giftshop/contract/notifications/campaigns';
import type { Api, Shop } from '../../../shop/shop';
import {
  cancelCampaign,
  listCampaigns,
  previewCampaign,
  readCampaign,
  scheduleCampaign,
  sendTest,
} from './service';

const config = { access: 'staff' } as const;
const response = { 200: campaignSchema };

export function campaignRoutes(api: Api, shop: Shop) {
  api.get(
    '/admin/campaigns',
    {
      config,
      schema: {
        summary: 'Campaigns and their figures',
        querystring: campaignQuerySchema,
        response: { 200: pageOf(campaignSchema) },
      },
    },
    ({ query }) => listCampaigns(shop, query),
  );

  api.get(
    '/admin/campaigns/:id',
    { config, schema: { summary: 'A campaign and its figures', params: uuidParamsSchema, response } },
    ({ params }) => readCampaign(shop, params.id),
  );

  api.post(
    '/admin/campaigns/preview',
    {
      config: { access: 'staff', record: 'nothing' },
      schema: {
        summary: 'Check a draft and count its audience',
        body: campaignDraftSchema,
        response: { 200: campaignPreviewSchema },
      },
    },
    ({ body }) => previewCampaign(shop, body),
  );

  api.post(
    '/admin/campaigns/test',
    {
      config,
      schema: {
        summary: 'Send a draft to one shopper account',
        body: campaignTestSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ body }, reply) => {
      await sendTest(shop, body.draft, body.email);
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/admin/campaigns',
    {
      config: { ...config, record: 'body' },
      schema: { summary: 'Send or schedule a campaign', body: campaignDraftSchema, response },
    },
    ({ body }) => scheduleCampaign(shop, body),
  );

  api.post(
    '/admin/campaigns/:id/cancel',
    { config, schema: { summary: 'Stop a campaign', params: uuidParamsSchema, response } },
    ({ params }) => cancelCampaign(shop, params.id),
  );
}
