import { LRUCache } from 'lru-cache';
import type { Found } from '../search/search';
import { emptySet, type Bitset } from '../snapshot/bitset';
import type { Shelf } from '../snapshot/shelf';
import { soldOutDays } from '../snapshot/stock';
import { derived } from '../snapshot/work';

/** The filters that speak of a style. One style must meet them all, and the card shows that style. */
export interface StyleWish {
  minPrice: number;
  maxPrice: number;
  /** Production days. */
  maxDays: number;
  discountOnly: boolean;
  /** Chooses among the styles that meet the rest, so that a search for a red stocking shows red ones. */
  styleFit?: Found['styleFit'];
}

export const anyPrice = { minPrice: 0, maxPrice: 2 ** 30 };
export const anyStyle: StyleWish = {
  ...anyPrice,
  maxDays: soldOutDays,
  discountOnly: false,
  styleFit: undefined,
};
export const inStock: StyleWish = { ...anyStyle, maxDays: soldOutDays - 1 };

/** The number of the product's style that meets the wish, or -1: the best fit, then the cheapest. */
export function shownStyle({ catalogue, stock, prices }: Shelf, product: number, wish: StyleWish): number {
  let shown = -1;
  let bestFit = 0;
  let lowest = Infinity;
  const first = catalogue.firstStyle[product] ?? 0;
  const end = catalogue.firstStyle[product + 1] ?? 0;
  for (let style = first; style < end; style++) {
    const price = prices.toPay[style] ?? 0;
    if (price < wish.minPrice || price > wish.maxPrice || (stock.days[style] ?? 0) > wish.maxDays) continue;
    if (wish.discountOnly && prices.reduction[style] === 0) continue;
    const fit = wish.styleFit
      ? wish.styleFit(product, catalogue.entries[product]?.styles[style - first]?.styleName ?? '')
      : 0;
    if (fit < bestFit || (fit === bestFit && price >= lowest)) continue;
    shown = style;
    bestFit = fit;
    lowest = price;
  }
  return shown;
}

type Matches = Record<'all' | 'discounted', Bitset>;

function scanStyles(
  { catalogue, stock, prices }: Shelf,
  { minPrice, maxPrice, maxDays }: StyleWish,
): Matches {
  const { entries, owners, firstStyle } = catalogue;
  const { toPay, reduction } = prices;
  const { days } = stock;
  const [all, discounted] = [emptySet(entries.length), emptySet(entries.length)];
  const [lowest, highest] = [Math.min(minPrice, anyPrice.maxPrice), Math.min(maxPrice, anyPrice.maxPrice)];
  // 32 products at a time, and by sign bits: a branch on each price is mispredicted so often that it doubles the time.
  for (let word = 0, style = 0; word < all.length; word++) {
    let met = 0;
    let reduced = 0;
    for (const end = firstStyle[Math.min(word * 32 + 32, entries.length)] ?? 0; style < end; style++) {
      const price = toPay[style] ?? 0;
      const misses = ((price - lowest) | (highest - price) | (maxDays - (days[style] ?? 0))) >> 31;
      const bit = ~misses & (1 << (owners[style] ?? 0));
      met |= bit;
      reduced |= bit & ((0 - (reduction[style] ?? 0)) >> 31);
    }
    all[word] = met;
    discounted[word] = reduced;
  }
  return { all, discounted };
}

const scansOf = derived((_: Shelf) => new LRUCache<string, Matches>({ max: 128 }));

/** The products that have a style that meets the wish. */
export function productsMeeting(shelf: Shelf, wish: StyleWish): Bitset {
  const scans = scansOf(shelf);
  const key = `${wish.minPrice} ${wish.maxPrice} ${wish.maxDays}`;
  let matches = scans.get(key);
  if (!matches) scans.set(key, (matches = scanStyles(shelf, wish)));
  return wish.discountOnly ? matches.discounted : matches.all;
}
