import { z } from 'zod';
import { filtersSchema, searchTextSchema } from '../catalog/schemas';
import { calendarDateSchema, idSchema, instantSchema, pageQuerySchema } from '../http/schemas';
import { siteIdSchema } from '../sites/schemas';
import { maxPercentOff } from './price';

const percentRange = `A discount is a whole number from 1 to ${maxPercentOff} percent`;

export const promotionDraftSchema = z.object({
  siteId: siteIdSchema,
  name: z.string().trim().min(1, 'Give the promotion a name').max(80),
  percentOff: z.int(percentRange).min(1, percentRange).max(maxPercentOff, percentRange),
  audience: z.enum(['everyone', 'offers']),
  /** On the site's calendar and clock. A start that has passed means now. */
  firstDay: calendarDateSchema,
  startTime: z.iso.time({ precision: -1, error: 'Not a time (HH:mm)' }).default('00:00'),
  /** The promotion ends when this day does. */
  lastDay: calendarDateSchema,
  /** Either chosen products, or those that match now. */
  products: z.union([
    z.strictObject({ ids: z.array(idSchema).max(20_000) }),
    z.strictObject({ q: searchTextSchema.optional(), filters: filtersSchema }),
  ]),
});
export type PromotionDraft = z.infer<typeof promotionDraftSchema>;

const promotionStates = ['scheduled', 'live', 'ended', 'cancelled'] as const;
export type PromotionState = (typeof promotionStates)[number];

export const promotionSchema = z.object({
  id: z.uuid(),
  siteId: z.string(),
  name: z.string(),
  percentOff: z.int(),
  audience: promotionDraftSchema.shape.audience,
  startsAt: instantSchema,
  endsAt: instantSchema,
  state: z.enum(promotionStates),
});
export type Promotion = z.infer<typeof promotionSchema>;

/** Sales count paid orders that were not cancelled. */
export const promotionReportSchema = promotionSchema.extend({
  productCount: z.int(),
  orders: z.int(),
  units: z.int(),
  revenue: z.int(),
  discount: z.int(),
});
export type PromotionReport = z.infer<typeof promotionReportSchema>;

export const promotionQuerySchema = pageQuerySchema.extend({
  site: siteIdSchema,
  /** `current` is live or scheduled. */
  show: z.enum(['current', 'past']).default('current'),
});
export type PromotionQuery = z.infer<typeof promotionQuerySchema>;

export const promotionPreviewSchema = z.object({
  startsAt: instantSchema,
  endsAt: instantSchema,
  productCount: z.int(),
  overlaps: z.array(promotionSchema.extend({ sharedProducts: z.int() })),
  /** Products that show a smaller reduction or none at the start, because of the 30-day rule. */
  understatedProducts: z.int(),
  /** Prices at the start, with every other promotion applied; those that differ from the plan come first. */
  examples: z.array(
    z.object({
      variantId: z.string(),
      title: z.string(),
      styleName: z.string(),
      price: z.int(),
      salePrice: z.int(),
      wasPrice: z.int().nullable(),
      shownPercent: z.int(),
    }),
  ),
});
export type PromotionPreview = z.infer<typeof promotionPreviewSchema>;
