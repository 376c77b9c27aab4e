import { addDays } from '@giftshop/contract/calendar/dates';
import { siteDate, startOfSiteDay } from '@giftshop/contract/calendar/site-time';
import { dashboardDays, type Dashboard } from '@giftshop/contract/dashboard/schemas';
import type { ProductState } from '@giftshop/contract/products/schemas';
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
  const productsIn = (state: ProductState) => countProducts(shop.db, { site, state });
  const open = { site, status: 'open', page: 1, pageSize: 1 } as const;
  const [salesToday, recent, production, ordersToStart, activeProducts] = await Promise.all([
    salesOfLast(1),
    salesOfLast(dashboardDays),
    productionSummary(shop, site),
    countOrders(shop.db, site, 'paid'),
    productsIn('active'),
  ]);
  const [returns, threads, refundsUnconfirmed, productsSoldOut, compareAtHidden] = await Promise.all([
    listReturns(shop, open),
    listThreadsForStaff(shop, open),
    countUnconfirmedRefunds(shop.db, site),
    productsIn('soldOut'),
    productsIn('compareAtHidden'),
  ]);
  return {
    today: salesToday,
    recent,
    activeProducts,
    todo: {
      ordersToStart,
      ordersLate: production.late + production.atRisk,
      parcelsOverdue: production.overdueInTransit,
      returnsWaiting: returns.total,
      messagesWaiting: threads.total,
      refundsUnconfirmed,
      productsSoldOut,
      compareAtHidden,
    },
  };
}
