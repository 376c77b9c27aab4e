import type { Sort } from '@giftshop/contract/catalog/schemas';
import type { Found } from '../search/search';
import { has, membersOf, sizeOf, type Bitset } from '../snapshot/bitset';
import { entryAt } from '../snapshot/catalogue';
import type { Order } from '../snapshot/order';
import type { Shelf } from '../snapshot/shelf';
import { firstPosition } from '../snapshot/work';
import { shownStyle, type StyleWish } from './styles';

/** Lower keys come first, and among equal keys lower product numbers. */
export interface Ranking {
  keyOf(product: number): number;
  /** The whole catalogue in this ranking, if that is kept. */
  order?(): Order;
  /** No match has a lower key. */
  lowestKey?: number;
  /** The matches that come before all others, and a quicker ranking that puts them in the same order. */
  leaders?: { among(matches: Bitset): Bitset; ranking: Ranking };
}

export interface Place {
  key: number;
  product: number;
}

/** Without search words, `relevance` is `trending`. */
export function rankingOf(shelf: Shelf, sort: Sort, wish: StyleWish, found?: Found): Ranking {
  const { catalogue, trends, prices } = shelf;
  const trendKey = (product: number) => 0 - (trends.scores[product] ?? 0);
  const byTrend = { keyOf: trendKey, order: () => trends.order };
  if (sort === 'relevance' && found) {
    return {
      keyOf: (product) => trendKey(product) - found.relevanceOf(product),
      leaders: { among: found.leadersAmong, ranking: byTrend },
    };
  }
  if (sort === 'relevance' || sort === 'trending') return byTrend;
  if (sort === 'newest')
    return { keyOf: (product) => -entryAt(catalogue, product).createdAt, order: catalogue.newest };
  const { keyOf, order } = prices.sorts[sort];
  const lowestKey = { priceAsc: wish.minPrice, priceDesc: -wish.maxPrice, discount: undefined }[sort];
  return { keyOf: (product) => keyOf(shownStyle(shelf, product, wish)), order, lowestKey };
}

const isBefore = (key: number, product: number, place: Place) =>
  key < place.key || (key === place.key && product < place.product);

/** About as many steps along an order take as long as finding one product's key. */
const stepsPerKey = 8;

/** Gives up once ranking every match would have been quicker. */
function walkOrder({ keys, products }: Order, ranking: Ranking, matches: Bitset, count: number, from: Place) {
  const { keyOf, lowestKey = -Infinity } = ranking;
  const first = from.key < lowestKey ? { key: lowestKey, product: 0 } : from;
  const places: Place[] = [];
  let at = firstPosition(
    keys.length,
    (position) => !isBefore(keys[position] ?? 0, products[position] ?? 0, first),
  );
  const end = Math.min(keys.length, at + sizeOf(matches) * stepsPerKey);
  for (let last = -1; at < end; at++) {
    const product = products[at] ?? 0;
    // In an order of styles a product counts only at the key of the style that it shows.
    if (!has(matches, product) || product === last || keyOf(product) !== keys[at]) continue;
    if (places.push({ key: keys[at] ?? 0, product }) === count) return places;
    last = product;
  }
  return end === keys.length ? places : undefined;
}

function pickBest({ keyOf }: Ranking, matches: Bitset, count: number, from: Place) {
  const places: Place[] = [];
  let worst = Infinity;
  const members = membersOf(matches);
  for (let index = 0; index < members.length; index++) {
    const product = members[index] ?? 0;
    const key = keyOf(product);
    if (key >= worst || isBefore(key, product, from)) continue;
    let at = Math.min(places.length, count - 1);
    for (let ahead = places[at - 1]; ahead && ahead.key > key; ahead = at > 0 ? places[at - 1] : undefined)
      places[at--] = ahead;
    places[at] = { key, product };
    worst = places[count - 1]?.key ?? Infinity;
  }
  return places;
}

const start: Place = { key: -Infinity, product: 0 };

/** The first `count` matches from a place on. Many are soon met along a sorted order; few are quicker ranked. */
export function firstPlaces(ranking: Ranking, matches: Bitset, count: number, from = start): Place[] {
  const { keyOf, leaders, order } = ranking;
  if (leaders && from === start) {
    const leading = firstPlaces(leaders.ranking, leaders.among(matches), count);
    if (leading.length === count) return leading.map(({ product }) => ({ product, key: keyOf(product) }));
  }
  return (
    (order && walkOrder(order(), ranking, matches, count, from)) ?? pickBest(ranking, matches, count, from)
  );
}
