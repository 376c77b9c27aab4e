import { z } from 'zod';
import { calendarDateSchema, pageQuerySchema } from '../http/schemas';
import { orderStatusSchema } from '../orders/schemas';
import { siteIdSchema } from '../sites/schemas';

export const risks = ['late', 'atRisk', 'onTime'] as const;
export type Risk = (typeof risks)[number];

export const queuedOrderSchema = z.object({
  id: z.uuid(),
  number: z.string(),
  status: orderStatusSchema,
  risk: z.enum(risks),
  shipBy: calendarDateSchema,
  promisedTo: calendarDateSchema,
  shippingMethodName: z.string(),
  productionDays: z.int(),
  pieces: z.int(),
  firstTitle: z.string(),
});
export type QueuedOrder = z.infer<typeof queuedOrderSchema>;

export const queueQuerySchema = pageQuerySchema.extend({ site: siteIdSchema });
export type QueueQuery = z.infer<typeof queueQuerySchema>;

export const promiseRecordDays = 90;

export const productionSummarySchema = z.object({
  late: z.int(),
  atRisk: z.int(),
  onTime: z.int(),
  /** Shipped, past the promised date and without a delivery scan. */
  overdueInTransit: z.int(),
  /** In the last `promiseRecordDays`, against the first promise. */
  delivered: z.int(),
  deliveredAsPromised: z.int(),
});
export type ProductionSummary = z.infer<typeof productionSummarySchema>;
