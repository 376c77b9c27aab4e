import { z } from 'zod';
import { limitSchema, productCardSchema, searchTextSchema } from '../catalog/schemas';
import { calendarDateSchema, idSchema, listOf } from '../http/schemas';
import { siteQuerySchema } from '../sites/schemas';

const eventKindSchema = z.enum(['view', 'wishlist', 'cart', 'purchase']);
export type EventKind = z.infer<typeof eventKindSchema>;

export const newEventSchema = z.object({
  productId: idSchema,
  kind: eventKindSchema.exclude(
    ['purchase'],
    'Use view, wishlist or cart; the shop records purchases itself',
  ),
});
export type NewEvent = z.infer<typeof newEventSchema>;

export const suggestionsQuerySchema = siteQuerySchema.extend({
  /** Under this product: gifts like it, leaning to the shopper's taste. */
  productId: idSchema.optional(),
  /** Among the results of this category (id or slug) or search: gifts related to them. */
  category: idSchema.optional(),
  q: searchTextSchema.optional(),
  /** Only gifts that can arrive by this date. */
  arrivesBy: calendarDateSchema.optional(),
  /** Only gifts that cost this much or less, in minor units. */
  maxPrice: z.coerce.number<number>().int().nonnegative().optional(),
  limit: limitSchema(48).default(12),
});
export type SuggestionsQuery = z.infer<typeof suggestionsQuerySchema>;

export const reasonSchema = z.object({
  /** An event of the shopper's, `similar` to the product or results on screen, or just `trending`. */
  kind: z.enum([...eventKindSchema.options, 'similar', 'trending']),
  /** The product that led to the suggestion; null for `trending`. */
  productId: z.string().nullable(),
  title: z.string().nullable(),
});
export type Reason = z.infer<typeof reasonSchema>;

export const suggestionSchema = productCardSchema.extend({ reason: reasonSchema });
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestionsSchema = listOf(suggestionSchema);
export type Suggestions = z.infer<typeof suggestionsSchema>;
