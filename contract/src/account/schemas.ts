import { z } from 'zod';
import { instantSchema } from '../http/schemas';
import { siteIdSchema } from '../sites/schemas';

export const notifyPrefsSchema = z.object({
  offers: z.boolean(),
  newProducts: z.boolean(),
  promos: z.boolean(),
  orderUpdates: z.boolean(),
});
export type NotifyPrefs = z.infer<typeof notifyPrefsSchema>;

export const userSchema = z.object({
  id: z.uuid(),
  authSubject: z.string(),
  email: z.string(),
  siteId: z.string().nullable(),
  notifyPrefs: notifyPrefsSchema,
  personalizeSuggestions: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** What is left out stays as it is. */
export const userChangeSchema = z
  .object({
    siteId: siteIdSchema,
    notifyPrefs: notifyPrefsSchema.partial().strict(),
    personalizeSuggestions: z.boolean(),
  })
  .partial()
  .strict();
export type UserChange = z.infer<typeof userChangeSchema>;
