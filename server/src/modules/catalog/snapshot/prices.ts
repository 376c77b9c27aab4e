import { dayMs } from '@giftshop/contract/calendar/dates';
import type { Quote } from '@giftshop/contract/promotions/price';
import type { PriceBook } from '../../promotions/price-book';
import { add, emptySet, type Bitset } from './bitset';
import type { Catalogue } from './catalogue';
import type { Style } from './entries';
import { orderBy, type Order } from './order';
import { inSlices, lazy, pool } from './work';

export type PriceSort = 'priceAsc' | 'priceDesc' | 'discount';

/** One audience's prices, by style. */
export interface PriceList {
  toPay: Int32Array;
  /** 0 without a struck-through price, else one more than the percentage shown, which may round down to 0. */
  reduction: Uint8Array;
  sorts: Record<PriceSort, { keyOf(style: number): number; order(): Order }>;
  quote(style: Style): Quote;
  /** Empty unless the promotion is running and open to this audience. */
  productsOf(promotionId: string): Bitset;
  changesAt: string | null;
}

/** The prices of a stretch of time in which no promotion starts or ends. */
export interface Prices {
  from: number;
  until: number;
  everyone: PriceList;
  withOffers: PriceList;
}

async function buildPriceList(
  catalogue: Catalogue,
  book: PriceBook,
  now: Date,
  hasOffers: boolean,
): Promise<PriceList> {
  const { entries, owners } = catalogue;
  const toPay = new Int32Array(owners.length);
  const reduction = new Uint8Array(owners.length);
  const quote = (style: Style) => book.quote(style, now, hasOffers);
  let styleNumber = 0;
  await inSlices(entries, ({ styles }) => {
    for (const style of styles) {
      const { salePrice, wasPrice, shownPercent } = quote(style);
      toPay[styleNumber] = salePrice;
      reduction[styleNumber++] = wasPrice === null ? 0 : shownPercent + 1;
    }
  });

  const sortBy = (keyOf: (style: number) => number) => ({
    keyOf,
    order: lazy(() => orderBy(owners.length, keyOf, owners)),
  });
  const open = runningPromotions(book, now).filter(({ audience }) => hasOffers || audience === 'everyone');
  const covered = pool((promotionId) => {
    const products = emptySet(entries.length);
    entries.forEach((entry, product) => {
      if (book.promotionsOf(entry.id).some(({ id }) => id === promotionId)) add(products, product);
    });
    return products;
  });
  const nextChange = book.nextChangeAfter(now);
  return {
    toPay,
    reduction,
    sorts: {
      priceAsc: sortBy((style) => toPay[style] ?? 0),
      priceDesc: sortBy((style) => 0 - (toPay[style] ?? 0)),
      discount: sortBy((style) => 0 - (reduction[style] ?? 0)),
    },
    quote,
    productsOf: (promotionId) =>
      open.some(({ id }) => id === promotionId) ? covered(promotionId) : emptySet(entries.length),
    changesAt: Number.isFinite(nextChange) ? new Date(nextChange).toISOString() : null,
  };
}

const runningPromotions = (book: PriceBook, now: Date) =>
  book.promotions.filter(({ startsAt, endsAt }) => startsAt <= now && now < endsAt);

export async function buildPrices(catalogue: Catalogue, book: PriceBook, now: Date): Promise<Prices> {
  const everyone = await buildPriceList(catalogue, book, now, false);
  const hasExclusives = runningPromotions(book, now).some(({ audience }) => audience === 'offers');
  return {
    from: now.getTime(),
    // Age alone can end a struck-through price under the EU rule, so no list outlives a day.
    until: Math.min(book.nextChangeAfter(now), now.getTime() + dayMs),
    everyone,
    withOffers: hasExclusives ? await buildPriceList(catalogue, book, now, true) : everyone,
  };
}
