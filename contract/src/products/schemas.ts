import { z } from 'zod';
import { christmasCollections, occasions, recipients } from '../catalog/vocabulary';
import { idSchema, pageQuerySchema, priceSchema } from '../http/schemas';
import { artworkSchema } from '../personalization/schemas';
import { productLimits } from './limits';
import { isPictureUrl, styleNameFrom, tidyLine, tidyText } from './text';

const lineSchema = z.string().overwrite(tidyLine).max(productLimits.line);
const stockSchema = z.int().min(0).max(productLimits.stock).nullable();

const styleSchema = z.object({
  styleName: lineSchema.min(1).overwrite(styleNameFrom),
  sku: lineSchema.nullable(),
  imageUrls: z
    .array(z.string().refine(isPictureUrl, 'Use an http or https address, or upload the picture'))
    .max(productLimits.pictures),
  price: priceSchema,
  compareAtPrice: priceSchema.nullable(),
  stock: stockSchema,
  productionDays: z.int().min(0).max(productLimits.productionDays),
  active: z.boolean(),
});

const styleFormSchema = styleSchema
  .extend({
    /** Absent for a new style. */
    id: idSchema.optional(),
    /** What the form showed. Only the difference is applied, so that sales made meanwhile still count. */
    stockWas: stockSchema.default(null),
  })
  .refine(({ active, price }) => !active || price > 0, 'A style that is on sale needs a price');
export type StyleForm = z.infer<typeof styleFormSchema>;

const detailsSchema = z.object({
  title: lineSchema.min(1),
  description: z.string().overwrite(tidyText).max(productLimits.description),
  shape: lineSchema,
  categoryIds: z.array(idSchema).min(1).max(24),
  occasionTags: z.array(z.enum(occasions)).max(occasions.length),
  recipientTags: z.array(z.enum(recipients)).max(recipients.length),
  tags: z.array(lineSchema.regex(/^[^,]+$/, 'A tag cannot be empty or hold a comma')).max(productLimits.tags),
  christmasCollection: z.enum(christmasCollections).nullable(),
  active: z.boolean(),
});

/** A stored style that is left out stays as it is. */
export const productFormSchema = detailsSchema.extend({
  styles: z.array(styleFormSchema).min(1).max(productLimits.styles),
});
export type ProductForm = z.infer<typeof productFormSchema>;

const words = z.array(z.string());

export const staffProductSchema = detailsSchema.extend({
  id: z.string(),
  siteId: z.string(),
  handle: z.string(),
  categoryIds: words,
  occasionTags: words,
  recipientTags: words,
  styles: z.array(
    styleSchema.extend({ id: z.string(), imageUrls: words, artwork: artworkSchema.nullable() }),
  ),
});
export type StaffProduct = z.infer<typeof staffProductSchema>;

export const productStates = ['active', 'inactive', 'soldOut', 'unpriced', 'compareAtHidden'] as const;
export type ProductState = (typeof productStates)[number];

export const productSearchSchema = pageQuerySchema.extend({
  site: idSchema,
  q: z.string().trim().max(productLimits.line).optional(),
  category: idSchema.optional(),
  state: z.enum(productStates).optional(),
});
export type ProductSearch = z.infer<typeof productSearchSchema>;
