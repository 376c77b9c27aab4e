import { dayMs, minuteMs } from '@giftshop/contract/calendar/dates';
import { longestReductionMs } from '@giftshop/contract/promotions/price';
import type { Shop } from '../../shop/shop';
import { later } from './campaigns/planning';
import { deleteCampaignsEndedBefore } from './campaigns/repository';
import { deleteSignalsBefore } from './live/repository';
import { deleteNotificationsBefore } from './repository';

/** Longer than any promotion runs: a notification is also the record that its offer was made. */
const keptMs = longestReductionMs + 34 * dayMs;

export async function forgetOldNotifications(shop: Shop): Promise<void> {
  const before = later(shop.clock.now(), -keptMs);
  await deleteNotificationsBefore(shop.db, before);
  await deleteCampaignsEndedBefore(shop.db, before);
}

export const forgetOldSignals = (shop: Shop) =>
  deleteSignalsBefore(shop.db, later(shop.clock.now(), -10 * minuteMs));
