import { z } from 'zod';

export const fieldTypes = [
  'initials',
  'name',
  'text',
  'photo',
  'birthFlower',
  'birthMonth',
  'date',
  'color',
  'font',
  'number',
  'zodiac',
  'petName',
  'message',
  'charm',
  'material',
] as const;
export const fieldTypeSchema = z.enum(fieldTypes);
export type FieldType = z.infer<typeof fieldTypeSchema>;

export const fieldSchema = z.object({
  /** Unique within its product; a design's slots bind to it. */
  id: z.string().regex(/^[A-Za-z][\w-]{0,39}$/),
  productId: z.string(),
  type: fieldTypeSchema,
  label: z.string().min(1).max(80),
  required: z.boolean(),
  maxLength: z.int().min(1).max(500).nullable(),
  options: z.array(z.string().min(1).max(60)).min(1).max(100).nullable(),
  allowEmoji: z.boolean(),
});
export type PersonalizationField = z.infer<typeof fieldSchema>;

/** The shopper's values by field id. */
export const personalizationSchema = z
  .record(z.string().max(40), z.string().max(2000))
  .refine((values) => Object.keys(values).length <= 40, 'At most 40 values');
export type Personalization = z.infer<typeof personalizationSchema>;

/** How one style looks: a shared design, on a blank, with the values that the shop fixed for this style. */
export const artworkSchema = z.object({
  designId: z.string().max(120),
  blank: z.string().max(160),
  preset: z.record(z.string().max(40), z.string().max(200)),
});
export type Artwork = z.infer<typeof artworkSchema>;
