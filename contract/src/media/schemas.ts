import { z } from 'zod';

/** Of the upright photo, in pixels. */
export const photoSizeSchema = z.object({ width: z.int(), height: z.int() });

export const uploadSchema = photoSizeSchema.extend({ key: z.string() });
export type Upload = z.infer<typeof uploadSchema>;

/** A staff upload that anyone may see: `url` serves as a product picture, `blank` as an artwork's blank. */
export const publicUploadSchema = photoSizeSchema.extend({ url: z.string(), blank: z.string() });
export type PublicUpload = z.infer<typeof publicUploadSchema>;
