import { z } from 'zod';

export const dashboardDays = 30;

const salesSchema = z.object({ orders: z.int(), amount: z.int() });

export const dashboardSchema = z.object({
  /** Paid and not cancelled; today is the site's. */
  today: salesSchema,
  recent: salesSchema,
  activeProducts: z.int(),
  todo: z.object({
    ordersToStart: z.int(),
    ordersLate: z.int(),
    parcelsOverdue: z.int(),
    returnsWaiting: z.int(),
    messagesWaiting: z.int(),
    refundsUnconfirmed: z.int(),
    productsSoldOut: z.int(),
    compareAtHidden: z.int(),
  }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
