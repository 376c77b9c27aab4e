import { pageOf, uuidParamsSchema } from '@giftshop/contract/http/schemas';
import {
  promotionDraftSchema,
  promotionPreviewSchema,
  promotionQuerySchema,
  promotionReportSchema,
  promotionSchema,
} from '@giftshop/contract/promotions/schemas';
import type { Api, Shop } from '../../shop/shop';
import { previewPromotion } from './preview';
import { endPromotion, reportPromotions, schedulePromotion } from './service';

export function promotionRoutes(api: Api, shop: Shop) {
  api.get(
    '/admin/promotions',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Promotions and what they sold',
        querystring: promotionQuerySchema,
        response: { 200: pageOf(promotionReportSchema) },
      },
    },
    ({ query }) => reportPromotions(shop, query),
  );

  api.post(
    '/admin/promotions/preview',
    {
      config: { access: 'staff', record: 'nothing' },
      schema: {
        summary: 'The overlaps and prices that a promotion would have',
        body: promotionDraftSchema,
        response: { 200: promotionPreviewSchema },
      },
    },
    ({ body }) => previewPromotion(shop, body),
  );

  api.post(
    '/admin/promotions',
    {
      config: { access: 'staff', record: 'body' },
      schema: {
        summary: 'Schedule a promotion',
        body: promotionDraftSchema,
        response: { 200: promotionSchema },
      },
    },
    ({ body }) => schedulePromotion(shop, body),
  );

  api.post(
    '/admin/promotions/:id/end',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'End a promotion early',
        params: uuidParamsSchema,
        response: { 200: promotionSchema },
      },
    },
    ({ params }) => endPromotion(shop, params.id),
  );
}
