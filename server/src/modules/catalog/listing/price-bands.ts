import { add, addAll, emptySet, union, type Bitset } from '../snapshot/bitset';
import { firstPosition } from '../snapshot/work';

const bandCount = 32;

/** Styles by rising price, cut into bands of one length, so that a price range is two sets and its loose ends. */
export interface PriceBands {
  prices: Int32Array;
  /** The product of each style. */
  products: Int32Array;
  bandLength: number;
  /** `spans[level][band]`: the products of 2 ** level bands from that one on. */
  spans: Bitset[][];
  size: number;
}

function addStretch(set: Bitset, products: Int32Array, from: number, to: number): Bitset {
  for (let at = from; at < to; at++) add(set, products[at] ?? 0);
  return set;
}

export function buildPriceBands(prices: Int32Array, products: Int32Array, size: number): PriceBands {
  const bandLength = Math.ceil(prices.length / bandCount) || 1;
  let level = Array.from({ length: Math.floor(prices.length / bandLength) }, (_, band) =>
    addStretch(emptySet(size), products, band * bandLength, (band + 1) * bandLength),
  );
  const spans = [level];
  for (let width = 1; width < level.length; width *= 2) {
    const narrower = level;
    level = narrower.slice(width).map((later, band) => union([narrower[band] as Bitset, later], size));
    spans.push(level);
  }
  return { prices, products, bandLength, spans, size };
}

/** The products that have a style from one price to another, inclusive. */
export function productsPriced(bands: PriceBands, minPrice: number, maxPrice: number): Bitset {
  const { prices, products, bandLength, spans, size } = bands;
  const firstAbove = (price: number) => firstPosition(prices.length, (at) => (prices[at] ?? 0) > price);
  const [from, to] = [firstAbove(minPrice - 1), firstAbove(maxPrice)];
  const [firstBand, endBand] = [Math.ceil(from / bandLength), Math.floor(to / bandLength)];
  if (firstBand >= endBand) return addStretch(emptySet(size), products, from, to);

  // Two spans that may overlap cover the whole bands.
  const level = 31 - Math.clz32(endBand - firstBand);
  const spanFrom = (band: number) => spans[level]?.[band] as Bitset;
  const set = addAll(spanFrom(firstBand).slice(), spanFrom(endBand - 2 ** level));
  addStretch(set, products, from, firstBand * bandLength);
  return addStretch(set, products, endBand * bandLength, to);
}
