import { dayMs, minuteMs } from '@giftshop/contract/calendar/dates';
import { longestReductionMs } from '@giftshop/contract/promotions/price';
import { ago } from '../../shop/clock';
import type { Shop } from '../../shop/shop';
import { deleteCampaignsEndedBefore } from './campaigns/repository';
import { deleteSignalsBefore } from './live/repository';
import { deleteNotificationsBefore } from './repository';

/** Longer than any promotion runs: a notification is also the record that its offer was made. */
const keptMs = longestReductionMs + 34 * dayMs;

export async function forgetOldNotifications(shop: Shop): Promise<void> {
  const before = ago(shop, keptMs);
  await deleteNotificationsBefore(shop.db, before);
  await deleteCampaignsEndedBefore(shop.db, before);
}

export const forgetOldSignals = (shop: Shop) => deleteSignalsBefore(shop.db, ago(shop, 10 * minuteMs));
