import { LRUCache } from 'lru-cache';
import { add, addAll, emptySet, sizeOf, union, type Bitset } from '../snapshot/bitset';
import type { Order } from '../snapshot/order';
import type { Shelf } from '../snapshot/shelf';
import { soldOutDays } from '../snapshot/stock';
import { derived, firstPosition, lazy, remember } from '../snapshot/work';
import { anyStyle, meetsTerms, takesAnyPrice, type StyleWish } from './styles';

/** The styles, by price, are cut into this many bands of one length. */
const bandCount = 32;

/** What meets a wish's days and discount, whatever its price. */
interface Supply {
  products: Bitset;
  /** By product: the price of its cheapest such style, or -1. */
  lowestPrices: Int32Array;
  bands(): Bands;
}

interface Bands {
  /** The positions, in the order by price, of the styles that belong to the supply. */
  supplied: Bitset;
  /** Products: those of band n are at `bandCount + n`, and node n unites the nodes 2n and 2n + 1. */
  tree: Bitset[];
}

const bandLengthOf = ({ catalogue }: Shelf) => Math.ceil(catalogue.owners.length / bandCount) || 1;

/** Adds the products of the supplied styles between two positions. A branch on each would mostly be mispredicted. */
function addStretch(set: Bitset, { products }: Order, supplied: Bitset, from: number, to: number): Bitset {
  for (let at = from, end = Math.min(to, products.length); at < end; at++) {
    const product = products[at] ?? 0;
    set[product >>> 5] = (set[product >>> 5] ?? 0) | ((((supplied[at >>> 5] ?? 0) >>> at) & 1) << product);
  }
  return set;
}

function buildBands(shelf: Shelf, wish: StyleWish): Bands {
  const [size, length] = [shelf.catalogue.entries.length, bandLengthOf(shelf)];
  const order = shelf.prices.sorts.priceAsc.order();
  const supplied = emptySet(order.items.length);
  order.items.forEach((style, at) => meetsTerms(shelf, style, wish) && add(supplied, at));
  const tree = new Array<Bitset>(bandCount * 2);
  for (let band = 0; band < bandCount; band++)
    tree[bandCount + band] = addStretch(emptySet(size), order, supplied, band * length, (band + 1) * length);
  for (let node = bandCount - 1; node > 0; node--)
    tree[node] = union(tree.slice(node * 2, node * 2 + 2), size);
  return { supplied, tree };
}

function buildSupply(shelf: Shelf, wish: StyleWish): Supply {
  const { entries, everything, owners } = shelf.catalogue;
  const products = emptySet(entries.length);
  const lowestPrices = new Int32Array(entries.length).fill(-1);
  for (let style = 0; style < owners.length; style++) {
    if (!meetsTerms(shelf, style, wish)) continue;
    const product = owners[style] ?? 0;
    const price = shelf.prices.toPay[style] ?? 0;
    const lowest = lowestPrices[product] ?? 0;
    if (lowest < 0 || price < lowest) lowestPrices[product] = price;
    add(products, product);
  }
  // Nothing needs to be narrowed by the catalogue's own set.
  const isAll = sizeOf(products) === entries.length;
  return {
    products: isAll ? everything : products,
    lowestPrices,
    bands: lazy(() => buildBands(shelf, wish)),
  };
}

const suppliesOf = derived((_: Shelf) => new LRUCache<number, Supply>({ max: 32 }));

/** Dates that admit the same styles share one. */
function supplyOf(shelf: Shelf, { maxDays: asked, discountOnly }: StyleWish): Supply {
  const maxDays =
    asked < soldOutDays ? (shelf.stock.productsByDays.findLast(([days]) => days <= asked)?.[0] ?? -1) : asked;
  const key = maxDays * 2 + Number(discountOnly);
  return remember(suppliesOf(shelf), key, () => buildSupply(shelf, { ...anyStyle, maxDays, discountOnly }));
}

/** By product: the price of its cheapest style that meets all of the wish but its price, or -1. */
export const lowestPricesOf = (shelf: Shelf, wish: StyleWish) => supplyOf(shelf, wish).lowestPrices;

/** The products that have a style that meets the wish. Only the styles at both ends of a price range are looked at. */
export function productsMeeting(shelf: Shelf, wish: StyleWish): Bitset {
  const supply = supplyOf(shelf, wish);
  if (takesAnyPrice(wish)) return supply.products;

  const order = shelf.prices.sorts.priceAsc.order();
  const { supplied, tree } = supply.bands();
  const firstAbove = (price: number) =>
    firstPosition(order.keys.length, (at) => (order.keys[at] ?? 0) > price);
  const [from, to] = [firstAbove(wish.minPrice - 1), firstAbove(wish.maxPrice)];
  const length = bandLengthOf(shelf);
  const [firstBand, endBand] = [Math.ceil(from / length), Math.floor(to / length)];
  const products = emptySet(shelf.catalogue.entries.length);
  if (firstBand >= endBand) return addStretch(products, order, supplied, from, to);

  for (let low = bandCount + firstBand, high = bandCount + endBand; low < high; low >>= 1, high >>= 1) {
    if (low & 1) addAll(products, tree[low++] as Bitset);
    if (high & 1) addAll(products, tree[--high] as Bitset);
  }
  addStretch(products, order, supplied, from, firstBand * length);
  return addStretch(products, order, supplied, endBand * length, to);
}
