import {
  priceMemoryMs,
  quotePrice,
  type FormerPrice,
  type PromotionTerms,
  type Quote,
} from '@giftshop/contract/promotions/price';
import type { Site } from '@giftshop/contract/sites/schemas';
import type { Db } from '../../db/database';
import { ago, later } from '../../shop/clock';
import type { Shop } from '../../shop/shop';
import type { VariantRow } from '../catalog/tables';
import { deleteFormerPricesBefore, formerPricesSince, promotionsSince } from './repository';
import type { PromotionRow } from './tables';

export type PricedVariant = Pick<VariantRow, 'id' | 'productId' | 'price' | 'compareAtPrice'>;

export interface PriceBook {
  /** Live and planned promotions; on a site under the EU rule also past ones. */
  promotions: PromotionRow[];
  /** `extra` prices a promotion that is not saved yet. */
  quote(variant: PricedVariant, now: Date, hasOffers: boolean, extra?: PromotionTerms): Quote;
  /** A product's promotions, running or not. */
  promotionsOf(productId: string): readonly PromotionTerms[];
  /** When a promotion next starts or ends, in epoch milliseconds; Infinity if none does. */
  nextChangeAfter(now: Date): number;
}

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value) {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** What it takes to price the given products, or the whole site, from `now` on. */
export async function loadPriceBook(
  db: Db,
  { id: siteId, euPriceRule }: Pick<Site, 'id' | 'euPriceRule'>,
  now: Date,
  productIds?: string[],
): Promise<PriceBook> {
  const since = euPriceRule ? later(now, -priceMemoryMs) : now;
  const rows = await promotionsSince(db, siteId, since, productIds);
  const byProduct = new Map<string, PromotionTerms[]>();
  const changes: number[] = [];
  for (const { promotion, productIds: covered } of rows) {
    const { id, percentOff, audience } = promotion;
    const terms = {
      id,
      percentOff,
      audience,
      startsAt: promotion.startsAt.getTime(),
      endsAt: promotion.endsAt.getTime(),
    };
    changes.push(terms.startsAt, terms.endsAt);
    for (const productId of covered) append(byProduct, productId, terms);
  }
  const byVariant = new Map<string, FormerPrice[]>();
  for (const { variantId, price, until } of euPriceRule
    ? await formerPricesSince(db, siteId, since, productIds)
    : []) {
    append(byVariant, variantId, { price, until: until.getTime() });
  }

  return {
    promotions: rows.map(({ promotion }) => promotion),
    quote({ id, productId, price, compareAtPrice }, at, hasOffers, extra) {
      const saved = byProduct.get(productId) ?? [];
      const promotions = extra ? [...saved, extra] : saved;
      return quotePrice(
        { price, compareAtPrice, promotions, formerPrices: byVariant.get(id) ?? [] },
        { now: at.getTime(), hasOffers, euPriceRule },
      );
    },
    promotionsOf: (productId) => byProduct.get(productId) ?? [],
    nextChangeAfter: (at) => Math.min(...changes.filter((change) => change > at.getTime())),
  };
}

/** A shop that reprices by import every day would otherwise keep millions. */
export const forgetOldPrices = (shop: Shop) => deleteFormerPricesBefore(shop.db, ago(shop, priceMemoryMs));
