import type { StyleFit } from '../search/style-fit';
import { has } from '../snapshot/bitset';
import type { Shelf } from '../snapshot/shelf';
import { soldOutDays } from '../snapshot/stock';

/** The filters that speak of a style. One style must meet them all, and the card shows that style. */
export interface StyleWish {
  minPrice: number;
  maxPrice: number;
  /** Production days. */
  maxDays: number;
  discountOnly: boolean;
  /** Chooses among the styles that meet the rest, so that a search for a red stocking shows red ones. */
  styleFit?: StyleFit;
}

export const anyPrice = { minPrice: 0, maxPrice: 2 ** 30 };
export const takesAnyPrice = ({ minPrice, maxPrice }: StyleWish) =>
  minPrice === anyPrice.minPrice && maxPrice === anyPrice.maxPrice;
export const anyStyle: StyleWish = {
  ...anyPrice,
  maxDays: soldOutDays,
  discountOnly: false,
  styleFit: undefined,
};
export const inStock: StyleWish = { ...anyStyle, maxDays: soldOutDays - 1 };

/** Whether a style meets all of a wish but its price. */
export const meetsTerms = ({ stock, prices }: Shelf, style: number, wish: StyleWish) =>
  (stock.days[style] ?? 0) <= wish.maxDays && (!wish.discountOnly || prices.reduction[style] !== 0);

/** The number of the product's style that meets the wish, or -1: the best fit, then the cheapest. */
export function shownStyle(shelf: Shelf, product: number, wish: StyleWish): number {
  const { catalogue, prices } = shelf;
  const styleFit = wish.styleFit && has(wish.styleFit.products, product) ? wish.styleFit : undefined;
  let shown = -1;
  let bestFit = 0;
  let lowest = Infinity;
  const end = catalogue.firstStyle[product + 1] ?? 0;
  for (let style = catalogue.firstStyle[product] ?? 0; style < end; style++) {
    const price = prices.toPay[style] ?? 0;
    if (price < wish.minPrice || price > wish.maxPrice || !meetsTerms(shelf, style, wish)) continue;
    const fit = styleFit ? styleFit.of(product, style) : 0;
    if (fit < bestFit || (fit === bestFit && price >= lowest)) continue;
    shown = style;
    bestFit = fit;
    lowest = price;
  }
  return shown;
}
