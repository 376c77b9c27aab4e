import { z } from 'zod';
import { calendarDateSchema, priceSchema } from '../http/schemas';

export const siteIdSchema = z.string().regex(/^[a-z][a-z0-9]{1,11}$/, 'Not a site id');
export const siteQuerySchema = z.object({ site: siteIdSchema });
export const languages = ['en', 'de'] as const;
export type Language = (typeof languages)[number];
const countrySchema = z.string().regex(/^[A-Z]{2}$/, 'Use a two-letter country code, such as US');

const workingDaysSchema = z.int().min(0).max(90);

const shippingMethodSchema = z
  .object({
    id: z.string().regex(/^[a-z][a-z0-9-]{0,29}$/, 'Use lower-case letters, digits and hyphens'),
    name: z.string().trim().min(1).max(60),
    fee: priceSchema,
    /** Shipping is free from this amount, after discounts. */
    freeAbove: priceSchema.nullable(),
    minDays: workingDaysSchema,
    maxDays: workingDaysSchema,
    countries: z.array(countrySchema).min(1).max(250),
  })
  .refine((method) => method.minDays <= method.maxDays, {
    path: ['minDays'],
    message: 'The minimum days cannot be above the maximum',
  });
export type ShippingMethod = z.infer<typeof shippingMethodSchema>;

export const deliveryTermsSchema = z.object({
  /** The first is the default. */
  shippingMethods: z
    .array(shippingMethodSchema)
    .min(1, 'A site needs a shipping method')
    .max(10)
    .refine(
      (methods) => new Set(methods.map(({ id }) => id)).size === methods.length,
      'Two methods share an id',
    ),
  closedDates: z.array(calendarDateSchema).max(400),
  /** An order from this hour on counts as the next day's. */
  cutOffHour: z.int().min(1).max(23).nullable(),
  extraProductionDays: workingDaysSchema,
  /** The day of December by which a Christmas gift must arrive. */
  christmasDeadlineDay: z.int().min(1).max(25),
});
export type DeliveryTerms = z.infer<typeof deliveryTermsSchema>;

export const siteSchema = z.object({
  id: siteIdSchema,
  region: z.string().trim().min(1).max(60),
  currency: z.string().regex(/^[A-Z]{3}$/, 'Use an ISO 4217 code, such as USD'),
  language: z.enum(languages),
  /** Formats money and dates, such as `en-GB`. */
  locale: z.string().regex(/^[a-z]{2}-[A-Z]{2}$/, 'Use a locale such as en-GB'),
  timeZone: z.string().max(60),
  paymentsEnabled: z.boolean(),
  /** Reductions are shown against the lowest price of the 30 days before them. */
  euPriceRule: z.boolean(),
  ...deliveryTermsSchema.shape,
});
export type Site = z.infer<typeof siteSchema>;
