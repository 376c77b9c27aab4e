import { dayMs } from '@giftshop/contract/calendar/dates';
import { eventWeights } from './history';

export const interestMs = 14 * dayMs;

/** Sums of event weights on one product, with each visitor counted once. */
export interface Interest {
  shoppers: number;
  guests: number;
  /** The weight of its keenest visitor. */
  strongest: number;
}

/**
 * Interest as a number of buyers. The keenest visitor is left out, so one alone moves nothing. Anyone can make up
 * device ids, so all guests together count for no more than the signed-in shoppers and one buyer besides.
 */
export function buyersOf({ shoppers, guests, strongest }: Interest): number {
  const trusted = shoppers + Math.min(guests, shoppers + eventWeights.purchase);
  return Math.max(0, trusted - strongest) / eventWeights.purchase;
}
