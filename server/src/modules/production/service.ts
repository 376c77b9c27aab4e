import { dayMs } from '@giftshop/contract/calendar/dates';
import { siteDate } from '@giftshop/contract/calendar/site-time';
import { finishDates } from '@giftshop/contract/delivery/calculator';
import {
  promiseRecordDays,
  type ProductionSummary,
  type QueueQuery,
} from '@giftshop/contract/production/schemas';
import { ago } from '../../shop/clock';
import type { Shop } from '../../shop/shop';
import { siteOf } from '../sites/service';
import { countDeliveries, countQueue, listQueue, type Workday } from './repository';

function workdayOf(shop: Shop, siteId: string): Workday {
  const site = siteOf(shop, siteId);
  const now = shop.clock.now();
  return { siteId, today: siteDate(now, site.timeZone), finishDates: finishDates(site, now) };
}

export async function productionQueue(shop: Shop, { site, page, pageSize }: QueueQuery) {
  const workday = workdayOf(shop, site);
  const [{ late, atRisk, onTime }, items] = await Promise.all([
    countQueue(shop.db, workday),
    listQueue(shop.db, workday, pageSize, (page - 1) * pageSize),
  ]);
  return { items, total: late + atRisk + onTime };
}

export async function productionSummary(shop: Shop, siteId: string): Promise<ProductionSummary> {
  const workday = workdayOf(shop, siteId);
  const since = ago(shop, promiseRecordDays * dayMs);
  const [queue, deliveries] = await Promise.all([
    countQueue(shop.db, workday),
    countDeliveries(shop.db, workday, siteOf(shop, siteId).timeZone, since),
  ]);
  return { ...queue, ...deliveries };
}
