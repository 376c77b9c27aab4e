import { z } from 'zod';
import { siteSchema } from './schemas';

function isTimeZone(timeZone: string): boolean {
  try {
    // PostgreSQL reads an offset or an abbreviation differently, so only a place will do.
    return /^(UTC|[A-Z][a-z]+\/.+)$/.test(timeZone) && Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** All of a site but its id, its currency and its delivery terms. */
export const siteChangeSchema = siteSchema
  .pick({ region: true, language: true, locale: true, paymentsEnabled: true, euPriceRule: true })
  .extend({
    timeZone: siteSchema.shape.timeZone.refine(isTimeZone, 'Use a time zone such as Europe/London'),
  });
export type SiteChange = z.infer<typeof siteChangeSchema>;

/** The currency is set once: every stored amount is in it. */
export const newSiteSchema = siteChangeSchema.extend(siteSchema.pick({ id: true, currency: true }).shape);
export type NewSite = z.infer<typeof newSiteSchema>;

/** A site's categories in the order shown. One that is left out is removed. */
export const categoryListSchema = z.object({
  categories: z
    .array(
      z.object({
        slug: z.string().regex(/^[a-z][a-z0-9-]{0,39}$/, 'Use lower-case letters, digits and hyphens'),
        name: z.string().trim().min(1, 'Name the category').max(60),
      }),
    )
    .min(1)
    .max(24)
    .refine(
      (list) => new Set(list.map(({ slug }) => slug)).size === list.length,
      'Two categories share a slug',
    ),
});
export type CategoryList = z.infer<typeof categoryListSchema>;
