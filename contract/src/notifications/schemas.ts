import { z } from 'zod';
import { notifyPrefsSchema } from '../account/schemas';
import { occasions } from '../catalog/vocabulary';
import { instantSchema, listOf } from '../http/schemas';
import { notificationKinds, notificationReasons } from './kinds';

export const contentSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** A path of the app. */
  link: z.string(),
  imageUrl: z.string().nullable(),
});
export type Content = z.infer<typeof contentSchema>;

const itemIdSchema = z.string().regex(/^\d{1,15}$/, 'Not the id of a notification');
export const itemParamsSchema = z.object({ id: itemIdSchema });

export const inboxItemSchema = contentSchema.extend({
  id: itemIdSchema,
  kind: z.enum(notificationKinds),
  reason: z.enum(notificationReasons),
  occasion: z.enum(occasions).nullable(),
  sentAt: instantSchema,
  /** The first instant at which what it announces no longer holds. */
  endsAt: instantSchema.nullable(),
  read: z.boolean(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

export const inboxQuerySchema = z.object({ cursor: itemIdSchema.optional() });

export const inboxSchema = listOf(inboxItemSchema).extend({
  nextCursor: z.string().nullable(),
  unread: z.int(),
  /** The switches now, which another device may have changed. */
  notifyPrefs: notifyPrefsSchema,
});
export type Inbox = z.infer<typeof inboxSchema>;

/** Without `ids`, everything. */
export const markReadSchema = z.strictObject({ ids: z.array(itemIdSchema).max(100).optional() });

export const occasionParamsSchema = z.object({ occasion: z.enum(occasions) });

export const notificationSettingsSchema = z.object({
  mutedOccasions: z.array(z.enum(occasions)),
  /** The latest choice for each switch that the shopper has ever changed. */
  consents: z.array(
    z.object({
      kind: z.enum(notificationKinds),
      granted: z.boolean(),
      wording: z.string(),
      at: instantSchema,
    }),
  ),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const liveHelloSchema = z.object({ token: z.string() });
