import { addDays } from '@giftshop/contract/calendar/dates';
import { instantOfWallClock, siteDate, startOfSiteDay } from '@giftshop/contract/calendar/site-time';
import { longestReductionMs } from '@giftshop/contract/promotions/price';
import type { PromotionDraft } from '@giftshop/contract/promotions/schemas';
import { invalid } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { matchingProductIds } from '../catalog/service';
import { siteOf } from '../sites/service';
import { findProductIds } from './staff-repository';

const planningHorizonDays = 3 * 365;

function periodOf({ firstDay, startTime, lastDay }: PromotionDraft, timeZone: string, now: Date) {
  const today = siteDate(now, timeZone);
  if (lastDay < firstDay) throw invalid('endBeforeStart', 'The last day is before the first day.');
  if (lastDay < today) throw invalid('alreadyOver', 'The last day has passed.');
  if (lastDay > addDays(today, planningHorizonDays))
    throw invalid('tooFarAhead', 'The last day is more than three years away.');
  // Backdating would falsify the price history that the 30-day rule reads.
  const planned = firstDay < today ? now : instantOfWallClock(`${firstDay}T${startTime}`, timeZone);
  const startsAt = planned < now ? now : planned;
  const endsAt = startOfSiteDay(addDays(lastDay, 1), timeZone);
  if (endsAt.getTime() - startsAt.getTime() > longestReductionMs) {
    throw invalid('tooLong', 'A promotion can run for a year at most.');
  }
  return { startsAt, endsAt };
}

async function productIdsOf(shop: Shop, { siteId, products }: PromotionDraft): Promise<string[]> {
  if (!('ids' in products)) return matchingProductIds(shop, siteId, products);
  const known = new Set(await findProductIds(shop.db, siteId, products.ids));
  const stranger = products.ids.find((id) => !known.has(id));
  if (stranger !== undefined) throw invalid('unknownProduct', `This site has no product "${stranger}".`);
  return [...known];
}

/** Turns what staff typed into instants and products, or refuses it with the reason. */
export async function planPromotion(shop: Shop, draft: PromotionDraft) {
  const site = siteOf(shop, draft.siteId);
  const productIds = await productIdsOf(shop, draft);
  if (productIds.length === 0) throw invalid('noProducts', 'No product is chosen or matches the filter.');
  return { site, productIds, ...periodOf(draft, site.timeZone, shop.clock.now()) };
}
