import { z } from 'zod';
import { maxCartLines } from '../cart/limits';
import { idSchema, instantSchema, pageQuerySchema } from '../http/schemas';
import { orderLineSchema, parcelShape, staffOrderSchema } from '../orders/schemas';
import { siteIdSchema } from '../sites/schemas';
import { maxReturnNoteLength, returnKinds, returnMoves, returnStatuses, type ReturnMove } from './rules';

/** The form and the server both run it. */
export const newReturnSchema = z
  .object({
    orderId: z.uuid(),
    lineIds: z.array(z.uuid()).min(1, 'Pick at least one line').max(maxCartLines),
    kind: z.enum(returnKinds),
    exchangeVariantId: idSchema.nullish(),
    reason: z.string().trim().min(1, 'Give a reason').max(200),
    note: z.string().trim().max(maxReturnNoteLength).optional(),
  })
  .refine(({ kind, exchangeVariantId }) => kind === 'return' || !!exchangeVariantId, {
    path: ['exchangeVariantId'],
    message: 'An exchange needs a style',
  });
export type NewReturn = z.infer<typeof newReturnSchema>;

export const returnRequestSchema = z.object({
  id: z.uuid(),
  orderId: z.uuid(),
  lineIds: z.array(z.uuid()),
  kind: z.enum(returnKinds),
  exchangeVariantId: z.string().nullable(),
  exchangeStyleName: z.string().nullable(),
  reason: z.string(),
  note: z.string(),
  status: z.enum(returnStatuses),
  /** What was paid for the lines, and so what a refund sends back. */
  amount: z.int(),
  /** From staff: how to send the goods back, or why not. */
  reply: z.string().nullable(),
  /** Of the replacement. */
  carrier: z.string().nullable(),
  trackingNo: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type ReturnRequest = z.infer<typeof returnRequestSchema>;

export const returnQuerySchema = z.object({ orderId: z.uuid().optional() });

export const staffReturnQuerySchema = pageQuerySchema.extend({
  site: siteIdSchema.optional(),
  status: z.enum([...returnStatuses, 'open']).optional(),
});
export type StaffReturnQuery = z.infer<typeof staffReturnQuerySchema>;

export const staffReturnSummarySchema = returnRequestSchema.extend({
  orderNumber: z.string(),
  currency: z.string(),
  /** Null once the account is deleted. */
  email: z.string().nullable(),
});
export type StaffReturnSummary = z.infer<typeof staffReturnSummarySchema>;

export const staffReturnSchema = staffReturnSummarySchema.extend({
  address: staffOrderSchema.shape.address,
  lines: z.array(orderLineSchema),
  /** Of an exchange. Each id leads to workshop files, as an order line's does. */
  replacements: z.array(z.object({ id: z.uuid(), orderLineId: z.uuid() })),
  /** What staff may do now. */
  actions: z.array(z.enum(Object.keys(returnMoves) as ReturnMove[])),
});
export type StaffReturn = z.infer<typeof staffReturnSchema>;

export const returnCommandSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.enum(['approve', 'reject']),
    reply: z.string().trim().min(1, 'Write a few words for the shopper').max(maxReturnNoteLength),
  }),
  z.object({ action: z.enum(['receive', 'refund']) }),
  z.object({
    action: z.literal('shipExchange'),
    ...parcelShape,
  }),
]);
export type ReturnCommand = z.infer<typeof returnCommandSchema>;
