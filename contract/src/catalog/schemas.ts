import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema } from '../http/schemas';
import { artworkSchema, fieldSchema, fieldTypeSchema } from '../personalization/schemas';
import { siteQuerySchema } from '../sites/schemas';
import { maxQueryLength } from './limits';
import { christmasCollections, occasions, recipients } from './vocabulary';

export const categorySchema = z.object({
  id: z.string(),
  siteId: z.string(),
  slug: z.string(),
  name: z.string(),
  sort: z.int(),
  productCount: z.int(),
  /** The picture of a trending product. */
  imageUrl: z.string().nullable(),
});
export type Category = z.infer<typeof categorySchema>;

const reductionShape = {
  /** The price to strike through. */
  wasPrice: z.int().nullable(),
  /** The percentage to show beside `wasPrice`; 0 without one. */
  shownPercent: z.int(),
  /** The price is only for shoppers with Offers on. */
  exclusive: z.boolean(),
  /** The first instant at which the promotion no longer applies. */
  promotionEndsAt: instantSchema.nullable(),
};

/** Picture, price and days are all those of one style: the cheapest in stock that passes the filters. */
export const productCardSchema = z.object({
  id: z.string(),
  title: z.string(),
  variantId: z.string(),
  imageUrl: z.string().nullable(),
  /** The price to pay. */
  price: z.int(),
  ...reductionShape,
  /** Another style costs more, so the price reads "from". */
  pricesVary: z.boolean(),
  soldOut: z.boolean(),
  productionDays: z.int(),
  artwork: artworkSchema.nullable(),
  personalizationTypes: z.array(fieldTypeSchema),
  /** The longest name that the product takes, so that a card shows no name that the form would refuse. */
  nameMaxLength: z.int().nullable(),
});
export type ProductCard = z.infer<typeof productCardSchema>;

export const variantSchema = z.object({
  id: z.string(),
  productId: z.string(),
  styleName: z.string(),
  imageUrls: z.array(z.string()),
  artwork: artworkSchema.nullable(),
  /** The list price, before any promotion. */
  price: z.int(),
  /** Null unless it may be struck through. */
  compareAtPrice: z.int().nullable(),
  /** Null is made to order and 0 sold out. */
  stock: z.int().nullable(),
  productionDays: z.int(),
  /** The price to pay. */
  salePrice: z.int(),
  /** The best active promotion's, else 0. Show `shownPercent`. */
  percentOff: z.int(),
  ...reductionShape,
});
export type Variant = z.infer<typeof variantSchema>;

/** When a promotion of the site next starts or ends, so that an open screen can ask again on time. */
const pricesChangeAtSchema = instantSchema.nullable();

export const productSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  title: z.string(),
  description: z.string(),
  shape: z.string(),
  categoryIds: z.array(z.string()),
  occasionTags: z.array(z.string()),
  recipientTags: z.array(z.string()),
  christmasCollection: z.enum(christmasCollections).nullable(),
  familySet: z.boolean(),
  trendScore: z.number(),
  createdAt: instantSchema,
  active: z.boolean(),
  variants: z.array(variantSchema),
  fields: z.array(fieldSchema),
  pricesChangeAt: pricesChangeAtSchema,
});
export type Product = z.infer<typeof productSchema>;

const anyOf = <Value extends z.ZodType>(value: Value) => z.array(value).max(50).optional();

/** Several values of one filter mean "or", different filters "and". An empty list filters nothing. */
export const filtersSchema = z
  .strictObject({
    /** Ids or slugs. */
    categories: anyOf(idSchema),
    occasions: anyOf(z.enum(occasions)),
    recipients: anyOf(z.enum(recipients)),
    collections: anyOf(z.enum(christmasCollections)),
    personalizationTypes: anyOf(fieldTypeSchema),
    minPrice: z.int().min(0).optional(),
    maxPrice: z.int().min(0).optional(),
    discountOnly: z.boolean().optional(),
    familySet: z.boolean().optional(),
    /** By any of the site's shipping methods. */
    arrivesBy: calendarDateSchema.optional(),
    /** The products of a running promotion that applies to the caller. */
    promotionId: z.uuid().optional(),
  })
  .refine(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice, {
    path: ['minPrice'],
    message: 'The lowest price cannot be above the highest',
  });
export type Filters = z.infer<typeof filtersSchema>;

const filtersParameterSchema = z
  .string()
  .max(4000)
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue({ code: 'custom', message: 'Not valid JSON' });
      return z.NEVER;
    }
  })
  .pipe(filtersSchema)
  .describe('JSON. The keys are listed in docs/browsing.md.');

export const sortSchema = z.enum(['trending', 'newest', 'priceAsc', 'priceDesc', 'discount', 'relevance']);
export type Sort = z.infer<typeof sortSchema>;

export const searchTextSchema = z.string().max(maxQueryLength, `At most ${maxQueryLength} characters`);
export const limitSchema = (max: number) => z.coerce.number().int().min(1).max(max);

export const productsQuerySchema = siteQuerySchema.extend({
  /** An id or a slug. It joins `filters.categories`. */
  category: z.string().max(200).optional(),
  q: searchTextSchema.optional(),
  filters: filtersParameterSchema.optional(),
  /** By default `relevance` with a query, else `trending`. */
  sort: sortSchema.optional(),
  cursor: z.string().max(600).optional(),
  limit: limitSchema(100).default(24),
});
export type ProductsQuery = z.infer<typeof productsQuerySchema>;

const rangeSchema = z.object({ min: z.int(), max: z.int() }).nullable();
const countsSchema = z.record(z.string(), z.int());

/** Each count is the number of results with that value and all other filters. */
export const facetsSchema = z.object({
  /** By category id. */
  categories: countsSchema,
  occasions: countsSchema,
  recipients: countsSchema,
  collections: countsSchema,
  personalizationTypes: countsSchema,
  discountOnly: z.int(),
  familySet: z.int(),
  /** The lowest and highest card price without the price filter. */
  price: rangeSchema,
  /** Over every style in stock of the results. */
  productionDays: rangeSchema,
});
export type Facets = z.infer<typeof facetsSchema>;

export const rewriteSchema = z.object({
  /** The words that were searched for instead. */
  query: z.string(),
  corrected: z.array(z.object({ from: z.string(), to: z.string() })),
  dropped: z.array(z.string()),
});
export type Rewrite = z.infer<typeof rewriteSchema>;

export const productPageSchema = z.object({
  items: z.array(productCardSchema),
  total: z.int(),
  nextCursor: z.string().nullable(),
  facets: facetsSchema,
  /** Null unless a word was corrected, replaced or dropped. */
  rewrite: rewriteSchema.nullable(),
  pricesChangeAt: pricesChangeAtSchema,
});
export type ProductPage = z.infer<typeof productPageSchema>;

export const cardsQuerySchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(',').filter(Boolean))
    .pipe(z.array(idSchema).max(100))
    .describe('Up to 100 product ids, separated by commas'),
});

export const searchHintsQuerySchema = siteQuerySchema.extend({ q: searchTextSchema.default('') });

export const searchHintsSchema = z.object({
  /** Completions of the text so far or, without text, popular searches. Each finds something. */
  phrases: z.array(z.string()),
  /** The best matches so far. */
  items: z.array(productCardSchema),
});
export type SearchHints = z.infer<typeof searchHintsSchema>;
