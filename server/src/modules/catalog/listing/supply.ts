import { LRUCache } from 'lru-cache';
import { add, emptySet, sizeOf, type Bitset } from '../snapshot/bitset';
import type { Shelf } from '../snapshot/shelf';
import { soldOutDays } from '../snapshot/stock';
import { derived, remember } from '../snapshot/work';
import { buildPriceBands, productsPriced } from './price-bands';
import { anyStyle, meetsTerms, takesAnyPrice, type StyleWish } from './styles';

/** Keeps what is made for a wish's days and discount, whatever its price. Dates that admit the same styles share it. */
function byTerms<Value extends object>(max: number, make: (shelf: Shelf, terms: StyleWish) => Value) {
  const valuesOf = derived((_: Shelf) => new LRUCache<number, Value>({ max }));
  return (shelf: Shelf, { maxDays: asked, discountOnly }: StyleWish): Value => {
    const maxDays =
      asked < soldOutDays
        ? (shelf.stock.productsByDays.findLast(([days]) => days <= asked)?.[0] ?? -1)
        : asked;
    return remember(valuesOf(shelf), maxDays * 2 + Number(discountOnly), () =>
      make(shelf, { ...anyStyle, maxDays, discountOnly }),
    );
  };
}

/** The products that meet a wish at some price and, by product, the lowest such price or -1. */
export const supplyOf = byTerms(32, (shelf, terms) => {
  const { entries, everything, owners } = shelf.catalogue;
  const products = emptySet(entries.length);
  const lowestPrices = new Int32Array(entries.length).fill(-1);
  for (let style = 0; style < owners.length; style++) {
    if (!meetsTerms(shelf, style, terms)) continue;
    const product = owners[style] ?? 0;
    const price = shelf.prices.toPay[style] ?? 0;
    const lowest = lowestPrices[product] ?? 0;
    if (lowest < 0 || price < lowest) lowestPrices[product] = price;
    add(products, product);
  }
  // An intersection passes over the catalogue's own set.
  return { products: sizeOf(products) === entries.length ? everything : products, lowestPrices };
});

const bandsOf = byTerms(12, (shelf, terms) => {
  const order = shelf.prices.sorts.priceAsc.order();
  const [prices, products] = [new Int32Array(order.items.length), new Int32Array(order.items.length)];
  let count = 0;
  for (let at = 0; at < order.items.length; at++) {
    if (!meetsTerms(shelf, order.items[at] ?? 0, terms)) continue;
    prices[count] = order.keys[at] ?? 0;
    products[count++] = order.products[at] ?? 0;
  }
  return buildPriceBands(prices.slice(0, count), products.slice(0, count), shelf.catalogue.entries.length);
});

/** The products that have a style that meets the wish. Not to be changed. */
export const productsMeeting = (shelf: Shelf, wish: StyleWish): Bitset =>
  takesAnyPrice(wish)
    ? supplyOf(shelf, wish).products
    : productsPriced(bandsOf(shelf, wish), wish.minPrice, wish.maxPrice);
