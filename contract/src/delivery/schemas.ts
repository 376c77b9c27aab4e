import { z } from 'zod';
import { calendarDateSchema } from '../http/schemas';

export const deliveryOptionSchema = z.object({
  id: z.string(),
  name: z.string(),
  fee: z.int(),
  freeAbove: z.int().nullable(),
  minDays: z.int(),
  maxDays: z.int(),
  etaFrom: calendarDateSchema,
  etaTo: calendarDateSchema,
  arrivesByChristmas: z.boolean(),
  /** The last order date for this year's Christmas (before the site's cut-off hour, if any). It may be past. */
  christmasOrderBy: calendarDateSchema,
});
export type DeliveryOption = z.infer<typeof deliveryOptionSchema>;

export const deliverySchema = z.object({ methods: z.array(deliveryOptionSchema) });
export type Delivery = z.infer<typeof deliverySchema>;
