import { z } from 'zod';
import { lineItemSchema } from '../cart/schemas';
import { idSchema, instantSchema, pageQuerySchema } from '../http/schemas';
import { personalizationSchema } from '../personalization/schemas';
import { siteIdSchema } from '../sites/schemas';
import { maxMessageLength, supportTopics, threadStatuses } from './limits';

const bodySchema = z.string().trim().min(1, 'Write a message').max(maxMessageLength);

export const newMessageSchema = z.object({
  messageId: z
    .uuid()
    .optional()
    .describe('Chosen by the client, so that sending again adds no second message'),
  body: bodySchema,
  photoKey: idSchema.nullish(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

/** The product form as the shopper left it. Its values need not be valid: that is often why they ask. */
const designDraftSchema = z.object({
  productId: idSchema,
  variantId: idSchema.optional(),
  personalization: personalizationSchema.default({}),
});
export type DesignDraft = z.infer<typeof designDraftSchema>;

export const newThreadSchema = newMessageSchema.extend({
  topic: z.enum(supportTopics).default('other'),
  /** An order's or a product's site comes first, and the account's stands in. */
  siteId: siteIdSchema.optional(),
  orderId: z.uuid().nullish(),
  design: designDraftSchema.optional(),
});
export type NewThread = z.infer<typeof newThreadSchema>;

export const staffReplySchema = z.object({ body: bodySchema });

/** The thread's own copy of the gift that it is about. */
const attachedDesignSchema = lineItemSchema.pick({
  productId: true,
  variantId: true,
  title: true,
  styleName: true,
  imageUrl: true,
  artwork: true,
  fields: true,
  personalization: true,
});
export type AttachedDesign = z.infer<typeof attachedDesignSchema>;

const messageSchema = z.object({
  id: z.uuid(),
  threadId: z.uuid(),
  fromStaff: z.boolean(),
  body: z.string(),
  photoKey: z.string().nullable(),
  at: instantSchema,
});
export type SupportMessage = z.infer<typeof messageSchema>;

export const threadSummarySchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  email: z.string(),
  topic: z.enum(supportTopics),
  status: z.enum(threadStatuses),
  orderId: z.uuid().nullable(),
  orderNumber: z.string().nullable(),
  /** The start of the latest message. */
  preview: z.string(),
  updatedAt: instantSchema,
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

export const threadSchema = threadSummarySchema.extend({
  design: attachedDesignSchema.nullable(),
  /** Oldest first. */
  messages: z.array(messageSchema),
});
export type SupportThread = z.infer<typeof threadSchema>;

export const staffThreadQuerySchema = pageQuerySchema.extend({
  site: siteIdSchema.optional(),
  status: z.enum(threadStatuses).optional(),
});
export type StaffThreadQuery = z.infer<typeof staffThreadQuerySchema>;
