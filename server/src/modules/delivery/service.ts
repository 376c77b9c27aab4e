import { deliveryOptions } from '@giftshop/contract/delivery/calculator';
import type { Delivery } from '@giftshop/contract/delivery/schemas';
import type { DeliveryTerms } from '@giftshop/contract/sites/schemas';
import { notFound } from '../../shop/refusal';
import type { Shop } from '../../shop/shop';
import { updateSite } from '../sites/repository';
import { refreshSites, siteOf } from '../sites/service';
import { findProductionFacts } from './repository';

export async function deliveryOfVariant(shop: Shop, variantId: string): Promise<Delivery> {
  const facts = await findProductionFacts(shop.db, variantId);
  if (!facts) throw notFound('That style');
  return { methods: deliveryOptions(siteOf(shop, facts.siteId), facts.productionDays, shop.clock.now()) };
}

/** Moves every promise that is not yet made. Orders keep theirs. */
export async function setDeliveryTerms(shop: Shop, siteId: string, terms: DeliveryTerms) {
  const closedDates = [...new Set(terms.closedDates)].sort();
  await updateSite(shop.db, siteOf(shop, siteId).id, { ...terms, closedDates });
  await refreshSites(shop);
  return siteOf(shop, siteId);
}
