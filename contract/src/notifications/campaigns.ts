import { z } from 'zod';
import { occasions } from '../catalog/vocabulary';
import { instantSchema, pageQuerySchema } from '../http/schemas';
import { siteIdSchema } from '../sites/schemas';
import { marketingKinds } from './kinds';
import { contentSchema } from './schemas';

export const maxTitleLength = 60;
export const maxBodyLength = 180;

const shopPath =
  /^\/(christmas|deals|gift-finder|wishlist|(search|product\/[\w.%-]+)(\?[\w.,%&=+*~!'()-]*)?)?$/;

const textSchema = (name: string, max: number) =>
  z
    .string(`Write a ${name}`)
    .transform((text) => text.replace(/\s+/g, ' ').trim())
    .pipe(
      z
        .string()
        .regex(/[\p{L}\p{N}]/u, `Write a ${name}`)
        .max(max, `A ${name} has at most ${max} characters`),
    );

export const campaignDraftSchema = z.strictObject({
  siteId: siteIdSchema,
  /** The switch that a shopper must have on. */
  kind: z.enum(['offers', 'newProducts']).default('offers'),
  title: textSchema('title', maxTitleLength),
  body: textSchema('message', maxBodyLength),
  promotionId: z.uuid().optional(),
  /** By default the promotion's products, else Deals or the newest products. */
  link: z
    .string()
    .trim()
    .max(500)
    .regex(shopPath, 'Link to a page of the shop, such as /deals, /christmas, /search?q=mug or /product/ID')
    .optional(),
  occasion: z.enum(occasions).optional(),
  /** `YYYY-MM-DDTHH:mm` on the site's clock. By default now. */
  sendAt: z.iso
    .datetime({ local: true, precision: -1, error: 'Not a time (YYYY-MM-DDTHH:mm)' })
    .refine((reading) => !reading.endsWith('Z'), 'Give the time on the site’s clock, without a zone')
    .optional(),
});
export type CampaignDraft = z.infer<typeof campaignDraftSchema>;

export const campaignTestSchema = z.strictObject({
  draft: campaignDraftSchema,
  email: z.string().trim().toLowerCase().min(1, 'Enter the email address of your shopper account').max(254),
});

/** In the order in which they may take a shopper's one notification of the day. */
export const campaignSources = [
  'lastOrderDay',
  'staff',
  'savedOnSale',
  'exclusiveOffer',
  'taste',
  'digest',
] as const;
export type CampaignSource = (typeof campaignSources)[number];

export const campaignPreviewSchema = z.object({
  content: contentSchema,
  /** Later than asked if that is in the quiet hours or before the promotion. */
  sendAt: instantSchema,
  endsAt: instantSchema,
  /** Each shopper with the switch on is in exactly one of these. */
  audience: z.object({ reachable: z.int(), capped: z.int(), told: z.int(), muted: z.int() }),
});
export type CampaignPreview = z.infer<typeof campaignPreviewSchema>;

export const campaignSchema = z.object({
  id: z.uuid(),
  siteId: z.string(),
  source: z.enum(campaignSources),
  kind: z.enum(marketingKinds),
  /** Null where each shopper gets words of their own. */
  content: contentSchema.nullable(),
  promotionName: z.string().nullable(),
  occasion: z.enum(occasions).nullable(),
  sendAt: instantSchema,
  endsAt: instantSchema,
  /** While `running`, shoppers who were at their cap or have just switched on still get it. */
  state: z.enum(['scheduled', 'sending', 'running', 'finished', 'cancelled']),
  figures: z.object({ sent: z.int(), opened: z.int(), ordered: z.int(), optedOut: z.int() }),
});
export type Campaign = z.infer<typeof campaignSchema>;

export const campaignQuerySchema = pageQuerySchema.extend({
  site: siteIdSchema,
  by: z.enum(['staff', 'shop']).default('staff'),
});
export type CampaignQuery = z.infer<typeof campaignQuerySchema>;
