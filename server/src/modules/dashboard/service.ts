import { addDays } from '@giftshop/contract/calendar/dates';
import { siteDate, startOfSiteDay } from '@giftshop/contract/calendar/site-time';
import { dashboardDays, type Dashboard } from '@giftshop/contract/dashboard/schemas';
import type { Shop } from '../../shop/shop';
import { productionSummary } from '../production/service';
import { countProducts } from '../products/repository';
import { listForStaff as listReturns } from '../returns/decisions';
import { siteOf } from '../sites/service';
import { listThreadsForStaff } from '../support/service';
import { countOrders, countUnconfirmedRefunds, salesSince } from './repository';

export async function dashboardOf(shop: Shop, site: string): Promise<Dashboard> {
  const { timeZone } = siteOf(shop, site);
  const today = siteDate(shop.clock.now(), timeZone);
  const salesOfLast = (days: number) =>
    salesSince(shop.db, site, startOfSiteDay(addDays(today, 1 - days), timeZone));
  const production = await productionSummary(shop, site);
  const open = { site, status: 'open', page: 1, pageSize: 1 } as const;
  return {
    today: await salesOfLast(1),
    recent: await salesOfLast(dashboardDays),
    activeProducts: await countProducts(shop.db, { site, state: 'active' }),
    todo: {
      ordersToStart: await countOrders(shop.db, site, 'paid'),
      ordersLate: production.late + production.atRisk,
      parcelsOverdue: production.overdueInTransit,
      returnsWaiting: (await listReturns(shop, open)).total,
      messagesWaiting: (await listThreadsForStaff(shop, open)).total,
      refundsUnconfirmed: await countUnconfirmedRefunds(shop.db, site),
      productsSoldOut: await countProducts(shop.db, { site, state: 'soldOut' }),
      compareAtHidden: await countProducts(shop.db, { site, state: 'compareAtHidden' }),
    },
  };
}
