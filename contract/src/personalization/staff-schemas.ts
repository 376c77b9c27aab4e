import { z } from 'zod';
import { idSchema } from '../http/schemas';
import { designSchema } from './design';
import { maxPresetValues } from './limits';
import { artworkSchema, fieldSchema } from './schemas';

const draftArtworkSchema = z.object({
  design: designSchema,
  blank: artworkSchema.shape.blank.min(1),
  preset: artworkSchema.shape.preset.refine(
    ({ surface: _measured, ...own }) =>
      Object.keys(own).length <= maxPresetValues && encodeURIComponent(JSON.stringify(own)).length <= 6000,
    'The examples are too long',
  ),
});
export type DraftArtwork = z.infer<typeof draftArtworkSchema>;

const styleSchema = z.object({ id: idSchema, artwork: draftArtworkSchema.nullable() });

/** What the console's editor saves. A style that is left out keeps its artwork. */
export const setupChangeSchema = z.object({
  fields: z
    .array(fieldSchema.omit({ productId: true }))
    .max(40)
    .refine((fields) => new Set(fields.map(({ id }) => id)).size === fields.length, 'Two fields share an id'),
  styles: z.array(styleSchema).max(250),
});
export type SetupChange = z.infer<typeof setupChangeSchema>;

export const setupSchema = z.object({
  title: z.string(),
  locale: z.string(),
  fields: setupChangeSchema.shape.fields,
  styles: z.array(styleSchema.extend({ styleName: z.string() })),
});
export type Setup = z.infer<typeof setupSchema>;

/** `preview` is a small PNG for the screen. */
export const workshopFormats = ['svg', 'png', 'preview'] as const;
export type WorkshopFormat = (typeof workshopFormats)[number];

/** The print areas of an order line that have something to make. */
export const workshopAreasSchema = z.array(
  z.object({ index: z.int(), widthMm: z.number(), heightMm: z.number() }),
);
export type WorkshopAreas = z.infer<typeof workshopAreasSchema>;
