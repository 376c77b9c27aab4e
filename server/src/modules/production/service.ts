import { dayMs } from '@giftshop/contract/calendar/dates';
import { siteDate } from '@giftshop/contract/calendar/site-time';
import { finishDate, maxProductionDays } from '@giftshop/contract/delivery/calculator';
import {
  promiseRecordDays,
  type ProductionSummary,
  type QueueQuery,
} from '@giftshop/contract/production/schemas';
import type { Shop } from '../../shop/shop';
import { siteOf } from '../sites/service';
import { countDeliveries, countQueue, listQueue, type Workday } from './repository';

function workdayOf(shop: Shop, siteId: string): Workday {
  const site = siteOf(shop, siteId);
  const now = shop.clock.now();
  const finishDates = Array.from({ length: maxProductionDays + 1 }, (_, days) => finishDate(site, days, now));
  return { siteId, today: siteDate(now, site.timeZone), finishDates };
}

export async function productionQueue(shop: Shop, { site, page, pageSize }: QueueQuery) {
  const workday = workdayOf(shop, site);
  const { late, atRisk, onTime } = await countQueue(shop.db, workday);
  return {
    items: await listQueue(shop.db, workday, pageSize, (page - 1) * pageSize),
    total: late + atRisk + onTime,
  };
}

export async function productionSummary(shop: Shop, siteId: string): Promise<ProductionSummary> {
  const workday = workdayOf(shop, siteId);
  const since = new Date(shop.clock.now().getTime() - promiseRecordDays * dayMs);
  return {
    ...(await countQueue(shop.db, workday)),
    ...(await countDeliveries(shop.db, workday, siteOf(shop, siteId).timeZone, since)),
  };
}
