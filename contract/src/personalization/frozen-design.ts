import { z } from 'zod';
import { designSchema } from './design';
import { artworkSchema, fieldSchema } from './schemas';

/**
 * An order line's own copy of all that turns its values into artwork. It holds none of the shopper's
 * values, so it stays as it is when the line is edited or the order anonymized.
 */
export const frozenDesignSchema = z.object({
  /** Null for a product without a design, whose `design` is the plain one. */
  artwork: artworkSchema.nullable(),
  design: designSchema,
  fields: z.array(fieldSchema.omit({ productId: true })),
  locale: z.string(),
});
export type FrozenDesign = z.infer<typeof frozenDesignSchema>;
