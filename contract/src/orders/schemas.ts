import { z } from 'zod';
import { lineItemSchema, totalsSchema } from '../cart/schemas';
import { calendarDateSchema, idSchema, instantSchema, pageQuerySchema } from '../http/schemas';
import { siteIdSchema } from '../sites/schemas';
import { addressSchema, heldAddressSchema } from './address';
import { maxOrderNoteLength, orderStatuses } from './status';

export const orderStatusSchema = z.enum(orderStatuses);

export const orderLineSchema = lineItemSchema.extend({ orderId: z.uuid(), photoKeys: z.array(z.string()) });
export type OrderLine = z.infer<typeof orderLineSchema>;

const timelineKinds = [...orderStatuses, 'tracking', 'estimateRevised', 'lineEdited', 'refund'] as const;
export type TimelineKind = (typeof timelineKinds)[number];

const timelineEntrySchema = z.object({
  kind: z.enum(timelineKinds),
  at: instantSchema,
  /** Written by staff, for the shopper. */
  note: z.string().nullable(),
  /** Of a refund. */
  amount: z.int().nullable(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

/** The move that cancelled an order. */
export const cancelReasons = ['cancel', 'expire', 'refund'] as const;
export type CancelReason = (typeof cancelReasons)[number];

export const orderSummarySchema = totalsSchema.extend({
  id: z.uuid(),
  number: z.string(),
  /** Null once the account is deleted. */
  userId: z.uuid().nullable(),
  siteId: z.string(),
  currency: z.string(),
  locale: z.string(),
  timeZone: z.string(),
  status: orderStatusSchema,
  cancelReason: z.enum(cancelReasons).nullable(),
  addressId: z.uuid().nullable(),
  /** The order's own copy; null once anonymized. */
  address: heldAddressSchema.nullable(),
  shippingMethodId: z.string(),
  shippingMethodName: z.string(),
  paymentRef: z.string().nullable(),
  carrier: z.string().nullable(),
  trackingNo: z.string().nullable(),
  /** The current estimate. */
  etaFrom: calendarDateSchema,
  etaTo: calendarDateSchema,
  /** What checkout promised. It never changes. */
  promisedFrom: calendarDateSchema,
  promisedTo: calendarDateSchema,
  shipBy: calendarDateSchema,
  deliveredAt: instantSchema.nullable(),
  createdAt: instantSchema,
  lines: z.array(orderLineSchema),
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const orderSchema = orderSummarySchema.extend({
  /** Oldest first. */
  timeline: z.array(timelineEntrySchema),
  /** Sent back or on its way back, late payments included. */
  refunded: z.int(),
  canCancel: z.boolean(),
  canEditLines: z.boolean(),
});
export type Order = z.infer<typeof orderSchema>;

export const orderListSchema = z.object({
  items: z.array(orderSummarySchema),
  nextCursor: z.uuid().nullable(),
});
export type OrderList = z.infer<typeof orderListSchema>;

export const newOrderSchema = z.object({
  siteId: siteIdSchema,
  address: addressSchema,
  shippingMethodId: idSchema,
  expectedTotal: z.int().min(0),
  /** The dates that the shopper saw. If they have moved, the order is refused with the new ones. */
  expectedWindow: z.object({ etaFrom: calendarDateSchema, etaTo: calendarDateSchema }).optional(),
  saveAddress: z.boolean().default(true),
});
export type NewOrder = z.infer<typeof newOrderSchema>;

export const staffActions = [
  'startProduction',
  'ship',
  'correctTracking',
  'track',
  'deliver',
  'refund',
] as const;
export type StaffAction = (typeof staffActions)[number];

export const staffOrderSchema = orderSchema.extend({
  email: z.string().nullable(),
  /** Refunds that the gateway has not confirmed yet. */
  refundPending: z.int(),
  /** What staff may do now. */
  actions: z.array(z.enum(staffActions)),
});
export type StaffOrder = z.infer<typeof staffOrderSchema>;

export const staffOrderQuerySchema = pageQuerySchema.extend({
  site: siteIdSchema.optional(),
  status: orderStatusSchema.optional(),
  /** An order number, a tracking number or a shopper's email address. */
  q: z.string().trim().max(200).optional(),
});
export type StaffOrderQuery = z.infer<typeof staffOrderQuerySchema>;

const noteSchema = z.string().trim().min(1, 'Write a few words for the shopper').max(maxOrderNoteLength);

export const parcelShape = {
  carrier: z.string().trim().min(1, 'Name the carrier').max(60),
  trackingNo: z.string().trim().min(1, 'Enter the tracking number').max(60),
};

export const staffCommandSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('startProduction') }),
  z.object({
    action: z.literal(['ship', 'correctTracking']),
    ...parcelShape,
  }),
  z.object({
    action: z.literal('track'),
    note: noteSchema,
    estimate: z
      .object({ etaFrom: calendarDateSchema, etaTo: calendarDateSchema })
      .refine(({ etaFrom, etaTo }) => etaFrom <= etaTo, 'The estimate cannot end before it starts')
      .optional(),
  }),
  z.object({ action: z.literal('deliver'), deliveredAt: z.iso.datetime({ offset: true }).optional() }),
  z.object({ action: z.literal('refund'), note: noteSchema }),
]);
export type StaffCommand = z.infer<typeof staffCommandSchema>;
